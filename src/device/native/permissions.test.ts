import { permissions } from './permissions';

jest.mock('expo-audio', () => ({
  requestRecordingPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
}));
jest.mock('expo-notifications', () => ({
  requestPermissionsAsync: async () => ({ granted: true }),
}));

test.each([
  ['camera', true],
  ['microphone', false],
  ['notifications', true],
] as const)(
  'requestPermission returns the answer of the OS for %s',
  async (permission, expected) => {
    expect(await permissions.requestPermission(permission)).toBe(expected);
  },
);

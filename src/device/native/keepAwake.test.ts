import { keepScreenAwake } from './keepAwake';

const mockActiveTags = new Set<string>();

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

test('releasing one lock leaves the other active', () => {
  const releaseFirstLock = keepScreenAwake();
  keepScreenAwake();

  releaseFirstLock();

  expect(mockActiveTags.size).toBe(1);
});

import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import type { DevicePermission, PermissionService } from '../types';

/** Each request resolves without a dialog when the OS already has the user's final answer. */
const PERMISSION_REQUESTS: Record<DevicePermission, () => Promise<{ granted: boolean }>> = {
  camera: Camera.requestCameraPermissionsAsync,
  microphone: requestRecordingPermissionsAsync,
  notifications: requestPermissionsAsync,
};

export const permissions: PermissionService = {
  requestPermission: async (permission) => (await PERMISSION_REQUESTS[permission]()).granted,
  openSettings: () => Linking.openSettings(),
};

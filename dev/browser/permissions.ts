import type { PermissionService } from '@/device/types';

import { stopStream } from './mediaStreams';

export const permissions: PermissionService = {
  async requestPermission(permission) {
    // The stand-in for a notification is part of the page and needs no permission.
    if (permission === 'notifications') return true;
    try {
      const constraints = permission === 'camera' ? { video: true } : { audio: true };
      stopStream(await navigator.mediaDevices.getUserMedia(constraints));
      return true;
    } catch {
      return false;
    }
  },
  async openSettings() {
    window.alert('Allow the camera and microphone in the site settings beside the address bar.');
  },
};

import type { DeviceServices, Unsubscribe } from '@/device/types';

import { ActionMenu } from './ActionMenu';
import { audio } from './audio';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { createFileService } from './files';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { playScanFeedback } from './scanFeedback';
import { createIndexedDbStorage, createLocalStorage } from './storage';

window.traymarkDeviceLog = [];

function subscribeToChanges(_probeUrl: string, listener: () => void): Unsubscribe {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(), { signal: controller.signal });
  window.addEventListener('offline', () => listener(), { signal: controller.signal });
  return () => controller.abort();
}

/** Stand-ins that let the app run in a browser during development and in Playwright. */
export const browserServices: DeviceServices = {
  storage: createIndexedDbStorage('traymark-storage'),
  secureStorage: createLocalStorage('secure:'),
  transientStorage: createLocalStorage('transient:'),
  files: createFileService('traymark-files'),
  documents,
  camera,
  audio,
  permissions,
  notifications,
  network: { subscribeToChanges },
  controls: { DatePicker, ActionMenu },
  createUuid: () => crypto.randomUUID(),
  getLanguageTag: () => navigator.language,
  playScanFeedback,
  keepScreenAwake: () => () => {},
  scheduleBackgroundSync: async () => {},
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { DeviceServices } from '../types';
import { ActionMenu } from './ActionMenu';
import { audio } from './audio';
import { scheduleBackgroundSync } from './backgroundSync';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { deleteLeftoverDocuments, documents } from './documents';
import { files } from './files';
import { keepScreenAwake } from './keepAwake';
import { network } from './network';
import { enableForegroundNotifications, notifications } from './notifications';
import { permissions } from './permissions';
import { playScanFeedback, prepareScanFeedback } from './scanFeedback';
import { secureStorage, transientStorage } from './storage';

export { defineBackgroundSync } from './backgroundSync';

deleteLeftoverDocuments();
enableForegroundNotifications();
prepareScanFeedback();

export const nativeServices: DeviceServices = {
  storage: AsyncStorage,
  secureStorage,
  transientStorage,
  files,
  documents,
  camera,
  audio,
  permissions,
  notifications,
  network,
  controls: { DatePicker, ActionMenu },
  createUuid: randomUUID,
  getLanguageTag: () => getLocales()[0].languageTag,
  playScanFeedback,
  keepScreenAwake,
  scheduleBackgroundSync,
};

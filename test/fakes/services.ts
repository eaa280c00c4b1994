import { randomUUID } from 'node:crypto';

import type {
  DevicePermission,
  DeviceServices,
  HtmlDocument,
  LocalFile,
  LocalNotification,
  RemoteFile,
  ScanOutcome,
} from '@/device/types';

import { createFakeFile, fakeAudio, fakeCamera, fakeControls } from './deviceViews';
import { createFakeStorage } from './storage';

interface FakeServicesOptions {
  /** `storage` rejects writes of larger values. */
  maxValueBytes?: number;
  deniedPermissions?: DevicePermission[];
  languageTag?: string;
}

function createFakeFileService() {
  const storedFiles = new Map<string, LocalFile>();
  return {
    storedFiles,
    captureView: jest.fn(async () => createFakeFile('capture.png', 'image/png')),
    storeFile: jest.fn(async (file: LocalFile, fileName: string) => {
      storedFiles.set(fileName, { ...file, uri: `file:///documents/${fileName}`, name: fileName });
    }),
    getStoredFile: jest.fn(async (fileName: string) => storedFiles.get(fileName) ?? null),
    deleteStoredFile: jest.fn(async (fileName: string) => void storedFiles.delete(fileName)),
    pickFile: jest.fn(async (_mimeTypes: string[]): Promise<LocalFile | null> => null),
    appendToForm: jest.fn(async (form: FormData, fieldName: string, file: LocalFile) =>
      form.append(fieldName, file.uri),
    ),
    downloadDataUri: jest.fn(async (_file: RemoteFile) => 'data:image/png;base64,'),
  };
}

/**
 * In-memory device services whose functions are Jest mocks.
 * Pass the same value to a second render to simulate a restart.
 */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const { maxValueBytes, deniedPermissions = [], languageTag = 'en-US' } = options;
  const tapListeners = new Set<(notificationId: string) => void>();
  const networkListeners = new Set<() => void>();

  const services = {
    storage: createFakeStorage(maxValueBytes),
    secureStorage: createFakeStorage(),
    transientStorage: createFakeStorage(),
    files: createFakeFileService(),
    documents: {
      printDocument: jest.fn(async (_document: HtmlDocument) => {}),
      sharePdf: jest.fn(async (_document: HtmlDocument) => {}),
      shareBytes: jest.fn(async (_bytes: Uint8Array, _fileName: string, _mimeType: string) => {}),
    },
    camera: fakeCamera,
    audio: fakeAudio,
    permissions: {
      requestPermission: jest.fn(
        async (permission: DevicePermission) => !deniedPermissions.includes(permission),
      ),
      openSettings: jest.fn(async () => {}),
    },
    notifications: {
      showNotification: jest.fn(async (_notification: LocalNotification) => {}),
      subscribeToTaps(listener: (notificationId: string) => void) {
        tapListeners.add(listener);
        return () => void tapListeners.delete(listener);
      },
      emitTap: (notificationId: string) =>
        tapListeners.forEach((listener) => listener(notificationId)),
    },
    network: {
      subscribeToChanges(_probeUrl: string, listener: () => void) {
        networkListeners.add(listener);
        return () => void networkListeners.delete(listener);
      },
      emitChange: () => networkListeners.forEach((listener) => listener()),
    },
    controls: fakeControls,
    createUuid: (): string => randomUUID(),
    getLanguageTag: () => languageTag,
    playScanFeedback: jest.fn((_outcome: ScanOutcome) => {}),
    keepScreenAwake: jest.fn(() => () => {}),
    scheduleBackgroundSync: jest.fn(async () => {}),
  };
  return services satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

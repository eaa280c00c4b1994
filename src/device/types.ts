import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

/** Everything that needs the device. The entry point passes one of these to `App`. */
export interface DeviceServices {
  /** The session, the queue, the working set, drafts and cached reads. */
  storage: BulkStorage;
  /** The session token. */
  secureStorage: KeyValueStorage;
  /** Left out of OS backups and removed with the app, so a value is never rolled back. */
  transientStorage: KeyValueStorage;
  files: FileService;
  documents: DocumentService;
  camera: CameraService;
  audio: AudioService;
  permissions: PermissionService;
  notifications: NotificationService;
  network: NetworkService;
  controls: NativeControls;
  createUuid(): string;
  /** BCP 47 tag of the device's first language. */
  getLanguageTag(): string;
  /** Plays the sound and vibration of `outcome`. Never throws. */
  playScanFeedback(outcome: ScanOutcome): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** Asks the OS to run the background task that the entry point defined. */
  scheduleBackgroundSync(): Promise<void>;
}

export type Unsubscribe = () => void;
export type ScanOutcome = 'accepted' | 'duplicate' | 'refused';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface BulkStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface Recording extends LocalFile {
  durationSec: number;
}

/** A file on the server, with the headers that authorize reading it. */
export interface RemoteFile {
  uri: string;
  headers: Record<string, string>;
}

export interface FileService {
  /** Renders `view` to a temporary PNG file. */
  captureView(view: View): Promise<LocalFile>;
  /** Copies `file` to durable storage under `fileName`, which must keep the extension. */
  storeFile(file: LocalFile, fileName: string): Promise<void>;
  /** Looks the file up by name, because the app's directory moves when iOS updates the app. */
  getStoredFile(fileName: string): Promise<LocalFile | null>;
  deleteStoredFile(fileName: string): Promise<void>;
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<LocalFile | null>;
  /** Adds `file` to `form` in the shape that the platform's XMLHttpRequest can send. */
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Downloads `file` and returns it as a data URI, for images and for embedding in documents. */
  downloadDataUri(file: RemoteFile): Promise<string>;
}

export interface HtmlDocument {
  /** The file name without its extension. */
  title: string;
  html: string;
  pageWidthMm: number;
  pageHeightMm: number;
}

export interface DocumentService {
  /** Opens the print dialog. Resolves also when the user cancels it. */
  printDocument(document: HtmlDocument): Promise<void>;
  /** Opens the share sheet with `document` as a PDF, and deletes the PDF a minute later. */
  sharePdf(document: HtmlDocument): Promise<void>;
  /** Opens the share sheet with `bytes` as a file, and deletes the file a minute later. */
  shareBytes(bytes: Uint8Array, fileName: string, mimeType: string): Promise<void>;
}

export interface CaptureHandle {
  takePhoto(): Promise<LocalFile>;
  /** Resolves when `stopRecording` is called or a limit is reached. */
  recordVideo(limits: { maxDurationSec: number; maxSizeBytes: number }): Promise<Recording>;
  stopRecording(): void;
}

export interface CaptureViewProps {
  mode: 'photo' | 'video';
  /** Records video without sound, for when the microphone permission is denied. */
  isMuted: boolean;
  onReady(handle: CaptureHandle): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface BarcodeViewProps {
  /** Called for every frame that shows a code, so one code arrives many times. */
  onCode(code: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface PlayerProps {
  /** A local file has no headers. */
  source: RemoteFile;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService {
  BarcodeView: ComponentType<BarcodeViewProps>;
  CaptureView: ComponentType<CaptureViewProps>;
  VideoPlayer: ComponentType<PlayerProps>;
}

export interface AudioRecorder {
  /** Resolves when `stopRecording` is called or `maxDurationSec` has passed. */
  recordAudio(maxDurationSec: number): Promise<Recording>;
  stopRecording(): void;
}

export interface AudioPlayback {
  isPlaying: boolean;
  positionSec: number;
  togglePlayback(): void;
}

export interface AudioService {
  useRecorder(): AudioRecorder;
  usePlayback(source: RemoteFile): AudioPlayback;
}

export type DevicePermission = 'camera' | 'microphone' | 'notifications';

export interface PermissionService {
  /** Asks the user when the OS still allows it. Resolves to whether `permission` is granted. */
  requestPermission(permission: DevicePermission): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The name of the Android channel in the system settings, in the user's language. */
  channelName: string;
}

export interface NotificationService {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Reports the id of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (notificationId: string) => void): Unsubscribe;
}

export interface NetworkService {
  /** Calls `listener` on any change. It is a hint to retry: only the server's answer counts. */
  subscribeToChanges(probeUrl: string, listener: () => void): Unsubscribe;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` for a date and `HH:mm` for a time. Neither has a time zone. */
  value: string;
  languageTag: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface ActionMenuProps {
  actions: { id: string; title: string; isDestructive?: boolean }[];
  accessibilityLabel: string;
  onSelect(actionId: string): void;
  /** The anchor. It is not pressable itself. */
  children: ReactElement;
}

export interface NativeControls {
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  ActionMenu: ComponentType<ActionMenuProps>;
}

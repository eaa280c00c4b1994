import type { HtmlDocument, LocalNotification, ScanOutcome } from '@/device/types';

export type DeviceLogEntry =
  | { kind: 'print' | 'pdf'; document: HtmlDocument }
  | { kind: 'feedback'; outcome: ScanOutcome }
  | { kind: 'notification'; notification: LocalNotification };

declare global {
  interface Window {
    /** Device output since the page loaded, for Playwright to assert on. */
    traymarkDeviceLog: DeviceLogEntry[];
  }
}

export function logDeviceOutput(entry: DeviceLogEntry): void {
  window.traymarkDeviceLog.push(entry);
}

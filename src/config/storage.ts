/** The format of everything that the app stores on a device. Changing it needs a migration. */
export const STORAGE_FORMAT_VERSION = 1;

/** Returns the prefix of the storage keys that belong to one center on one server. */
export function buildStorageScope(serverUrl: string, centerId: string): string {
  return `${serverUrl}|${centerId}`;
}

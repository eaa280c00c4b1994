import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../types';

/** Maps any `key` one-to-one to the characters that SecureStore and file names allow. */
function encodeKey(key: string): string {
  return key.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/** The background task reads the token while the device is locked. */
const SECURE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key), SECURE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value, SECURE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), SECURE_OPTIONS),
};

function getValueFile(key: string): File {
  return new File(Paths.cache, 'transient', encodeKey(key));
}

/**
 * One file a key in the cache directory, which no backup includes. A value is stored as a JSON
 * string, so a partial write lacks its closing quote and reads as missing.
 */
export const transientStorage: KeyValueStorage = {
  async getItem(key) {
    const file = getValueFile(key);
    if (!file.exists) return null;
    const content = file.textSync();
    try {
      return JSON.parse(content) as string;
    } catch {
      return null;
    }
  },
  async setItem(key, value) {
    const file = getValueFile(key);
    file.create({ intermediates: true, overwrite: true });
    file.write(JSON.stringify(value));
  },
  async removeItem(key) {
    const file = getValueFile(key);
    if (file.exists) file.delete();
  },
};

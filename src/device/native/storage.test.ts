import * as SecureStore from 'expo-secure-store';

import { secureStorage, transientStorage } from './storage';
import { fileContents, resetFileSystem } from '../../../test/fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

beforeEach(resetFileSystem);

test('secureStorage encodes a key that contains a URL', async () => {
  await secureStorage.setItem('https://cssd.example:8443/token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'secret',
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

describe('transientStorage', () => {
  test('returns the latest value', async () => {
    await transientStorage.setItem('sequence', '1');
    await transientStorage.setItem('sequence', '2');

    expect(await transientStorage.getItem('sequence')).toBe('2');
  });

  test('separates keys that differ only in punctuation', async () => {
    await transientStorage.setItem('a/b', '1');

    expect(await transientStorage.getItem('a:b')).toBeNull();
  });

  test('returns null after removal', async () => {
    await transientStorage.setItem('sequence', '1');
    await transientStorage.removeItem('sequence');

    expect(await transientStorage.getItem('sequence')).toBeNull();
  });

  test.each([0, 1, 3, 5])('reads a file truncated to %i bytes as missing', async (length) => {
    await transientStorage.setItem('sequence', '1234');
    const uri = 'file:///cache/transient/sequence';
    fileContents.set(uri, fileContents.get(uri)!.slice(0, length));

    expect(await transientStorage.getItem('sequence')).toBeNull();
  });
});

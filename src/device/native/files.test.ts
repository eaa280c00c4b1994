import { getDocumentAsync } from 'expo-document-picker';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { files } from './files';
import { fileContents, resetFileSystem } from '../../../test/fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const NOTE = { uri: 'file:///cache/a.m4a', name: 'a.m4a', mimeType: 'audio/mp4', sizeBytes: 5 };
const REMOTE_FILE = { uri: 'https://cssd.example/media/1', headers: { Authorization: 'Bearer t' } };

function mockDownload(status: number, body = Buffer.alloc(0)) {
  globalThis.fetch = jest.fn().mockResolvedValue({
    ok: status === 200,
    status,
    headers: new Map([['Content-Type', 'image/png']]),
    arrayBuffer: async () => new Uint8Array(body).buffer,
  });
}

beforeEach(() => {
  resetFileSystem();
  fileContents.set(NOTE.uri, 'sound');
});

test.each(['/tmp/a.png', 'file:///tmp/a.png'])(
  'captureView turns %s into a URI',
  async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);

    expect(await files.captureView({} as View)).toMatchObject({
      uri: 'file:///tmp/a.png',
      mimeType: 'image/png',
    });
  },
);

test('a stored file outlives its source in the cache', async () => {
  await files.storeFile(NOTE, 'note.m4a');
  fileContents.delete(NOTE.uri);

  expect(await files.getStoredFile('note.m4a')).toEqual({
    ...NOTE,
    uri: 'file:///documents/media/note.m4a',
    name: 'note.m4a',
  });
});

test('storeFile can be repeated', async () => {
  await files.storeFile(NOTE, 'note.m4a');

  await expect(files.storeFile(NOTE, 'note.m4a')).resolves.toBeUndefined();
});

test('a deleted file is no longer found', async () => {
  await files.storeFile(NOTE, 'note.m4a');
  await files.deleteStoredFile('note.m4a');

  expect(await files.getStoredFile('note.m4a')).toBeNull();
});

test('deleteStoredFile ignores a missing file', async () => {
  await expect(files.deleteStoredFile('missing.png')).resolves.toBeUndefined();
});

test('pickFile resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile(['text/csv'])).toBeNull();
});

test('pickFile keeps the original name of the cached copy', async () => {
  const asset = { uri: NOTE.uri, name: '器械包.csv', mimeType: 'text/csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await files.pickFile(['text/csv'])).toMatchObject({ uri: NOTE.uri, name: '器械包.csv' });
});

test('appendToForm adds a part that refers to the file by URI', async () => {
  const append = jest.fn();

  await files.appendToForm({ append } as unknown as FormData, 'file', NOTE);

  expect(append).toHaveBeenCalledWith('file', { uri: NOTE.uri, name: 'a.m4a', type: 'audio/mp4' });
});

test('downloadDataUri sends the authorization header', async () => {
  mockDownload(200);

  await files.downloadDataUri(REMOTE_FILE);

  expect(fetch).toHaveBeenCalledWith(
    REMOTE_FILE.uri,
    expect.objectContaining({ headers: REMOTE_FILE.headers }),
  );
});

test('downloadDataUri encodes a body of several chunks', async () => {
  const body = Buffer.from(Array.from({ length: 20_000 }, (_, index) => index % 251));
  mockDownload(200, body);

  expect(await files.downloadDataUri(REMOTE_FILE)).toBe(
    `data:image/png;base64,${body.toString('base64')}`,
  );
});

test('downloadDataUri rejects an error response', async () => {
  mockDownload(401);

  await expect(files.downloadDataUri(REMOTE_FILE)).rejects.toThrow('status 401');
});

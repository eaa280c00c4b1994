import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import type { FileService } from '../types';
import { describeFile } from './localFiles';

const DOWNLOAD_TIMEOUT_MS = 60_000;
/** Keeps each `String.fromCharCode` call below the engine's limit on arguments. */
const BASE64_CHUNK_BYTES = 8192;

function getDurableFile(fileName: string): File {
  return new File(Paths.document, 'media', fileName);
}

function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTES) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_BYTES)));
  }
  return btoa(chunks.join(''));
}

export const files: FileService = {
  async captureView(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // Android returns a URI and iOS returns a path.
    return describeFile(location.startsWith('/') ? `file://${location}` : location);
  },

  async storeFile(file, fileName) {
    const destination = getDurableFile(fileName);
    destination.parentDirectory.create({ idempotent: true });
    await new File(file.uri).copy(destination, { overwrite: true });
  },

  async getStoredFile(fileName) {
    const file = getDurableFile(fileName);
    return file.exists ? describeFile(file.uri) : null;
  },

  async deleteStoredFile(fileName) {
    const file = getDurableFile(fileName);
    if (file.exists) file.delete();
  },

  async pickFile(mimeTypes) {
    // The copy has a file:// URI, which stays readable after the picker's grant has ended.
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = describeFile(asset.uri);
    return { ...file, name: asset.name, mimeType: asset.mimeType ?? file.mimeType };
  },

  async appendToForm(form, fieldName, file) {
    // React Native's XMLHttpRequest reads a part with a `uri` from disk. The DOM types omit it.
    // Android rejects a part that has no type.
    const type = file.mimeType || 'application/octet-stream';
    form.append(fieldName, { uri: file.uri, name: file.name, type } as unknown as Blob);
  },

  async downloadDataUri({ uri, headers }) {
    const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
    const response = await fetch(uri, { headers, signal });
    if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return `data:${response.headers.get('Content-Type')};base64,${encodeBase64(bytes)}`;
  },
};

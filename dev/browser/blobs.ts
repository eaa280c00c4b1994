import type { LocalFile, RemoteFile } from '@/device/types';

export function toLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, sizeBytes: blob.size };
}

export async function fetchBlob(file: LocalFile | RemoteFile): Promise<Blob> {
  const response = await fetch(file.uri, { headers: 'headers' in file ? file.headers : {} });
  if (!response.ok) throw new Error(`GET ${file.uri} returned status ${response.status}`);
  return response.blob();
}

export function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

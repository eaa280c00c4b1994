import type { FileService, LocalFile } from '@/device/types';
import { createStore, del, get, set } from 'idb-keyval';
import { captureRef } from 'react-native-view-shot';

import { fetchBlob, readDataUri, toLocalFile } from './blobs';

function pickFile(mimeTypes: string[]): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? toLocalFile(file, file.name) : null);
    };
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createFileService(databaseName: string): FileService {
  const store = createStore(databaseName, 'files');
  return {
    async captureView(view) {
      const uri = await captureRef(view, { format: 'png', result: 'data-uri' });
      return toLocalFile(await fetchBlob({ uri, headers: {} }), 'capture.png');
    },
    storeFile: async (file, fileName) => set(fileName, await fetchBlob(file), store),
    async getStoredFile(fileName) {
      const blob = await get<Blob>(fileName, store);
      return blob ? toLocalFile(blob, fileName) : null;
    },
    deleteStoredFile: (fileName) => del(fileName, store),
    pickFile,
    async appendToForm(form, fieldName, file) {
      form.append(fieldName, new File([await fetchBlob(file)], file.name, { type: file.mimeType }));
    },
    downloadDataUri: async (file) => readDataUri(await fetchBlob(file)),
  };
}

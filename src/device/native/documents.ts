import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService, HtmlDocument } from '../types';

const POINTS_PER_MM = 72 / 25.4;
/** 80 Chinese characters and an extension fit the file systems' limit of 255 bytes. */
const MAX_TITLE_LENGTH = 80;
/** Android's share sheet can close before the receiving app has read the file. */
const SHARED_FILE_RETENTION_MS = 60_000;

const printDirectory = new Directory(Paths.cache, 'printed');
const shareDirectory = new Directory(Paths.cache, 'shared');

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function prepareFile(directory: Directory, fileName: string): File {
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName.replace(/[\s"#%*/:<>?[\\\]^`{|}]+/g, '-'));
}

async function renderPdf(document: HtmlDocument, directory: Directory): Promise<File> {
  const { uri } = await printToFileAsync({
    html: document.html,
    // Android takes whole points. Rounding down would push a full label onto a second page.
    width: Math.ceil(document.pageWidthMm * POINTS_PER_MM),
    height: Math.ceil(document.pageHeightMm * POINTS_PER_MM),
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Without it, Android applies the system's text size to the document.
    textZoom: 100,
  });
  const title = [...document.title].slice(0, MAX_TITLE_LENGTH).join('');
  const file = prepareFile(directory, `${title}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  return file;
}

async function shareFile(
  mimeType: string,
  createFile: (directory: Directory) => File | Promise<File>,
): Promise<void> {
  const directory = new Directory(shareDirectory, randomUUID());
  try {
    await shareAsync((await createFile(directory)).uri, { mimeType });
  } finally {
    setTimeout(() => deleteDirectory(directory), SHARED_FILE_RETENTION_MS);
  }
}

/** iOS rejects with this code when the user cancels the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

/** Deletes the documents of an earlier run, which may hold patient references. */
export function deleteLeftoverDocuments(): void {
  deleteDirectory(printDirectory);
  deleteDirectory(shareDirectory);
}

export const documents: DocumentService = {
  async printDocument(document) {
    // Android reads the PDF after `printAsync` has resolved, so each print deletes the previous one.
    deleteDirectory(printDirectory);
    const file = await renderPdf(document, printDirectory);
    const isLandscape = document.pageWidthMm > document.pageHeightMm;
    try {
      await printAsync({
        uri: file.uri,
        orientation: isLandscape ? Orientation.landscape : Orientation.portrait,
      });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  sharePdf: (document) =>
    shareFile('application/pdf', (directory) => renderPdf(document, directory)),

  shareBytes: (bytes, fileName, mimeType) =>
    shareFile(mimeType, (directory) => {
      const file = prepareFile(directory, fileName);
      file.create();
      file.write(bytes);
      return file;
    }),
};

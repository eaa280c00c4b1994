import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteLeftoverDocuments, documents } from './documents';
import { fileContents, resetFileSystem } from '../../../test/fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));

const LABEL = { title: 'Label', html: '<p>Set</p>', pageWidthMm: 60, pageHeightMm: 40 };
const getFileUris = () => [...fileContents.keys()];

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  resetFileSystem();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    fileContents.set('file:///cache/Print/output.pdf', 'PDF');
    return { uri: 'file:///cache/Print/output.pdf', numberOfPages: 1 };
  });
});

afterEach(() => jest.clearAllTimers());

test('a label is rendered at its size in points with no margins', async () => {
  await documents.printDocument(LABEL);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: LABEL.html,
    width: 171,
    height: 114,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('the print dialog receives the rendered file', async () => {
  await documents.printDocument(LABEL);

  expect(printAsync).toHaveBeenCalledWith({ uri: getFileUris()[0], orientation: 'landscape' });
});

test('only the latest printed file is kept', async () => {
  await documents.printDocument(LABEL);
  await documents.printDocument({ ...LABEL, title: 'Ticket' });

  expect(getFileUris()).toEqual(['file:///cache/printed/Ticket.pdf']);
});

test('canceling the iOS print dialog is not an error', async () => {
  const error = Object.assign(new Error('Canceled'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValue(error);

  await expect(documents.printDocument(LABEL)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('Job failed'));

  await expect(documents.printDocument(LABEL)).rejects.toThrow('Job failed');
});

test('a title with path characters becomes one file name', async () => {
  await documents.sharePdf({ ...LABEL, title: '追溯 P/1001#2' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/uuid/追溯-P-1001-2.pdf', {
    mimeType: 'application/pdf',
  });
});

test('shared bytes stay readable after the share sheet closes', async () => {
  const bytes = new Uint8Array([1, 2]);

  await documents.shareBytes(bytes, 'costs.csv', 'text/csv');

  expect(fileContents.get('file:///cache/shared/uuid/costs.csv')).toBe(bytes);
});

test('a shared PDF is deleted after the retention time', async () => {
  await documents.sharePdf(LABEL);
  jest.runAllTimers();

  expect(getFileUris()).toEqual([]);
});

test('a PDF is deleted also when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

  await expect(documents.sharePdf(LABEL)).rejects.toThrow('No activity');
  jest.runAllTimers();

  expect(getFileUris()).toEqual([]);
});

test('deleteLeftoverDocuments removes printed and shared files', async () => {
  await documents.printDocument(LABEL);
  await documents.sharePdf(LABEL);

  deleteLeftoverDocuments();

  expect(getFileUris()).toEqual([]);
});

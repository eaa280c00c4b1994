/** Sends the entries that take one request each: issue reports and media files. */
import type { FileService } from '@/device/types';
import { type ApiClient, REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import { AppError } from '@/lib/api/errors';

import { buildLocalRefusal, type MediaUpload, type QueueEntry } from './entries';
import type { Queue } from './queue';
import { type DeferralCode, requireContentError } from './sendFailures';

/** The slowest link on which a file still arrives before its timeout: 50 kB a second. */
const MIN_BYTES_PER_MS = 50;
/** The smallest first, so that a signature does not wait for a video. */
const UPLOAD_ORDER: MediaUpload['kind'][] = ['signature', 'photo', 'audio', 'video'];

async function sendEach<Entry extends QueueEntry>(
  api: ApiClient,
  queue: Queue,
  entries: Entry[],
  sendEntry: (entry: Entry) => Promise<void>,
): Promise<DeferralCode> {
  let deferralCode: DeferralCode = null;
  for (const entry of entries) {
    try {
      await sendEntry(entry);
    } catch (error) {
      const { code, isTemporary } = await requireContentError(api, error);
      if (isTemporary) deferralCode = code;
      else await queue.saveEntries([{ ...entry, outcome: buildLocalRefusal(code) }]);
    }
  }
  return deferralCode;
}

export function sendIssues(api: ApiClient, queue: Queue): Promise<DeferralCode> {
  return sendEach(api, queue, queue.listPending('issue'), async (entry) => {
    await api.post('/issues', { body: entry.issue });
    await queue.removeEntries([entry]);
  });
}

async function uploadFile(api: ApiClient, files: FileService, media: MediaUpload): Promise<void> {
  const { fileName, ...fields } = media;
  const file = await files.getStoredFile(fileName);
  if (!file) throw new AppError('file_missing', `Stored file ${fileName} is missing`, 404);
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, String(value));
  }
  await files.appendToForm(form, 'file', file);
  const timeout = REQUEST_TIMEOUT_MS + Math.floor(file.sizeBytes / MIN_BYTES_PER_MS);
  await api.http.post('/media', form, { timeout });
}

export function sendMedia(api: ApiClient, queue: Queue, files: FileService): Promise<DeferralCode> {
  const entries = UPLOAD_ORDER.flatMap((kind) =>
    queue.listPending('media').filter(({ media }) => media.kind === kind),
  );
  return sendEach(api, queue, entries, async (entry) => {
    await uploadFile(api, files, entry.media);
    await queue.removeEntries([entry]);
    await files.deleteStoredFile(entry.media.fileName);
  });
}

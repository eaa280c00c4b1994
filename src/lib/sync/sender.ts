/** Sends pending entries. A temporary failure is thrown, and leaves them pending. */
import type { FileService } from '@/device/types';
import type { EventBatchResult, EventResult } from '@/generated/api';
import type { ApiClient } from '@/lib/api/client';
import { AppError, toAppError } from '@/lib/api/errors';

import type { EntryOfKind, EntryOutcome, QueueEntry } from './entries';
import type { Queue } from './queue';

const BATCH_SIZE = 250;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** Returns the outcome of a request that can never succeed as it is, and rethrows any other. */
function toRefusal(error: unknown): EntryOutcome {
  const appError = toAppError(error);
  if (appError.isTemporary || appError.status === 401) throw appError;
  return { state: 'refused', code: appError.code, packStatus: null, changeNumber: null };
}

function toOutcome(result: EventResult, changeNumber: number): EntryOutcome {
  if (result.outcome === 'applied' || result.outcome === 'duplicate') {
    return { state: 'applied', changeNumber };
  }
  const packStatus = result.packStatus ?? null;
  return { state: 'refused', code: result.code ?? 'unknown', packStatus, changeNumber };
}

/** Once the server holds a use report, the device no longer keeps its patient reference. */
function settleEvent(entry: EntryOfKind<'event'>, outcome: EntryOutcome): QueueEntry {
  const event = entry.event.type === 'used' ? { ...entry.event, patientRef: '' } : entry.event;
  return { ...entry, event, outcome };
}

async function postEvents(
  api: ApiClient,
  batch: EntryOfKind<'event'>[],
): Promise<EventBatchResult> {
  try {
    return await api.post('/events', { body: { events: batch.map((entry) => entry.event) } });
  } catch (error) {
    const { status, body } = toAppError(error);
    if (status === 409) return body as EventBatchResult;
    throw error;
  }
}

async function sendBatch(
  api: ApiClient,
  queue: Queue,
  batch: EntryOfKind<'event'>[],
): Promise<void> {
  let response: EventBatchResult;
  try {
    response = await postEvents(api, batch);
  } catch (error) {
    const outcome = toRefusal(error);
    if (batch.length === 1) return queue.saveEntries(batch.map((entry) => ({ ...entry, outcome })));
    // The whole request was refused, so halve it until the entry at fault stands alone.
    const middleIndex = Math.ceil(batch.length / 2);
    await sendBatch(api, queue, batch.slice(0, middleIndex));
    return sendBatch(api, queue, batch.slice(middleIndex));
  }
  await queue.saveEntries(
    batch.map((entry, index) => {
      const result = response.results[index];
      if (!result) throw new AppError('server_error', `No result for event ${entry.id}`);
      return settleEvent(entry, toOutcome(result, response.changeNumber));
    }),
  );
}

export async function sendEvents(api: ApiClient, queue: Queue): Promise<void> {
  const entries = queue.listPending('event');
  for (let index = 0; index < entries.length; index += BATCH_SIZE) {
    await sendBatch(api, queue, entries.slice(index, index + BATCH_SIZE));
  }
}

export async function sendIssues(api: ApiClient, queue: Queue): Promise<void> {
  for (const entry of queue.listPending('issue')) {
    try {
      await api.post('/issues', { body: entry.issue });
      await queue.removeEntries([entry]);
    } catch (error) {
      await queue.saveEntries([{ ...entry, outcome: toRefusal(error) }]);
    }
  }
}

export async function sendMedia(api: ApiClient, queue: Queue, files: FileService): Promise<void> {
  for (const entry of queue.listPending('media')) {
    const { fileName, ...fields } = entry.media;
    try {
      const file = await files.getStoredFile(fileName);
      if (!file) throw new AppError('not_found', `Stored file ${fileName} is missing`, 404);
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
      await files.appendToForm(form, 'file', file);
      await api.http.post('/media', form, { timeout: UPLOAD_TIMEOUT_MS });
      await queue.removeEntries([entry]);
      await files.deleteStoredFile(fileName);
    } catch (error) {
      await queue.saveEntries([{ ...entry, outcome: toRefusal(error) }]);
    }
  }
}

import { z } from 'zod';

import type { LocalFile } from '@/device/types';
import type { EventBatch, IssueReport, PackStatus } from '@/generated/api';

export type DeviceEvent = EventBatch['events'][number];

type OmitEach<Union, Keys extends string> = Union extends unknown ? Omit<Union, Keys> : never;

/** An event before the queue gives it its id, author and time. */
export type EventDraft = OmitEach<DeviceEvent, 'clientId' | 'userId' | 'at'>;
export type IssueDraft = Omit<IssueReport, 'id' | 'userId' | 'at'>;

/** A captured file that has not been queued yet. */
export interface Attachment {
  id: string;
  kind: 'photo' | 'audio' | 'video' | 'signature';
  file: LocalFile;
  durationSec?: number;
}

export interface MediaOwner {
  ownerType: 'issue' | 'event' | 'inspection' | 'load' | 'template';
  ownerId: string;
}

export interface MediaUpload extends MediaOwner, Omit<Attachment, 'file'> {
  fileName: string;
}

export type EntryContent =
  | { kind: 'event'; event: DeviceEvent; packName: string | null }
  | { kind: 'issue'; issue: IssueReport }
  | { kind: 'media'; media: MediaUpload };

/** Identifies the write in which the server stored an event or its refusal. */
export interface Receipt {
  epoch: string;
  changeNumber: number;
}

export type EntryOutcome =
  | { state: 'pending' }
  /** The entry stays in the view until /sync has delivered the write of its receipt. */
  | { state: 'applied'; receipt: Receipt }
  /** `receipt` is null if the server kept no record of the refusal. */
  | { state: 'refused'; code: string; packStatus: PackStatus | null; receipt: Receipt | null };

export type NewEntry = EntryContent & { id: string; authorId: string; createdAt: string };
export type QueueEntry = NewEntry & { sequence: number; outcome: EntryOutcome };
export type EntryOfKind<Kind extends QueueEntry['kind']> = Extract<QueueEntry, { kind: Kind }>;

export function getReceipt({ outcome }: QueueEntry): Receipt | null {
  return outcome.state === 'pending' ? null : outcome.receipt;
}

export function buildLocalRefusal(code: string): EntryOutcome {
  return { state: 'refused', code, packStatus: null, receipt: null };
}

const receiptSchema = z.object({ epoch: z.string(), changeNumber: z.number() });

const envelopeSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  createdAt: z.iso.datetime(),
  sequence: z.number(),
  outcome: z.discriminatedUnion('state', [
    z.object({ state: z.literal('pending') }),
    z.object({ state: z.literal('applied'), receipt: receiptSchema }),
    z.object({ state: z.literal('refused'), code: z.string(), receipt: receiptSchema.nullable() }),
  ]),
});

const entrySchema = z.discriminatedUnion('kind', [
  envelopeSchema.extend({
    kind: z.literal('event'),
    event: z.object({ type: z.string(), barcode: z.string() }),
  }),
  envelopeSchema.extend({ kind: z.literal('issue'), issue: z.object({ id: z.string() }) }),
  envelopeSchema.extend({ kind: z.literal('media'), media: z.object({ fileName: z.string() }) }),
]);

/** Checks what the queue itself relies on. The server validates the content. */
export function isQueueEntry(value: unknown): value is QueueEntry {
  return entrySchema.safeParse(value).success;
}

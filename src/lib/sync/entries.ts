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

export type EntryOutcome =
  | { state: 'pending' }
  /** The server took it. It stays in the view until /sync has delivered `changeNumber`. */
  | { state: 'applied'; changeNumber: number }
  /** `changeNumber` is null if the server kept no record of the refusal. */
  | { state: 'refused'; code: string; packStatus: PackStatus | null; changeNumber: number | null };

export type NewEntry = EntryContent & { id: string; authorId: string; createdAt: string };
export type QueueEntry = NewEntry & { sequence: number; outcome: EntryOutcome };
export type EntryOfKind<Kind extends QueueEntry['kind']> = Extract<QueueEntry, { kind: Kind }>;

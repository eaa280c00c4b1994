/** Brings this device's queue entries and the center's refused events into one shape. */
import type { PackStatus, ReviewItem } from '@/generated/api';
import { EVENT_PERMISSIONS } from '@/generated/rules';
import type { Attachment, DeviceEvent, QueueEntry } from '@/lib/sync/entries';

export type RecordKind = DeviceEvent['type'] | Attachment['kind'] | 'issue' | 'unknown';

export interface Refusal {
  code: string;
  packStatus: PackStatus | null;
  isOnServer: boolean;
}

export interface SyncRecord {
  /** The clientId. */
  id: string;
  kind: RecordKind;
  at: string;
  authorName: string | null;
  packName?: string | null;
  /** The code that the record was saved under. A collection gives the set a new one. */
  barcode?: string | null;
  /** The label that a collection scanned. */
  previousBarcode?: string | null;
  deptName?: string | null;
  /** Null while the record is pending. */
  refusal: Refusal | null;
  /** Set for a record that is read from this device's queue. */
  entry?: QueueEntry;
  /** Set for a record that is read from the center's list. */
  review?: ReviewItem;
}

export interface NameLookups {
  staff: ReadonlyMap<string, { displayName: string }>;
  departments: ReadonlyMap<string, { name: string }>;
}

function describeContent(entry: QueueEntry, { departments }: NameLookups) {
  if (entry.kind === 'issue') return { kind: entry.kind };
  if (entry.kind === 'media') return { kind: entry.media.kind };
  const { event, packName } = entry;
  return {
    kind: event.type,
    packName,
    barcode: event.barcode,
    previousBarcode: event.type === 'collected' ? event.previousBarcode : null,
    deptName: 'deptId' in event ? departments.get(event.deptId ?? '')?.name : null,
  };
}

export function convertQueueEntry(entry: QueueEntry, lookups: NameLookups): SyncRecord {
  const { outcome } = entry;
  return {
    ...describeContent(entry, lookups),
    id: entry.id,
    at: entry.createdAt,
    authorName: lookups.staff.get(entry.authorId)?.displayName ?? null,
    refusal:
      outcome.state === 'refused'
        ? { code: outcome.code, packStatus: outcome.packStatus, isOnServer: !!outcome.receipt }
        : null,
    entry,
  };
}

function isDeviceEventType(type: string | null): type is DeviceEvent['type'] {
  return type !== null && type in EVENT_PERMISSIONS;
}

export function convertReviewItem(review: ReviewItem): SyncRecord {
  return {
    id: review.clientId,
    kind: isDeviceEventType(review.type) ? review.type : 'unknown',
    at: review.at,
    authorName: review.userName,
    packName: review.packName,
    barcode: review.barcode,
    previousBarcode: review.payload.previousBarcode,
    deptName: review.deptName,
    refusal: { code: review.code, packStatus: review.packStatus, isOnServer: true },
    review,
  };
}

/** The code on the label that the operator held. */
export function getScannedBarcode(record: SyncRecord): string | null {
  return record.previousBarcode ?? record.barcode ?? null;
}

export type NextStep =
  | 'reportUseAgain'
  | 'sendAgain'
  | 'waitForDispatch'
  | 'reportUseToQuality'
  | 'locatePack'
  | 'fetchPack'
  | 'useOtherCollection'
  | 'checkTrace';

export function getNextStep(kind: RecordKind, { code, packStatus, isOnServer }: Refusal): NextStep {
  if (code === 'server_restored') return 'reportUseAgain';
  if (!isOnServer) return 'sendAgain';
  if (code === 'dispatch_not_recorded') return 'waitForDispatch';
  if (kind === 'used') return 'reportUseToQuality';
  if (kind === 'dispatched') return packStatus === 'dispatched' ? 'locatePack' : 'fetchPack';
  return kind === 'collected' && code === 'pack_returned' ? 'useOtherCollection' : 'checkTrace';
}

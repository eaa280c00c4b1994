/** Compares the receipts in the queue with what /sync has delivered. */
import { buildLocalRefusal, getReceipt, type QueueEntry } from './entries';
import type { SyncPosition, WorkingSet } from './workingSet';

/** Whether the working set already holds the effect of `entry`. */
export function isDelivered(entry: QueueEntry, position: SyncPosition): boolean {
  const receipt = getReceipt(entry);
  return receipt?.epoch === position.epoch && receipt.changeNumber <= position.changeNumber;
}

/** Entries whose effect has arrived, and refusals that have been resolved. */
export function listSettledEntries(
  entries: readonly QueueEntry[],
  workingSet: WorkingSet,
): QueueEntry[] {
  const refusals = [...workingSet.getCollection('refusedEvents').values()];
  const openRefusalIds = new Set(refusals.map((refusal) => refusal.clientId));
  return entries.filter(
    (entry) => isDelivered(entry, workingSet.position) && !openRefusalIds.has(entry.id),
  );
}

/**
 * Returns the entries that a restore may have erased, made pending again. A sent use report has
 * no patient reference left to send, so it is shown for review instead.
 */
export function requeueRestoredEntries(
  entries: readonly QueueEntry[],
  epoch: string | null,
): QueueEntry[] {
  return entries
    .filter((entry) => (getReceipt(entry)?.epoch ?? epoch) !== epoch)
    .map((entry) => {
      const isUseReport = entry.kind === 'event' && entry.event.type === 'used';
      return {
        ...entry,
        outcome: isUseReport ? buildLocalRefusal('server_restored') : { state: 'pending' },
      };
    });
}

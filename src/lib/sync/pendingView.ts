/** Shows the effect of events that /sync has not delivered yet. The server has the last word. */
import { computeExpiry, getNextStatus, type PackIndex } from '@/domain/packs';
import type { CollectedEvent, NewPack, PackedEvent, PackRead } from '@/generated/api';

import type { DeviceEvent, QueueEntry } from './entries';
import { isDelivered } from './receipts';
import type { WorkingSet } from './workingSet';

const UNWRAPPED = {
  materialName: null,
  packerId: null,
  checkerId: null,
  isIncomplete: false,
  packedAt: null,
  expiresAt: null,
};

export function buildPackIndex(workingSet: WorkingSet, entries: readonly QueueEntry[]): PackIndex {
  const byBarcode = new Map<string, PackRead>();
  for (const pack of workingSet.getCollection('packs').values()) byBarcode.set(pack.barcode, pack);
  for (const entry of entries) {
    if (entry.kind !== 'event' || entry.outcome.state === 'refused') continue;
    if (!isDelivered(entry, workingSet.position)) {
      applyPendingEvent(byBarcode, entry.event, workingSet);
    }
  }
  const byPreviousBarcode = new Map<string, PackRead>();
  for (const pack of byBarcode.values()) {
    if (pack.previousBarcode) byPreviousBarcode.set(pack.previousBarcode, pack);
  }
  return { byBarcode, byPreviousBarcode };
}

function applyPendingEvent(
  packs: Map<string, PackRead>,
  event: DeviceEvent,
  workingSet: WorkingSet,
): void {
  const pack = packs.get(event.barcode);
  if (pack) {
    const status = getNextStatus(pack.status, event.type);
    if (status) {
      const changes = getPackChanges(pack, event, workingSet);
      packs.set(pack.barcode, { ...pack, ...changes, status, statusChangedAt: event.at });
    } else if (event.type === 'used') {
      // The server will refuse the report, and still block any later dispatch of the pack.
      packs.set(pack.barcode, { ...pack, useReportedAt: pack.useReportedAt ?? event.at });
    }
  } else if ((event.type === 'collected' || event.type === 'packed') && event.newPack) {
    addPendingPack(packs, event, event.newPack, workingSet);
  }
}

function addPendingPack(
  packs: Map<string, PackRead>,
  event: CollectedEvent | PackedEvent,
  newPack: NewPack,
  workingSet: WorkingSet,
): void {
  const revision = workingSet.getCollection('templateRevisions').get(newPack.templateRevisionId);
  if (!revision) return;
  const previousBarcode = (event.type === 'collected' && event.previousBarcode) || null;
  const previousPack = previousBarcode ? packs.get(previousBarcode) : undefined;
  if (previousPack) packs.delete(previousPack.barcode);
  const pack: PackRead = {
    ...UNWRAPPED,
    ...newPack,
    barcode: event.barcode,
    templateId: revision.templateId,
    name: revision.name,
    isImplant: revision.isImplant,
    ownerDeptId: previousPack ? previousPack.ownerDeptId : (event.deptId ?? null),
    deptId: null,
    status: event.type,
    statusChangedAt: event.at,
    previousBarcode,
    currentLoadId: null,
    sterilizeLoadId: null,
    useReportedAt: null,
    returnedAt: null,
    version: 0,
  };
  packs.set(pack.barcode, { ...pack, ...getPackChanges(pack, event, workingSet) });
}

function getPackChanges(
  pack: PackRead,
  event: DeviceEvent,
  workingSet: WorkingSet,
): Partial<PackRead> {
  switch (event.type) {
    case 'counted':
    case 'rewash':
      return UNWRAPPED;
    case 'packed': {
      const material = workingSet.getCollection('materials').get(event.materialId);
      const revision = workingSet.getCollection('templateRevisions').get(pack.templateRevisionId);
      return {
        materialName: material?.name ?? null,
        packerId: event.packerId,
        checkerId: event.checkerId,
        isIncomplete: (event.differences ?? []).some(
          ({ itemIndex, actual }) => actual < (revision?.items[itemIndex]?.qty ?? 0),
        ),
        packedAt: event.at,
        expiresAt: material ? computeExpiry(event.at, material.shelfLifeDays) : null,
      };
    }
    case 'dispatched':
      return { deptId: event.deptId };
    default:
      return {};
  }
}

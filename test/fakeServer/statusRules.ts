import { millisecondsInDay } from 'date-fns/constants';

import type { EventBatch, EventType, PackRead, PackStatus } from '@/generated/api';
import { TRANSITIONS } from '@/generated/rules';

import { buildPack, MATERIAL } from './fixtures';
import type { Tables } from './tables';

export type DeviceEvent = EventBatch['events'][number];

export class Refusal extends Error {
  constructor(
    readonly outcome: 'conflict' | 'invalid',
    readonly code: string,
    detail: string,
    readonly pack?: PackRead,
  ) {
    super(detail);
  }
}

function findPack(tables: Tables, barcode: string): PackRead | undefined {
  return tables.listRecords('packs').find((pack) => pack.barcode === barcode);
}

/** Returns the pack `barcode` as `eventType` would leave it, and stores nothing. */
function transitionPack(tables: Tables, barcode: string, eventType: EventType): PackRead {
  const pack = findPack(tables, barcode);
  if (!pack) throw new Refusal('conflict', 'pack_unknown', `Pack ${barcode} does not exist`);
  const transitions: Partial<Record<PackStatus, PackStatus>> = TRANSITIONS[eventType];
  const status = transitions[pack.status];
  const detail = `Pack is in state ${pack.status}`;
  if (!status) throw new Refusal('conflict', 'pack_state', detail, pack);
  if (pack.returnedAt && eventType !== 'used') {
    throw new Refusal('conflict', 'pack_returned', `${detail} and has been returned`, pack);
  }
  return { ...pack, status, version: pack.version + 1 };
}

function getPackAfter(tables: Tables, event: DeviceEvent): PackRead {
  const isNewPack = (event.type === 'collected' || event.type === 'packed') && event.newPack;
  if (!isNewPack) return transitionPack(tables, event.barcode, event.type);
  if (findPack(tables, event.barcode)) {
    throw new Refusal('conflict', 'barcode_taken', `Barcode ${event.barcode} is in use`);
  }
  return buildPack({ id: event.newPack!.id, barcode: event.barcode, status: event.type });
}

function getChangedFields(event: DeviceEvent): Partial<PackRead> {
  switch (event.type) {
    case 'collected':
      return { previousBarcode: event.previousBarcode ?? null };
    case 'packed': {
      const expiresAt = new Date(Date.parse(event.at) + MATERIAL.shelfLifeDays * millisecondsInDay);
      return { packedAt: event.at, expiresAt: expiresAt.toISOString() };
    }
    case 'dispatched':
      return { deptId: event.deptId };
    default:
      return {};
  }
}

/** Applies `event`, or throws a `Refusal` and changes nothing. */
export function applyEvent(tables: Tables, event: DeviceEvent): void {
  const previousPack =
    event.type === 'collected' && event.previousBarcode
      ? transitionPack(tables, event.previousBarcode, 'handover')
      : null;
  const pack = getPackAfter(tables, event);
  if (previousPack) tables.putRecord('packs', { ...previousPack, returnedAt: event.at }, false);
  const changedPack = { ...pack, ...getChangedFields(event), statusChangedAt: event.at };
  tables.putRecord('packs', changedPack, pack.returnedAt === null);
}

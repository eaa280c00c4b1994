import type { TFunction } from 'i18next';

import { describeErrorCode } from '@/lib/api/errors';
import { type Appearance, SECTION_APPEARANCES } from '@/theme/icons';

import type { RecordKind, Refusal, SyncRecord } from './syncRecords';

export const KIND_APPEARANCES: Record<RecordKind, Appearance> = {
  collected: SECTION_APPEARANCES.Collect,
  counted: SECTION_APPEARANCES.Count,
  packed: SECTION_APPEARANCES.Pack,
  rewash: SECTION_APPEARANCES.Wash,
  dispatched: SECTION_APPEARANCES.Dispatch,
  used: SECTION_APPEARANCES.ReportUse,
  recalled: { icon: 'alert-outline', tone: 'red' },
  issue: SECTION_APPEARANCES.Quality,
  signature: { icon: 'draw', tone: 'indigo' },
  photo: { icon: 'camera-outline', tone: 'indigo' },
  audio: { icon: 'microphone-outline', tone: 'indigo' },
  video: { icon: 'video-outline', tone: 'indigo' },
  unknown: { icon: 'file-question-outline', tone: 'neutral' },
};

export function describeRecord({ kind, packName }: SyncRecord, t: TFunction): string {
  const action = t(`sync.kind.${kind}`);
  return packName ? t('sync.actionOnPack', { action, packName }) : action;
}

export function describeRefusal({ code, packStatus }: Refusal, t: TFunction): string {
  if (code !== 'pack_state' || !packStatus) return describeErrorCode(code);
  return t('sync.refusedInState', { status: t(`terms.packStatus.${packStatus}`) });
}

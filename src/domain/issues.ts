import type { IssueOrigin, IssueStatus, IssueSummary, IssueType, PackRead } from '@/generated/api';
import { i18n } from '@/locales/i18n';

import { getNextStatus } from './packs';

export const ISSUE_STATUSES: readonly IssueStatus[] = ['open', 'investigating', 'closed'];

export const ISSUE_TYPES: readonly IssueType[] = [
  'missing_item',
  'damaged',
  'wet_pack',
  'contamination',
  'load_fail',
  'complaint',
  'dispute',
];

export function isRecallOrigin(
  origin: IssueOrigin,
): origin is Extract<IssueOrigin, `${string}_recall`> {
  return origin === 'pack_recall' || origin === 'load_recall' || origin === 'biological_recall';
}

export function isUnsafeEventOrigin(
  origin: IssueOrigin,
): origin is Extract<IssueOrigin, `unsafe_${string}`> {
  return origin === 'unsafe_dispatch' || origin === 'unsafe_use';
}

export function formatIssueTitle({ origin, type }: Pick<IssueSummary, 'origin' | 'type'>): string {
  return isRecallOrigin(origin) || isUnsafeEventOrigin(origin)
    ? i18n.t(`quality.originTitle.${origin}`)
    : i18n.t(`quality.type.${type}`);
}

export function canRecallPack(pack: Pick<PackRead, 'status' | 'returnedAt'>): boolean {
  return pack.returnedAt === null && getNextStatus(pack.status, 'recalled') !== undefined;
}

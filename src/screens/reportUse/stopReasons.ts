import { isExpired } from '@/domain/packs';
import type { ScanResult } from '@/domain/scanChecks';

/** Every reason but `undispatched` means that the pack must not be opened. */
export type StopReason =
  'expired' | 'recalled' | 'unsterile' | 'used' | 'returned' | 'unknown' | 'undispatched';

/** Returns null for a pack that may be used, and for a code that is no pack code at all. */
export function findStopReason({ problem, pack }: ScanResult, now: number): StopReason | null {
  if (problem === 'unknown') return 'unknown';
  if (!problem || !pack) return null;
  if (problem === 'old_label') return 'returned';
  if (pack.status === 'recalled') return 'recalled';
  if (pack.status === 'used' || pack.useReportedAt !== null) return 'used';
  if (!['sterile', 'dispatched', 'expired'].includes(pack.status)) return 'unsterile';
  if (isExpired(pack, now)) return 'expired';
  return pack.status === 'sterile' ? 'undispatched' : 'unsterile';
}

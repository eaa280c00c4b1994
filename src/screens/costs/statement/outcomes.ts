import type { DepartmentStatement, DispatchOutcome } from '@/generated/api';
import type { Appearance } from '@/theme/icons';

export type UnusualOutcome = Exclude<DispatchOutcome, 'delivered'>;

export const OUTCOME_APPEARANCES: Record<UnusualOutcome, Appearance> = {
  expired_unused: { icon: 'clock-alert-outline', tone: 'amber' },
  recalled_used: { icon: 'alert-octagon-outline', tone: 'red' },
  recalled_unused: { icon: 'alert-octagon-outline', tone: 'red' },
};

export interface OutcomeLine {
  outcome: UnusualOutcome;
  packCount: number;
  /** Negative on the line that is deducted. The others are part of the total above them. */
  amountCents: number;
  isDeducted: boolean;
}

export function listOutcomeLines(statement: DepartmentStatement): OutcomeLine[] {
  const { expiredUnused, recalledUsed, recalledUnused } = statement;
  const lines: OutcomeLine[] = [
    { outcome: 'expired_unused', ...expiredUnused, isDeducted: false },
    { outcome: 'recalled_used', ...recalledUsed, isDeducted: false },
    {
      outcome: 'recalled_unused',
      ...recalledUnused,
      amountCents: -recalledUnused.amountCents,
      isDeducted: true,
    },
  ];
  return lines.filter((line) => line.packCount > 0);
}

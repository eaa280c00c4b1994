import type { Formatter } from '@/domain/formatter';
import { i18n } from '@/locales/i18n';

interface DateRange {
  from?: string | null;
  to?: string | null;
}

export function formatDateRange({ from, to }: DateRange, formatter: Formatter): string {
  if (from && to) {
    const dates = new Set([formatter.formatDate(from), formatter.formatDate(to)]);
    return [...dates].join(' – ');
  }
  if (from) return i18n.t('trace.patient.since', { date: formatter.formatDate(from) });
  if (to) return i18n.t('trace.patient.until', { date: formatter.formatDate(to) });
  return i18n.t('trace.patient.allDates');
}

import type { Formatter } from '@/domain/formatter';
import { i18n } from '@/locales/i18n';
import type { Tone } from '@/theme/colors';

export function getMarginTone(cents: number): Tone | undefined {
  if (cents === 0) return undefined;
  return cents > 0 ? 'green' : 'red';
}

export function formatPercent(part: number, whole: number, formatter: Formatter): string {
  const percent = formatter.formatNumber(Math.round((part / whole) * 1000) / 10 || 0);
  return i18n.t('costs.percent', { percent });
}

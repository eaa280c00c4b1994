import { formatMeasurement, getBand } from '@/domain/environment';
import type { Formatter } from '@/domain/formatter';
import type { AlarmLevel, Metric, ThresholdLimits } from '@/generated/api';
import { i18n } from '@/locales/i18n';

const LEVELS: AlarmLevel[] = ['warning', 'alarm'];

/** Words each level that has a limit, such as "below 30 % or above 60 %". */
export function listLimitTexts(
  limits: ThresholdLimits,
  metric: Metric,
  formatter: Formatter,
): { level: AlarmLevel; text: string }[] {
  function describeSide(side: 'below' | 'above', limit: number): string {
    if (!Number.isFinite(limit)) return '';
    return i18n.t(`environment.limits.${side}`, {
      limit: formatMeasurement(limit, metric, formatter),
    });
  }

  return LEVELS.flatMap((level) => {
    const { low, high } = getBand(limits, level);
    const [below, above] = [describeSide('below', low), describeSide('above', high)];
    const text =
      below && above ? i18n.t('environment.limits.either', { below, above }) : below || above;
    return text ? [{ level, text }] : [];
  });
}

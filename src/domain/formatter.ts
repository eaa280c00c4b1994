import { TZDate } from '@date-fns/tz';
import { minutesInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Language } from '@/generated/api';
import { i18n } from '@/locales/i18n';

/** An ISO timestamp, epoch milliseconds, or a calendar `yyyy-MM-dd` or `yyyy-MM`. */
export type DateInput = string | number;

const PATTERNS = {
  en: { date: 'd MMM yyyy', shortDate: 'd MMM', weekday: 'EEEE d MMMM', month: 'MMMM yyyy' },
  zh: { date: 'yyyy年M月d日', shortDate: 'M月d日', weekday: 'M月d日 EEEE', month: 'yyyy年M月' },
};
const DATE_LOCALES = { en: enGB, zh: zhCN };
const CALENDAR_DATE = /^(\d{4})-(\d{2})(?:-(\d{2}))?$/;
const MAX_CACHED_DATES = 2000;

/** Formats in the center's time zone and currency, whatever the device's settings are. */
export class Formatter {
  private readonly formattedDates = new Map<string, string>();
  private readonly moneyFormat: Intl.NumberFormat;
  private readonly numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

  constructor(
    readonly language: Language,
    readonly timeZone: string,
    currency: string,
  ) {
    // The Chinese locale writes the yuan as ¥ where English writes CN¥. Their digits are alike.
    this.moneyFormat = new Intl.NumberFormat(currency === 'CNY' ? 'zh-CN' : language, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
  }

  /** Each time zone conversion calls `Intl`, and lists format the same dates at every render. */
  formatPattern(input: DateInput, pattern: string): string {
    const key = `${input}|${pattern}`;
    if (this.formattedDates.size > MAX_CACHED_DATES) this.formattedDates.clear();
    const text = this.formattedDates.get(key) ?? this.convertAndFormat(input, pattern);
    this.formattedDates.set(key, text);
    return text;
  }

  private convertAndFormat(input: DateInput, pattern: string): string {
    const parts = CALENDAR_DATE.exec(String(input));
    const date = parts
      ? new Date(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3] ?? 1), 12)
      : new TZDate(new Date(input).getTime(), this.timeZone);
    return format(date, pattern, { locale: DATE_LOCALES[this.language] });
  }

  formatDate(input: DateInput): string {
    return this.formatPattern(input, PATTERNS[this.language].date);
  }

  formatShortDate(input: DateInput): string {
    return this.formatPattern(input, PATTERNS[this.language].shortDate);
  }

  formatWeekday(input: DateInput): string {
    return this.formatPattern(input, PATTERNS[this.language].weekday);
  }

  formatMonth(input: DateInput): string {
    return this.formatPattern(input, PATTERNS[this.language].month);
  }

  formatIsoDate(input: DateInput): string {
    return this.formatPattern(input, 'yyyy-MM-dd');
  }

  formatTime(input: DateInput): string {
    return this.formatPattern(input, 'HH:mm');
  }

  formatDateTime(input: DateInput): string {
    const separator = this.language === 'zh' ? ' ' : ', ';
    return this.formatDate(input) + separator + this.formatTime(input);
  }

  /** The time alone on the day of `now`, and with the short date on any other day. */
  formatRecentTime(input: DateInput, now: number): string {
    const isToday = this.formatIsoDate(input) === this.formatIsoDate(now);
    const time = this.formatTime(input);
    return isToday ? time : `${this.formatShortDate(input)} ${time}`;
  }

  formatDuration(durationMs: number): string {
    const minutes = Math.max(0, Math.round(durationMs / 60_000));
    if (minutes < 60) return i18n.t('common.minutes', { minutes });
    if (minutes >= 2 * minutesInDay) {
      return i18n.t('common.days', { count: Math.floor(minutes / minutesInDay) });
    }
    const hours = Math.floor(minutes / 60);
    return i18n.t('common.hoursAndMinutes', { hours, minutes: minutes % 60 });
  }

  formatNumber(value: number): string {
    return this.numberFormat.format(value).replace('-', '−');
  }

  formatMoney(cents: number): string {
    return (cents < 0 ? '−' : '') + this.moneyFormat.format(Math.abs(cents) / 100);
  }

  /** Returns the ISO timestamp of a `yyyy-MM-dd` date and `HH:mm` time at the center. */
  parseLocalTime(date: string, time: string): string {
    const [year = 0, month = 1, day = 1, hours = 0, minutes = 0] = `${date}-${time}`
      .split(/[-:]/)
      .map(Number);
    const instant = new TZDate(year, month - 1, day, hours, minutes, this.timeZone);
    return new Date(instant.getTime()).toISOString();
  }
}

/** Joins the parts of a secondary line, leaving out the empty ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

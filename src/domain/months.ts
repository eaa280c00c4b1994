import { addMonths as addCalendarMonths, format, parseISO } from 'date-fns';

/** Adds to a `yyyy-MM` month. */
export function addMonths(month: string, monthCount: number): string {
  return format(addCalendarMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Lists `monthCount` months, from `lastMonth` backwards. */
export function listMonths(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) => addMonths(lastMonth, -index));
}

/** Adds to a `yyyy-MM` month. */
export function addMonths(month: string, monthCount: number): string {
  const [year = 0, number = 1] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number - 1 + monthCount)).toISOString().slice(0, 7);
}

/** Lists `monthCount` months, from `lastMonth` backwards. */
export function listMonths(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) => addMonths(lastMonth, -index));
}

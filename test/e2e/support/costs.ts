import { randomUUID } from 'node:crypto';

import { Formatter } from '@/domain/formatter';
import { addMonths } from '@/domain/months';

/** A month of a test center, counted from the current one. */
export function getMonth(offset = 0) {
  const formatter = new Formatter('en', 'Asia/Shanghai', 'CNY');
  return addMonths(formatter.formatPattern(Date.now(), 'yyyy-MM'), offset);
}

export function addCostEntry(center, amountCents, values = {}) {
  const defaults = { clientId: randomUUID(), month: getMonth(), category: 'labor', amountCents };
  return center.api.post('/cost-entries', { body: { ...defaults, ...values } });
}

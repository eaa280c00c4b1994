import type { CountDifference, TemplateItem } from '@/generated/api';
import { LIMITS } from '@/generated/rules';

import { requireInteger } from './fields';

/** What was typed, by item index. A line that is absent has its expected quantity. */
export type TypedQuantities = Record<number, string>;

export interface SheetLine {
  itemIndex: number;
  item: TemplateItem;
  text: string;
  /** The expected quantity while `error` is set. */
  actual: number;
  error?: string;
}

export interface CountSheet {
  lines: SheetLine[];
  differences: CountDifference[];
  expectedTotal: number;
  actualTotal: number;
  hasErrors: boolean;
}

const quantityField = requireInteger(0, LIMITS.maxQuantity);

function readLine(item: TemplateItem, itemIndex: number, text: string | undefined): SheetLine {
  if (text === undefined) return { itemIndex, item, text: String(item.qty), actual: item.qty };
  const { data, error } = quantityField.safeParse(text);
  return { itemIndex, item, text, actual: data ?? item.qty, error: error?.issues[0]?.message };
}

export function readCountSheet(
  items: readonly TemplateItem[],
  quantities: TypedQuantities,
): CountSheet {
  const lines = items.map((item, itemIndex) => readLine(item, itemIndex, quantities[itemIndex]));
  return {
    lines,
    differences: lines
      .filter(({ item, actual }) => actual !== item.qty)
      .map(({ itemIndex, actual }) => ({ itemIndex, actual })),
    expectedTotal: lines.reduce((total, line) => total + line.item.qty, 0),
    actualTotal: lines.reduce((total, line) => total + line.actual, 0),
    hasErrors: lines.some((line) => line.error),
  };
}

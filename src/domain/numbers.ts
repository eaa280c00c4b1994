export type ParsedNumber =
  | { kind: 'number'; value: number; decimalCount: number }
  | { kind: 'ambiguous'; grouped: string; decimal: string }
  | { kind: 'invalid' };

const CURRENCY_MARKS = /^[¥$€£]|元$/g;
const PLAIN_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
const SPACE_GROUPED = /^-?\d{1,3}( \d{3})+([.,]\d+)?$/;
const COMMA_GROUPED = /^-?\d{1,3}(,\d{3})+(\.\d+)?$/;
const DOT_GROUPED = /^-?\d{1,3}(\.\d{3})+,\d+$/;
/** One comma before three digits is a thousands separator to some people, a decimal to others. */
const AMBIGUOUS_COMMA = /^-?[1-9]\d{0,2},\d{3}$/;

function removeGrouping(text: string): string {
  if (SPACE_GROUPED.test(text)) return text.replaceAll(' ', '');
  if (COMMA_GROUPED.test(text) && !/^-?0/.test(text)) return text.replaceAll(',', '');
  if (DOT_GROUPED.test(text)) return text.replaceAll('.', '');
  return text;
}

/** Reads a number as people type it: full-width, grouped, or with a decimal comma. */
export function parseNumber(input: string): ParsedNumber {
  const text = input
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replace(/[−–—]/g, '-')
    .trim()
    .replace(CURRENCY_MARKS, '')
    .trim();
  if (AMBIGUOUS_COMMA.test(text)) {
    return { kind: 'ambiguous', grouped: text.replace(',', ''), decimal: text.replace(',', '.') };
  }
  const plainText = removeGrouping(text).replace(',', '.');
  if (!PLAIN_NUMBER.test(plainText)) return { kind: 'invalid' };
  const decimalCount = plainText.split('.')[1]?.length ?? 0;
  return { kind: 'number', value: Number(plainText), decimalCount };
}

/** The text that an amount field starts with. */
export function formatAmountInput(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** A barcode has 12 digits: a device number (5), a sequence number (6) and a Luhn digit. */

export const MAX_SEQUENCE_NUMBER = 999_999;

/** The symbology identifier, such as `]C0`, that some scanners type before a code. */
const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;

export type BarcodeProblem = 'foreign_code' | 'wrong_digit';

function computeCheckDigit(digits: string): number {
  const total = [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return sum + Math.floor(product / 10) + (product % 10);
  }, 0);
  return (10 - (total % 10)) % 10;
}

export function buildBarcode(deviceNumber: number, sequenceNumber: number): string {
  const digits = String(deviceNumber).padStart(5, '0') + String(sequenceNumber).padStart(6, '0');
  return `${digits}${computeCheckDigit(digits)}`;
}

export function stripSymbologyPrefix(code: string): string {
  return code.trim().replace(SYMBOLOGY_PREFIX, '');
}

export function normalizeBarcode(code: string): string {
  return stripSymbologyPrefix(code.normalize('NFKC')).replace(/[\s-]/g, '');
}

export function findBarcodeProblem(barcode: string): BarcodeProblem | null {
  if (!/^\d{12}$/.test(barcode)) return 'foreign_code';
  return computeCheckDigit(barcode.slice(0, -1)) === Number(barcode.at(-1)) ? null : 'wrong_digit';
}

/** Groups the digits in fours, with spaces that do not break a line. */
export function formatBarcode(barcode: string): string {
  return barcode.replace(/(\d{4})(?=\d)/g, '$1\u00A0');
}

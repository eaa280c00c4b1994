import { buildBarcode, findBarcodeProblem, normalizeBarcode } from './barcodes';

const BARCODE = '799273987138';

test('a barcode ends with its Luhn digit', () => {
  expect(buildBarcode(79927, 398713)).toBe(BARCODE);
});

test.each(['7992 7398 7138', '7992-7398-7138', '７９９２７３９８７１３８', ']C0799273987138'])(
  '%s is read as the same barcode',
  (code) => {
    expect(normalizeBarcode(code)).toBe(BARCODE);
  },
);

test('any single wrong digit is detected', () => {
  const mistypedCodes = [...BARCODE].flatMap((correctDigit, index) =>
    [...'0123456789'.replace(correctDigit, '')].map(
      (digit) => BARCODE.slice(0, index) + digit + BARCODE.slice(index + 1),
    ),
  );

  expect(new Set(mistypedCodes.map(findBarcodeProblem))).toEqual(new Set(['wrong_digit']));
});

test.each(['6901234567892', '0106901234567892', 'LOT-4471'])('%s is a foreign code', (code) => {
  expect(findBarcodeProblem(normalizeBarcode(code))).toBe('foreign_code');
});

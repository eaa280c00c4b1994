import { parseNumber } from './numbers';

test.each([
  ['134。5', 134.5],
  ['134,5', 134.5],
  ['１３４．５', 134.5],
  ['1,200.50', 1200.5],
  ['1.200,50', 1200.5],
  ['1,200,000', 1200000],
  ['¥ 1 200', 1200],
  ['￥50元', 50],
  ['−5', -5],
])('%s is read as %d', (text, value) => {
  expect(parseNumber(text)).toMatchObject({ kind: 'number', value });
});

test('one comma before three digits is ambiguous', () => {
  expect(parseNumber('1,200')).toEqual({ kind: 'ambiguous', grouped: '1200', decimal: '1.200' });
});

test.each(['', 'abc', '1 2', '1.2.3', '1e3', '12,34,5'])('"%s" is not a number', (text) => {
  expect(parseNumber(text)).toEqual({ kind: 'invalid' });
});

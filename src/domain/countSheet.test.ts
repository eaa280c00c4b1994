import { readCountSheet } from './countSheet';

const ITEMS = [
  { name: 'Forceps', specification: null, qty: 2 },
  { name: 'Scissors', specification: null, qty: 1 },
];

test('one item short and another extra are two differences, though the total is right', () => {
  expect(readCountSheet(ITEMS, { 0: '1', 1: '2' }).differences).toEqual([
    { itemIndex: 0, actual: 1 },
    { itemIndex: 1, actual: 2 },
  ]);
});

test.each(['', '1000', '-1', '1.5', 'two'])('the quantity "%s" is an error on its line', (text) => {
  expect(readCountSheet(ITEMS, { 1: text }).lines[1]).toMatchObject({
    text,
    error: expect.any(String),
  });
});

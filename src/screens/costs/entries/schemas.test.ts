import { copiesSchema, entrySchema } from './schemas';

function parseEntry(amountCents) {
  return entrySchema.safeParse({ month: '2026-03', category: 'labor', amountCents, note: '' });
}

test.each([
  ['1,200.50', 120050],
  ['¥ 1 200', 120000],
  ['１９。９９', 1999],
  ['1.15', 115],
  ['999999999.99', 99999999999],
])('the amount %s is %d cents', (text, expectedCents) => {
  expect(parseEntry(text).data.amountCents).toBe(expectedCents);
});

test.each(['', '0', '-5', '1,200', '1.005', '1000000000'])('the amount "%s" is refused', (text) => {
  expect(parseEntry(text).error.issues[0].path).toEqual(['amountCents']);
});

test('an unticked copy is left out, even with a blank amount', () => {
  const copies = [
    { isIncluded: false, clientId: 'a', sourceId: 'b', amountCents: '', note: '' },
    { isIncluded: true, clientId: 'c', sourceId: 'd', amountCents: '20', note: '' },
  ];

  expect(copiesSchema.parse({ copies })).toEqual([
    { clientId: 'c', sourceId: 'd', amountCents: 2000, note: null },
  ]);
});

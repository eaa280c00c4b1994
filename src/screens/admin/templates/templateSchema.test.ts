import { BLANK_LINE, BLANK_TEMPLATE, templateSchema } from './templateSchema';

function parseLines(...lines) {
  return templateSchema.safeParse({
    ...BLANK_TEMPLATE,
    name: 'Suture set',
    code: 'SUT',
    packingMaterialId: 'material',
    rateCents: '50',
    items: lines.map((line) => ({ ...BLANK_LINE, ...line })),
  });
}

test('blank lines are dropped and the others keep their order', () => {
  const { data } = parseLines({ name: 'Scissors', qty: '２' }, { name: ' ' }, { name: 'Bowl' });

  expect(data.items).toEqual([
    { name: 'Scissors', specification: null, qty: 2 },
    { name: 'Bowl', specification: null, qty: 1 },
  ]);
});

test.each([
  ['only blank lines', [{}, {}], 'items.0.name'],
  ['a specification without a name', [{ name: 'Bowl' }, { specification: '1 l' }], 'items.1.name'],
  ['a quantity of zero', [{}, { name: 'Bowl', qty: '0' }], 'items.1.qty'],
])('%s is an error at its field', (_, lines, expectedPath) => {
  const { error } = parseLines(...lines);

  expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([expectedPath]);
});

import { Formatter } from '@/domain/formatter';

import { listFacts } from './auditText';

const context = {
  formatter: new Formatter('en', 'Asia/Shanghai', 'CNY'),
  findRecordName: (id) => ({ cotton: 'Cotton', pouch: 'Pouch' })[id],
};

function describeChange(field, before, after) {
  return listFacts({ details: { changes: [{ field, before, after }] } }, context);
}

test.each([
  ['role', 'nurse', 'pack_steril', 'Ward nurse', 'Packing and sterilization'],
  ['extraStations', [], ['wash', 'report_use'], 'None', 'Wash; Report use'],
  ['packingMaterialId', 'cotton', 'pouch', 'Cotton', 'Pouch'],
  ['rateCents', 5000, 8050, '¥50.00', '¥80.50'],
  ['active', true, false, 'Yes', 'No'],
])('a change of %s is shown in words', (field, before, after, previousValue, value) => {
  expect(describeChange(field, before, after)).toMatchObject([{ previousValue, value }]);
});

test('a change of items names only the lines that differ', () => {
  const bowl = { name: 'Bowl', specification: null, qty: 1 };
  const forceps = { name: 'Forceps', specification: '14 cm', qty: 2 };

  const facts = describeChange('items', [bowl, forceps], [bowl, { ...forceps, qty: 3 }]);

  expect(facts).toMatchObject([{ previousValue: 'Forceps 14 cm × 2', value: 'Forceps 14 cm × 3' }]);
});

test('ids are never shown', () => {
  expect(describeChange('revisionId', 'first', 'second')).toEqual([]);
  expect(describeChange('photoMediaId', null, 'photo')).toEqual([
    { label: 'Layout photo', value: 'Changed' },
  ]);
});

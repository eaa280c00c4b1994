import { Formatter } from '@/domain/formatter';

import { describeChange, describeLocation } from './previewTexts';

const formatter = new Formatter('en', 'Asia/Shanghai', 'CNY');
const CHANGE = {
  isNew: false,
  code: 'S1',
  name: 'Suture set',
  fields: [],
  itemCount: 2,
  itemChanges: null,
};

test('a problem without a column names only its row', () => {
  const problem = { row: 4, column: null, field: 'material' };

  expect(describeLocation(problem)).toBe('Row 4 · Packing material');
});

test('a changed rate is shown as money', () => {
  const fields = [{ field: 'rate_cents', before: 5000, after: 8050 }];

  expect(describeChange({ ...CHANGE, fields }, formatter)).toEqual(['Rate: ¥50.00 → ¥80.50']);
});

test('an item that the file leaves out is shown as removed', () => {
  const itemChanges = [{ name: 'Forceps', specification: '14 cm', beforeQty: 2, afterQty: 0 }];

  expect(describeChange({ ...CHANGE, itemChanges }, formatter)).toEqual(['Removed: Forceps 14 cm']);
});

test('items that only change their order are not shown as unchanged', () => {
  expect(describeChange({ ...CHANGE, itemChanges: [] }, formatter)).toEqual([
    'Items in another order',
  ]);
});

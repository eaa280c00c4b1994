import { findOlderStock } from './stock';

function buildStockPack(day, values = {}) {
  const expiresAt = `2027-03-${day}T08:00:00Z`;
  return { templateId: 'suture', ownerDeptId: 'emergency', expiresAt, ...values };
}

test('the oldest pack of the same set should leave first', () => {
  const stock = [buildStockPack(15), buildStockPack(11), buildStockPack(13)];

  expect(findOlderStock(buildStockPack(20), stock)).toBe(stock[1]);
});

test('a pack that expires less than a day sooner is not older stock', () => {
  const stock = [buildStockPack(20, { expiresAt: '2027-03-19T09:00:00Z' })];

  expect(findOlderStock(buildStockPack(20), stock)).toBeUndefined();
});

test('a pack of another owner is not older stock', () => {
  const stock = [buildStockPack(11, { ownerDeptId: 'maternity' })];

  expect(findOlderStock(buildStockPack(20), stock)).toBeUndefined();
});

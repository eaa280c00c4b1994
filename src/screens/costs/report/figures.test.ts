import { Formatter } from '@/domain/formatter';

import { listKeyFigures } from './figures';

const formatter = new Formatter('en', 'Asia/Shanghai', 'CNY');

function buildTotals(month, revenueCents, costCents) {
  const marginCents = revenueCents - costCents;
  return { month, revenueCents, costCents, marginCents, packCount: 0, costPerPackCents: null };
}

function getFigure(label, previousAmounts, currentAmounts) {
  const report = {
    previous: buildTotals('2026-11', ...previousAmounts),
    current: buildTotals('2026-12', ...currentAmounts),
  };
  return listKeyFigures(report, formatter).find((figure) => figure.label === label);
}

test('revenue is compared with the month before in percent', () => {
  expect(getFigure('Revenue', [10000, 0], [10420, 0]).details).toEqual([
    '4.2\u00a0% more than November',
  ]);
});

test('a margin that turns negative is compared as an amount', () => {
  expect(getFigure('Margin', [5000, 4000], [5000, 7000])).toMatchObject({
    value: '−¥20.00',
    tone: 'red',
    details: ['¥30.00 less than November', '−40\u00a0% of revenue'],
  });
});

test('a month after an empty one has no comparison', () => {
  expect(getFigure('Cost', [0, 0], [0, 2000]).details).toEqual(['No comparison with November']);
});

test('a month without revenue has no margin in percent', () => {
  expect(getFigure('Margin', [0, 2000], [0, 2000]).details).toEqual(['The same as November']);
});

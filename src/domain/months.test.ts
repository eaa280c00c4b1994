import { addMonths, listMonths } from './months';

test('adding a month to December gives January of the next year', () => {
  expect(addMonths('2026-12', 1)).toBe('2027-01');
});

test('months are listed backwards across the turn of the year', () => {
  expect(listMonths('2027-01', 3)).toEqual(['2027-01', '2026-12', '2026-11']);
});

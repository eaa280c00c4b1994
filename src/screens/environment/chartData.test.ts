import { Formatter } from '@/domain/formatter';

import {
  buildBands,
  buildLinePoints,
  buildMarkerPoints,
  getValueRange,
  listHourTicks,
} from './chartData';

function buildSegment(...values) {
  return values.map((value) => ({ at: new Date(value * 60_000).toISOString(), value }));
}

test('the line breaks between two segments', () => {
  const points = buildLinePoints([buildSegment(1, 2), buildSegment(50, 51)]);

  expect(points.map(({ y }) => y)).toEqual([1, 2, null, 50, 51, null]);
});

test('a lone reading and the newest reading get a marker', () => {
  const points = buildMarkerPoints([
    buildSegment(1, 2, 3),
    buildSegment(20),
    buildSegment(50, 51, 52),
  ]);

  expect(points.map(({ y }) => y)).toEqual([20, 52]);
});

test('the value range holds a spike and a distant limit', () => {
  const [min, max] = getValueRange([45, 90], { alarmLow: 0 });

  expect(min).toBeLessThan(0);
  expect(max).toBeGreaterThan(90);
});

test('constant readings without limits have a range with a height', () => {
  expect(getValueRange([21, 21], {})).toEqual([20.5, 21.5]);
});

test('one-sided limits shade one side', () => {
  expect(buildBands({ warnHigh: -2, alarmHigh: 0 }, [-10, 3])).toEqual([
    { level: 'warning', range: [-2, 3], limit: -2 },
    { level: 'alarm', range: [0, 3], limit: 0 },
  ]);
});

test("ticks fall on the center's hours in a zone with a half-hour offset", () => {
  const formatter = new Formatter('en', 'Asia/Kolkata', 'INR');
  const range = [Date.parse('2027-01-10T04:00:00Z'), Date.parse('2027-01-11T04:00:00Z')];

  const labels = listHourTicks(range, 6, formatter).map((tick) => formatter.formatTime(tick));

  expect(labels).toEqual(['12:00', '18:00', '00:00', '06:00']);
});

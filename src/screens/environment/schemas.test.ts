import { ROOM_PRESETS } from '@/generated/rules';

import { buildThresholdFields, readingSchema, roomSchema } from './schemas';

function parseRoom(thresholds) {
  const fields = { name: 'Store', zone: 'decon', active: true };
  return roomSchema.safeParse({ ...fields, thresholds: buildThresholdFields(thresholds) });
}

test('a preset with negative and absent limits passes through the form unchanged', () => {
  expect(parseRoom(ROOM_PRESETS.decon).data.thresholds).toEqual(ROOM_PRESETS.decon);
});

test.each([
  [{ warnHigh: 65, alarmHigh: 60 }, 'Enter 65 or more.'],
  [{ alarmLow: 50, alarmHigh: 50 }, 'Enter more than 50.'],
  [{ alarmHigh: 140 }, 'Enter a number from 0 to 100.'],
])('the limits %j are refused at their field', (limits, message) => {
  expect(parseRoom([{ metric: 'rh_pct', ...limits }]).error.issues).toMatchObject([
    { path: ['thresholds', 'rh_pct', 'alarmHigh'], message },
  ]);
});

test('a warning limit may equal its alarm limit', () => {
  expect(parseRoom([{ metric: 'rh_pct', warnHigh: 60, alarmHigh: 60 }]).success).toBe(true);
});

test.each([
  ['', false],
  ['0', true],
])('a reading whose only value is %j is valid: %s', (text, expected) => {
  expect(readingSchema.safeParse({ temp_c: '', rh_pct: '', dp_pa: text }).success).toBe(expected);
});

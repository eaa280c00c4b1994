import { getAlarmLevel, getRoomStatus } from './environment';

const LIMITS = { metric: 'dp_pa', warnLow: -15, warnHigh: -5, alarmHigh: 0 };
const NOW = Date.parse('2027-01-11T08:00:00Z');

function buildRoom(value, ageMinutes, source = 'gateway') {
  const at = new Date(NOW - ageMinutes * 60_000).toISOString();
  return {
    active: true,
    isSilent: source === 'gateway' && ageMinutes >= 60,
    thresholds: [LIMITS],
    latestReadings: [{ metric: 'dp_pa', value, at, source }],
  };
}

test.each([
  [-99, 'warning'],
  [-15, null],
  [-5, null],
  [0, 'warning'],
  [0.1, 'alarm'],
])('a pressure of %d has the level %s', (value, expected) => {
  expect(getAlarmLevel(value, LIMITS)).toBe(expected);
});

test.each([
  ['normal', buildRoom(-10, 1)],
  ['alarm', buildRoom(3, 1)],
  ['silent', buildRoom(-10, 90)],
  ['stale', buildRoom(-10, 25 * 60, 'manual')],
])('a room is reported as %s', (expected, room) => {
  expect(getRoomStatus(room, NOW)).toBe(expected);
});

import { millisecondsInMinute } from 'date-fns/constants';

import { findRequiredPrograms, getLoadPhase, isEarlyRelease, listMissedLimits } from './loads';

const START_TIME = Date.parse('2027-01-11T08:00:00Z');
const LIMITS = { minTempC: 134, maxTempC: 137, minHoldMin: 4, minPressureKPa: 201.7 };
const LOAD = {
  startedAt: '2027-01-11T08:00:00Z',
  expectedEndAt: '2027-01-11T08:50:00Z',
  limits: LIMITS,
  params: { holdMin: 6 },
};
const PRE_VACUUM = { id: 'preVacuum', kind: 'sterilize' };
const GRAVITY = { id: 'gravity', kind: 'sterilize' };
const WASH = { id: 'wash', kind: 'wash' };
const PROGRAMS = new Map([PRE_VACUUM, GRAVITY, WASH].map((program) => [program.id, program]));

test.each([
  [{ tempC: 134, holdMin: 4 }, []],
  [{ tempC: 137, holdMin: 4, pressureKPa: 150 }, []],
  [{ tempC: 128, holdMin: 4 }, ['tempC']],
  [{ tempC: 137.1, holdMin: 0 }, ['tempC', 'holdMin']],
])('the values %j miss the limits %j', (params, expectedNames) => {
  expect(listMissedLimits(LIMITS, params)).toEqual(expectedNames);
});

test.each([
  [{}, 49, 'running'],
  [{}, 50, 'awaiting_release'],
  [{ endedAt: '2027-01-11T08:10:00Z' }, 20, 'awaiting_release'],
  [{ endedAt: '2027-01-11T08:10:00Z', releasedBy: 'user' }, 20, 'awaiting_biological'],
])('a load with %j after %i minutes is %s', (values, minutes, expectedPhase) => {
  expect(getLoadPhase({ ...LOAD, ...values }, START_TIME + minutes * millisecondsInMinute)).toBe(
    expectedPhase,
  );
});

test('a release is early until the hold time that was set has passed', () => {
  const results = [5, 6].map((minutes) =>
    isEarlyRelease(LOAD, START_TIME + minutes * millisecondsInMinute),
  );

  expect(results).toEqual([true, false]);
});

test.each([
  [GRAVITY, [PRE_VACUUM]],
  [PRE_VACUUM, null],
  [WASH, null],
])('a set restricted to pre-vacuum, in program %j, requires %j', (program, expectedPrograms) => {
  const template = { allowedProgramIds: [PRE_VACUUM.id] };

  expect(findRequiredPrograms(template, program, PROGRAMS)).toEqual(expectedPrograms);
});

import { Formatter } from '@/domain/formatter';

import { buildReleaseSchema, getInitialValues, getVerdict } from './releaseForm';

const CLOCK = {
  formatter: new Formatter('en', 'Asia/Shanghai', 'CNY'),
  now: Date.parse('2027-01-11T02:00:00Z'),
};
const STERILIZER_LOAD = {
  kind: 'sterilize',
  method: 'pre_vacuum',
  startedAt: '2027-01-11T01:00:00Z',
  limits: { minTempC: 134, maxTempC: 137, minHoldMin: 4 },
  params: {},
  bdPass: true,
};
const IMPLANT_LOAD = { ...STERILIZER_LOAD, requiresBiological: true };
const WASH_LOAD = {
  ...STERILIZER_LOAD,
  kind: 'wash',
  method: 'machine_wash',
  limits: { minA0: 600 },
  bdPass: null,
};
const PASSING_VALUES = { tempC: '134.5', holdMin: '4', pressureKPa: '210', chemicalResult: 'pass' };

function parseRelease(load, values) {
  return buildReleaseSchema(load, CLOCK).safeParse({ ...getInitialValues(load), ...values });
}

function listErrorFields(load, values) {
  return parseRelease(load, values).error?.issues.map(({ path }) => path[0]);
}

test('an untouched form has no values and no chemical result', () => {
  expect(listErrorFields(STERILIZER_LOAD, {})).toEqual([
    'tempC',
    'holdMin',
    'pressureKPa',
    'chemicalResult',
  ]);
});

test.each(['134。5', '134,5', '１３４．５'])('the temperature %s is read as 134.5', (tempC) => {
  const { data } = parseRelease(STERILIZER_LOAD, { ...PASSING_VALUES, tempC });

  expect(data).toMatchObject({ decision: 'pass', reachedParams: { tempC: 134.5 } });
});

test.each([
  { tempC: '128' },
  { chemicalResult: 'fail' },
  { vacuumResult: 'fail' },
  { hasOtherFault: true, note: 'Door leaked' },
])('a release with %j fails the load', (values) => {
  expect(parseRelease(STERILIZER_LOAD, { ...PASSING_VALUES, ...values }).data.decision).toBe(
    'fail',
  );
});

test('a wash below its A0 limit cannot be marked as passed', () => {
  expect(listErrorFields(WASH_LOAD, { a0: '5', washResult: 'pass' })).toEqual(['washResult']);
});

test('a failure that no value explains needs a note', () => {
  expect(listErrorFields(WASH_LOAD, { a0: '3000', washResult: 'fail' })).toEqual(['note']);
});

test('an implant load asks about its biological indicator', () => {
  expect(listErrorFields(IMPLANT_LOAD, PASSING_VALUES)).toEqual(['biologicalResult']);
});

test('an implant load whose indicator has not been read is held', () => {
  const values = { ...getInitialValues(IMPLANT_LOAD), ...PASSING_VALUES, biologicalResult: 'none' };

  expect(getVerdict(IMPLANT_LOAD, values, CLOCK).outcome).toBe('pending');
});

test('a late end within the hold time needs an early-release reason', () => {
  const lateEnd = { isLate: true, endDate: '2027-01-11', endTime: '09:02', lateReason: 'Outage' };

  expect(listErrorFields(STERILIZER_LOAD, { ...PASSING_VALUES, ...lateEnd })).toEqual([
    'earlyReason',
  ]);
});

import { Formatter } from '@/domain/formatter';

import { buildStartSchema, EMPTY_START_FORM } from './startForm';

const MACHINE = {
  id: 'sterilizer',
  // 07:10 in Shanghai, on the previous day in UTC.
  lastVacuumTestAt: '2027-01-10T23:10:00Z',
  lastVacuumTestPass: true,
};
const VALUES = {
  ...EMPTY_START_FORM,
  equipmentId: MACHINE.id,
  programId: 'preVacuum',
  cycleNo: '512',
  tempC: '134',
  holdMin: '4',
  pressureKPa: '210',
};
const LATE_VALUES = {
  isLate: true,
  startDate: '2027-01-11',
  startTime: '08:00',
  endDate: '2027-01-11',
  endTime: '08:50',
  lateReason: 'Outage',
};
const BUSY_CONTEXT = { openLoads: [{ equipmentId: MACHINE.id, endedAt: null }] };

function parseStart(values, context = {}) {
  return buildStartSchema({
    formatter: new Formatter('en', 'Asia/Shanghai', 'CNY'),
    now: Date.parse('2027-01-11T02:00:00Z'),
    programs: [
      { id: 'preVacuum', kind: 'sterilize', method: 'pre_vacuum' },
      { id: 'manual', kind: 'wash', method: 'manual_wash' },
    ],
    machinesInService: [MACHINE],
    openLoads: [],
    ...context,
  }).safeParse({ ...VALUES, ...values });
}

function listErrorFields(values, context = {}) {
  return parseStart(values, context).error?.issues.map(({ path }) => path[0]);
}

test("a vacuum test passed on the center's day is not asked for again", () => {
  expect(parseStart({}).data.vacuumPass).toBeNull();
});

test.each([{ lastVacuumTestAt: '2027-01-10T15:59:00Z' }, { lastVacuumTestPass: false }])(
  'a machine with %j needs a vacuum test',
  (values) => {
    const context = { machinesInService: [{ ...MACHINE, ...values }] };

    expect(listErrorFields({}, context)).toEqual(['vacuumResult']);
  },
);

test('a machine that another device has started must be chosen again', () => {
  expect(listErrorFields({}, BUSY_CONTEXT)).toEqual(['equipmentId']);
});

test('a manual wash drops the machine that was chosen before', () => {
  expect(parseStart({ programId: 'manual' }).data.load).toMatchObject({
    equipmentId: null,
    cycleNo: null,
  });
});

test("a finished load is entered on a busy machine, in the center's time zone", () => {
  expect(parseStart(LATE_VALUES, BUSY_CONTEXT).data.load.lateEntry).toEqual({
    startedAt: '2027-01-11T00:00:00.000Z',
    endedAt: '2027-01-11T00:50:00.000Z',
    reason: 'Outage',
  });
});

test('a late start before the latest vacuum test asks for the test of its own time', () => {
  expect(listErrorFields({ ...LATE_VALUES, startTime: '06:00' })).toEqual(['vacuumResult']);
});

test.each(['07:30', '10:05'])('the late end %s is out of range', (endTime) => {
  expect(listErrorFields({ ...LATE_VALUES, endTime })).toEqual(['endTime']);
});

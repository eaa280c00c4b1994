import { getEquipmentState, isMaintenanceNear, needsBiologicalTest } from './equipment';
import { Formatter } from './formatter';

const STERILIZER = {
  kind: 'sterilizer',
  active: true,
  maintenanceDueDate: '2027-02-01',
  hasFailedInspection: false,
  outOfServiceNote: null,
  biologicalPassesNeeded: 0,
  lastBiologicalTestAt: '2027-01-04T08:00:00Z',
};

test.each([
  ['2027-01-31T15:59:59Z', 'in_service'],
  ['2027-01-31T16:00:00Z', 'due'],
])('at %s a machine in Shanghai that is due on 1 February is %s', (time, expected) => {
  const today = new Formatter('en', 'Asia/Shanghai', 'CNY').formatIsoDate(time);

  expect(getEquipmentState(STERILIZER, today).state).toBe(expected);
});

test.each([
  [{ hasFailedInspection: true }, 'due', 'failed_inspection'],
  [{ hasFailedInspection: true, outOfServiceNote: 'Leak' }, 'out_of_service', 'taken_out'],
  [{ outOfServiceNote: 'Leak', biologicalPassesNeeded: 1 }, 'out_of_service', 'biological_failure'],
  [{ active: false }, 'out_of_service', 'retired'],
])('a machine with %j is %s because of %s', (values, state, reason) => {
  expect(getEquipmentState({ ...STERILIZER, ...values }, '2027-01-11')).toEqual({ state, reason });
});

test.each([
  ['2027-01-24', false],
  ['2027-01-25', true],
])('on %s maintenance on 1 February is announced: %s', (today, expected) => {
  expect(isMaintenanceNear(STERILIZER, today)).toBe(expected);
});

test.each([
  ['2027-01-11T07:59:00Z', false],
  ['2027-01-11T08:00:00Z', true],
])('at %s the weekly biological test is due: %s', (time, expected) => {
  expect(needsBiologicalTest(STERILIZER, Date.parse(time))).toBe(expected);
});

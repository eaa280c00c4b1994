import { patientSearchSchema } from './patientSearchSchema';

test.each([
  [{ ref: 'P-1001' }, undefined],
  [{ ref: 'P-1001', from: '2020-01-01', to: '2027-01-01' }, undefined],
  [{ from: '2026-01-01', to: '2027-01-01' }, undefined],
  [{ from: '2026-01-01', to: '2027-01-02' }, 'to'],
  [{ from: '2027-01-02', to: '2027-01-01' }, 'to'],
  [{ ref: ' ', from: '2027-01-01' }, 'ref'],
])('the search %j has an error at %s', (values, expectedField) => {
  const result = patientSearchSchema.safeParse({ ref: '', from: '', to: '', ...values });

  expect(result.error?.issues[0].path[0]).toBe(expectedField);
});

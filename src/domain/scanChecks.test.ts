import { buildBarcode } from './barcodes';
import { validateScan } from './scanChecks';
import { buildPack } from '../../test/fakeServer/fixtures';

const NOW = Date.parse('2027-01-11T08:00:00Z');
const OLD_BARCODE = buildBarcode(1, 1);
const BARCODE = buildBarcode(1, 2);

function scanPack(station, code, values) {
  const pack = {
    ...buildPack({ id: 'pack', barcode: BARCODE }),
    previousBarcode: OLD_BARCODE,
    packedAt: null,
    ...values,
  };
  const packs = {
    byBarcode: new Map([[BARCODE, pack]]),
    byPreviousBarcode: new Map([[OLD_BARCODE, pack]]),
  };
  return validateScan(station, code, packs, NOW);
}

test.each([
  ['count', 'collected'],
  ['wash', 'counted'],
  ['pack', 'washed'],
])('%s resolves the old label to the new cycle', (station, status) => {
  expect(scanPack(station, OLD_BARCODE, { status })).toMatchObject({
    problem: null,
    pack: { barcode: BARCODE },
  });
});

test.each([
  ['dispatch', 'sterile'],
  ['use', 'dispatched'],
])('%s never resolves the old label', (station, status) => {
  expect(scanPack(station, OLD_BARCODE, { status }).problem).toBe('old_label');
});

test('a pack is expired from the moment of its expiry', () => {
  const expiresAt = new Date(NOW).toISOString();

  expect(scanPack('dispatch', BARCODE, { status: 'sterile', expiresAt }).problem).toBe('expired');
});

test('a pack in a running load cannot join another', () => {
  expect(scanPack('wash', BARCODE, { status: 'counted', currentLoadId: 'load' }).problem).toBe(
    'in_load',
  );
});

test('a sterile pack that is known to be on a ward cannot be dispatched', () => {
  const values = { status: 'sterile', deptId: 'ward' };

  expect(scanPack('dispatch', BARCODE, values).problem).toBe('dispatch_reported');
});

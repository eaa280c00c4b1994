import { buildBarcode } from '@/domain/barcodes';
import { validateScan } from '@/domain/scanChecks';

import { containsPackCode } from './reportUseSchema';
import { findStopReason } from './stopReasons';

const NOW = Date.parse('2027-01-11T08:00Z');
const BARCODE = buildBarcode(1, 2);
const OLD_BARCODE = buildBarcode(1, 1);
const YESTERDAY = '2027-01-10T08:00Z';

function buildIndex(values = {}) {
  const pack = {
    barcode: BARCODE,
    status: 'dispatched',
    expiresAt: '2027-02-01T00:00Z',
    currentLoadId: null,
    useReportedAt: null,
    ...values,
  };
  return {
    byBarcode: new Map([[BARCODE, pack]]),
    byPreviousBarcode: new Map([[OLD_BARCODE, pack]]),
  };
}

function checkScan(code, values = {}) {
  return findStopReason(validateScan('use', code, buildIndex(values), NOW), NOW);
}

test.each([
  [{ status: 'dispatched' }, null],
  [{ status: 'dispatched', expiresAt: YESTERDAY }, 'expired'],
  [{ status: 'expired', expiresAt: YESTERDAY }, 'expired'],
  [{ status: 'recalled' }, 'recalled'],
  [{ status: 'packed' }, 'unsterile'],
  [{ status: 'quarantined' }, 'unsterile'],
  [{ status: 'used' }, 'used'],
  [{ status: 'sterile' }, 'undispatched'],
  [{ status: 'sterile', expiresAt: YESTERDAY }, 'expired'],
  [{ status: 'sterile', useReportedAt: YESTERDAY }, 'used'],
])('a pack with %j stops the nurse with %s', (values, expectedReason) => {
  expect(checkScan(BARCODE, values)).toBe(expectedReason);
});

test('the label of an earlier cycle is a returned pack', () => {
  expect(checkScan(OLD_BARCODE)).toBe('returned');
});

test('a valid code that the device lacks is an unknown pack', () => {
  expect(checkScan(buildBarcode(9, 9))).toBe('unknown');
});

test('a pack code that was scanned onto the end of a record number is found', () => {
  expect(containsPackCode(`P-1001${BARCODE}`, buildIndex())).toBe(true);
});

test('a 12-digit record number that is no pack is accepted', () => {
  expect(containsPackCode(buildBarcode(9, 9), buildIndex())).toBe(false);
});

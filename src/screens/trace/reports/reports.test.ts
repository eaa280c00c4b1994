import { buildAttachmentBlocks, downloadImages } from './attachments';
import { buildPatientReport } from './patientReport';
import {
  buildCorrection,
  buildEvent,
  buildTrace,
  buildUse,
  FORMATTER,
} from '../../../../test/traceFixtures';

const CONTEXT = { formatter: FORMATTER, images: new Map() };
const MEGABYTE = 1024 * 1024;

function buildAttachment(id, kind, sizeBytes = 1) {
  return { caption: 'Counted', media: { id, kind, sizeBytes, sha256: 'ab'.repeat(32) } };
}

function buildReportOfP1001(isOnePatient) {
  const use = buildUse('P-1001');
  const correction = buildCorrection('patient_ref', {
    previousPatientRef: 'P-3003',
    patientRef: 'P-1001',
  });
  const item = {
    use,
    trace: buildTrace({ events: [buildEvent('used')], uses: [use], corrections: [correction] }),
    earlierCycles: [{ barcode: '000010000008', status: 'used', uses: [buildUse('P-2002')] }],
    laterCycles: [],
    loadContents: [],
  };
  return buildPatientReport([item], { scope: 'Patient P-1001', isOnePatient }, CONTEXT);
}

function listPatientRefs(report) {
  return [...new Set(JSON.stringify(report.blocks).match(/P-\d+/g))].sort();
}

test('one patient’s report names no other patient', () => {
  expect(listPatientRefs(buildReportOfP1001(true))).toEqual(['P-1001']);
});

test('the report of a date range names every patient', () => {
  expect(listPatientRefs(buildReportOfP1001(false))).toEqual(['P-1001', 'P-2002', 'P-3003']);
});

test('the file name holds no patient reference', () => {
  expect(buildReportOfP1001(true).fileName).toBe('Patient trace report');
});

test('signatures are embedded before photos when not all images fit', async () => {
  const attachments = [
    buildAttachment('photo', 'photo', 20 * MEGABYTE),
    buildAttachment('signature', 'signature'),
  ];

  const images = await downloadImages(attachments, async () => 'data:');

  expect([...images.keys()]).toEqual(['signature']);
});

test('an image that cannot be downloaded is listed as not shown', async () => {
  const attachments = [buildAttachment('photo', 'photo')];
  const images = await downloadImages(attachments, () => Promise.reject(new Error('Status 404')));

  const [table] = buildAttachmentBlocks(attachments, { ...CONTEXT, images });

  expect(table.rows[0][0]).toBe('Photo · Counted · not shown in this document');
});

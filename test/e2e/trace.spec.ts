import { readFileSync } from 'node:fs';

import { formatBarcode } from '@/domain/barcodes';

import {
  chooseOption,
  findButton,
  findField,
  findScanField,
  findText,
  openSection,
  renderPdf,
  selectOption,
  signIn,
  waitForDocument,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  addUsedPacks,
  PATIENT_FIELD,
  readDeviceStorage,
  tracePack,
  tracePatient,
} from './support/trace';

test('acceptance 7: a patient search lists the pack, its load and the other packs', async ({
  page,
  center,
}) => {
  const packs = await addUsedPacks(center, 'P-1001', 3, 1);
  await signIn(page, await center.addUser('quality'));

  await tracePatient(page, 'P-1001');

  await expect(findButton(page, /Sterilizer 1, cycle \d+ 2 other packs/)).toBeVisible();
  for (const { barcode } of packs)
    await expect(findText(page, formatBarcode(barcode))).toBeVisible();
});

test('acceptance 8: a dispatch user has no patient search', async ({ page, center }) => {
  await addUsedPacks(center, 'P-1001');
  await signIn(page, await center.addUser('dispatch'));

  await openSection(page, 'Trace');

  await expect(findScanField(page)).toBeVisible();
  await expect(findField(page, PATIENT_FIELD)).toHaveCount(0);
  await expect(findText(page, /patient/i)).toHaveCount(0);
});

test('an unknown code has no records', async ({ page, center }) => {
  await signIn(page, center.admin);

  await tracePack(page, await center.createBarcode());

  await expect(findText(page, 'No records for this code')).toBeVisible();
});

test('a stored trace opens after a restart without the server, labelled offline', async ({
  page,
  center,
}) => {
  const [pack] = await addUsedPacks(center, 'P-1001');
  await signIn(page, center.admin);
  await tracePack(page, pack.barcode);
  await expect.poll(() => readDeviceStorage(page)).toContain('••••01');
  await page.route(`${process.env.SERVER_URL}/**`, (route) => route.abort());
  await page.reload();

  await tracePack(page, pack.barcode);

  await expect(findText(page, /Shown offline/)).toBeVisible();
  await expect(findText(page, 'Patient ••••01')).toBeVisible();
});

test('a corrected patient is shown with the original', async ({ page, center }) => {
  const [pack] = await addUsedPacks(center, 'P-1001');
  await signIn(page, await center.addUser('quality'));
  await tracePack(page, pack.barcode);

  await findButton(page, /^Used.*P-1001/).click();
  await findButton(page, 'Correct this entry').click();
  await chooseOption(page, 'What is wrong?', /^The patient/);
  await findField(page, 'Correct record number').fill('P-2002');
  await findButton(page, 'Typing error').click();
  await findButton(page, 'Save the correction').click();

  await expect(findText(page, 'P-1001 → P-2002')).toBeVisible();
  await expect(findButton(page, /^Used Corrected.*Patient P-2002/)).toBeVisible();
});

test('tracing leaves no patient reference in the storage of the device', async ({
  page,
  center,
}) => {
  const [pack, unusedPack] = await addUsedPacks(center, 'MRN-ZQX77', 2, 1);
  await signIn(page, center.admin);

  await tracePatient(page, 'MRN-ZQX77');
  await findText(page, formatBarcode(pack.barcode)).click();
  await expect(findButton(page, /^Used.*MRN-ZQX77/)).toBeVisible();
  // The cache is stored whole, so once it holds this later trace it has seen the others.
  await tracePack(page, unusedPack.barcode);
  const traceKey = new RegExp(`maskedPackTrace\\W+${unusedPack.barcode}`);
  await expect.poll(() => readDeviceStorage(page)).toMatch(traceKey);

  expect(await readDeviceStorage(page)).not.toContain('ZQX');
});

test('the report of 200 packs prints on the pages that it numbers', async ({
  page,
  center,
}, testInfo) => {
  const packs = await addUsedPacks(center, 'P-1001', 200);
  await signIn(page, center.admin);
  await tracePatient(page, 'P-1001');

  await findButton(page, 'Export PDF').click();

  const report = await waitForDocument(page, 'pdf');
  const pdfPath = testInfo.outputPath('report.pdf');
  await renderPdf(page, report, pdfPath);
  const pageCount = readFileSync(pdfPath, 'latin1').match(/\/Type \/Page\b/g).length;
  expect(report.html.includes(`Page ${pageCount} of ${pageCount}<`)).toBe(true);
  expect(
    packs.filter(({ barcode }) => !report.html.includes(barcode.match(/.{4}/g).join(' '))),
  ).toEqual([]);
});

test('the load log holds the loads that match the filters', async ({ page, center }) => {
  await center.addSterilePacks(1);
  await center.sterilizePacks(await center.addPackedPacks(1), { ciPass: false });
  await signIn(page, center.admin);
  await openSection(page, 'Trace');
  await findButton(page, /Load history/).click();

  await selectOption(page, 'Status', 'Fail');
  await findButton(page, 'Print the load log').click();

  const { html } = await waitForDocument(page);
  expect(html).toContain('Loads: 1 · passed: 0 · failed or recalled: 1');
});

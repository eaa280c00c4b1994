import {
  findButton,
  findField,
  findScanField,
  findText,
  openSection,
  scanCode,
  signIn,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { recallPacks } from './support/refusals';
import { PATIENT_FIELD, readDeviceStorage } from './support/trace';

const PATIENT_REF = 'MRN-ZQX77';

async function openReportUse(page, center) {
  await signIn(page, await center.addUser('nurse'));
  await openSection(page, 'Report use');
}

async function addDispatchedPacks(center, count) {
  const packs = await center.addSterilePacks(count);
  await center.dispatchPacks(packs);
  return packs;
}

async function fillProcedure(page, patientRef = PATIENT_REF) {
  await findField(page, PATIENT_FIELD).fill(patientRef);
  await findField(page, 'Theatre or room').fill('Theatre 2');
}

async function listUses(center) {
  const { items } = await center.api.get('/trace/patient', { query: { ref: PATIENT_REF } });
  return items.map(({ use }) => use);
}

test('uses that are reported offline reach the patient’s trace', async ({ page, center }) => {
  const packs = await addDispatchedPacks(center, 2);
  await openReportUse(page, center);
  await page.context().setOffline(true);

  for (const { barcode } of packs) await scanCode(page, barcode);
  await findButton(page, 'Scan the record number').click();
  await scanCode(page, PATIENT_REF);
  await findField(page, 'Theatre or room').fill('Theatre 2');
  await findButton(page, 'Report 2 packs as used').click();
  await expect(findField(page, PATIENT_FIELD)).toHaveValue('');
  await page.context().setOffline(false);

  await expect.poll(() => listUses(center)).toHaveLength(2);
});

test('a recalled pack stops the nurse, and a use that has happened is kept', async ({
  page,
  center,
}) => {
  const packs = await addDispatchedPacks(center, 1);
  await recallPacks(center, packs);
  await openReportUse(page, center);

  await scanCode(page, packs[0].barcode);
  await expect(findText(page, 'Do not use: recalled')).toBeVisible();
  await expect(findText(page, '0 packs')).toBeVisible();
  await findButton(page, 'It was already used').click();
  await fillProcedure(page);
  await findButton(page, 'Report 1 pack as used').click();

  await expect.poll(() => listUses(center)).toMatchObject([{ isRefused: true }]);
  await expect.poll(() => readDeviceStorage(page)).not.toContain(PATIENT_REF);
});

test('a pack that is recalled after its scan stops the save', async ({ page, center }) => {
  const packs = await addDispatchedPacks(center, 1);
  await openReportUse(page, center);
  await scanCode(page, packs[0].barcode);
  await fillProcedure(page);
  await recallPacks(center, packs);
  await expect(findText(page, /state recalled/)).toBeVisible();

  await findButton(page, 'Report 1 pack as used').click();

  await expect(findText(page, 'Do not use: recalled')).toBeVisible();
  expect(await listUses(center)).toEqual([]);
});

test('a restart keeps the scanned pack and forgets the patient', async ({ page, center }) => {
  const [pack] = await addDispatchedPacks(center, 1);
  await openReportUse(page, center);
  await fillProcedure(page);
  await findScanField(page).click();
  await scanCode(page, pack.barcode);
  await expect.poll(() => readDeviceStorage(page)).toContain('useBarcodes');

  await page.reload();
  await waitUntilSynced(page);
  await openSection(page, 'Report use');

  await expect(findButton(page, 'Report 1 pack as used')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain(PATIENT_REF);
});

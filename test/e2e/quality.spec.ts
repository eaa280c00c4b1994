import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  scanCode,
  signIn,
  waitForDocument,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { recordMedia, takePhoto } from './support/media';

async function fillReport(page, center) {
  await signIn(page, center.admin);
  await openSection(page, 'Quality');
  await findButton(page, 'Report an issue').first().click();
  await chooseOption(page, 'What happened?', 'Damaged');
  await findField(page, 'Description').fill('Bent tip');
}

async function listIssues(center) {
  return (await center.api.get('/issues')).items;
}

async function openRecallStart(page, center) {
  await signIn(page, center.admin);
  await openSection(page, 'Quality');
  await findButton(page, 'Start a recall').click();
}

function reportUse(center, { barcode }, patientRef) {
  const procedureDate = new Date().toISOString().slice(0, 10);
  return center.sendEvents([{ type: 'used', barcode, patientRef, procedureDate, theatre: 'OR 1' }]);
}

test('a report made offline arrives with its photo and audio', async ({ page, center }) => {
  await fillReport(page, center);
  await page.context().setOffline(true);
  await takePhoto(page);
  await recordMedia(page, 'Audio');
  await findButton(page, 'Send report').click();
  await expect(findText(page, 'To send', { exact: true })).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => listIssues(center)).toHaveLength(1);
  const path = { issue_id: (await listIssues(center))[0].id };
  await expect
    .poll(async () => (await center.api.get('/issues/{issue_id}', { path })).media)
    .toMatchObject([{ contentType: 'image/jpeg' }, { contentType: 'audio/mp4' }]);
  await findButton(page, 'Open Audio').click();
  await findButton(page, 'Play').click();
  await expect(findText(page, '0:00', { exact: true })).toBeHidden();
});

test('a report saves when the camera permission is denied', async ({ page, center }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
  });
  await fillReport(page, center);

  await findButton(page, 'Photo').click();
  await expect(findText(page, 'Camera access is off')).toBeVisible();
  await expect(findButton(page, 'Open settings')).toBeVisible();
  await findButton(page, 'Send report').click();

  await expect.poll(() => listIssues(center)).toMatchObject([{ description: 'Bent tip' }]);
});

test('an issue closes only with a finding', async ({ page, center }) => {
  await fillReport(page, center);
  await findButton(page, 'Send report').click();
  await findButton(page, 'Close with a finding').click();
  await findButton(page, 'Close issue').click();
  await expect(findText(page, 'Fill this in.')).toBeVisible();

  await findButton(page, 'Instrument replaced').click();
  await findButton(page, 'Close issue').click();

  await expect(findButton(page, 'Reopen')).toBeVisible();
  expect(await listIssues(center)).toMatchObject([{ status: 'closed' }]);
});

test('a second device learns of a recall without a reload', async ({ page, browser, center }) => {
  const [pack] = await center.addSterilePacks(2);
  const secondDevice = await browser.newPage();
  await signIn(secondDevice, await center.addUser('dispatch'));
  await openRecallStart(page, center);
  await findButton(page, /Sterilizer 1, cycle/).click();

  await findButton(page, 'Wet packs in the load').click();
  await findButton(page, 'Recall 2 packs').click();

  await expect(findText(secondDevice, '2 recalled packs have not come back.')).toBeVisible();
  await openSection(secondDevice, 'Dispatch');
  await scanCode(secondDevice, pack.barcode);
  await expect(findText(secondDevice, /Pack is in state recalled/)).toBeVisible();
  await secondDevice.close();
});

test('a failed biological test lists the patients to follow up', async ({ page, center }) => {
  const [earlierPack] = await center.addSterilePacks();
  await center.recordMachineTest(
    await center.findOrAddEquipment('sterilizer'),
    'biological',
    true,
    { lot: 'BI-1' },
  );
  const [laterPack] = await center.addSterilePacks();
  await center.addSterilePacks();
  await center.dispatchPacks([earlierPack, laterPack]);
  await reportUse(center, earlierPack, 'P-1001');
  await reportUse(center, laterPack, 'P-2002');
  await openRecallStart(page, center);
  await findButton(page, 'Sterilizer 1').click();
  await findButton(page, /^Which test failed/).click();
  await page.getByRole('dialog').getByRole('button', { name: /cycle/ }).first().click();
  await findField(page, 'Indicator lot').fill('BI-2');

  await findButton(page, 'Recall 2 loads').click();
  await findButton(page, 'Patients to follow up').click();
  await findButton(page, 'Export PDF').click();

  const { html } = await waitForDocument(page, 'pdf');
  expect(html).toContain('P-2002');
  expect(html).not.toContain('P-1001');
});

test('a pack recalled offline is recalled on the server later', async ({ page, center }) => {
  const [pack] = await center.addSterilePacks();
  await openRecallStart(page, center);
  await page.context().setOffline(true);
  await scanCode(page, pack.barcode);
  await chooseOption(page, 'Reason', 'Torn');
  await findButton(page, 'Found on the shelf').click();
  await findButton(page, 'Recall this pack').click();
  await expect(findText(page, 'Suture set is recalled')).toBeVisible();

  await page.context().setOffline(false);

  await expect
    .poll(() => listIssues(center))
    .toMatchObject([{ origin: 'pack_recall', firstPack: { status: 'recalled' } }]);
});

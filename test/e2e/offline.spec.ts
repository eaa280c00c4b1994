import {
  findButton,
  findField,
  findText,
  openSection,
  scanCode,
  selectOption,
  signIn,
  submitSignIn,
  waitForDocument,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openSyncScreen, restartWithoutServer } from './support/offline';
import { recallPacks } from './support/refusals';
import {
  countSet,
  dispatchPacks,
  expectServerPacks,
  signHandover,
  tickChecklist,
} from './support/stations';

async function collectLabel(page, barcode) {
  await openSection(page, 'Collect');
  await selectOption(page, 'Collected from', 'Emergency');
  await scanCode(page, barcode);
  await signHandover(page, 'Handed over by');
  await findButton(page, 'Collect 1 set').click();
  await expect(findText(page, '1 set collected')).toBeVisible();
}

async function reportUndispatchedUse(page, barcode) {
  await openSection(page, 'Report use');
  await scanCode(page, barcode);
  await findButton(page, /Add it to the report/).click();
  await findField(page, 'Patient record number').fill('P-1001');
  await findField(page, 'Theatre or room').fill('Theatre 2');
  await findButton(page, 'Report 1 pack as used').click();
  await expect(findText(page, 'Use of 1 pack recorded')).toBeVisible();
}

async function openTrace(page, barcode) {
  await openSection(page, 'Trace');
  await scanCode(page, barcode);
  await expect(findText(page, 'Sterilized and released')).toBeVisible();
}

async function addDispatchedPack(center) {
  const packs = await center.addSterilePacks(1);
  await center.dispatchPacks(packs);
  return packs[0];
}

test('acceptance 11: three packs dispatched offline appear once on a second device', async ({
  page,
  secondPage,
  center,
}) => {
  const packs = await center.addSterilePacks(3);
  await signIn(page, await center.addUser('dispatch'));
  await signIn(secondPage, center.admin);
  await openSection(secondPage, 'Dispatch');
  await page.context().setOffline(true);
  await dispatchPacks(page, packs);
  await openSyncScreen(page);
  await expect(findText(page, 'Dispatch: Suture set')).toHaveCount(3);
  await expect(findText(secondPage, '3 sterile packs in the store')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByRole('radio', { name: 'Pending (0)' })).toBeVisible();
  await expect(findText(secondPage, '0 sterile packs in the store')).toBeVisible();
  for (const { barcode } of packs) {
    await openTrace(secondPage, barcode);
    await expect(findText(secondPage, 'Dispatched to Emergency')).toHaveCount(1);
  }
});

test('Collect, Count and Pack with its label work offline', async ({ page, center }) => {
  const { barcode } = await addDispatchedPack(center);
  await signIn(page, center.admin);
  await page.context().setOffline(true);

  await collectLabel(page, barcode);
  await countSet(page, barcode);
  await openSection(page, 'Pack');
  await page.getByRole('button', { name: 'Suture set' }).click();
  await tickChecklist(page);
  await findButton(page, 'Pack and print label').click();
  const label = await waitForDocument(page);
  await page.context().setOffline(false);

  await waitUntilSynced(page);
  const { packs } = await center.readWorkingSet();
  expect(packs.map((pack) => pack.status).sort()).toEqual(['counted', 'packed']);
  expect(label.html.replace(/\s/g, '')).toContain(
    packs.find((pack) => pack.status === 'packed').barcode,
  );
});

test('a use reported before its offline dispatch has synced is applied with it', async ({
  page,
  secondPage,
  center,
}) => {
  const packs = await center.addSterilePacks(1);
  await signIn(page, center.admin);
  await signIn(secondPage, await center.addUser('nurse'));
  await page.context().setOffline(true);
  await dispatchPacks(page, packs);
  await secondPage.context().setOffline(true);
  await reportUndispatchedUse(secondPage, packs[0].barcode);
  await secondPage.context().setOffline(false);
  await expect(findButton(secondPage, '1 to review')).toBeVisible();

  await page.context().setOffline(false);

  await expectServerPacks(center).toMatchObject([{ status: 'used' }]);
  await waitUntilSynced(secondPage);
});

test('the second of two offline collections of one label names the ticket to destroy', async ({
  page,
  secondPage,
  center,
}) => {
  const { barcode } = await addDispatchedPack(center);
  const operator = await center.addUser('decon');
  for (const device of [page, secondPage]) {
    await signIn(device, operator);
    await device.context().setOffline(true);
    await collectLabel(device, barcode);
  }

  await page.context().setOffline(false);
  await waitUntilSynced(page);
  await secondPage.context().setOffline(false);

  await findButton(secondPage, '1 to review').click();
  await expect(findText(secondPage, /^Destroy ticket \d{4}/)).toBeVisible();
  await expectServerPacks(center).toMatchObject([{ previousBarcode: barcode }]);
});

test('a pack recalled during an offline dispatch needs review, and the other goes through', async ({
  page,
  center,
}) => {
  const packs = await center.addSterilePacks(2);
  await signIn(page, await center.addUser('dispatch'));
  await page.context().setOffline(true);
  await dispatchPacks(page, packs);
  await recallPacks(center, packs.slice(0, 1));

  await page.context().setOffline(false);

  await findButton(page, '1 to review').click();
  await expect(findText(page, /^Call the department now/)).toBeVisible();
  const statuses = (await center.readWorkingSet()).packs.map((pack) => pack.status);
  expect(statuses.sort()).toEqual(['dispatched', 'recalled']);
});

test('dispatches queued before a sign-out are credited to their author', async ({
  page,
  center,
}) => {
  const packs = await center.addSterilePacks(3);
  await signIn(page, await center.addUser('dispatch', 'Wang Lei'));
  await page.context().setOffline(true);
  await dispatchPacks(page, packs);
  await findButton(page, 'Account').click();
  await findButton(page, 'Sign out').click();
  await findButton(page, 'Sign in').waitFor();
  await page.context().setOffline(false);

  await submitSignIn(page, center.admin.email);

  await waitUntilSynced(page);
  for (const { barcode } of packs) {
    await openTrace(page, barcode);
    await expect(findText(page, /^Wang Lei/)).toHaveCount(1);
  }
});

test('a launch with no network is read-only until the first sync', async ({ page, center }) => {
  const [pack] = await center.addSterilePacks(1);
  await signIn(page, center.admin);
  await restartWithoutServer(page);
  await openSection(page, 'Dispatch');
  await scanCode(page, pack.barcode);
  await expect(findButton(page, 'Dispatch 1 pack')).toBeDisabled();

  await page.unrouteAll();

  await expect(findButton(page, 'Dispatch 1 pack')).toBeEnabled();
});

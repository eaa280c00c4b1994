import { millisecondsInDay } from 'date-fns/constants';

import {
  findButton,
  findText,
  openSection,
  scanCode,
  selectOption,
  signIn,
  waitForDocument,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { dispatchPacks, expectServerPacks, signHandover } from './support/stations';

async function restartWithClockOffset(page, offsetMs) {
  await page.clock.setSystemTime(Date.now() + offsetMs);
  await page.reload();
  await waitUntilSynced(page);
}

test('a dispatch reaches the server and has a delivery note', async ({ page, center }) => {
  const [pack] = await center.addSterilePacks(1);
  await signIn(page, center.admin);

  await dispatchPacks(page, [pack]);
  await findButton(page, 'Print delivery note').click();

  await expectServerPacks(center).toMatchObject([
    { status: 'dispatched', deptId: center.department.id },
  ]);
  expect((await waitForDocument(page)).html.replace(/\s/g, '')).toContain(pack.barcode);
});

test('acceptance 6: a pack is refused once the device date is past its expiry', async ({
  page,
  center,
}) => {
  const [pack] = await center.addSterilePacks(1);
  await signIn(page, center.admin);
  await restartWithClockOffset(page, 15 * millisecondsInDay);

  await openSection(page, 'Dispatch');
  await scanCode(page, pack.barcode);

  await expect(findText(page, 'Do not use: expired')).toBeVisible();
  await expect(findButton(page, 'Dispatch packs')).toBeDisabled();
});

test('a device clock that is a year fast expires no pack on the server', async ({
  page,
  center,
}) => {
  await center.addSterilePacks(1);
  await signIn(page, center.admin);

  await restartWithClockOffset(page, 365 * millisecondsInDay);

  await expectServerPacks(center).toMatchObject([{ status: 'sterile' }]);
});

test('a pack that is recalled while it is on the trolley stops the dispatch', async ({
  page,
  center,
}) => {
  const [{ barcode }] = await center.addSterilePacks(1);
  await signIn(page, center.admin);
  await openSection(page, 'Dispatch');
  await scanCode(page, barcode);
  await signHandover(page, 'Received by');
  await center.sendEvents([{ type: 'recalled', barcode, reason: 'wet', note: 'Wet wrap' }]);
  await expect(findText(page, /Pack is in state recalled/)).toBeVisible();

  await findButton(page, 'Dispatch 1 pack').click();

  await expect(findText(page, /It is not safe/)).toBeVisible();
});

test('a pack of another department is added with a warning', async ({ page, center }) => {
  const [pack] = await center.addSterilePacks(1);
  await center.addDepartment({ name: 'Maternity' });
  await signIn(page, center.admin);
  await openSection(page, 'Dispatch');
  await selectOption(page, 'Department', 'Maternity');

  await scanCode(page, pack.barcode);

  await expect(findText(page, 'Added, but it belongs to Emergency')).toBeVisible();
});

test('the trolley survives a restart', async ({ page, center }) => {
  const [pack] = await center.addSterilePacks(1);
  await signIn(page, center.admin);
  await openSection(page, 'Dispatch');
  await scanCode(page, pack.barcode);
  await expect(findButton(page, 'Dispatch 1 pack')).toBeVisible();

  await page.reload();
  await openSection(page, 'Dispatch');

  await expect(findButton(page, 'Dispatch 1 pack')).toBeEnabled();
});

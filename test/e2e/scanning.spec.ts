import {
  findButton,
  findField,
  findScanField,
  findText,
  openSection,
  readDeviceLog,
  scanCode,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function openDispatch(page, center, packCount) {
  const packs = await center.addSterilePacks(packCount);
  await signIn(page, center.admin);
  await openSection(page, 'Dispatch');
  await expect(findScanField(page)).toBeFocused();
  return packs.map((pack) => pack.barcode);
}

async function listOutcomes(page) {
  return (await readDeviceLog(page, 'feedback')).map((entry) => entry.outcome);
}

test('a code that the camera delivers 30 times is one row and one sound', async ({
  page,
  center,
}) => {
  const [barcode] = await openDispatch(page, center, 1);
  await findButton(page, 'Scan with the camera').click();
  await page.locator('video').waitFor();

  await page.evaluate((detail) => {
    for (let frame = 0; frame < 30; frame += 1) {
      window.dispatchEvent(new CustomEvent('traymark:camera-code', { detail }));
    }
  }, barcode);

  await expect(findButton(page, 'Dispatch 1 pack')).toBeVisible();
  expect(await listOutcomes(page)).toEqual(['accepted']);
});

for (const [terminator, keys] of Object.entries({
  CR: ['Enter'],
  'CR LF': ['Enter', 'Enter'],
  Tab: ['Tab'],
})) {
  test(`two codes typed back to back and ended by ${terminator} are two packs`, async ({
    page,
    center,
  }) => {
    for (const barcode of await openDispatch(page, center, 2)) {
      await page.keyboard.type(barcode, { delay: 5 });
      for (const key of keys) await page.keyboard.press(key);
    }

    await expect(findButton(page, 'Dispatch 2 packs')).toBeVisible();
    expect(await listOutcomes(page)).toEqual(['accepted', 'accepted']);
    await expect(findText(page, 'Ask for a signature.')).toBeHidden();
  });
}

test('a wrong digit and a supplier’s barcode get different messages', async ({ page, center }) => {
  const [barcode] = await openDispatch(page, center, 1);

  await scanCode(page, `9${barcode.slice(1)}`);
  await expect(findText(page, 'One digit is wrong')).toBeVisible();

  await scanCode(page, '6901234567892');
  await expect(findText(page, 'Not a Traymark label')).toBeVisible();
});

test('the scan field takes the focus back after another field', async ({ page, center }) => {
  await openDispatch(page, center, 1);

  await findField(page, 'Received by').fill('Sun Yi');
  await page.keyboard.press('Enter');

  await expect(findScanField(page)).toBeFocused();
});

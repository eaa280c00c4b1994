import {
  findButton,
  findField,
  findText,
  openSection,
  scanCode,
  selectOption,
  signIn,
  waitForDocument,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectServerPacks, signHandover } from './support/stations';

async function openCollect(page, center) {
  await signIn(page, center.admin);
  await openSection(page, 'Collect');
}

async function addUnlabelledSet(page) {
  await selectOption(page, 'Collected from', 'Emergency');
  await findButton(page, 'Add a set without a label').click();
  await findButton(page.getByRole('dialog'), /Suture set/).click();
}

test('sets collected by template get routing tickets', async ({ page, center }) => {
  await openCollect(page, center);
  await addUnlabelledSet(page);
  await findButton(page, 'One more: Suture set').click();
  await page.getByRole('checkbox', { name: 'Print routing tickets' }).click();
  await signHandover(page, 'Handed over by');

  await findButton(page, 'Collect 2 sets').click();

  await expectServerPacks(center).toMatchObject([{ status: 'collected' }, { status: 'collected' }]);
  expect((await waitForDocument(page)).html.match(/Not sterile/g)).toHaveLength(2);
});

test('a handover without a signature is not saved', async ({ page, center }) => {
  await openCollect(page, center);
  await addUnlabelledSet(page);
  await findField(page, 'Handed over by').fill('Sun Yi');

  await findButton(page, 'Collect 1 set').click();

  await expect(findText(page, 'Ask for a signature.')).toBeVisible();
});

test('a set without a label can be matched to an outstanding pack', async ({ page, center }) => {
  const [pack] = await center.addSterilePacks(1);
  await center.dispatchPacks([pack]);
  await openCollect(page, center);
  await addUnlabelledSet(page);
  await findButton(
    page.getByRole('dialog', { name: 'Is it one of these packs?' }),
    /Suture set/,
  ).click();
  await signHandover(page, 'Handed over by');

  await findButton(page, 'Collect 1 set').click();

  await expectServerPacks(center).toMatchObject([{ previousBarcode: pack.barcode }]);
});

test('a sterile pack that came back used is recalled and collected', async ({ page, center }) => {
  const [pack] = await center.addSterilePacks(1);
  await openCollect(page, center);
  await selectOption(page, 'Collected from', 'Emergency');
  await scanCode(page, pack.barcode);
  await findButton(page, /It came back used/).click();
  await findButton(page, 'Taken in an emergency').click();
  await findButton(page, 'Recall and collect').click();
  await signHandover(page, 'Handed over by');

  await findButton(page, 'Collect 1 set').click();

  await expectServerPacks(center).toMatchObject([
    { status: 'collected', previousBarcode: pack.barcode },
  ]);
});

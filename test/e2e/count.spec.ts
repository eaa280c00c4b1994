import { findButton, findField, findText, openSection, scanCode, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { countSet, expectServerPacks } from './support/stations';

async function openCountSheet(page, center) {
  const [pack] = await center.addCollectedPacks();
  await signIn(page, center.admin);
  await openSection(page, 'Count');
  await scanCode(page, pack.barcode);
}

test('acceptance 5: a short count needs a note, and then opens an issue', async ({
  page,
  center,
}) => {
  await openCountSheet(page, center);

  await findButton(page, 'One less: Tissue forceps').click();
  await expect(findText(page, 'Add a note to confirm a count that differs.')).toBeVisible();
  await expect(findButton(page, 'Confirm count')).toBeDisabled();

  await findField(page, 'Note').fill('Not on the tray');
  await findButton(page, 'Confirm count').click();
  await expect
    .poll(async () => (await center.readWorkingSet()).issues)
    .toMatchObject([{ type: 'missing_item' }]);
});

test('a routine set takes one scan and one tap', async ({ page, center }) => {
  const [pack] = await center.addCollectedPacks();
  await signIn(page, center.admin);

  await countSet(page, pack.barcode);

  await expectServerPacks(center).toMatchObject([{ status: 'counted' }]);
});

test('a bad quantity stays as typed, beside its error', async ({ page, center }) => {
  await openCountSheet(page, center);

  await findField(page, 'Tissue forceps').fill('1000');

  await expect(findText(page, 'Enter a number from 0 to 999.')).toBeVisible();
  await expect(findField(page, 'Tissue forceps')).toHaveValue('1000');
  await expect(findButton(page, 'All present')).toBeDisabled();
});

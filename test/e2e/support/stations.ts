/** The steps of the stations that several tests share. */
import { expect } from '@playwright/test';

import {
  drawSignature,
  findButton,
  findField,
  findText,
  openSection,
  scanCode,
  selectOption,
} from './actions';
import { SUTURE_ITEMS } from './center';

export async function signHandover(page, nameLabel) {
  await findField(page, nameLabel).fill('Sun Yi');
  await drawSignature(page);
}

export async function countSet(page, barcode) {
  await openSection(page, 'Count');
  await scanCode(page, barcode);
  await findButton(page, 'All present').click();
  await expect(findText(page, /^Counted: /)).toBeVisible();
}

export async function tickChecklist(page, items = SUTURE_ITEMS) {
  for (const { name } of items) await page.getByRole('checkbox', { name }).click();
  await selectOption(page, 'Checker', 'Li Wei');
}

export async function dispatchPacks(page, packs) {
  await openSection(page, 'Dispatch');
  for (const { barcode } of packs) await scanCode(page, barcode);
  await signHandover(page, 'Received by');
  const countText = packs.length === 1 ? '1 pack' : `${packs.length} packs`;
  await findButton(page, `Dispatch ${countText}`).click();
  await expect(findText(page, `${countText} dispatched to`)).toBeVisible();
}

/** Polls the server for the packs of its working set, to assert on with `expect` matchers. */
export function expectServerPacks(center) {
  return expect.poll(async () => (await center.readWorkingSet()).packs);
}

import { expect } from '@playwright/test';

import { findButton, findText, openSection, scanCode } from './actions';
import { signHandover } from './stations';

/** Restarts the app while its server does not answer. The app's own files still load. */
export async function restartWithoutServer(page) {
  await page.route(`${process.env.SERVER_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(findText(page, /^Offline since/)).toBeVisible();
}

export async function dispatchPacks(page, packs) {
  await openSection(page, 'Dispatch');
  for (const { barcode } of packs) await scanCode(page, barcode);
  await signHandover(page, 'Received by');
  await findButton(page, /^Dispatch \d+ packs?$/).click();
  await expect(findText(page, /packs? dispatched to/)).toBeVisible();
}

/** Opens the Sync screen through the status in the tablet's header. */
export async function openSyncScreen(page) {
  await findButton(page, /^(Up to date|Offline|\d+ to (send|review))$/).click();
}

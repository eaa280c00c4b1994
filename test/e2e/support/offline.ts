import { expect } from '@playwright/test';

import { findButton, findText } from './actions';

/** Restarts the app while its server does not answer. The app's own files still load. */
export async function restartWithoutServer(page) {
  await page.route(`${process.env.SERVER_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(findText(page, /^Offline since/)).toBeVisible();
}

/** Opens the Sync screen through the status in the tablet's header. */
export async function openSyncScreen(page) {
  await findButton(page, /^(Up to date|Offline|\d+ to (send|review))$/).click();
}

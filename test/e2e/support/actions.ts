/** What a user does in the app. */
import { expect } from '@playwright/test';

import { PASSWORD } from './center';

/** Earlier screens of the stack stay in the page, hidden, so text is matched only if visible. */
export function findText(scope, text, options = {}) {
  return scope.getByText(text, options).filter({ visible: true });
}

export function findButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function findField(scope, name) {
  return scope.getByRole('textbox', { name, exact: typeof name === 'string' });
}

export async function waitUntilSynced(page) {
  await expect(findButton(page, /^(Up to date|已同步)$/)).toBeVisible();
}

export async function submitSignIn(page, email, password = PASSWORD) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await findButton(page, 'Sign in').click();
}

export async function openApp(page) {
  await page.goto(process.env.APP_URL);
  await page.getByLabel('Server address').fill(process.env.SERVER_URL);
}

export async function signIn(page, user, password = PASSWORD) {
  await openApp(page);
  await submitSignIn(page, user.email, password);
  await waitUntilSynced(page);
}

/** Opens an entry of the tablet's rail. */
export async function openSection(page, name) {
  await page.getByRole('navigation').getByRole('link', { name }).click();
}

export function findScanField(page) {
  return findField(page, /^(Scan field|扫码框)$/);
}

/** Types `code` as a hardware scanner does: into whatever has the focus. */
export async function scanCode(page, code) {
  await expect(findScanField(page)).toBeFocused();
  await page.keyboard.type(`${code}\n`);
}

export async function selectOption(page, fieldLabel, optionLabel) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page
    .getByRole('dialog', { name: fieldLabel })
    .getByRole('button', { name: optionLabel })
    .click();
}

export async function chooseOption(page, groupLabel, optionLabel) {
  const group = page.getByRole('radiogroup', { name: groupLabel });
  await group.getByRole('radio', { name: optionLabel }).click();
}

export async function drawSignature(page) {
  const pad = page.getByRole('img', { name: /^(Signature|签名)$/ });
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + width * 0.2, y + height * 0.7);
  await page.mouse.down();
  for (let step = 1; step <= 24; step += 1) {
    const offsetY = 0.5 + 0.28 * Math.cos(step * 0.9) * (1 - step / 32);
    await page.mouse.move(x + width * (0.2 + step * 0.025), y + height * offsetY);
  }
  await page.mouse.up();
}

/** Resolves to what the app has sent to the device: `print`, `pdf`, `feedback` or `notification`. */
export async function readDeviceLog(page, kind) {
  const entries = await page.evaluate(() => window.traymarkDeviceLog);
  return entries.filter((entry) => entry.kind === kind);
}

/** Waits for a printed or shared document, and resolves to the latest one. */
export async function waitForDocument(page, kind = 'print') {
  await expect.poll(() => readDeviceLog(page, kind)).not.toEqual([]);
  return (await readDeviceLog(page, kind)).at(-1).document;
}

/** Renders a document of the app as the print engine would, into the PDF file `outputPath`. */
export async function renderPdf(page, { html, pageWidthMm, pageHeightMm }, outputPath) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path: outputPath, width: `${pageWidthMm}mm`, height: `${pageHeightMm}mm` });
  await printPage.close();
}

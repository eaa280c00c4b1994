import { captureScreen, signInToDemo, switchToChinese } from './capture';
import {
  findButton,
  findField,
  findText,
  openSection,
  scanCode,
  signIn,
  drawSignature,
} from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';

const ALL_VIEWS = ['tablet', 'phone', 'portrait', 'small', 'tablet-dark'];

async function pickWaitingPacks(page, packCount) {
  await findButton(page, /Pick from waiting packs|从待处理中选择/).click();
  for (let index = 0; index < packCount; index += 1) {
    await findButton(page.getByRole('dialog'), /\d{4}\s\d{4}/)
      .first()
      .click();
  }
  await findButton(page, /^(Done|完成)$/).click();
}

test('collect', async ({ page }) => {
  await signInToDemo(page, 'decon');
  await openSection(page, 'Collect');
  await captureScreen(page, 'collect-empty');
  await pickWaitingPacks(page, 3);
  await findButton(page, 'Add a set without a label').click();
  await captureScreen(page, 'collect-choose-set');
  await findButton(page.getByRole('dialog'), /set/)
    .filter({ hasNotText: 'not returned' })
    .first()
    .click();
  await findField(page, 'Handed over by').fill('Ma Li');
  await drawSignature(page);
  await captureScreen(page, 'collect-filled');
});

test('count', async ({ page }) => {
  await signInToDemo(page, 'decon');
  await openSection(page, 'Count');
  await captureScreen(page, 'count-worklist');
  await findButton(page, /\d{4}\s\d{4}/)
    .first()
    .click();
  await captureScreen(page, 'count-sheet');
  await findButton(page, /^One less/)
    .nth(2)
    .click();
  await captureScreen(page, 'count-mismatch', ALL_VIEWS);
});

test('pack', async ({ page }) => {
  await signInToDemo(page, 'pack_steril');
  await openSection(page, 'Pack');
  await captureScreen(page, 'pack-templates');
  await findButton(page, /\b1 washed/)
    .first()
    .click();
  await page.getByRole('checkbox').first().click();
  await findButton(page, /^One less/)
    .nth(1)
    .click();
  await captureScreen(page, 'pack-checklist', ALL_VIEWS);
  await findButton(page, 'Rewash').click();
  await captureScreen(page, 'pack-rewash');
});

test('dispatch', async ({ page }) => {
  await signInToDemo(page, 'dispatch');
  await openSection(page, 'Dispatch');
  await pickWaitingPacks(page, 3);
  await findField(page, 'Received by').fill('Sun Yi');
  await drawSignature(page);
  await captureScreen(page, 'dispatch-filled', ALL_VIEWS);
  await findButton(page, 'Stock').click();
  await captureScreen(page, 'dispatch-stock');
});

test('dispatch offline, with a refusal', async ({ page, context }) => {
  await signInToDemo(page, 'dispatch');
  await openSection(page, 'Dispatch');
  await pickWaitingPacks(page, 2);
  await context.setOffline(true);
  await findText(page, /Offline since/).waitFor();
  await scanCode(page, '6901234567892');
  await captureScreen(page, 'dispatch-offline');
});

test('stations in Chinese', async ({ page }) => {
  await switchToChinese(page);
  await signInToDemo(page);
  await openSection(page, '发放');
  await pickWaitingPacks(page, 3);
  await captureScreen(page, 'dispatch-chinese');
});

test('stations of a new center', async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);
  for (const section of ['Collect', 'Count', 'Pack', 'Dispatch']) {
    await openSection(page, section);
    await captureScreen(page, `${section.toLowerCase()}-new-center`);
  }
});

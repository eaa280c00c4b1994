import { captureScreen, signInToDemo, switchToChinese } from './capture';
import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  renderPdf,
  scanCode,
  signIn,
  waitForDocument,
} from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { recordMedia, takePhoto } from '../e2e/support/media';

test('issues and a recall in progress', async ({ page }) => {
  await signInToDemo(page, 'quality');
  await openSection(page, 'Quality');
  await findButton(page, 'Close with a finding').waitFor();
  await captureScreen(page, 'quality-issues', ['tablet', 'phone', 'small']);
  await findButton(page, /^Failed load/)
    .first()
    .click();
  await findButton(page, 'Reopen').waitFor();
  await captureScreen(page, 'quality-issue-closed', ['tablet-dark']);
  await findButton(page, /^Load recall/).click();
  await findButton(page, 'Open the recall').waitFor();
  await captureScreen(page, 'quality-issue-recall', ['tablet']);
  await findButton(page, 'Close with a finding').click();
  await captureScreen(page, 'quality-issue-closing', ['tablet']);
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();
  await findButton(page, 'Open the recall').click();
  await findText(page, 'Packs by department').waitFor();
  await captureScreen(page, 'quality-recall-progress', ['tablet', 'phone-dark']);
  await findButton(page, 'Patients to follow up').click();
  await findButton(page, 'Export PDF').click();
  await renderPdf(page, await waitForDocument(page, 'pdf'), 'screenshots/quality-follow-up.pdf');
  await captureScreen(page, 'quality-follow-up');
});

test('the scope of a recall', async ({ page }) => {
  await signInToDemo(page, 'quality');
  await openSection(page, 'Quality');
  await findButton(page, 'Start a recall').click();
  await findButton(page, /^Sterilizer 1, cycle/)
    .nth(1)
    .waitFor();
  await captureScreen(page, 'quality-recall-start');
  await findButton(page, /^Sterilizer 1, cycle/)
    .nth(1)
    .click();
  await findText(page, 'To recall').waitFor();
  await captureScreen(page, 'quality-recall-load');
  await findButton(page, /^Recall \d+ packs$/).click();
  await captureScreen(page, 'quality-recall-load-invalid', ['small']);
  await findButton(page, 'Back').click();
  await findButton(page, 'Sterilizer 1').click();
  await findButton(page, /^Which test failed/).click();
  await page.getByRole('dialog').getByRole('button', { name: /cycle/ }).first().click();
  await findText(page, 'To recall').waitFor();
  await captureScreen(page, 'quality-recall-biological');
});

test('a report with media', async ({ page, center }) => {
  const [pack] = await center.addSterilePacks();
  await signIn(page, center.admin);
  await openSection(page, 'Quality');
  await findText(page, 'No quality issues').waitFor();
  await captureScreen(page, 'quality-issues-empty', ['tablet']);
  await findButton(page, 'Report an issue').first().click();
  await scanCode(page, pack.barcode);
  await chooseOption(page, 'What happened?', 'Wet pack');
  await findField(page, 'Description').fill('The wrap is damp at one corner.');
  await captureScreen(page, 'quality-report');
  await takePhoto(page);
  await recordMedia(page, 'Audio');
  await recordMedia(page, 'Video');
  await captureScreen(page, 'quality-report-media', ['portrait']);
  await findButton(page, 'Video').click();
  await captureScreen(page, 'quality-camera');
  await findButton(page, 'Close').click();
  await findButton(page, 'Send report').click();
  await findButton(page, 'Investigate').waitFor();
  await findButton(page, 'Open Video').waitFor();
  await captureScreen(page, 'quality-issue-media', ['tablet']);
  await page.setViewportSize({ width: 390, height: 844 });
  await findButton(page, /^Wet pack/).click();
  await captureScreen(page, 'quality-issue-media', ['phone']);
  await findButton(page, 'Open Audio').click();
  await captureScreen(page, 'quality-audio-player', ['phone']);
  await findButton(page, 'Close').click();
  await findButton(page, 'Recall').click();
  await captureScreen(page, 'quality-recall-pack');
  await findButton(page, 'Back').click();
  await findButton(page, 'Back').click();
  await page.context().setOffline(true);
  await findText(page, /Shown offline/).waitFor();
  await captureScreen(page, 'quality-issues-offline');
});

test('a recall in Chinese', async ({ page }) => {
  await switchToChinese(page);
  await signInToDemo(page, 'quality');
  await openSection(page, '质量');
  await findButton(page, /^批次召回/).click();
  await findButton(page, '查看召回进度').waitFor();
  await captureScreen(page, 'quality-issues-zh', ['tablet']);
  await findButton(page, '查看召回进度').click();
  await captureScreen(page, 'quality-recall-progress-zh', ['phone']);
  await findButton(page, '待随访患者').click();
  await findButton(page, '导出 PDF').click();
  await renderPdf(page, await waitForDocument(page, 'pdf'), 'screenshots/quality-follow-up-zh.pdf');
});

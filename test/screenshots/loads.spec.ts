import { captureScreen, signInToDemo, switchToChinese } from './capture';
import {
  chooseOption,
  findButton,
  findField,
  openSection,
  scanCode,
  selectOption,
  signIn,
  waitForDocument,
} from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import {
  enterReachedValues,
  openRunningLoad,
  prepareSterilizerLoad,
  startLoad,
} from '../e2e/support/loadActions';

async function pickWaitingPacks(page, count) {
  await findButton(page, /^(Pick from waiting packs|从待处理中选择)$/).click();
  const dialog = page.getByRole('dialog');
  for (let index = 0; index < count; index += 1) {
    await dialog
      .getByRole('button', { name: /\d{4} \d{4}/ })
      .first()
      .click();
  }
  await findButton(dialog, /^(Done|完成)$/).click();
}

test('machines on Home, and Wash', async ({ page }) => {
  await signInToDemo(page);
  await captureScreen(page, 'loads-home-machines', ['tablet']);
  await openSection(page, 'Wash');
  await pickWaitingPacks(page, 4);
  await selectOption(page, 'Program', 'Wash, instruments');
  await chooseOption(page, 'Washer', 'Washer 2');
  await captureScreen(page, 'loads-wash-filled', ['tablet', 'phone-dark']);
  await openRunningLoad(page);
  await captureScreen(page, 'loads-finish-wash');
  await findButton(page, 'Abort load').click();
  await captureScreen(page, 'loads-finish-abort', ['small']);
});

test('Sterilize and release', async ({ page }) => {
  await signInToDemo(page);
  await openSection(page, 'Sterilize');
  await pickWaitingPacks(page, 6);
  await chooseOption(page, 'Sterilizer', 'Sterilizer 3');
  await selectOption(page, 'Program', '134 °C pre-vacuum');
  await captureScreen(page, 'loads-sterilize-filled', [
    'tablet',
    'tablet-dark',
    'portrait',
    'small',
  ]);
  await openRunningLoad(page, /Sterilizer 1/);
  await captureScreen(page, 'loads-release-blank');
  await enterReachedValues(page, '128');
  await chooseOption(page, 'Chemical indicator', 'Fail');
  await page
    .getByRole('checkbox', { name: /\d{4} \d{4}/ })
    .first()
    .click();
  await captureScreen(page, 'loads-release-failing', ['tablet-dark', 'small']);
  await findButton(page, 'Fail this load').click();
  await captureScreen(page, 'loads-release-confirmation', ['phone']);
});

test('a pending biological result', async ({ page }) => {
  await signInToDemo(page);
  await openSection(page, 'Sterilize');
  await openRunningLoad(page, /Biological test pending/);
  await captureScreen(page, 'loads-biological-pending');
  await chooseOption(page, 'Result', 'Fail');
  await findField(page, 'Indicator lot').fill('BI-2701');
  await findButton(page, 'Review the recall').click();
  await findButton(page, 'Save the failure and recall').click({ trial: true });
  await captureScreen(page, 'loads-biological-scope');
});

test('machine tests and programs', async ({ page }) => {
  await signInToDemo(page);
  await openSection(page, 'Sterilize');
  await findButton(page, 'Machine tests').click();
  await chooseOption(page, 'Test', 'Biological test');
  await chooseOption(page, 'When was the indicator', 'Earlier');
  await captureScreen(page, 'loads-test-biological');
  await openSection(page, 'Admin');
  await findButton(page, /^Programs/).click();
  await captureScreen(page, 'loads-programs-list');
  await findButton(page, /^134 °C/).click();
  await captureScreen(page, 'loads-programs-form');
});

test('Sterilize in Chinese', async ({ page }) => {
  await switchToChinese(page);
  await signInToDemo(page);
  await openSection(page, '灭菌');
  await pickWaitingPacks(page, 3);
  await captureScreen(page, 'loads-sterilize-chinese');
  await findButton(page, /剩余|待放行/)
    .first()
    .click();
  await captureScreen(page, 'loads-release-chinese', ['tablet']);
});

test('Sterilize in a new center', async ({ page, center }) => {
  const [countedPack] = await center.addCountedPacks();
  const name = 'Posterior lumbar interbody fusion set with pedicle screw reduction instruments';
  const packs = await center.addPackedPacks(2, await center.addTemplate({ name, isImplant: true }));
  await signIn(page, center.admin);
  await openSection(page, 'Sterilize');
  await scanCode(page, countedPack.barcode);
  await captureScreen(page, 'loads-sterilize-empty');

  await center.addEquipment('sterilizer');
  await prepareSterilizerLoad(page, packs);
  await chooseOption(page, 'vacuum test', 'Pass');
  await captureScreen(page, 'loads-sterilize-vacuum-test', ['tablet']);
  const lateEntry = page.getByRole('checkbox', { name: 'Enter a load that ran earlier' });
  await lateEntry.click();
  await findButton(page, 'Network was down').scrollIntoViewIfNeeded();
  await captureScreen(page, 'loads-sterilize-late', ['tablet']);
  await lateEntry.click();
  await chooseOption(page, 'vacuum test', 'Pass');
  await startLoad(page);
  await captureScreen(page, 'loads-sterilize-started');

  await openRunningLoad(page);
  await captureScreen(page, 'loads-release-early', ['tablet']);

  await findButton(page, 'Print load stickers').click();
  const { html } = await waitForDocument(page);
  await page.setContent(html);
  await page.locator('section').first().screenshot({ path: 'screenshots/loads-sticker.png' });
});

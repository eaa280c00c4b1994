import { captureScreen, signInToDemo, switchToChinese } from './capture';
import { chooseOption, findButton, findText, openSection, signIn } from '../e2e/support/actions';
import { getPastDate } from '../e2e/support/environment';
import { test } from '../e2e/support/fixtures';

test('machines of the demo hospital', async ({ page }) => {
  await signInToDemo(page, 'technician');
  await page.addStyleTag({ content: '[data-testid=notification] { display: none }' });
  await openSection(page, 'Equipment');
  await findButton(page, /^Washer 3/).click();
  await captureScreen(page, 'equipment-list-due', ['tablet', 'tablet-dark', 'phone', 'small']);
  await findButton(page, 'Record maintenance').click();
  await captureScreen(page, 'equipment-maintenance');
  await findButton(page.getByRole('dialog'), 'Close').click();
  await findButton(page, /^Sterilizer 1/).click();
  await findText(page, 'Recent loads').scrollIntoViewIfNeeded();
  await captureScreen(page, 'equipment-detail-history', ['tablet']);
  await findButton(page, /Huang Tao.* Pass$/)
    .first()
    .click();
  await captureScreen(page, 'equipment-inspection', ['tablet']);
  await findButton(page.getByRole('dialog'), 'Close').click();
  await page.setViewportSize({ width: 390, height: 844 });
  await findButton(page, /^Washer 3/).click();
  await captureScreen(page, 'equipment-detail', ['phone', 'small', 'portrait']);
  await findButton(page, 'Add inspection').click();
  await chooseOption(page, 'Strainers are clean', 'Fail');
  await findButton(page, 'Pass the rest').click();
  await findButton(page, 'Save failed inspection').click();
  await captureScreen(page, 'equipment-inspection-form', ['tablet', 'phone', 'small']);
});

test('machines in Chinese, for a reader', async ({ page }) => {
  await switchToChinese(page);
  await signInToDemo(page, 'quality');
  await page.addStyleTag({ content: '[data-testid=notification] { display: none }' });
  await openSection(page, '设备');
  await findButton(page, /^Sterilizer 3/).click();
  await captureScreen(page, 'equipment-list-chinese');
});

test('a new center', async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);
  await openSection(page, 'Equipment');
  await captureScreen(page, 'equipment-list-empty');
  await findButton(page, 'Add equipment').click();
  await findButton(page, 'Add equipment').click();
  await captureScreen(page, 'equipment-form-invalid');
  await findButton(page, 'Back').click();
  await emptyCenter.addEquipment('sterilizer', {
    name: 'Large pre-vacuum steam sterilizer of the cardiothoracic theatres, east wing',
    serial: 'XG1-DW-0.8B-2021-000417',
    lastMaintAt: getPastDate(85),
  });
  await findButton(page, 'Take out of service').waitFor();
  await captureScreen(page, 'equipment-list-reminders');
  await findButton(page, 'Take out of service').click();
  await findButton(page, 'Door fault').click();
  await captureScreen(page, 'equipment-take-out', ['phone']);
  await findButton(page.getByRole('dialog'), 'Take out of service').click();
  await findButton(page, 'Return to service').waitFor();
  await captureScreen(page, 'equipment-list-out-of-service', ['tablet']);
});

test('a sterilizer after a failed biological test', async ({ page, emptyCenter }) => {
  const sterilizer = await emptyCenter.addEquipment('sterilizer');
  await emptyCenter.recordMachineTest(sterilizer, 'biological', false, { lot: 'BI-2701-A' });
  await emptyCenter.recordMachineTest(sterilizer, 'biological', true, { lot: 'BI-2701-A' });
  await signIn(page, emptyCenter.admin);
  await openSection(page, 'Equipment');
  await findText(page, 'No loads yet').waitFor();
  await captureScreen(page, 'equipment-list-biological-failure');
  await page.context().setOffline(true);
  await findText(page, /^Shown offline/).waitFor({ timeout: 45_000 });
  await captureScreen(page, 'equipment-list-offline', ['tablet']);
});

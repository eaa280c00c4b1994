import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  signIn,
} from './support/actions';
import { getPastDate } from './support/environment';
import { expect, test } from './support/fixtures';
import { takePhoto } from './support/media';

function addOverdueWasher(center) {
  return center.addEquipment('washer', { maintIntervalDays: 30, lastMaintAt: getPastDate(40) });
}

async function openEquipment(page, user) {
  await signIn(page, user);
  await openSection(page, 'Equipment');
}

test('acceptance 10: a machine maintained 40 days ago on a 30-day interval is due and cannot be chosen', async ({
  page,
  center,
}) => {
  await addOverdueWasher(center);
  await center.addEquipment('washer', { name: 'Washer 2' });

  await openEquipment(page, center.admin);

  await expect(
    findButton(page, 'Washer 1 Last maintained 40 days ago Maintenance due'),
  ).toBeVisible();
  await expect(findText(page, '10 days overdue')).toBeVisible();
  await openSection(page, 'Wash');
  await expect(page.getByRole('radio', { name: /^Washer 1/ })).toBeDisabled();
  await expect(page.getByRole('radio', { name: /^Washer 2/ })).toBeEnabled();
});

test('a technician adds the first machine', async ({ page, emptyCenter }) => {
  await openEquipment(page, await emptyCenter.addUser('technician'));

  await findButton(page, 'Add equipment').click();
  await chooseOption(page, 'Kind', 'Sealer');
  await findField(page, 'Name').fill('Heat sealer');
  await findButton(page, /^Last maintenance/).click();
  await page.getByTestId('date-picker-confirm').click();
  await findButton(page, 'Add equipment').click();

  await expect(findButton(page, /^Heat sealer .* In service$/)).toBeVisible();
});

test('recorded maintenance returns an overdue machine to service', async ({
  page,
  emptyCenter,
}) => {
  await addOverdueWasher(emptyCenter);
  await openEquipment(page, emptyCenter.admin);

  await findButton(page, 'Record maintenance').click();
  await findButton(page, 'Routine service').click();
  await findButton(page, 'Save maintenance').click();

  await expect(findButton(page, /^Washer 1 .* In service$/)).toBeVisible();
  await expect(findText(page, /days late · Routine service/)).toBeVisible();
});

test('a failed inspection stops the machine and keeps its photo', async ({ page, emptyCenter }) => {
  await emptyCenter.addEquipment('washer');
  await openEquipment(page, emptyCenter.admin);

  await findButton(page, 'Add inspection').click();
  await chooseOption(page, 'Strainers are clean', 'Fail');
  await findButton(page, 'Pass the rest').click();
  await findField(page, 'Notes').fill('Coarse strainer is torn');
  await takePhoto(page);
  await findButton(page, 'Save failed inspection').click();

  await expect(findButton(page, /^Washer 1 Failed its last inspection/)).toBeVisible();
  await findButton(page, /1 line failed/).click();
  await expect(findButton(page.getByRole('dialog'), /Open Photo/)).toBeVisible();
});

test('a reason typed before the tablet is rotated is saved', async ({ page, emptyCenter }) => {
  await emptyCenter.addEquipment('washer');
  await openEquipment(page, emptyCenter.admin);
  await findButton(page, 'Take out of service').click();
  await findField(page, 'Reason').fill('Pump leaks');

  await page.setViewportSize({ width: 800, height: 1280 });
  await findButton(page.getByRole('dialog'), 'Take out of service').click();

  await expect(findButton(page, 'Washer 1 Pump leaks Out of service')).toBeVisible();
});

import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  readDeviceLog,
  signIn,
  waitUntilSynced,
} from './support/actions';
import { addRoom, connectGateway, postHumidity } from './support/environment';
import { expect, test } from './support/fixtures';

test('acceptance 9: a reading of 72 % raises one alarm and one notification', async ({
  page,
  emptyCenter,
}) => {
  const room = await addRoom(emptyCenter);
  await signIn(page, emptyCenter.admin);

  await postHumidity(emptyCenter.api, room, 72);

  await expect(findButton(page, /^1 open alarm Sterile store humidity was 72\s%/)).toBeVisible();
  await page.getByTestId('notification').click();
  await expect(findText(page, /above the 60\s% limit/)).toBeVisible();
  await expect(findButton(page, 'Acknowledge')).toBeVisible();
  expect(await readDeviceLog(page, 'notification')).toHaveLength(1);

  await postHumidity(emptyCenter.api, room, 74);
  await page.reload();
  await waitUntilSynced(page);

  await openSection(page, 'Environment');
  await expect(findText(page, /^74\s%$/).first()).toBeVisible();
  await expect(findButton(page, 'Alarms 1 open alarm 1 open alarm')).toBeVisible();
  expect(await readDeviceLog(page, 'notification')).toEqual([]);
});

test('an acknowledged alarm moves to the history with its note', async ({ page, emptyCenter }) => {
  await postHumidity(emptyCenter.api, await addRoom(emptyCenter), 57);
  await signIn(page, await emptyCenter.addUser('quality', 'Zhao Lin'));
  await findButton(page, /^1 open alarm/).click();

  await findButton(page, 'Acknowledge').click();
  await findButton(page, 'Door closed').click();
  await findButton(page.getByRole('dialog'), 'Acknowledge').click();

  await expect(findText(page, 'No open alarms')).toBeVisible();
  await chooseOption(page, 'Show', 'History');
  await expect(findText(page, /Acknowledged by Zhao Lin/)).toBeVisible();
  await expect(findText(page, 'Door closed')).toBeVisible();
});

test('a new room checks a manual reading against its preset', async ({ page, emptyCenter }) => {
  await signIn(page, await emptyCenter.addUser('technician'));
  await openSection(page, 'Environment');
  await findButton(page, 'Add room').click();
  await findField(page, 'Name').fill('Wash room');
  await chooseOption(page, 'Zone', 'Decontamination');
  await findButton(page, 'Add room').click();

  await findButton(page, 'Add reading').click();
  await findField(page, 'Pressure').fill('-1,5');
  await findButton(page, 'Save reading').click();

  await expect(findButton(page, /^Wash room Warning .*−1.5\sPa/)).toBeVisible();
});

test('a gateway key works until it is revoked', async ({ page, emptyCenter }) => {
  const room = await addRoom(emptyCenter);
  await signIn(page, emptyCenter.admin);
  await openSection(page, 'Environment');
  await findButton(page, /^Gateways/).click();
  await findButton(page, 'Add gateway').click();
  await findField(page, 'Name').fill('Store sensor');
  await page.getByRole('checkbox', { name: 'Sterile store' }).click();
  await findButton(page, 'Create key').click();
  const gateway = connectGateway(await findText(page, /^tmgw_/).textContent());
  await findButton(page, 'I have copied the key').click();
  expect(await postHumidity(gateway, room, 45)).toMatchObject({ storedCount: 1 });

  await findButton(page, /^Store sensor/).click();
  await findButton(page, 'Revoke key').click();
  await findButton(page.getByRole('dialog', { name: /^Revoke the key/ }), 'Revoke key').click();

  await expect(findText(page, 'Revoked', { exact: true })).toBeVisible();
  await expect(postHumidity(gateway, room, 45)).rejects.toMatchObject({ status: 401 });
});

import { captureScreen, signInToDemo, switchToChinese } from './capture';
import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  signIn,
} from '../e2e/support/actions';
import { addRoom, postHumidity } from '../e2e/support/environment';
import { test } from '../e2e/support/fixtures';

const PHONE = { width: 390, height: 844 };

async function dismissNotification(page) {
  await page.addStyleTag({ content: '[data-testid=notification] { display: none }' });
}

async function closeDialog(page) {
  await findButton(page.getByRole('dialog'), 'Close').click();
}

/** A day of readings 10 seconds apart, with a one-minute spike and a two-hour outage. */
async function postDenseDay(center, room) {
  const now = Date.now();
  const readings = Array.from({ length: 8640 }, (_, index) => ({
    roomId: room.id,
    metric: 'rh_pct',
    at: new Date(now - index * 10_000).toISOString(),
    value:
      index >= 2400 && index < 2406
        ? 74
        : 47 + Math.round(40 * Math.sin(index / 900) + 3 * Math.sin(index)) / 10,
  })).filter((_, index) => index < 5000 || index > 5720);
  for (let index = 0; index < readings.length; index += 1000) {
    await center.api.post('/env-readings', {
      body: { readings: readings.slice(index, index + 1000) },
    });
  }
}

test('rooms and alarms of the demo hospital', async ({ page }) => {
  await signInToDemo(page, 'technician');
  await dismissNotification(page);
  await captureScreen(page, 'environment-home');
  await openSection(page, 'Environment');
  await findButton(page, /^Packing/).click();
  await page.getByRole('img', { name: /last 24 hours/ }).waitFor();
  await captureScreen(page, 'environment-rooms', ['tablet', 'tablet-dark', 'portrait', 'small']);
  await findButton(page, 'Add reading').click();
  await findField(page, 'Humidity').fill('140');
  await findButton(page, 'Save reading').click();
  await captureScreen(page, 'environment-reading-invalid');
  await closeDialog(page);
  await findButton(page, 'Edit').click();
  await captureScreen(page, 'environment-room-form');
  await findButton(page, 'Back').click();
  await findButton(page, /^Alarms/).click();
  await captureScreen(page, 'environment-alarms-open');
  await findButton(page, 'Acknowledge').click();
  await captureScreen(page, 'environment-acknowledge');
  await closeDialog(page);
  await chooseOption(page, 'Show', 'History');
  await captureScreen(page, 'environment-alarms-history', ['tablet']);
  await chooseOption(page, 'Show', 'Open');
  await page.setViewportSize(PHONE);
  await findButton(page, /^Packing/).click();
  await captureScreen(page, 'environment-alarm', ['phone']);
  await findButton(page, 'View the room').click();
  await captureScreen(page, 'environment-room', ['phone', 'small-dark']);
});

test('rooms in Chinese, then offline', async ({ page }) => {
  await switchToChinese(page);
  await signInToDemo(page, 'quality');
  await dismissNotification(page);
  await openSection(page, '环境');
  await page.getByRole('img', { name: /24 小时/ }).waitFor();
  await captureScreen(page, 'environment-rooms-chinese');
  await page.context().setOffline(true);
  await findText(page, /离线显示/).waitFor({ timeout: 45_000 });
  await findButton(page, /^Packing/).click();
  await captureScreen(page, 'environment-rooms-offline');
});

test('a new center, a dense chart and gateways', async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);
  await dismissNotification(page);
  await openSection(page, 'Environment');
  await captureScreen(page, 'environment-rooms-empty');
  const room = await addRoom(emptyCenter, {
    name: 'Sterile store of the cardiothoracic and transplant theatres, east wing, level 3',
  });
  await postDenseDay(emptyCenter, room);
  await findButton(page, /^Alarms/).click();
  await captureScreen(page, 'environment-alarms-empty');
  await postHumidity(emptyCenter.api, room, 57);
  await findText(page, 'Warning', { exact: true }).first().waitFor();
  await page.getByRole('img', { name: /last 24 hours/ }).waitFor();
  await captureScreen(page, 'environment-chart-dense', ['tablet']);
  await findButton(page, 'Back').click();
  await page.getByRole('tab', { name: /^Temperature/ }).click();
  await captureScreen(page, 'environment-rooms-long-name');
  await findButton(page, /^Gateways/).click();
  await captureScreen(page, 'environment-gateways-empty', ['phone']);
  await findButton(page, 'Add gateway').click();
  await findField(page, 'Name').fill('East wing');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'environment-gateway-form', ['phone']);
  await findButton(page, 'Create key').click();
  await findText(page, /^tmgw_/).waitFor();
  await captureScreen(page, 'environment-gateway-key');
  await findButton(page, 'I have copied the key').click();
  await captureScreen(page, 'environment-gateways');
});

test('a silent sensor, for an operator', async ({ page }) => {
  // A real silence takes an hour, so the demo's alarm is rewritten as one.
  await page.route(/\/sync\?/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const alarm of json.changes.alarms) {
      Object.assign(alarm, { kind: 'sensor_silent', level: 'warning', metric: null, value: null });
    }
    await route.fulfill({ response, json });
  });
  await signInToDemo(page, 'decon');
  await findButton(page, /open alarm/).click();
  await captureScreen(page, 'environment-alarms-silent');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

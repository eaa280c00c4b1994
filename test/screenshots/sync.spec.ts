import { randomUUID } from 'node:crypto';

import { captureScreen, switchToChinese } from './capture';
import {
  chooseOption,
  findButton,
  findText,
  openApp,
  signIn,
  submitSignIn,
} from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { openSyncScreen, restartWithoutServer } from '../e2e/support/offline';
import { addRefusedDispatch, recallPacks, sendRefusedEvent } from '../e2e/support/refusals';
import { dispatchPacks } from '../e2e/support/stations';

const LONG_NAME = 'Posterior spinal fusion set with pedicle screws and rod benders, tray 2 of 3';

async function addRefusals(center) {
  const { department, material, template, admin } = center;
  const [waitingPack, returnedPack] = await center.addSterilePacks(
    2,
    await center.addTemplate({ name: 'Chest drain set' }),
  );
  const procedureDate = new Date().toISOString().slice(0, 10);
  await sendRefusedEvent(center, {
    type: 'used',
    barcode: waitingPack.barcode,
    patientRef: 'P-1001',
    procedureDate,
    theatre: 'Theatre 2',
  });

  await center.dispatchPacks([returnedPack]);
  const buildCollection = async () => ({
    type: 'collected',
    barcode: await center.createBarcode(),
    previousBarcode: returnedPack.barcode,
    newPack: { id: randomUUID(), templateRevisionId: template.revisionId },
    deptId: department.id,
    counterpartName: 'Ma Li',
    signatureMediaId: randomUUID(),
  });
  await center.sendEvents([await buildCollection()]);
  await sendRefusedEvent(center, await buildCollection());

  const [packedPack] = await center.addPackedPacks(
    1,
    await center.addTemplate({ name: LONG_NAME }),
  );
  await sendRefusedEvent(center, {
    type: 'packed',
    barcode: packedPack.barcode,
    materialId: material.id,
    packerId: admin.userId,
    checkerId: admin.userId,
  });
  await addRefusedDispatch(center);
}

test('sync with nothing to send', async ({ page, center }) => {
  await signIn(page, await center.addUser('decon'));
  await findButton(page, 'Up to date').click();
  await captureScreen(page, 'sync-empty');
});

test('needs review for the center', async ({ page, center }) => {
  await addRefusals(center);
  await signIn(page, await center.addUser('quality', 'Zhao Lin'));
  await findButton(page, 'Up to date').click();
  await findButton(page, 'Resolve').waitFor();
  await captureScreen(page, 'sync-review', ['tablet', 'tablet-dark', 'phone']);

  await findButton(page, /Packing: /).click();
  await captureScreen(page, 'sync-review-label', ['tablet', 'phone', 'small']);

  await findButton(page, /Dispatch: /).click();
  await findButton(page, 'Resolve').click();
  await chooseOption(page, 'Did it happen?', 'It happened');
  await findButton(page, 'Confirmed with the ward').click();
  await captureScreen(page, 'sync-resolve');

  await findButton(page, 'Save the decision').click();
  await findText(page, 'The record is resolved').waitFor();
  await findButton(page, 'Show resolved').click();
  await findText(page, 'Resolved by').waitFor();
  await captureScreen(page, 'sync-resolved');
});

test('needs review in Chinese', async ({ page, center }) => {
  await addRefusals(center);
  await switchToChinese(page);
  await signIn(page, center.admin);
  await findButton(page, '已同步').click();
  await findButton(page, '处理').waitFor();
  await captureScreen(page, 'sync-review-zh');
});

test('a first sync that is interrupted', async ({ page, center }) => {
  await center.addCollectedPacks(30);
  await page.route(/\/sync\?/, (route) => {
    const isFirstPage = new URL(route.request().url()).searchParams.get('since') === '';
    return isFirstPage
      ? route.continue({ url: `${route.request().url()}&limit=20` })
      : route.abort();
  });
  await openApp(page);
  await submitSignIn(page, center.admin.email);
  await findButton(page, 'Retry').waitFor();
  await captureScreen(page, 'sync-first');
});

test('pending records offline, and their refusals after reconnecting', async ({ page, center }) => {
  const packs = await center.addSterilePacks(3);
  await signIn(page, await center.addUser('dispatch', 'Wang Lei'));
  await page.context().setOffline(true);
  await dispatchPacks(page, packs);
  await openSyncScreen(page);
  await captureScreen(page, 'sync-pending', ['tablet', 'phone', 'portrait', 'phone-dark']);

  await page.route(/\/(events|media)$/, (route) => route.abort());
  await page.context().setOffline(false);
  await restartWithoutServer(page);
  await openSyncScreen(page);
  await captureScreen(page, 'sync-read-only');

  await recallPacks(center, packs.slice(0, 1));
  await page.route(`${process.env.SERVER_URL}/**`, async (route) => {
    if (!route.request().url().endsWith('/media')) return route.continue();
    const json = { code: 'media_type_unsupported', detail: 'Unsupported type', field: null };
    await route.fulfill({ response: await route.fetch(), status: 422, json });
  });
  await findButton(page, 'Sync now').click();
  await chooseOption(page, 'Show', 'Needs review (2)');
  await captureScreen(page, 'sync-review-device');
});

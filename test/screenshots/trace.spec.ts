import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/lib/api/client';

import { captureScreen, signInToDemo, switchToChinese } from './capture';
import logins from '../../dev/logins.json';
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
import { recallPacks, sendRefusedEvent } from '../e2e/support/refusals';
import { PATIENT_FIELD, tracePack, tracePatient } from '../e2e/support/trace';

const LONG_NAME = 'Posterior spinal fusion set with pedicle screws and rod benders, tray 2 of 3';

async function readDemoRecords() {
  const serverUrl = process.env.SERVER_URL;
  const body = { email: logins.users[0].email, password: logins.password };
  const { token } = await createApiClient({ serverUrl }).post('/auth/login', { body });
  const api = createApiClient({ serverUrl, getToken: () => token });
  const { items } = await api.get('/trace/patient', { query: { ref: 'P-1001' } });
  const [{ id }] = (await api.get('/loads', { query: { status: 'recalled' } })).items;
  const { packs } = await api.get('/loads/{load_id}', { path: { load_id: id } });
  const { barcode } = packs.find((pack) => pack.isUsed);
  const { uses } = await api.get('/trace/pack/{barcode}', { path: { barcode } });
  return { barcode: items[0].use.barcode, recalledUse: uses[0] };
}

async function captureDocument(page, buttonName, kind, name) {
  await page.evaluate(() => window.traymarkDeviceLog.splice(0));
  await findButton(page, buttonName).click();
  await renderPdf(page, await waitForDocument(page, kind), `screenshots/${name}.pdf`);
}

async function attachPrintout(page, center) {
  const [load] = (await center.api.get('/loads')).items;
  const file = new File([await page.screenshot()], 'printout.png');
  const fields = { id: randomUUID(), ownerType: 'load', ownerId: load.id, kind: 'photo' };
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, file })) form.append(name, value);
  await center.api.http.post('/media', form);
}

test('pack history', async ({ page }) => {
  const { barcode } = await readDemoRecords();
  await signInToDemo(page);
  await tracePack(page, barcode);
  await findButton(page, /^Used.*P-1001/).waitFor();
  await captureScreen(page, 'trace-pack', ['tablet', 'tablet-dark', 'portrait', 'phone']);
  await captureDocument(page, 'Export PDF', 'pdf', 'trace-pack');

  await findButton(page, /^Counted/).click();
  await captureScreen(page, 'trace-pack-count');
  await findButton(page, 'Close').click();
  await findButton(page, /^Dispatched to/).click();
  await captureScreen(page, 'trace-pack-signature');
  await findButton(page, 'Correct this entry').click();
  await chooseOption(page, 'What is wrong?', 'The department');
  await findButton(page, 'Save the correction').click();
  await captureScreen(page, 'trace-pack-correction');
  await findButton(page, 'Close').click();

  await openSection(page, 'Trace');
  await findText(page, /cycle \d+/)
    .first()
    .waitFor();
  await captureScreen(page, 'trace-search');
});

test('a recalled load and its patient', async ({ page }) => {
  const { recalledUse } = await readDemoRecords();
  await signInToDemo(page, 'quality');
  await tracePatient(page, 'P-1001');
  await findButton(page, 'Export PDF').waitFor();
  await captureScreen(page, 'trace-patient', ['tablet', 'phone']);
  await captureDocument(page, 'Export PDF', 'pdf', 'trace-patient');
  await findButton(page, /^Washer/)
    .first()
    .click();
  await captureScreen(page, 'trace-patient-other-packs', ['phone']);
  await findButton(page, 'Open the load').click();
  await findText(page, 'This load passed').waitFor();
  await captureScreen(page, 'trace-load-wash');

  await tracePatient(page, recalledUse.patientRef);
  await findButton(page, 'Export PDF').waitFor();
  await captureScreen(page, 'trace-patient-recalled', ['tablet-dark', 'small']);
  await findButton(page, 'Open the load').click();
  await findText(page, 'This load was recalled').waitFor();
  await captureScreen(page, 'trace-load-recalled');
  await captureDocument(page, 'Print', 'print', 'trace-load');
});

test('a range of dates', async ({ page }) => {
  const { recalledUse } = await readDemoRecords();
  await signInToDemo(page, 'quality');
  await openSection(page, 'Trace');
  for (const label of ['From', 'To']) {
    await findButton(page, `${label}: Any date`).click();
    await page.getByTestId('date-picker-input').fill(recalledUse.procedureDate);
    await page.getByTestId('date-picker-confirm').click();
  }
  await captureScreen(page, 'trace-search-dates', ['tablet', 'small']);
  await findButton(page, 'Search').click();
  await findButton(page, 'Export PDF').waitFor();
  await captureScreen(page, 'trace-patient-dates');
});

test('history', async ({ page }) => {
  await signInToDemo(page, 'dispatch');
  await openSection(page, 'Trace');
  await findText(page, /cycle \d+/)
    .first()
    .waitFor();
  await captureScreen(page, 'trace-search-dispatch', ['tablet']);
  await findButton(page, /Load history/).click();
  await findText(page, /cycle \d+/)
    .first()
    .waitFor();
  await captureScreen(page, 'trace-history-loads');
  await captureDocument(page, 'Print the load log', 'print', 'trace-load-log');
  await chooseOption(page, 'Show', 'Packs');
  await findText(page, /In the center/)
    .first()
    .waitFor();
  await captureScreen(page, 'trace-history-packs', ['tablet', 'small']);
});

test('in Chinese', async ({ page }) => {
  const { recalledUse } = await readDemoRecords();
  await switchToChinese(page);
  await signInToDemo(page, 'quality');
  await tracePack(page, recalledUse.barcode);
  await findText(page, '需要随访').waitFor();
  await captureScreen(page, 'trace-pack-zh');
  await tracePatient(page, recalledUse.patientRef);
  await findButton(page, '导出 PDF').waitFor();
  await captureScreen(page, 'trace-patient-zh');
  await captureDocument(page, '导出 PDF', 'pdf', 'trace-patient-zh');
  await findButton(page, '查看批次').click();
  await findText(page, '该批次已被召回').waitFor();
  await captureScreen(page, 'trace-load-zh');
  await openSection(page, '追溯');
  await findButton(page, /批次历史/).click();
  await captureDocument(page, '打印批次记录表', 'print', 'trace-load-log-zh');
});

test('an unsafe use, offline, and no records', async ({ page, center }) => {
  const [pack] = await center.addSterilePacks(1, await center.addTemplate({ name: LONG_NAME }));
  await center.dispatchPacks([pack]);
  await recallPacks(center, [pack]);
  const procedure = { procedureDate: new Date().toISOString().slice(0, 10), theatre: 'Theatre 2' };
  await sendRefusedEvent(center, {
    ...procedure,
    type: 'used',
    barcode: pack.barcode,
    patientRef: 'P-1001',
  });
  await signIn(page, await center.addUser('nurse'));
  await attachPrintout(page, center);
  await tracePack(page, await center.createBarcode());
  await findText(page, 'No records for this code').waitFor();
  await captureScreen(page, 'trace-pack-unknown', ['phone']);

  await tracePack(page, pack.barcode);
  await findText(page, 'Use reported').waitFor();
  await captureDocument(page, 'Export PDF', 'pdf', 'trace-pack-photo');
  await page.context().setOffline(true);
  await tracePack(page, pack.barcode);
  await findText(page, /Shown offline/).waitFor();
  await captureScreen(page, 'trace-pack-offline', ['tablet', 'small']);
});

test('report use', async ({ page, center }) => {
  const packs = [
    ...(await center.addSterilePacks(2)),
    ...(await center.addSterilePacks(2, await center.addTemplate({ name: LONG_NAME }))),
  ];
  await center.dispatchPacks(packs);
  await recallPacks(center, packs.slice(2));
  await signIn(page, await center.addUser('nurse'));
  await openSection(page, 'Report use');
  await captureScreen(page, 'report-use-empty');

  for (const { barcode } of packs.slice(0, 3)) await scanCode(page, barcode);
  await findButton(page, 'It was already used').click();
  await scanCode(page, packs[3].barcode);
  await findField(page, PATIENT_FIELD).fill('P-1001');
  await captureScreen(page, 'report-use-stop', ['tablet', 'tablet-dark', 'phone', 'small']);
});

import { randomUUID } from 'node:crypto';

import { captureScreen, signInToDemo, switchToChinese } from './capture';
import {
  findButton,
  findField,
  findText,
  openSection,
  readDeviceLog,
  renderPdf,
  signIn,
} from '../e2e/support/actions';
import { addCostEntry, getMonth } from '../e2e/support/costs';
import { expect, test } from '../e2e/support/fixtures';

const LONG_NAME = 'Interventional radiology and hybrid cardiovascular theatre, east wing <B&C>';

async function capturePdf(page, name, buttonName = 'Export PDF') {
  const earlierCount = (await readDeviceLog(page, 'pdf')).length;
  await findButton(page, buttonName).click();
  await expect.poll(() => readDeviceLog(page, 'pdf')).toHaveLength(earlierCount + 1);
  const { document } = (await readDeviceLog(page, 'pdf')).at(-1);
  await renderPdf(page, document, `screenshots/${name}.pdf`);
}

async function captureChart(page, name, views) {
  for (const view of views) {
    await page.setViewportSize(
      view.startsWith('phone') ? { width: 390, height: 844 } : { width: 1280, height: 800 },
    );
    await page.getByRole('img', { name: /^(Margin|结余)/ }).scrollIntoViewIfNeeded();
    await captureScreen(page, name, [view]);
  }
  await page.setViewportSize({ width: 1280, height: 800 });
}

/** Sixty departments, a year of history, a recalled pack, a rate of zero and a loss. */
async function addLargeCenter(center) {
  const template = await center.addTemplate({ name: 'Hip replacement set', rateCents: 1_284_050 });
  const freeTemplate = await center.addTemplate({ name: 'Teaching set', rateCents: 0 });
  const departments = [await center.addDepartment({ name: LONG_NAME })];
  while (departments.length < 60) {
    const isExternalClient = departments.length % 12 === 0;
    const name = `${isExternalClient ? 'Community clinic' : 'Ward'} ${departments.length}`;
    departments.push(await center.addDepartment({ name, isExternalClient }));
  }
  const packs = await center.addSterilePacks(170, template);
  const [firstDepartment] = departments;
  const ownPacks = packs.splice(0, 6);
  await center.dispatchPacks(
    [...ownPacks, ...(await center.addSterilePacks(2, freeTemplate))],
    firstDepartment,
  );
  await center.sendEvents([
    { type: 'recalled', barcode: ownPacks[0].barcode, reason: 'wet', note: 'Wet wrap' },
  ]);
  await center.sendEvents(
    packs.map(({ barcode }, index) => ({
      type: 'dispatched',
      barcode,
      deptId: departments[index % 60].id,
      counterpartName: 'Sun Yi',
      signatureMediaId: randomUUID(),
      ...(index >= 70 && { at: `${getMonth(-1 - (index % 11))}-15T00:00:00Z` }),
    })),
  );
  for (let offset = -11; offset < 0; offset += 1) {
    await addCostEntry(center, 9_000_000 - offset * 300_000, { month: getMonth(offset) });
  }
  await addCostEntry(center, 111_100_000, { note: 'Salaries' });
  await addCostEntry(center, 12_345_678, { category: 'repair', note: LONG_NAME });
}

test('report, statement and entries of the demo hospital', async ({ page }) => {
  await signInToDemo(page);
  await openSection(page, 'Costs');
  await findButton(page, 'Previous month').click();
  await findText(page, 'Internal departments').waitFor();
  await captureScreen(page, 'costs-report', [
    'tablet',
    'tablet-dark',
    'portrait',
    'phone',
    'small',
  ]);
  await capturePdf(page, 'costs-report');
  await captureChart(page, 'costs-report-chart', ['tablet', 'phone']);

  await findButton(page, /^Theatre 1/).click();
  await findText(page, 'For the center only').waitFor();
  await captureScreen(page, 'costs-statement');
  await findButton(page, /^Total dispatched/).click();
  await findButton(page, 'Receipt').first().waitFor();
  await captureScreen(page, 'costs-dispatches');
  await findButton(page, 'Receipt').first().click();
  await captureScreen(page, 'costs-receipt');
  await findButton(page, 'Close').click();

  await openSection(page, 'Costs');
  await findButton(page, /^See all/).click();
  await captureScreen(page, 'costs-entries');
  await findButton(page, /^Reverse Labor/)
    .first()
    .click();
  await captureScreen(page, 'costs-entries-reverse');
  await findButton(page, 'Close').click();
  await findButton(page, 'Copy last month').click();
  await captureScreen(page, 'costs-copy');
});

test('service rates', async ({ page, center }) => {
  const client = await center.addDepartment({
    name: 'Eastbank Day Surgery',
    isExternalClient: true,
  });
  await center.addTemplate({ name: 'Teaching set', rateCents: 0 });
  await center.addTemplate({ name: LONG_NAME, active: false });
  const path = { template_id: center.template.id };
  for (const body of [
    { version: 1, rateCents: 5500 },
    { version: 2, rateCents: 7250, departmentId: client.id },
  ]) {
    await center.api.post('/service-rates/{template_id}/changes', { path, body });
  }
  await signIn(page, center.admin);
  await openSection(page, 'Costs');
  await findButton(page, 'Service rates').click();
  await findText(page, 'History').waitFor();
  await captureScreen(page, 'costs-rates');
  await findButton(page, /^Eastbank/).click();
  await captureScreen(page, 'costs-rates-edit');
  await findButton(page, 'Close').click();
  await page.setViewportSize({ width: 390, height: 844 });
  await findButton(page, /^Suture set/).click();
  await captureScreen(page, 'costs-rates-detail', ['phone']);
});

test('report in Chinese', async ({ page }) => {
  await switchToChinese(page);
  await signInToDemo(page);
  await openSection(page, '成本');
  await findText(page, '院内科室').waitFor();
  await captureScreen(page, 'costs-report-chinese');
  await capturePdf(page, 'costs-report-chinese', '导出 PDF');
  await captureChart(page, 'costs-report-chinese-chart', ['phone-dark']);
});

test('sixty departments and a loss', async ({ page, center }) => {
  await addLargeCenter(center);
  await signIn(page, center.admin);
  await openSection(page, 'Costs');
  await findText(page, 'Internal departments').waitFor();
  await captureScreen(page, 'costs-report-loss', ['tablet', 'small']);
  await capturePdf(page, 'costs-report-loss');
  await captureChart(page, 'costs-report-loss-chart', ['tablet', 'phone']);
  await findButton(page, /^Interventional/).click();
  await findText(page, 'Recalled unused').waitFor();
  await captureScreen(page, 'costs-statement-recall', ['tablet-dark', 'phone']);
  await capturePdf(page, 'costs-statement-recall');
});

test('a month without data', async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);
  await openSection(page, 'Costs');
  await findText(page, 'No costs entered').waitFor();
  await captureScreen(page, 'costs-report-empty');
  await capturePdf(page, 'costs-report-empty');
  await findButton(page, 'Add cost').click();
  await findField(page, 'Amount').fill('1,200');
  await findButton(page, 'Save cost').click();
  await captureScreen(page, 'costs-add-errors', ['tablet', 'small']);
});

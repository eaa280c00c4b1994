import { formatBarcode } from '@/domain/barcodes';

import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  selectOption,
  signIn,
  waitForDocument,
} from './support/actions';
import { addCostEntry, getMonth } from './support/costs';
import { expect, test } from './support/fixtures';
import { downloadWorkbook } from './support/workbooks';

function findFigure(page, name) {
  return page.getByRole('group', { name, exact: true });
}

async function openCosts(page, center) {
  await signIn(page, center.admin);
  await openSection(page, 'Costs');
}

async function submitCost(page, amountText) {
  await findButton(page, 'Add cost').click();
  await chooseOption(page, 'Category', 'Labor');
  await findField(page, 'Amount').fill(amountText);
  await findButton(page, 'Save cost').click();
}

test('acceptance 12: rates of 50.00 and 30.00 less a cost of 20.00 give a margin of 60.00', async ({
  page,
  center,
}) => {
  const cheaperTemplate = await center.addTemplate({ name: 'Dressing set', rateCents: 3000 });
  await center.dispatchPacks(await center.addSterilePacks(1));
  await center.dispatchPacks(await center.addSterilePacks(1, cheaperTemplate));
  await openCosts(page, center);

  await submitCost(page, '20.00');

  await expect(findFigure(page, 'Margin')).toContainText('¥60.00');
});

test('an ambiguous amount is explained, and a grouped one is saved as meant', async ({
  page,
  center,
}) => {
  await openCosts(page, center);

  await submitCost(page, '1,200');
  await expect(findText(page, '1,200 could mean 1200 or 1.200')).toBeVisible();
  await findField(page, 'Amount').fill('¥ 1,200.50');
  await findButton(page, 'Save cost').click();

  await expect(findFigure(page, 'Cost')).toContainText('¥1,200.50');
});

test('saving again after a lost response adds the cost once', async ({ page, center }) => {
  await openCosts(page, center);
  await page.route(
    '**/cost-entries',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await submitCost(page, '20');
  await expect(findText(page, 'Not saved')).toBeVisible();

  await findButton(page, 'Save cost').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  const { items } = await center.api.get('/cost-entries', { query: { month: getMonth() } });
  expect(items).toHaveLength(1);
});

test('a rotation keeps what was typed into a new cost', async ({ page, center }) => {
  await openCosts(page, center);
  await findButton(page, 'Add cost').click();
  await findField(page, 'Amount').fill('20');

  await page.setViewportSize({ width: 800, height: 1280 });

  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(findField(page, 'Amount')).toHaveValue('20');
});

test('a reversed entry leaves the cost', async ({ page, center }) => {
  await addCostEntry(center, 2000);
  await addCostEntry(center, 90000);
  await openCosts(page, center);
  await findButton(page, 'See all 2 entries').click();

  await findButton(page, 'Reverse Labor, ¥900.00').click();
  await findButton(page, 'Wrong amount').click();
  await findButton(page, 'Reverse ¥900.00').click();

  await expect(findText(page, 'Reversal', { exact: true })).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findFigure(page, 'Cost')).toContainText('¥20.00');
});

test('last month is copied as it was reviewed', async ({ page, center }) => {
  await addCostEntry(center, 2000, { month: getMonth(-1) });
  await addCostEntry(center, 90000, { month: getMonth(-1), category: 'repair' });
  await openCosts(page, center);
  await findButton(page, 'Copy last month').click();

  await page.getByRole('checkbox', { name: 'Repair' }).click();
  await findField(page, 'Amount').fill('25');
  await findButton(page, 'Add 1 entry').click();

  await expect(findFigure(page, 'Cost')).toContainText('¥25.00');
});

test('a statement deducts a recalled pack and leads to its receipt and trace', async ({
  page,
  center,
}) => {
  const packs = await center.addSterilePacks(3);
  const { barcode } = packs[0];
  await center.dispatchPacks(packs);
  await center.sendEvents([{ type: 'recalled', barcode, reason: 'wet', note: 'Wet wrap' }]);
  await openCosts(page, center);

  await findButton(page, /^Emergency/).click();
  await expect(findFigure(page, 'Amount payable')).toContainText('¥100.00');
  await findButton(page, /^Recalled unused/).click();
  await findButton(page, 'Receipt').click();
  await expect(page.getByRole('dialog')).toContainText('Sun Yi');
  await findButton(page, 'Close').click();
  const trace = page.waitForResponse(new RegExp(`/trace/pack/${barcode}`));
  await findText(page, formatBarcode(barcode), { exact: true }).click();

  expect((await trace).ok()).toBe(true);
});

test('a client rate is charged on the next dispatch only', async ({ page, center }) => {
  const [earlierPack, laterPack] = await center.addSterilePacks(2);
  await center.dispatchPacks([earlierPack]);
  await openCosts(page, center);
  await findButton(page, 'Service rates').click();

  await findButton(page, 'Add client rate').click();
  await selectOption(page, 'Client or department', 'Emergency');
  await findField(page, 'New rate').fill('80');
  await findButton(page, 'Save rate').click();
  await expect(findText(page, '1 client rate')).toBeVisible();
  await center.dispatchPacks([laterPack]);

  await findButton(page, 'Back').click();
  await expect(findFigure(page, 'Revenue')).toContainText('¥130.00');
});

test('the report is shared as a PDF and as a workbook', async ({ page, center }) => {
  await center.dispatchPacks(await center.addSterilePacks(1));
  await addCostEntry(center, 7001);
  await openCosts(page, center);
  await expect(findFigure(page, 'Margin')).toContainText('−¥20.01');

  await findButton(page, 'Export PDF').click();
  const workbook = await downloadWorkbook(page, 'Excel');

  const { html, title } = await waitForDocument(page, 'pdf');
  expect(html).toContain('−¥20.01');
  expect(workbook.name).toBe(`${title}.xlsx`);
});

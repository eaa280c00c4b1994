import {
  chooseOption,
  findButton,
  findText,
  openSection,
  selectOption,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { buildWorkbook, chooseWorkbook, downloadWorkbook } from './support/workbooks';

async function openTemplateImport(page, center) {
  await signIn(page, center.admin);
  await openSection(page, 'Admin');
  await findButton(page, /^Import/).click();
  await chooseOption(page, 'What to import', 'Set templates');
}

test('the sample file imports once, and changes nothing the second time', async ({
  page,
  emptyCenter,
}) => {
  await openTemplateImport(page, emptyCenter);
  const { buffer } = await downloadWorkbook(page, 'Get a sample file');

  await chooseWorkbook(page, buffer);
  await findButton(page, 'Import 2 set templates').click();
  await expect(findText(page, '2 added')).toBeVisible();
  await chooseWorkbook(page, buffer);

  await expect(findText(page, 'Nothing to change')).toBeVisible();
  expect((await emptyCenter.readWorkingSet()).templates).toHaveLength(2);
});

test('a count sheet without materials imports once a material is chosen', async ({
  page,
  center,
}) => {
  await openTemplateImport(page, center);
  await chooseWorkbook(
    page,
    buildWorkbook([
      ['包名称', '器械名称', '数量'],
      ['换药包', '弯盘', '２'],
    ]),
  );

  await selectOption(page, 'Packing material', 'Cotton');
  await findButton(page, 'Import 1 set template').click();

  await expect(findText(page, 'Import complete')).toBeVisible();
});

test('a problem names its cell and stops the import', async ({ page, center }) => {
  await openTemplateImport(page, center);

  await chooseWorkbook(
    page,
    buildWorkbook([
      ['Set', 'Item', 'Qty'],
      ['Suture set', 'Bowl', 'two'],
    ]),
  );

  await expect(findText(page, 'Row 2, column C · Quantity')).toBeVisible();
  await expect(findButton(page, /^Import \d/)).toBeHidden();
});

test('another kind of file gets the steps to save it as a workbook', async ({ page, center }) => {
  await openTemplateImport(page, center);

  await chooseWorkbook(page, Buffer.from('Set,Item,Qty\n'), 'Count sheets.csv');

  await expect(findText(page, 'choose Save As')).toBeVisible();
});

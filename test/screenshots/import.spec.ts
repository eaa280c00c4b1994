import { captureScreen, signInToDemo, switchToChinese } from './capture';
import { chooseOption, findButton, findText, openSection, signIn } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { buildWorkbook, chooseWorkbook } from '../e2e/support/workbooks';

const HEADER = [
  'Set name',
  'Packing material',
  'Shelf life (days)',
  'Rate',
  'Item',
  'Quantity',
  'Remarks',
];
const ROWS_WITH_PROBLEMS = [
  HEADER,
  ['Dressing set', 'Linen', null, '12.505', 'Kidney dish', 'two'],
  [null, null, null, null, null, 1],
  ['Catheter set', null, null, 20, 'Forceps', 1],
];
const NEW_SET_ROWS = Array.from({ length: 500 * 60 }, (_, index) => [
  ...[`Laparoscopy set ${Math.floor(index / 60) + 1}`, 'Rigid container', 180, 120],
  ...[`Instrument ${index % 60}`, 1],
]);

test('an import from the guide to its result', async ({ page, center }) => {
  await signIn(page, center.admin);
  await openSection(page, 'Admin');
  await findButton(page, /^Import/).click();
  await chooseOption(page, 'What to import', 'Set templates');
  await captureScreen(page, 'import-guide');

  await chooseWorkbook(page, Buffer.from('Set,Item,Qty\n'), 'Count sheets.csv');
  await findText(page, 'could not be read').waitFor();
  await captureScreen(page, 'import-wrong-file');

  await chooseWorkbook(page, buildWorkbook(ROWS_WITH_PROBLEMS));
  await findText(page, /^\d problems$/).waitFor();
  await captureScreen(page, 'import-problems', ['tablet-dark', 'phone']);

  await chooseWorkbook(
    page,
    buildWorkbook([HEADER, ['Suture set', null, null, 55, 'Needle holder', 2], ...NEW_SET_ROWS]),
  );
  await findText(page, 'Checking every row').waitFor();
  await captureScreen(page, 'import-progress', ['tablet']);
  await findText(page, '500 to add').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'import-preview');

  await findButton(page, 'Import 501 set templates').click();
  await findText(page, 'Import complete').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'import-done');
});

test('problems in Chinese', async ({ page }) => {
  await switchToChinese(page);
  await signInToDemo(page);
  await openSection(page, '管理');
  await findButton(page, /^导入/).click();
  await chooseOption(page, '导入内容', '器械包模板');
  await chooseWorkbook(page, buildWorkbook(ROWS_WITH_PROBLEMS), '器械包清单.xlsx');
  await findText(page, /个问题$/).waitFor();
  await captureScreen(page, 'import-problems-chinese', ['tablet']);
});

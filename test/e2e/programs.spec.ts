import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);
  await openSection(page, 'Admin');
  await findButton(page, /^Programs/).click();
});

test('a new program is listed with its limit', async ({ page }) => {
  await findButton(page, 'Add program').click();
  await findField(page, 'Name').fill('Wash, containers');
  await chooseOption(page, 'Method', 'Machine wash');
  await findField(page, 'Usual length of a cycle').fill('35');
  await findField(page, 'Lowest A0 value').fill('1200');
  await findButton(page, 'Save program').click();

  await expect(findButton(page, /Wash, containers/)).toContainText('A0 ≥ 1200');
});

test('a reversed range gets an error, and what was typed stays', async ({ page }) => {
  await findButton(page, /^134 °C pre-vacuum/).click();
  await findField(page, 'Highest temperature').fill('130');
  await findButton(page, 'Save program').click();

  await expect(findText(page, 'This is below the lowest value.')).toBeVisible();
  await expect(findField(page, 'Highest temperature')).toHaveValue('130');
});

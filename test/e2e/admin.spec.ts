import {
  findButton,
  findField,
  findText,
  openSection,
  selectOption,
  signIn,
} from './support/actions';
import { fillFields, openAdminPage } from './support/admin';
import { expect, test } from './support/fixtures';

async function readItemNames(center) {
  const template = await center.api.get(`/templates/${center.template.id}`);
  return template.items.map(({ name }) => name);
}

async function openTemplate(page, center) {
  await signIn(page, center.admin);
  await openAdminPage(page, 'Set templates');
  await findButton(page, /^Suture set/).click();
}

async function scrollUntilRendered(page, locator, distance) {
  await findText(page, 'In the order of counting').hover();
  await page.mouse.move(300, 400);
  await expect(async () => {
    await page.mouse.wheel(0, distance);
    await expect(locator).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('acceptance 1: a new template appears in Pack with its items in order', async ({
  page,
  emptyCenter,
}) => {
  const itemNames = ['Scalpel handle', 'Artery forceps', 'Needle holder'];
  await signIn(page, emptyCenter.admin);

  await findButton(page, /^Add departments/).click();
  await findButton(page, 'Add department').click();
  await fillFields(page, { Name: 'Emergency', Code: 'ER' });
  await findButton(page, 'Save department').click();
  await expect(findButton(page, /^Emergency/)).toBeVisible();

  await openAdminPage(page, 'Packing materials');
  await findButton(page, 'Add material').click();
  await fillFields(page, { Name: 'Linen', 'Shelf life': '14' });
  await findButton(page, 'Save material').click();
  await expect(findText(page, 'Sterile for 14 days')).toBeVisible();

  await openAdminPage(page, 'Set templates');
  await findButton(page, 'Add template').click();
  await fillFields(page, { Name: 'Minor set', Code: 'MIN', Rate: '50' });
  await selectOption(page, 'Packing material', 'Linen');
  for (const [index, name] of itemNames.entries()) {
    await findField(page, `Instrument ${index + 1}`).fill(name);
    await findButton(page, 'Add instrument').click();
  }
  await findButton(page, 'Save template').click();
  await expect(findText(page, 'MIN · 3 instruments · Linen')).toBeVisible();

  await openSection(page, 'Pack');
  await findButton(page, /^Minor set/).click();
  await expect(findText(page, new RegExp(`^(${itemNames.join('|')})$`))).toHaveText(itemNames);
});

test('dragging a line changes the order of the items', async ({ page, center }) => {
  await openTemplate(page, center);
  const target = await findButton(page, 'Move line 3').boundingBox();

  await findButton(page, 'Move line 1').hover();
  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(target.x + 20, target.y + 25, { steps: 10 });
    await page.mouse.move(target.x + 20, target.y + 35, { steps: 2 });
    const draggedLine = await findButton(page, 'Move line 1').boundingBox();
    const passedLine = await findButton(page, 'Move line 3').boundingBox();
    expect(draggedLine.y).toBeGreaterThan(passedLine.y + 40);
  }).toPass();
  await page.mouse.up();
  await expect(findField(page, 'Instrument 3')).toHaveValue('Needle holder');
  await findButton(page, 'Save template').click();

  await expect
    .poll(() => readItemNames(center))
    .toEqual(['Tissue forceps', 'Suture scissors', 'Needle holder']);
});

test('a duplicate needs its own code, and keeps the items', async ({ page, center }) => {
  await openTemplate(page, center);
  await findButton(page, 'Duplicate').click();
  await expect(findField(page, 'Name')).toHaveValue('Suture set (copy)');

  await findField(page, 'Code').fill(center.template.code);
  await findButton(page, 'Save template').click();
  await expect(findText(page, 'This code is already in use.')).toBeVisible();
  await findField(page, 'Code').fill('COPY');
  await findButton(page, 'Save template').click();

  await expect(findText(page, 'COPY · 4 instruments · Cotton')).toBeVisible();
});

for (const [choice, expectedName] of [
  ['Save mine over it', 'My name'],
  ['Load their version', 'Their name'],
]) {
  test(`after a conflict, "${choice}" keeps "${expectedName}"`, async ({ page, center }) => {
    const { department } = center;
    await signIn(page, center.admin);
    await openAdminPage(page, 'Departments');
    await findButton(page, /^Emergency/).click();
    await findField(page, 'Name').fill('My name');
    await center.api.put(`/departments/${department.id}`, {
      body: { ...department, name: 'Their name' },
    });
    await findButton(page, 'Save department').click();

    await findButton(page, choice).click();

    await expect(findText(page, 'Someone else changed this')).toBeHidden();
    await expect(findButton(page, new RegExp(`^${expectedName}`))).toBeVisible();
    await expect(page.locator('input[value="My name"]')).toBeHidden();
  });
}

test('an error far down a template of 150 lines is brought into view', async ({ page, center }) => {
  const items = Array.from({ length: 150 }, (_, index) => ({ name: `Clamp ${index}`, qty: 1 }));
  await center.api.put(`/templates/${center.template.id}`, { body: { ...center.template, items } });
  await openTemplate(page, center);
  await scrollUntilRendered(page, findField(page, 'Quantity 140'), 600);
  await findField(page, 'Quantity 140').fill('0');
  await scrollUntilRendered(page, findField(page, 'Quantity 1'), -3000);

  await findButton(page, 'Save template').click();

  await expect(findText(page, 'Enter a number from 1 to 999.')).toBeInViewport();
});

test('a layout photo is shown at Pack', async ({ page, center }) => {
  await openTemplate(page, center);
  await findButton(page, 'Photo').click();
  await findButton(page, 'Take photo').click();
  await findButton(page, 'Save template').click();
  await expect(findText(page, 'Suture set saved')).toBeVisible();

  await openSection(page, 'Pack');
  await findButton(page, /^Suture set/).click();

  await expect(findButton(page, 'Open Photo')).toBeVisible();
});

test('the audit log finds a change and shows its old and new values', async ({ page, center }) => {
  const { material } = center;
  await center.api.put(`/materials/${material.id}`, { body: { ...material, shelfLifeDays: 7 } });
  await signIn(page, center.admin);
  await openAdminPage(page, 'Audit log');

  await selectOption(page, 'Kind', 'Admin changes');
  await findField(page, 'Search').fill('cotton');
  await expect(findButton(page, /Li Wei ·/)).toHaveText([/Material changed/, /Material added/]);
  await findButton(page, /^Material changed/).click();

  await expect(page.getByRole('dialog')).toContainText('Shelf life147');
});

test('saved center settings apply at once', async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);
  await openAdminPage(page, 'Center settings');
  await findField(page, 'Name').fill('East Hospital');

  await findButton(page, 'Save settings').click();

  await expect(findText(page, 'Settings and tools')).toBeVisible();
  await openSection(page, 'Home');
  await expect(page.getByRole('heading', { name: 'East Hospital' })).toBeVisible();
});

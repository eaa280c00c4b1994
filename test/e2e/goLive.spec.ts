import {
  findButton,
  findText,
  openSection,
  signIn,
  waitForDocument,
  waitUntilSynced,
} from './support/actions';
import { invitePerson, signOut, submitAccessCode } from './support/admin';
import { PASSWORD } from './support/center';
import { expect, test } from './support/fixtures';
import { expectServerPacks, tickChecklist } from './support/stations';
import { buildWorkbook, chooseWorkbook } from './support/workbooks';

const COUNT_SHEET = [
  ['Set', 'Material', 'Item', 'Qty'],
  ['Dressing set', 'Cotton', 'Kidney dish', 1],
  ['', '', 'Dressing forceps', 2],
];

test('a new center goes from an import and an invitation to its first label', async ({
  page,
  emptyCenter,
}) => {
  const email = `operator.${emptyCenter.admin.email}`;
  await signIn(page, emptyCenter.admin);

  await findButton(page, /^Add packing materials/).click();
  await findButton(page, /^Cotton/).click();
  await expect(findText(page, 'Sterile for 14 days')).toBeVisible();

  await openSection(page, 'Home');
  await findButton(page, /^Add set templates/).click();
  await findButton(page, 'Import').click();
  await chooseWorkbook(page, buildWorkbook(COUNT_SHEET));
  await findButton(page, 'Import 1 set template').click();
  await expect(findText(page, 'Import complete')).toBeVisible();

  const role = 'Packing and sterilization';
  const code = await invitePerson(page, { name: 'Chen Jing', email, role });
  await findButton(page, 'Done').click();
  await signOut(page);

  await submitAccessCode(page, { email, code, password: PASSWORD });
  await waitUntilSynced(page);
  await openSection(page, 'Pack');
  await findButton(page, /^Dressing set/).click();
  await tickChecklist(page, [{ name: 'Kidney dish' }, { name: 'Dressing forceps' }]);
  await findButton(page, 'Pack and print label').click();

  const label = await waitForDocument(page);
  expect(label.html).toContain('Dressing set');
  expect(label.html).toContain('Chen Jing');
  await expectServerPacks(emptyCenter).toMatchObject([{ status: 'packed', name: 'Dressing set' }]);
});

import { captureScreen, signInToDemo, switchToChinese } from './capture';
import {
  findButton,
  findField,
  findText,
  openApp,
  openSection,
  signIn,
} from '../e2e/support/actions';
import { invitePerson, openAdminPage } from '../e2e/support/admin';
import { test } from '../e2e/support/fixtures';

test('admin of a running center', async ({ page }) => {
  await signInToDemo(page);
  await openSection(page, 'Admin');
  await findText(page, /^Recall ·/).waitFor();
  await captureScreen(page, 'admin-hub', ['tablet', 'phone', 'portrait']);

  await openAdminPage(page, 'People');
  await findButton(page, /decon@/).waitFor();
  await captureScreen(page, 'admin-people');
  await findButton(page, /decon@/).click();
  await captureScreen(page, 'admin-people-edit', ['tablet', 'phone', 'tablet-dark']);

  await openAdminPage(page, 'Departments');
  await captureScreen(page, 'admin-departments');

  await openAdminPage(page, 'Set templates');
  await captureScreen(page, 'admin-templates');
  await findButton(page, /^Caesarean/).click();
  await findField(page, 'Instrument 1').waitFor();
  await captureScreen(page, 'admin-template', ['tablet', 'phone', 'portrait', 'tablet-dark']);

  await openAdminPage(page, 'Center settings');
  await findField(page, 'Name').waitFor();
  await captureScreen(page, 'admin-settings-locked');

  await openAdminPage(page, 'Audit log');
  await findText(page, 'Signed in').first().waitFor();
  await captureScreen(page, 'admin-audit');

  await findButton(page, 'Account').click();
  await captureScreen(page, 'account');
  await findButton(page, 'Change password').click();
  await findButton(page, 'Save password').click();
  await captureScreen(page, 'account-password-errors', ['small']);
});

test('admin in Chinese', async ({ page }) => {
  await switchToChinese(page);
  await signInToDemo(page);
  await openSection(page, '管理');
  await captureScreen(page, 'admin-hub-zh', ['tablet', 'small']);
  await findButton(page, /器械包模板/).click();
  await findButton(page, /^Caesarean/).click();
  await findField(page, '第 1 行器械名称').waitFor();
  await captureScreen(page, 'admin-template-zh', ['tablet']);
  await page.setViewportSize({ width: 360, height: 640 });
  await findButton(page, '添加器械').scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-template-lines-zh', ['small']);
});

test('admin of a new center', async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);
  await openAdminPage(page, 'Set templates');
  await captureScreen(page, 'admin-templates-empty');
  await findButton(page, 'Add template').click();
  await findButton(page, 'Save template').click();
  await captureScreen(page, 'admin-template-errors');

  await openAdminPage(page, 'Packing materials');
  await captureScreen(page, 'admin-materials-empty');
  await findButton(page, /^Cotton/).click();
  await findText(page, 'Sterile for 14 days').waitFor();
  await captureScreen(page, 'admin-materials');

  await openAdminPage(page, 'Center settings');
  await findField(page, 'Name').waitFor();
  await captureScreen(page, 'admin-settings', ['tablet']);

  const email = `zhao.min.${Date.now()}@example.com`;
  await invitePerson(page, { name: 'Zhao Min', email, role: 'Dispatch' });
  await captureScreen(page, 'admin-invitation');
  await findButton(page, 'Done').click();

  await openSection(page, 'Home');
  await captureScreen(page, 'admin-checklist');
});

test('a conflict and its audit entry', async ({ page, center }) => {
  const { template } = center;
  await signIn(page, center.admin);
  await openAdminPage(page, 'Set templates');
  await findButton(page, /^Suture set/).click();
  await findField(page, 'Quantity 2').fill('4');
  await center.api.put(`/templates/${template.id}`, { body: { ...template, rateCents: 6500 } });
  await findButton(page, 'Save template').click();
  await findButton(page, 'Save mine over it').waitFor();
  await captureScreen(page, 'admin-template-conflict');

  await findButton(page, 'Save mine over it').click();
  await findText(page, 'Suture set saved').waitFor();
  await openAdminPage(page, 'Audit log');
  await findButton(page, /^Template changed/)
    .first()
    .click();
  await captureScreen(page, 'admin-audit-entry');
});

test('people while offline', async ({ page, center }) => {
  await center.addUser('nurse', 'Alexandria Montgomery-Featherstonehaugh of the Night Shift');
  await signIn(page, center.admin);
  await openAdminPage(page, 'People');
  await findButton(page, /^Alexandria/).click();
  await page.context().setOffline(true);
  await findButton(page, 'Save person').click();
  await findText(page, 'Not saved').waitFor();
  await captureScreen(page, 'admin-people-offline', ['tablet', 'small']);
});

test('one-time code and forgotten password', async ({ page }) => {
  await openApp(page);
  await findButton(page, 'Forgot password').click();
  await captureScreen(page, 'sign-in-reset');
  await findButton(page, 'I have a code').click();
  await captureScreen(page, 'sign-in-code');
});

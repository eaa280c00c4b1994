import { createApiClient } from '@/lib/api/client';

import { findButton, findText, openApp, signIn, waitUntilSynced } from './support/actions';
import { fillFields } from './support/admin';
import { PASSWORD } from './support/center';
import { expect, test } from './support/fixtures';

test('a password change keeps this device signed in', async ({ page, emptyCenter }) => {
  const password = 'another long password';
  await signIn(page, emptyCenter.admin);
  await findButton(page, 'Account').click();
  await findButton(page, 'Change password').click();

  await fillFields(page, {
    'Current password': PASSWORD,
    'New password': password,
    'Repeat the new password': password,
  });
  await findButton(page, 'Save password').click();

  await expect(findText(page, 'Your password has been changed')).toBeVisible();
  await page.reload();
  await waitUntilSynced(page);
  const login = createApiClient({ serverUrl: process.env.SERVER_URL }).post('/auth/login', {
    body: { email: emptyCenter.admin.email, password },
  });
  await expect(login).resolves.toMatchObject({ role: 'admin' });
});

test('the chosen language applies at once', async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);
  await findButton(page, 'Account').click();

  await page.getByRole('radio', { name: '简体中文' }).click();

  await expect(findButton(page, '退出登录')).toBeVisible();
});

test('deactivation signs the user out of an open app', async ({ page, emptyCenter }) => {
  const user = await emptyCenter.addUser('nurse');
  await signIn(page, user);

  await emptyCenter.api.put(`/users/${user.userId}`, {
    body: { ...user, active: false, version: 1 },
  });

  await expect(findText(page, 'Your session has ended')).toBeVisible();
});

test('without a mail server, a forgotten password leads to the administrator', async ({ page }) => {
  await openApp(page);
  await findButton(page, 'Forgot password').click();

  await fillFields(page, { Email: 'someone@example.com' });
  await findButton(page, 'Send me a code').click();

  await expect(findText(page, 'Ask your administrator for a code.')).toBeVisible();
});

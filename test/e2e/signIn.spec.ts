import { findText, openApp, signIn, submitSignIn, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';

test('a wrong password shows that sign-in failed', async ({ page, emptyCenter }) => {
  await openApp(page);

  await submitSignIn(page, emptyCenter.admin.email, 'wrong password');

  await expect(findText(page, 'Sign-in failed')).toBeVisible();
});

test('the session survives a restart', async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);

  await page.reload();

  await waitUntilSynced(page);
  await expect(page.getByRole('heading', { name: 'General Hospital' })).toBeVisible();
});

test('the rail holds only the sections of the role', async ({ page, emptyCenter }) => {
  await signIn(page, await emptyCenter.addUser('decon'));

  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    /Home/,
    /Collect/,
    /Count/,
    /Wash/,
    /Trace/,
  ]);
});

import { captureScreen, signInToDemo, switchToChinese } from './capture';
import { openApp, signIn } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'sign-in');
});

test('home of a new center', async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);
  await captureScreen(page, 'home-empty');
});

test('home of the demo hospital', async ({ page }) => {
  await signInToDemo(page);
  await captureScreen(page, 'home', ['tablet', 'phone', 'portrait', 'small', 'tablet-dark']);
});

for (const role of ['decon', 'nurse', 'technician']) {
  test(`home of the role ${role}`, async ({ page }) => {
    await signInToDemo(page, role);
    await captureScreen(page, `home-${role}`);
  });
}

test('home in Chinese', async ({ page }) => {
  await switchToChinese(page);
  await signInToDemo(page);
  await captureScreen(page, 'home-chinese');
});

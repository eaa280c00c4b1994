import { openApp, signIn } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'sign-in');
});

test('home of a new center', async ({ page, emptyCenter }) => {
  await signIn(page, emptyCenter.admin);
  await captureScreen(page, 'home-empty');
});

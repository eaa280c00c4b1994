import logins from '../../dev/logins.json';
import { openApp, submitSignIn } from '../e2e/support/actions';

const VIEWS = {
  tablet: { width: 1280, height: 800 },
  portrait: { width: 800, height: 1280 },
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
};
const HIDE_NOTIFICATIONS_CSS = '[data-testid="notification"] { display: none !important }';
const LAYOUT_DELAY_MS = 400;

export async function signInToDemo(page, role = 'admin') {
  await openApp(page);
  await submitSignIn(page, `${role}@riverside.example.com`, logins.password);
  await page.getByRole('navigation').waitFor();
}

/** Shows the app in Chinese without changing the demo user on the server. Call it before sign-in. */
export async function switchToChinese(page) {
  await page.route(/\/(auth\/login|me)$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), language: 'zh' } });
  });
}

/** Writes `screenshots/<name>.<view>.png`. A view is a key of `VIEWS`, optionally with `-dark`. */
export async function captureScreen(page, name, views = ['tablet', 'phone']) {
  const initialViewport = page.viewportSize();
  for (const view of views) {
    const [size, colorScheme = 'light'] = view.split('-');
    await page.setViewportSize(VIEWS[size]);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `screenshots/${name}.${view}.png`,
      style: HIDE_NOTIFICATIONS_CSS,
    });
  }
  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}

/** The states that every section shares: loading, error, read-only and large text. */
import { captureScreen, signInToDemo } from './capture';
import { findText, openSection } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';

const SERVER_SECTIONS = ['Trace', 'Quality', 'Equipment', 'Environment', 'Costs', 'Admin'];
const SECTIONS = [
  'Home',
  'Collect',
  'Count',
  'Wash',
  'Pack',
  'Sterilize',
  'Dispatch',
  'Report use',
  ...SERVER_SECTIONS,
];
const TEXT_SCALE = 1.3;

function isHistoryRequest(url) {
  return (
    url.origin === process.env.SERVER_URL &&
    !/^\/(auth|me|sync|device-numbers|packs\/expire)\b/.test(url.pathname)
  );
}

async function captureSections(page, sections, state, views?) {
  for (const section of sections) {
    await openSection(page, section);
    await captureScreen(page, `state-${state}-${section.toLowerCase().replace(' ', '-')}`, views);
  }
}

/** A browser has no system text size, so this scales each text as a device would. */
function scaleText(scale) {
  const scaledElements = new WeakSet();
  setInterval(() => {
    const elements = [
      ...document.querySelectorAll('[dir="auto"]:not([aria-hidden]), input, textarea'),
    ].filter((element) => !scaledElements.has(element));
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      scaledElements.add(element);
    }
  }, 100);
}

test('loading', async ({ page }) => {
  await page.route(isHistoryRequest, () => undefined);
  await signInToDemo(page);
  await captureSections(page, SERVER_SECTIONS, 'loading');
});

test('error', async ({ page }) => {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(isHistoryRequest, (route) =>
    route.fulfill({ status: 500, headers, json: { code: 'server_error' } }),
  );
  await signInToDemo(page);
  await captureSections(page, SERVER_SECTIONS, 'error');
});

test('read-only', async ({ page }) => {
  await signInToDemo(page);
  await page.route(`${process.env.SERVER_URL}/**`, (route) => route.abort());
  await page.reload();
  await findText(page, /read-only/).waitFor();
  await captureSections(page, SECTIONS, 'read-only');
});

test('large text', async ({ page }) => {
  await signInToDemo(page);
  await page.evaluate(scaleText, TEXT_SCALE);
  await captureSections(page, SECTIONS, 'large-text', ['tablet', 'small']);
});

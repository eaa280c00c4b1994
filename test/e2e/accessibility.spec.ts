import AxeBuilder from '@axe-core/playwright';

import { findButton, openApp, openSection, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

const SECTIONS = [
  'Home',
  'Collect',
  'Count',
  'Wash',
  'Pack',
  'Sterilize',
  'Dispatch',
  'Report use',
  'Trace',
  'Quality',
  'Equipment',
  'Environment',
  'Costs',
  'Admin',
];

async function listSeriousViolations(page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

test('Sign-in has no serious accessibility violation', async ({ page }) => {
  await openApp(page);

  expect(await listSeriousViolations(page)).toEqual([]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the main screens have no serious accessibility violation in ${colorScheme}`, async ({
    page,
    center,
  }) => {
    test.slow();
    await center.addSterilePacks(2);
    await center.addWashedPacks(1);
    await center.addCollectedPacks(1);
    await page.emulateMedia({ colorScheme });
    await signIn(page, center.admin);

    for (const section of SECTIONS) {
      await openSection(page, section);
      expect.soft(await listSeriousViolations(page), section).toEqual([]);
    }
    for (const section of ['Count', 'Pack']) {
      await openSection(page, section);
      await findButton(page, /^Suture set/)
        .first()
        .click();
      expect.soft(await listSeriousViolations(page), `${section} checklist`).toEqual([]);
    }
  });
}

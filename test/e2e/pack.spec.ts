import { execFileSync } from 'node:child_process';

import { millisecondsInDay } from 'date-fns/constants';

import {
  findButton,
  findText,
  openSection,
  renderPdf,
  scanCode,
  signIn,
  waitForDocument,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectServerPacks, tickChecklist } from './support/stations';

async function openChecklist(page, center, templateName = 'Suture set') {
  await signIn(page, center.admin);
  await openSection(page, 'Pack');
  await page.getByRole('button', { name: templateName }).click();
  await tickChecklist(page);
}

function runTool(command, ...commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8', stdio: 'pipe' });
}

test('acceptance 2: packing prints a label, and the pack expires 14 days later', async ({
  page,
  center,
}) => {
  await openChecklist(page, center);

  await findButton(page, 'Pack and print label').click();

  await expectServerPacks(center).toMatchObject([{ status: 'packed' }]);
  const [pack] = (await center.readWorkingSet()).packs;
  expect(Date.parse(pack.expiresAt) - Date.parse(pack.packedAt)).toBe(14 * millisecondsInDay);
  expect((await waitForDocument(page)).html.replace(/\s/g, '')).toContain(pack.barcode);
});

test('a long Chinese name with markup characters gives one label that decodes', async ({
  page,
  center,
}, testInfo) => {
  const name = '腹腔镜<胆囊>切除&胆总管探查术器械包'.padEnd(40, '备');
  await center.addTemplate({ name });
  await openChecklist(page, center, name);
  await findButton(page, 'Pack and print label').click();
  await expectServerPacks(center).toHaveLength(1);
  const [pack] = (await center.readWorkingSet()).packs;
  const pdfPath = testInfo.outputPath('label.pdf');

  await renderPdf(page, await waitForDocument(page), pdfPath);

  const information = runTool('pdfinfo', pdfPath);
  const [, width, height] = /Page size:\s+([\d.]+) x ([\d.]+)/.exec(information);
  expect(information).toMatch(/Pages:\s+1\n/);
  expect([width, height].map((points) => Math.round((points / 72) * 25.4))).toEqual([60, 40]);
  expect(runTool('pdftotext', pdfPath, '-').normalize('NFKC').replace(/\s/g, '')).toContain(name);
  runTool('pdftoppm', '-r', '203', '-png', '-singlefile', pdfPath, testInfo.outputPath('label'));
  expect(runTool('zbarimg', '--quiet', testInfo.outputPath('label.png')).trim()).toBe(
    `CODE-128:${pack.barcode}`,
  );
});

test('several packs of one template get a label each', async ({ page, center }) => {
  await openChecklist(page, center);
  await findButton(page, 'One more: Packs').click();

  await findButton(page, 'Pack and print 2 labels').click();

  await expectServerPacks(center).toHaveLength(2);
  expect((await waitForDocument(page)).html.match(/<section>/g)).toHaveLength(2);
});

test('a short set needs a note, and its label says Incomplete', async ({ page, center }) => {
  await openChecklist(page, center);
  await findButton(page, 'One less: Tissue forceps').click();
  await findButton(page, 'Pack and print label').click();
  await expect(findText(page, 'Add a note to pack a short set.').first()).toBeVisible();

  await findButton(page, 'Out for repair').click();
  await findButton(page, 'Pack and print label').click();

  expect((await waitForDocument(page)).html).toContain('Incomplete');
});

test('a soiled set goes back to Wash', async ({ page, center }) => {
  const [pack] = await center.addWashedPacks(1);
  await signIn(page, center.admin);
  await openSection(page, 'Pack');
  await scanCode(page, pack.barcode);

  await findButton(page, 'Rewash').click();
  await findButton(page, 'Send back to Wash').click();

  await expectServerPacks(center).toMatchObject([{ status: 'counted' }]);
});

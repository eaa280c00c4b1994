import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  scanCode,
  selectOption,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openRunningLoad, prepareWashLoad, startLoad } from './support/loadActions';

async function openRunningWash(page, center) {
  await center.startWashLoad(await center.addCountedPacks(2));
  await signIn(page, center.admin);
  await openSection(page, 'Wash');
  await openRunningLoad(page);
}

test('a passed wash load moves its packs to washed', async ({ page, center }) => {
  await center.addEquipment('washer');
  const packs = await center.addCountedPacks(2);
  await signIn(page, await center.addUser('decon'));

  await prepareWashLoad(page, packs);
  await startLoad(page);
  await openRunningLoad(page);
  await findField(page, 'A0 value').fill('3200');
  await chooseOption(page, 'Result', 'Pass');
  await findButton(page, 'Pass 2 packs as washed').click();

  await expect(findText(page, /^Passed: Washer 1/)).toBeVisible();
  expect(await center.readPackStatuses(packs)).toEqual(['washed', 'washed']);
});

test('a manual wash needs no washer', async ({ page, center }) => {
  const packs = await center.addCountedPacks();
  await signIn(page, center.admin);

  await openSection(page, 'Wash');
  await scanCode(page, packs[0].barcode);
  await selectOption(page, 'Program', 'Manual wash');
  await startLoad(page);
  await openRunningLoad(page);
  await findField(page, 'Disinfectant').fill('Chlorine 500 mg/L');
  await findField(page, 'Contact time').fill('30');
  await chooseOption(page, 'Result', 'Pass');
  await findButton(page, 'Pass 1 pack as washed').click();

  await expect.poll(() => center.readPackStatuses(packs)).toEqual(['washed']);
});

test('a wash with A0 5 cannot pass', async ({ page, center }) => {
  await openRunningWash(page, center);

  await findField(page, 'A0 value').fill('5');
  await chooseOption(page, 'Result', 'Pass');
  await findButton(page, 'Fail this load').click();

  await expect(findText(page, 'so it cannot pass')).toBeVisible();
  expect((await center.readWorkingSet()).loads).toHaveLength(1);
});

test('an aborted wash returns its packs to the worklist', async ({ page, center }) => {
  await openRunningWash(page, center);

  await findButton(page, 'Abort load').click();
  await findButton(page, 'Power cut').click();
  await findButton(page, 'Abort and fail the load').click();

  await expect(findText(page, '2 packs are waiting')).toBeVisible();
});

test('a start that fails keeps its draft through a restart', async ({ page, center }) => {
  await center.addEquipment('washer');
  const packs = await center.addCountedPacks(2);
  await signIn(page, center.admin);
  await prepareWashLoad(page, packs);
  await page.route('**/loads', (route) => route.abort(), { times: 1 });
  await findButton(page, 'Start load with 2 packs').click();
  await expect(findText(page, 'The server does not answer')).toBeVisible();

  await page.reload();
  await openSection(page, 'Wash');
  await startLoad(page);

  expect((await center.readWorkingSet()).loads).toMatchObject([{ packCount: 2, cycleNo: 1 }]);
});

import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  scanCode,
  selectOption,
  signIn,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  enterPassingRelease,
  openRunningLoad,
  prepareSterilizerLoad,
  prepareWashLoad,
  startLoad,
} from './support/loadActions';
import { countSet, dispatchPacks, signHandover, tickChecklist } from './support/stations';
import { tracePack } from './support/trace';

async function finishCollection(page, center) {
  await signHandover(page, 'Handed over by');
  await findButton(page, 'Collect 1 set').click();
  await expect(findText(page, '1 set collected')).toBeVisible();
  await waitUntilSynced(page);
  return (await center.readWorkingSet()).packs[0].barcode;
}

/** Takes a collected set to its ward. It carries `oldLabel` until Pack prints `newLabel`. */
async function reprocessSet(page, oldLabel, newLabel) {
  await countSet(page, oldLabel);

  await prepareWashLoad(page, [{ barcode: oldLabel }]);
  await startLoad(page);
  await openRunningLoad(page);
  await findField(page, 'A0 value').fill('3200');
  await chooseOption(page, 'Result', 'Pass');
  await findButton(page, 'Pass 1 pack as washed').click();
  await expect(findText(page, /^Passed: Washer 1/)).toBeVisible();

  await openSection(page, 'Pack');
  await scanCode(page, oldLabel);
  await tickChecklist(page);
  await findButton(page, 'Pack and print label').click();
  await expect(findText(page, /^Packed: /)).toBeVisible();

  await prepareSterilizerLoad(page, [{ barcode: newLabel }]);
  await startLoad(page);
  await openRunningLoad(page);
  await enterPassingRelease(page);
  await findButton(page, 'Release 1 pack as sterile').click();
  await expect(findText(page, /^Passed: Sterilizer 1/)).toBeVisible();

  await dispatchPacks(page, [{ barcode: newLabel }]);
  await waitUntilSynced(page);
}

async function readTracedLoads(page, barcode) {
  await openSection(page, 'Home');
  await tracePack(page, barcode);
  await expect(findText(page, /^Dispatched to Emergency/)).toBeVisible();
  const texts = await findText(page, /^(Washer|Sterilizer) 1, cycle \d+$/).allTextContents();
  return [...new Set(texts)].sort();
}

test('a set goes through two cycles, and each trace shows its own loads', async ({
  page,
  center,
}) => {
  test.slow();
  await center.addEquipment('washer');
  await center.recordMachineTest(await center.addEquipment('sterilizer'), 'vacuum', true);
  await signIn(page, center.admin);

  await openSection(page, 'Collect');
  await selectOption(page, 'Collected from', 'Emergency');
  await findButton(page, 'Add a set without a label').click();
  await findButton(page.getByRole('dialog'), /Suture set/).click();
  const firstLabel = await finishCollection(page, center);
  await reprocessSet(page, firstLabel, firstLabel);

  await openSection(page, 'Collect');
  await scanCode(page, firstLabel);
  const secondLabel = await finishCollection(page, center);
  await reprocessSet(page, firstLabel, secondLabel);

  expect(await readTracedLoads(page, firstLabel)).toEqual([
    'Sterilizer 1, cycle 1',
    'Washer 1, cycle 1',
  ]);
  expect(await readTracedLoads(page, secondLabel)).toEqual([
    'Sterilizer 1, cycle 2',
    'Washer 1, cycle 2',
  ]);
});

import { millisecondsInDay } from 'date-fns/constants';

import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  scanCode,
  selectOption,
  signIn,
  waitForDocument,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  enterPassingRelease,
  enterReachedValues,
  openRunningLoad,
  pickTime,
  prepareSterilizerLoad,
  startLoad,
} from './support/loadActions';

async function signInWithSterilizer(page, center, user = center.admin) {
  await center.addEquipment('sterilizer');
  await signIn(page, user);
}

async function runLoadToRelease(page, packs) {
  await prepareSterilizerLoad(page, packs);
  await chooseOption(page, 'vacuum test', 'Pass');
  await startLoad(page);
  await openRunningLoad(page);
}

async function openRelease(page, center, packs) {
  await center.startSterilizerLoad(packs);
  await signIn(page, center.admin);
  await openSection(page, 'Sterilize');
  await openRunningLoad(page);
}

function addOldPacks(center, ageInDays) {
  const at = new Date(Date.now() - ageInDays * millisecondsInDay).toISOString();
  return center.addPackedPacks(1, center.template, { at });
}

test('acceptance 3: a load with passing indicators makes its pack sterile', async ({
  page,
  center,
}) => {
  const packs = await center.addPackedPacks();
  await signInWithSterilizer(page, center, await center.addUser('pack_steril'));

  await runLoadToRelease(page, packs);
  await enterPassingRelease(page);
  await findButton(page, 'Release 1 pack as sterile').click();

  await expect(findText(page, 'Sterile', { exact: true })).toBeVisible();
  await expect(findText(page, /^Passed: Sterilizer 1/)).toBeVisible();
  expect((await center.api.get('/loads')).items).toMatchObject([{ result: 'pass' }]);
});

test('acceptance 4: a failed chemical indicator quarantines the pack, and Dispatch refuses it', async ({
  page,
  center,
}) => {
  const packs = await center.addPackedPacks();
  await signInWithSterilizer(page, center);

  await runLoadToRelease(page, packs);
  await enterReachedValues(page);
  await chooseOption(page, 'Chemical indicator', 'Fail');
  await findButton(page, 'Fail this load').click();
  await findButton(page, 'Quarantine 1 pack').click();
  await expect(findText(page, 'Quarantined', { exact: true })).toBeVisible();
  await openSection(page, 'Dispatch');
  await scanCode(page, packs[0].barcode);

  await expect(findText(page, 'Pack is in state quarantined')).toBeVisible();
});

test('a release with no indicator entered does not pass', async ({ page, center }) => {
  const packs = await center.addPackedPacks();
  await openRelease(page, center, packs);

  await enterReachedValues(page);
  await findButton(page, 'Release load').click();

  await expect(findText(page, 'Choose one.')).toBeVisible();
  expect(await center.readPackStatuses(packs)).toEqual(['packed']);
});

test('128 °C on a 134 °C program can only fail', async ({ page, center }) => {
  await openRelease(page, center, await center.addPackedPacks());

  await enterReachedValues(page, '128');
  await chooseOption(page, 'Chemical indicator', 'Pass');
  await findButton(page, 'Fail this load').click();

  await expect(findText(page, 'Temperature was 128, and must be 134–137 °C.')).toBeVisible();
});

test('a temperature typed with a Chinese full stop is stored as meant', async ({
  page,
  center,
}) => {
  await openRelease(page, center, await center.addPackedPacks());

  await enterPassingRelease(page, '134。5');
  await findButton(page, 'Release 1 pack as sterile').click();

  await expect
    .poll(async () => (await center.api.get('/loads')).items)
    .toMatchObject([{ result: 'pass', reachedParams: { tempC: 134.5 } }]);
});

test('a set restricted to pre-vacuum is refused at the scan of a gravity load', async ({
  page,
  center,
}) => {
  const { id } = await center.getProgram('134 °C pre-vacuum');
  const template = await center.addTemplate({ allowedProgramIds: [id] });
  const [pack] = await center.addPackedPacks(1, template);
  await signInWithSterilizer(page, center);
  await prepareSterilizerLoad(page, [], '121 °C gravity, instruments');

  await scanCode(page, pack.barcode);

  await expect(findText(page, 'It needs 134 °C pre-vacuum.')).toBeVisible();
  await expect(findButton(page, 'Start load')).toBeDisabled();
});

test('a photo of the printout is stored with the released load', async ({ page, center }) => {
  await openRelease(page, center, await center.addPackedPacks());
  const [{ id }] = (await center.readWorkingSet()).loads;

  await enterPassingRelease(page);
  await findButton(page, 'Photo').click();
  await findButton(page, 'Take photo').click();
  await findButton(page, 'Release 1 pack as sterile').click();

  await expect(findText(page, 'Sterile', { exact: true })).toBeVisible();
  await expect
    .poll(() => center.api.get('/loads/{load_id}', { path: { load_id: id } }))
    .toMatchObject({ result: 'pass', media: [{ kind: 'photo' }] });
});

test('a started load offers a sticker for each pack', async ({ page, center }) => {
  const packs = await center.addPackedPacks(2);
  await signInWithSterilizer(page, center);
  await prepareSterilizerLoad(page, packs, '121 °C gravity, instruments');
  await startLoad(page);

  await findButton(page, /Print load stickers/).click();

  expect((await waitForDocument(page)).html.match(/<h1>Sterilizer 1</g)).toHaveLength(2);
});

test('a wet pack is quarantined, and the rest waits for the biological result', async ({
  page,
  center,
}) => {
  const implantTemplate = await center.addTemplate({ name: 'Hip set', isImplant: true });
  const packs = [
    ...(await center.addPackedPacks(1, implantTemplate)),
    ...(await center.addPackedPacks()),
  ];
  await openRelease(page, center, packs);

  await enterPassingRelease(page);
  await chooseOption(page, 'Biological indicator', 'Not read yet');
  await page.getByRole('checkbox', { name: 'Suture set' }).click();
  await findButton(page, 'Hold for the biological result').click();
  await openRunningLoad(page, /Biological test pending/);
  expect(await center.readPackStatuses(packs)).toEqual(['packed', 'quarantined']);
  await chooseOption(page, 'Result', 'Pass');
  await findField(page, 'Indicator lot').fill('BI-2701');
  await findButton(page, 'Release 1 pack as sterile').click();

  await expect.poll(() => center.readPackStatuses(packs)).toEqual(['sterile', 'quarantined']);
});

test('a failed biological test shows its scope before it recalls', async ({ page, center }) => {
  const packs = await center.addSterilePacks(2);
  await signIn(page, await center.addUser('pack_steril'));
  await openSection(page, 'Sterilize');

  await findButton(page, 'Machine tests').click();
  await chooseOption(page, 'Test', 'Biological test');
  await chooseOption(page, 'When was the indicator', 'With a load');
  await selectOption(page, 'Load', 'Cycle 1');
  await chooseOption(page, 'Result', 'Fail');
  await findField(page, 'Indicator lot').fill('BI-2701');
  await findButton(page, 'Review the recall').click();
  await expect(findText(page.getByRole('dialog'), /Sterilizer 1/)).toBeVisible();
  expect(await center.readPackStatuses(packs)).toEqual(['sterile', 'sterile']);
  await findButton(page, 'Save the failure and recall').click();

  await expect.poll(() => center.readPackStatuses(packs)).toEqual(['recalled', 'recalled']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a load from an outage is entered with its real times', async ({ page, center }) => {
  const packs = await addOldPacks(center, 4);
  const date = new Date(Date.now() - 2 * millisecondsInDay).toISOString().slice(0, 10);
  await signInWithSterilizer(page, center);
  await prepareSterilizerLoad(page, packs);

  await page.getByRole('checkbox', { name: 'Enter a load that ran earlier' }).click();
  await pickTime(page, 'Start date', date);
  await pickTime(page, 'Start time', '09:00');
  await pickTime(page, 'End date', date);
  await pickTime(page, 'End time', '09:50');
  await findButton(page, 'Network was down').click();
  await chooseOption(page, 'vacuum test', 'Pass');
  await findButton(page, 'Enter load with 1 pack').click();

  await expect(page.getByRole('heading', { name: 'Release load' })).toBeVisible();
  expect((await center.readWorkingSet()).loads).toMatchObject([
    { startedAt: `${date}T01:00:00Z`, endedAt: `${date}T01:50:00Z` },
  ]);
});

test('an expired pack is refused, and can be sent back to wash', async ({ page, center }) => {
  const packs = await addOldPacks(center, 15);
  await signIn(page, center.admin);
  await openSection(page, 'Sterilize');

  await scanCode(page, packs[0].barcode);
  await findButton(page, /expired.*Send back to wash/s).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('radio', { name: /expired/i }).click();
  await dialog.getByRole('button', { name: /wash/i }).click();

  await expect.poll(() => center.readPackStatuses(packs)).toEqual(['counted']);
});

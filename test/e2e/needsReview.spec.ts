import { chooseOption, findButton, findField, findText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { addRefusedDispatch } from './support/refusals';

async function openResolveForm(page, center) {
  await signIn(page, await center.addUser('quality'));
  await findButton(page, 'Up to date').click();
  await findButton(page, 'Resolve').click();
}

test('a quality manager resolves a refused dispatch from another device', async ({
  page,
  center,
}) => {
  await addRefusedDispatch(center);
  await openResolveForm(page, center);

  await chooseOption(page, 'Did it happen?', 'It happened');
  await findButton(page, 'Confirmed with the ward').click();
  await findButton(page, 'Save the decision').click();

  await expect(findText(page, 'Nothing needs review')).toBeVisible();
  await findButton(page, 'Show resolved').click();
  await expect(findText(page, 'Confirmed with the ward')).toBeVisible();
});

test('a decision that cannot reach the server is shown, and keeps its note', async ({
  page,
  context,
  center,
}) => {
  await addRefusedDispatch(center);
  await openResolveForm(page, center);
  await chooseOption(page, 'Did it happen?', 'Entered by mistake');
  await findField(page, 'Note').fill('Scanned at the wrong trolley');
  await context.setOffline(true);

  await findButton(page, 'Save the decision').click();

  await expect(findText(page, 'Not saved')).toBeVisible();
  await expect(findField(page, 'Note')).toHaveValue('Scanned at the wrong trolley');
});

import { findButton } from './actions';

export async function takePhoto(page) {
  await findButton(page, 'Photo').click();
  await findButton(page, 'Take photo').click();
  await findButton(page, 'Take photo').waitFor({ state: 'hidden' });
}

/** `kind` is the label of the button: Video or Audio. */
export async function recordMedia(page, kind) {
  await findButton(page, kind).click();
  await findButton(page, 'Start recording').click();
  await page.getByText(/^0:(0[2-9]|[1-5]\d)$/).waitFor();
  await findButton(page, 'Stop and keep').click();
  await findButton(page, 'Stop and keep').waitFor({ state: 'hidden' });
}

/** What an administrator does in the app. */
import { findButton, findField, openSection, selectOption } from './actions';

export async function openAdminPage(page, name) {
  await openSection(page, 'Admin');
  await findButton(page, new RegExp(`^(\\d+ )?${name}`)).click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await findField(page, label).fill(value);
  }
}

/** Resolves to the one-time code, and leaves its dialog open. */
export async function invitePerson(page, { name, email, role }) {
  await openAdminPage(page, 'People');
  await findButton(page, 'Invite person').click();
  await fillFields(page, { Name: name, Email: email });
  await selectOption(page, 'Role', new RegExp(`^${role}`));
  await findButton(page, 'Create invitation').click();
  return page.getByText(/^\w{4}-\w{4}$/).innerText();
}

export async function submitAccessCode(page, { email, code, password }) {
  await findButton(page, 'I have a code').click();
  await fillFields(page, {
    Email: email,
    'One-time code': code,
    'New password': password,
    'Repeat the new password': password,
  });
  await findButton(page, 'Set password and sign in').click();
}

export async function signOut(page) {
  await findButton(page, 'Account').click();
  await findButton(page, 'Sign out').click();
}

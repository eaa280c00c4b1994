/** What an operator does at Wash and Sterilize. */
import { expect } from '@playwright/test';

import {
  chooseOption,
  findButton,
  findField,
  findText,
  openSection,
  scanCode,
  selectOption,
} from './actions';

async function scanPacks(page, packs) {
  for (const pack of packs) await scanCode(page, pack.barcode);
}

export async function startLoad(page) {
  await findButton(page, /^Start load with/).click();
  await expect(findText(page, /^Started: /)).toBeVisible();
}

/** Opens the running load that is named, or the only one. */
export async function openRunningLoad(page, name = /./) {
  await page.getByLabel('Running loads').getByRole('button', { name }).click();
}

export async function prepareWashLoad(page, packs) {
  await openSection(page, 'Wash');
  await scanPacks(page, packs);
  await selectOption(page, 'Program', 'Wash, instruments');
  await chooseOption(page, 'Washer', 'Washer 1');
}

export async function prepareSterilizerLoad(page, packs, programName = '134 °C pre-vacuum') {
  await openSection(page, 'Sterilize');
  await scanPacks(page, packs);
  await chooseOption(page, 'Sterilizer', 'Sterilizer 1');
  await selectOption(page, 'Program', programName);
}

export async function enterReachedValues(page, temperature = '134.5') {
  await findField(page, 'Temperature').fill(temperature);
  await findField(page, 'Hold time').fill('4');
  await findField(page, 'Pressure').fill('210');
}

/** Fills in a passing release. No hold time passes in a test, so it gives a reason for that. */
export async function enterPassingRelease(page, temperature?) {
  await enterReachedValues(page, temperature);
  await chooseOption(page, 'Chemical indicator', 'Pass');
  await findButton(page, 'The printout shows a full cycle').click();
}

export async function pickTime(page, fieldLabel, time) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByTestId('date-picker-input').fill(time);
  await page.getByTestId('date-picker-confirm').click();
}

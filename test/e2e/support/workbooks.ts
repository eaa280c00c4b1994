import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { findButton } from './actions';
import { PYTHON_PATH } from '../../../dev/serverCommands';

const BUILD_SCRIPT = `
import io, json, sys, openpyxl
workbook, output = openpyxl.Workbook(), io.BytesIO()
for row in json.load(sys.stdin.buffer):
    workbook.active.append(row)
workbook.save(output)
sys.stdout.buffer.write(output.getvalue())
`;

/** Returns the bytes of an .xlsx file whose only sheet has `rows`. */
export function buildWorkbook(rows) {
  return execFileSync(PYTHON_PATH, ['-c', BUILD_SCRIPT], { input: JSON.stringify(rows) });
}

/** Picks a file on the Import screen. */
export async function chooseWorkbook(page, buffer, name = 'Count sheets.xlsx') {
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, /^(Choose a workbook|Change|选择工作簿|更换)$/)
    .first()
    .click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Taps a button that shares a workbook, and resolves to the file's name and bytes. */
export async function downloadWorkbook(page, buttonName) {
  const pendingDownload = page.waitForEvent('download');
  await findButton(page, buttonName).click();
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

import { findButton, findField, openSection, scanCode } from './actions';

export const PATIENT_FIELD = /^(Patient record number|病案号)$/;

function reportUses(center, packs, patientRef) {
  const procedure = { procedureDate: new Date().toISOString().slice(0, 10), theatre: 'Theatre 2' };
  return center.sendEvents(
    packs.map(({ barcode }) => ({ type: 'used', barcode, patientRef, ...procedure })),
  );
}

/** Sterilizes `count` packs in one load, and uses the first `usedCount` on `patientRef`. */
export async function addUsedPacks(center, patientRef, count = 1, usedCount = count) {
  const packs = await center.addSterilePacks(count);
  await center.dispatchPacks(packs.slice(0, usedCount));
  await reportUses(center, packs.slice(0, usedCount), patientRef);
  return packs;
}

export async function tracePack(page, barcode) {
  await openSection(page, /Trace|追溯/);
  await scanCode(page, barcode);
}

export async function tracePatient(page, patientRef) {
  await openSection(page, /Trace|追溯/);
  await findField(page, PATIENT_FIELD).fill(patientRef);
  await findButton(page, /^(Search|搜索)$/).click();
}

/** Resolves to every key and value that the app has stored, as one text. */
export function readDeviceStorage(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const contents = [{ ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await waitForResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        contents.push(await Promise.all([store.getAllKeys(), store.getAll()].map(waitForResult)));
      }
      database.close();
    }
    return JSON.stringify(contents);
  });
}

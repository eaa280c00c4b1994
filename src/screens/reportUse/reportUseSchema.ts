import { z } from 'zod';

import { requireText } from '@/domain/fields';
import type { PackIndex } from '@/domain/packs';
import { LIMITS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

export type UseFields = Record<'patientRef' | 'procedureDate' | 'theatre', string>;

const BARCODE_LENGTH = 12;

/** A hardware scanner types a pack's code into the patient's field if that has the focus. */
export function containsPackCode(text: string, packs: PackIndex): boolean {
  return [...text].some((_, index) => {
    const code = text.slice(index, index + BARCODE_LENGTH);
    return packs.byBarcode.has(code) || packs.byPreviousBarcode.has(code);
  });
}

export function buildReportUseSchema(
  packs: PackIndex,
  today: string,
): z.ZodType<UseFields, UseFields> {
  return z.object({
    patientRef: requireText(LIMITS.maxPatientRefLength).refine(
      (text) => !containsPackCode(text, packs),
      i18n.t('reportUse.packAsPatient'),
    ),
    procedureDate: requireText().refine((date) => date <= today, i18n.t('validation.futureDate')),
    theatre: requireText(),
  });
}

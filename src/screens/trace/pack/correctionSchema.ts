import { z } from 'zod';

import { requireCents, requireChoice, requireText } from '@/domain/fields';
import type { CorrectionKind } from '@/generated/api';
import { LIMITS } from '@/generated/rules';

import type { TimelineEntry } from '../timelineEntries';

export const EMPTY_CORRECTION = { kind: '', patientRef: '', deptId: '', rateCents: '', note: '' };

export type CorrectionFields = typeof EMPTY_CORRECTION;
export type CorrectionValues = z.output<typeof valuesByKind>;

const note = requireText(LIMITS.maxNoteLength);

const valuesByKind = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('patient_ref'),
    patientRef: requireText(LIMITS.maxPatientRefLength),
    note,
  }),
  z.object({ kind: z.literal('department'), deptId: requireChoice(), note }),
  z.object({ kind: z.literal('rate'), rateCents: requireCents(), note }),
  z.object({ kind: z.literal('void_use'), note }),
  z.object({ kind: z.literal('void_dispatch'), note }),
]);

/** The chosen kind decides which of the other fields are read. */
export const correctionSchema = z
  .object({
    kind: requireChoice(),
    patientRef: z.string(),
    deptId: z.string(),
    rateCents: z.string(),
    note: z.string(),
  })
  .transform((fields) => fields as z.input<typeof valuesByKind>)
  .pipe(valuesByKind);

/** The server sends a dispatch's rate only to a user who may correct it. */
export function listCorrectionKinds({ use, dispatch }: TimelineEntry): CorrectionKind[] {
  if (use && !use.isVoid) return ['patient_ref', 'void_use'];
  if (!dispatch || dispatch.isVoid) return [];
  return dispatch.rateCents === null
    ? ['department', 'void_dispatch']
    : ['department', 'rate', 'void_dispatch'];
}

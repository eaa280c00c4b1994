import { z } from 'zod';

import { allowText, requireChoice, requireInteger, requireText } from '@/domain/fields';
import type { ChecklistItem, ChecklistResult, EquipmentKind } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

function requirePastDate(today: string): z.ZodType<string, string> {
  return requireText().refine((date) => date <= today, {
    error: () => i18n.t('validation.futureDate'),
  });
}

export function buildEquipmentSchema(today: string) {
  return z.object({
    name: requireText(),
    kind: requireChoice<EquipmentKind>(),
    serial: allowText(),
    maintIntervalDays: requireInteger(1, LIMITS.maxMaintenanceIntervalDays),
    lastMaintAt: requirePastDate(today),
    active: z.boolean(),
  });
}

export function buildMaintenanceSchema(today: string, lastMaintAt: string) {
  return z.object({
    doneAt: requirePastDate(today).refine((date) => date >= lastMaintAt, {
      error: () => i18n.t('equipment.errors.maintenance_before_last'),
    }),
    notes: requireText(LIMITS.maxNoteLength),
  });
}

export const inspectionSchema = z
  .object({
    checklist: z
      .array(
        z.object({ item: z.custom<ChecklistItem>(), result: requireChoice<ChecklistResult>() }),
      )
      .refine((lines) => lines.some(({ result }) => result !== 'not_applicable')),
    notes: allowText(LIMITS.maxNoteLength),
  })
  .refine(({ checklist, notes }) => notes || checklist.every(({ result }) => result !== 'fail'), {
    path: ['notes'],
    error: () => i18n.t('equipment.errors.inspection_notes_required'),
  });

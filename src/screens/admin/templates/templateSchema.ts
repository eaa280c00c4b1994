import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  allowText,
  requireCents,
  requireChoice,
  requireInteger,
  requireText,
} from '@/domain/fields';
import { formatAmountInput } from '@/domain/numbers';
import type { TemplateDetail } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import type { Attachment } from '@/lib/sync/entries';
import { i18n } from '@/locales/i18n';

const lineSchema = z
  .object({
    name: allowText(),
    specification: allowText(),
    qty: requireInteger(1, LIMITS.maxQuantity),
  })
  .refine((line) => line.name !== null || line.specification === null, {
    path: ['name'],
    error: () => i18n.t('validation.required'),
  });

export const templateSchema = z.object({
  name: requireText(),
  code: requireText(LIMITS.maxCodeLength),
  packingMaterialId: requireChoice(),
  rateCents: requireCents(),
  isImplant: z.boolean(),
  allowedProgramIds: z.array(z.string()),
  photoMediaId: z.string().nullable(),
  newPhotos: z.array(z.custom<Attachment>()),
  active: z.boolean(),
  // A line that was added and left blank is dropped.
  items: z
    .array(lineSchema)
    .transform((lines) => lines.flatMap(({ name, ...line }) => (name ? [{ name, ...line }] : [])))
    .refine((items) => items.length > 0, {
      path: [0, 'name'],
      error: () => i18n.t('admin.templates.itemsRequired'),
    }),
});

export type TemplateValues = z.input<typeof templateSchema>;
export type TemplateControl = Control<TemplateValues, unknown, z.output<typeof templateSchema>>;

export const BLANK_LINE = { name: '', specification: '', qty: '1' };

export const BLANK_TEMPLATE: TemplateValues = {
  name: '',
  code: '',
  packingMaterialId: '',
  rateCents: '',
  isImplant: false,
  allowedProgramIds: [],
  photoMediaId: null,
  newPhotos: [],
  active: true,
  items: [BLANK_LINE],
};

export function toTemplateValues(template: TemplateDetail): TemplateValues {
  return {
    ...template,
    rateCents: formatAmountInput(template.rateCents),
    newPhotos: [],
    items: template.items.map(({ name, specification, qty }) => ({
      name,
      specification: specification ?? '',
      qty: String(qty),
    })),
  };
}

export function toCopyValues(template: TemplateDetail): TemplateValues {
  const name = i18n.t('admin.templates.copyName', { name: template.name });
  return { ...toTemplateValues(template), name, code: '', active: true };
}

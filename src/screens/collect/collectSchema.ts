import { z } from 'zod';

import { signedHandoverSchema } from '@/components/signature/handoverSchema';

/** Stands for the center's own store in the department field. */
export const CENTER_STORE = 'store';
export const MAX_UNLABELLED_SETS = 99;

/** A return from the center's own store needs no name or signature. */
export const collectSchema = z
  .object({ deptId: z.string(), counterpartName: z.string().trim(), strokes: z.array(z.string()) })
  .superRefine((values, context) => {
    if (values.deptId === CENTER_STORE) return;
    for (const { path, message } of signedHandoverSchema.safeParse(values).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
  });

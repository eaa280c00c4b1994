import { z } from 'zod';

import { allowText, requireCents, requireChoice } from '@/domain/fields';
import type { CostCategory, CostCopyInput } from '@/generated/api';
import { LIMITS } from '@/generated/rules';

const amountCents = requireCents(1);
const note = allowText(LIMITS.maxNoteLength);

export const entrySchema = z.object({
  month: requireChoice(),
  category: requireChoice<CostCategory>(),
  amountCents,
  note,
});

/** A row that is not ticked is not checked, so a blank amount there does not stop the others. */
const copySchema = z.discriminatedUnion('isIncluded', [
  z.object({
    isIncluded: z.literal(true),
    clientId: z.string(),
    sourceId: z.string(),
    amountCents,
    note,
  }),
  z.object({ isIncluded: z.literal(false) }),
]);

export const copiesSchema = z
  .object({ copies: z.array(copySchema) })
  .transform(({ copies }): CostCopyInput[] =>
    copies.flatMap((copy) => {
      if (!copy.isIncluded) return [];
      const { clientId, sourceId } = copy;
      return [{ clientId, sourceId, amountCents: copy.amountCents, note: copy.note }];
    }),
  );

import { z } from 'zod';

import { requireChoice, requireSignature, requireText } from '@/domain/fields';

export const signedHandoverSchema = z.object({
  deptId: requireChoice(),
  counterpartName: requireText(),
  strokes: requireSignature(),
});

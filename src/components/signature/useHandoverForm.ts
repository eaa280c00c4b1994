import type { UseFormReturn } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { useDraftForm } from '@/state/drafts';

import { type SignatureCapture, useSignatureCapture } from './useSignatureCapture';

export interface HandoverInput {
  deptId: string;
  counterpartName: string;
  strokes: string[];
}

const EMPTY_HANDOVER: HandoverInput = { deptId: '', counterpartName: '', strokes: [] };

export interface HandoverForm extends SignatureCapture {
  form: UseFormReturn<HandoverInput>;
  deptId: string;
  selectDepartment(deptId: string): void;
  resetForm(): void;
}

/** The department, name and signature of a handover at Collect or Dispatch, stored as a draft. */
export function useHandoverForm(
  draftName: string,
  schema: z.ZodType<HandoverInput, HandoverInput>,
): HandoverForm {
  const form = useDraftForm(draftName, schema, EMPTY_HANDOVER);
  return {
    ...useSignatureCapture(),
    form,
    deptId: useWatch({ control: form.control, name: 'deptId' }),
    selectDepartment(deptId) {
      const previousDeptId = form.getValues('deptId');
      // A signature given for one department must not end up on another's record.
      if (previousDeptId && previousDeptId !== deptId) form.setValue('strokes', []);
      form.setValue('deptId', deptId, { shouldValidate: true });
    },
    resetForm: () => form.reset(EMPTY_HANDOVER),
  };
}

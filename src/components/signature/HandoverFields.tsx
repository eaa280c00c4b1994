import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import type { HandoverForm } from './useHandoverForm';
import { DepartmentField, type DepartmentFieldProps } from '../forms/DepartmentField';
import { FormSignaturePad, FormTextField } from '../forms/FormFields';

type HandoverDepartmentProps = Pick<DepartmentFieldProps, 'label' | 'extraOption'> & {
  handover: HandoverForm;
};

export function HandoverDepartment({ handover, ...props }: HandoverDepartmentProps): ReactElement {
  const { errors } = useFormState({ control: handover.form.control });
  return (
    <DepartmentField
      value={handover.deptId}
      onChange={handover.selectDepartment}
      error={errors.deptId?.message}
      {...props}
    />
  );
}

export function HandoverSignature({
  handover,
  nameLabel,
}: {
  handover: HandoverForm;
  nameLabel: string;
}): ReactElement {
  const { form, canvasRef } = handover;
  return (
    <>
      <FormTextField
        control={form.control}
        name="counterpartName"
        label={nameLabel}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormSignaturePad control={form.control} name="strokes" canvasRef={canvasRef} />
    </>
  );
}

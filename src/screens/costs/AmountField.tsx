import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/controls/Field';
import { FormTextField } from '@/components/forms/FormFields';
import { useSession } from '@/security/useSession';

interface AmountFieldProps<Input extends FieldValues, Output> extends FieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function AmountField<Input extends FieldValues, Output>(
  props: AmountFieldProps<Input, Output>,
): ReactElement {
  const { currency } = useSession().user.center;
  return <FormTextField {...props} unit={currency} inputMode="decimal" selectTextOnFocus />;
}

import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Text } from '../controls/Text';

/** Stands by the main action, because on a phone the field at fault may be scrolled out of view. */
export function FormErrorHint<Input extends FieldValues, Output>(props: {
  control: Control<Input, unknown, Output>;
  message: string;
}): ReactElement | null {
  const { errors } = useFormState({ control: props.control });
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="small" color="danger" align="center">
      {props.message}
    </Text>
  );
}

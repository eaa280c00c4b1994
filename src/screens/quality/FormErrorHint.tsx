import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/controls/Text';

/** Stands by the main action, because on a phone the field at fault may be scrolled out of view. */
export function FormErrorHint<Input extends FieldValues, Output>(props: {
  control: Control<Input, unknown, Output>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState(props);
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="small" color="danger" align="center">
      {t('quality.formErrors')}
    </Text>
  );
}

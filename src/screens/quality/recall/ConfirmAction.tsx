import type { ComponentProps, ReactElement } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { FormErrorHint } from '@/components/forms/FormErrorHint';

export function ConfirmAction<Input extends FieldValues, Output>({
  control,
  ...action
}: ComponentProps<typeof MainAction> & { control: Control<Input, unknown, Output> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormErrorHint control={control} message={t('quality.formErrors')} />
      <Text variant="small" align="center">
        {t('recall.irreversible')}
      </Text>
      <MainAction variant="danger" {...action} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { newPasswordSchema } from '@/domain/passwords';
import { LIMITS } from '@/generated/rules';

import { FormTextField } from './FormFields';

/** The fields of `newPasswordSchema`, for the form of the enclosing `FormProvider`. */
export function NewPasswordFields({ onSubmit }: { onSubmit(): void }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<z.input<typeof newPasswordSchema>>();
  return (
    <>
      <FormTextField
        control={control}
        name="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint', { min: LIMITS.minPasswordLength })}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
      />
      <FormTextField
        control={control}
        name="repeatedPassword"
        label={t('account.repeatPassword')}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { FormTextField } from '@/components/forms/FormFields';
import { NewPasswordFields } from '@/components/forms/NewPasswordFields';
import { Dialog } from '@/components/layout/Dialog';
import { newPasswordSchema, requirePassword } from '@/domain/passwords';
import type { PasswordChangeInput } from '@/generated/api';
import { describeError, toAppError } from '@/lib/api/errors';
import { useSessionManager } from '@/security/useSession';
import { useServerMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';

const passwordChangeSchema = newPasswordSchema.safeExtend({ currentPassword: requirePassword() });

export function PasswordDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const manager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const mutation = useServerMutation((body: PasswordChangeInput) =>
    manager.replaceSession((api) => api.put('/me/password', { body })),
  );
  const submitForm = form.handleSubmit(({ currentPassword, newPassword }) =>
    mutation.mutate(
      { currentPassword, newPassword },
      {
        onSuccess() {
          showToast(t('account.passwordChanged'));
          onClose();
        },
        onError(error) {
          if (toAppError(error).code !== 'password_incorrect') return;
          form.setError('currentPassword', { message: describeError(error) });
          mutation.reset();
        },
      },
    ),
  );
  return (
    <Dialog
      title={t('account.changePassword')}
      isForm
      onClose={onClose}
      footer={
        <MainAction label={t('account.savePassword')} mutation={mutation} onPress={submitForm} />
      }
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
        />
        <NewPasswordFields onSubmit={submitForm} />
        <Text variant="small">{t('account.otherDevices')}</Text>
      </FormProvider>
    </Dialog>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { FormTextField } from '@/components/forms/FormFields';
import { NewPasswordFields } from '@/components/forms/NewPasswordFields';
import { toAppError } from '@/lib/api/errors';
import { useSessionManager } from '@/security/useSession';

import { SignInFrame } from './SignInFrame';
import { accessCodeSchema, type StepProps } from './signInSchema';
import { describeSignInError, StepForm } from './StepForm';

/** Sets a password with a one-time code, from an invitation or a reset, and signs in. */
export function AccessCodeStep(props: StepProps & { isMailed: boolean }): ReactElement {
  const { identity, onOpenStep, isMailed } = props;
  const { t } = useTranslation();
  const manager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(accessCodeSchema),
    defaultValues: { ...identity, code: '', newPassword: '', repeatedPassword: '' },
  });

  const submitForm = form.handleSubmit(async ({ serverUrl, email, code, newPassword }) => {
    try {
      await manager.signIn(serverUrl, (api, deviceId) =>
        api.post('/auth/set-password', { body: { email, code, password: newPassword, deviceId } }),
      );
    } catch (error) {
      const field = toAppError(error).code === 'access_code_invalid' ? 'code' : 'root';
      form.setError(field, { message: describeSignInError(error) });
    }
  });

  return (
    <SignInFrame title={t('signIn.setPasswordTitle')}>
      {isMailed ? (
        <Banner tone="blue" icon="email-fast-outline" message={t('signIn.codeMailed')} />
      ) : (
        <Text color="muted">{t('signIn.setPasswordHint')}</Text>
      )}
      <FormProvider {...form}>
        <StepForm
          submitLabel={t('signIn.setPassword')}
          onSubmit={submitForm}
          links={
            <Button
              variant="link"
              icon="arrow-left"
              label={t('signIn.backToSignIn')}
              onPress={() => onOpenStep('password', form.getValues())}
            />
          }
        >
          <FormTextField
            control={form.control}
            name="code"
            label={t('signIn.code')}
            placeholder="XXXX-XXXX"
            autoComplete="one-time-code"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <NewPasswordFields onSubmit={submitForm} />
        </StepForm>
      </FormProvider>
    </SignInFrame>
  );
}

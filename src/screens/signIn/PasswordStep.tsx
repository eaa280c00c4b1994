import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { FormTextField } from '@/components/forms/FormFields';
import { useSessionManager } from '@/security/useSession';

import { SignInFrame } from './SignInFrame';
import { signInSchema, type StepProps } from './signInSchema';
import { describeSignInError, StepForm } from './StepForm';

export type RenderFooter = (signIn: (email: string, password: string) => void) => ReactNode;

export function PasswordStep(props: StepProps & { renderFooter?: RenderFooter }): ReactElement {
  const { identity, onOpenStep, renderFooter } = props;
  const { t } = useTranslation();
  const manager = useSessionManager();
  const hasExpired = useStore(manager.store, (state) => state.hasExpired);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { ...identity, password: '' },
  });

  const submitForm = form.handleSubmit(async ({ serverUrl, ...credentials }) => {
    try {
      await manager.signIn(serverUrl, (api, deviceId) =>
        api.post('/auth/login', { body: { ...credentials, deviceId } }),
      );
    } catch (error) {
      form.setError('root', { message: describeSignInError(error) });
    }
  });

  function submitCredentials(email: string, password: string): void {
    form.setValue('email', email);
    form.setValue('password', password);
    void submitForm();
  }

  return (
    <SignInFrame title={t('signIn.title')}>
      {hasExpired && <Banner tone="amber" message={t('signIn.sessionEnded')} />}
      <FormProvider {...form}>
        <StepForm
          submitLabel={t('signIn.submit')}
          onSubmit={submitForm}
          links={
            <>
              <Button
                variant="link"
                label={t('signIn.haveCode')}
                onPress={() => onOpenStep('accessCode', form.getValues())}
              />
              <Button
                variant="link"
                label={t('signIn.forgotPassword')}
                onPress={() => onOpenStep('resetRequest', form.getValues())}
              />
            </>
          }
        >
          <FormTextField
            control={form.control}
            name="password"
            label={t('signIn.password')}
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
          />
        </StepForm>
      </FormProvider>
      {renderFooter?.(submitCredentials)}
    </SignInFrame>
  );
}

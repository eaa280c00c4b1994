import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { createApiClient } from '@/lib/api/client';

import { SignInFrame } from './SignInFrame';
import { identitySchema, type StepProps } from './signInSchema';
import { describeSignInError, StepForm } from './StepForm';

export function ResetRequestStep({ identity, onOpenStep }: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(identitySchema), defaultValues: identity });

  const submitForm = form.handleSubmit(async ({ serverUrl, email }) => {
    try {
      await createApiClient({ serverUrl }).post('/auth/reset-password', { body: { email } });
      onOpenStep('mailedCode', { serverUrl, email });
    } catch (error) {
      form.setError('root', { message: describeSignInError(error) });
    }
  });

  return (
    <SignInFrame title={t('signIn.resetTitle')}>
      <Text color="muted">{t('signIn.resetHint')}</Text>
      <FormProvider {...form}>
        <StepForm
          submitLabel={t('signIn.sendCode')}
          onSubmit={submitForm}
          links={
            <>
              <Button
                variant="link"
                icon="arrow-left"
                label={t('signIn.backToSignIn')}
                onPress={() => onOpenStep('password', form.getValues())}
              />
              <Button
                variant="link"
                label={t('signIn.haveCode')}
                onPress={() => onOpenStep('accessCode', form.getValues())}
              />
            </>
          }
        />
      </FormProvider>
    </SignInFrame>
  );
}

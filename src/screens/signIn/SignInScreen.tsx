import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { FormTextField } from '@/components/forms/FormFields';
import { Row } from '@/components/layout/Stack';
import { describeError, toAppError } from '@/lib/api/errors';
import { useSessionManager } from '@/security/useSession';

import { SignInFrame } from './SignInFrame';
import { signInSchema, type SignInValues } from './signInSchema';

export interface SignInOptions {
  /** Fills the address field on first launch. */
  defaultServerUrl?: string;
  /** Adds content below the form, which can submit it with an email and password. */
  renderFooter?(signIn: (email: string, password: string) => void): ReactNode;
}

export function SignInScreen({ defaultServerUrl = '', renderFooter }: SignInOptions): ReactElement {
  const { t } = useTranslation();
  const manager = useSessionManager();
  const { serverUrl: knownServerUrl, hasExpired } = useStore(manager.store);
  const [isEditingServer, setIsEditingServer] = useState(knownServerUrl === null);
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { serverUrl: knownServerUrl ?? defaultServerUrl, email: '', password: '' },
  });

  const submitForm = handleSubmit(async ({ serverUrl, ...credentials }: SignInValues) => {
    try {
      await manager.signIn(serverUrl, (api, deviceId) =>
        api.post('/auth/login', { body: { ...credentials, deviceId } }),
      );
    } catch (error) {
      const isWrongServer = [404, 405].includes(toAppError(error).status ?? 0);
      setError('root', { message: isWrongServer ? t('signIn.notTraymark') : describeError(error) });
    }
  });

  function submitCredentials(email: string, password: string): void {
    setValue('email', email);
    setValue('password', password);
    void submitForm();
  }

  return (
    <SignInFrame title={t('signIn.title')}>
      {hasExpired && <Banner tone="amber" message={t('signIn.sessionEnded')} />}
      {isEditingServer && (
        <FormTextField
          control={control}
          name="serverUrl"
          label={t('signIn.serverAddress')}
          hint={t('signIn.serverAddressHint')}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('signIn.password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {formState.errors.root && <Banner tone="red" message={formState.errors.root.message} />}
      <Button
        variant="primary"
        isLarge
        label={t('signIn.submit')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
      {!isEditingServer && (
        <Row>
          <Text variant="small" numberOfLines={1} style={{ flex: 1 }}>
            {knownServerUrl}
          </Text>
          <Button
            variant="link"
            label={t('signIn.changeServer')}
            onPress={() => setIsEditingServer(true)}
          />
        </Row>
      )}
      {renderFooter?.(submitCredentials)}
    </SignInFrame>
  );
}

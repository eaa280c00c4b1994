import { type ReactElement, type ReactNode, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { FormTextField } from '@/components/forms/FormFields';
import { Row } from '@/components/layout/Stack';
import { describeError, toAppError } from '@/lib/api/errors';
import { i18n } from '@/locales/i18n';
import { useSessionManager } from '@/security/useSession';

import type { Identity } from './signInSchema';

export function describeSignInError(error: unknown): string {
  const isWrongServer = [404, 405].includes(toAppError(error).status ?? 0);
  return isWrongServer ? i18n.t('signIn.notTraymark') : describeError(error);
}

interface StepFormProps {
  submitLabel: string;
  onSubmit(): void;
  /** Buttons that open other steps. */
  links: ReactNode;
  /** The step's own fields. */
  children?: ReactNode;
}

/** What the steps share: the server address, the email, the form's error and its button. */
export function StepForm({ submitLabel, onSubmit, links, children }: StepFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<Identity>();
  const { errors, isSubmitting } = useFormState({ control });
  const knownServerUrl = useStore(useSessionManager().store, (state) => state.serverUrl);
  const [isEditingServer, setIsEditingServer] = useState(getValues('serverUrl') !== knownServerUrl);
  return (
    <>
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
      {children}
      {errors.root && <Banner tone="red" message={errors.root.message} />}
      <Button
        variant="primary"
        isLarge
        label={submitLabel}
        isBusy={isSubmitting}
        onPress={onSubmit}
      />
      <Row isWrapping style={{ justifyContent: 'space-between' }}>
        {links}
      </Row>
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
    </>
  );
}

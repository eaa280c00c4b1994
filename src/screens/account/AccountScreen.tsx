import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ChoiceField } from '@/components/controls/ChoiceField';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { Card, DetailRow } from '@/components/layout/Card';
import { Initials } from '@/components/layout/Initials';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import type { Language } from '@/generated/api';
import { describeError } from '@/lib/api/errors';
import { LANGUAGES } from '@/locales/i18n';
import { useSession, useSessionManager } from '@/security/useSession';
import { useSyncSummary } from '@/state/syncStatus';

import { PasswordDialog } from './PasswordDialog';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, serverUrl } = useSession();
  const manager = useSessionManager();
  const { pendingCount } = useSyncSummary();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  return (
    <Screen title={t('terms.section.Account')}>
      <PageLayout isForm>
        <Card>
          <Row gap="lg">
            <Initials name={user.displayName} size={64} />
            <Stack gap="none" isFlexible>
              <Text variant="title">{user.displayName}</Text>
              <Text color="muted">{t(`terms.role.${user.role}`)}</Text>
            </Stack>
          </Row>
          <DetailRow label={t('signIn.email')}>{user.email}</DetailRow>
          <DetailRow label={t('account.center')}>{user.center.name}</DetailRow>
          <DetailRow label={t('signIn.serverAddress')}>{serverUrl}</DetailRow>
        </Card>
        <Card>
          <LanguageField />
        </Card>
        <Card>
          <Button
            icon="lock-reset"
            label={t('account.changePassword')}
            onPress={() => setIsChangingPassword(true)}
          />
          {pendingCount > 0 && (
            <Banner tone="amber" message={t('account.pendingOnSignOut', { count: pendingCount })} />
          )}
          <Button
            icon="logout"
            variant="primary"
            label={t('common.connection.signOut')}
            onPress={() => manager.signOut()}
          />
        </Card>
      </PageLayout>
      {isChangingPassword && <PasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </Screen>
  );
}

function LanguageField(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const manager = useSessionManager();
  const mutation = useMutation({
    mutationFn: (language: Language) =>
      manager.replaceSession((api) => api.put('/me/language', { body: { language } })),
  });
  return (
    <ChoiceField
      label={t('account.language')}
      hint={t('account.languageHint')}
      error={mutation.error ? describeError(mutation.error) : undefined}
      options={LANGUAGES.map((value) => ({ value, label: t(`account.languageName.${value}`) }))}
      value={mutation.isPending ? mutation.variables : (user.language ?? user.center.language)}
      onChange={(language) => mutation.mutate(language)}
    />
  );
}

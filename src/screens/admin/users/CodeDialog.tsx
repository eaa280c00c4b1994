import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { Card, DetailRow } from '@/components/layout/Card';
import { Dialog } from '@/components/layout/Dialog';
import { Stack } from '@/components/layout/Stack';
import type { UserInvitation } from '@/generated/api';
import { describeError } from '@/lib/api/errors';
import { useSession } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { useServerMutation } from '@/state/mutations';
import { fonts } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface IssueCodeButtonProps {
  label: string;
  userId: string;
  preferMail: boolean;
  onCodeIssued(invitation: UserInvitation): void;
}

export function IssueCodeButton(props: IssueCodeButtonProps): ReactElement {
  const { label, userId, preferMail, onCodeIssued } = props;
  const mutation = useServerMutation((_, api) =>
    api.post('/users/{user_id}/access-codes', { path: { user_id: userId }, body: { preferMail } }),
  );
  return (
    <>
      {mutation.error && <Banner tone="red" message={describeError(mutation.error)} />}
      <Button
        icon="key-outline"
        label={label}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate(undefined, { onSuccess: onCodeIssued })}
      />
    </>
  );
}

interface CodeDialogProps {
  invitation: UserInvitation;
  onCodeIssued(invitation: UserInvitation): void;
  onClose(): void;
}

/** Shows a one-time code, or says that it was mailed. */
export function CodeDialog({ invitation, onCodeIssued, onClose }: CodeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { serverUrl } = useSession();
  const formatter = useFormatter();
  const { displayName: name, email, invitationCode } = invitation;
  return (
    <Dialog
      title={t('admin.users.codeTitle', { name })}
      isForm
      onClose={onClose}
      footer={<Button variant="primary" label={t('common.done')} onPress={onClose} />}
    >
      {invitationCode ? (
        <Card style={{ backgroundColor: colors.panel }}>
          <Text variant="figure" align="center" selectable style={styles.code}>
            {invitationCode}
          </Text>
          <Text variant="small" align="center">
            {t('admin.users.codeShownOnce')}
          </Text>
        </Card>
      ) : (
        <Banner tone="green" icon="email-fast-outline" title={t('admin.users.codeMailed')} />
      )}
      <Text>{t('admin.users.codeSteps', { name })}</Text>
      <Stack gap="sm">
        <DetailRow label={t('signIn.serverAddress')}>{serverUrl}</DetailRow>
        <DetailRow label={t('admin.field.email')}>{email}</DetailRow>
        <DetailRow label={t('admin.users.validUntil')}>
          {formatter.formatDateTime(invitation.codeExpiresAt)}
        </DetailRow>
      </Stack>
      {!invitationCode && (
        <IssueCodeButton
          label={t('admin.users.showCode')}
          userId={invitation.id}
          preferMail={false}
          onCodeIssued={onCodeIssued}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: fonts.mono, letterSpacing: 2 } });

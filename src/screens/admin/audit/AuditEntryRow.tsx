import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { DetailRow } from '@/components/layout/Card';
import { Dialog } from '@/components/layout/Dialog';
import { ListRow } from '@/components/layout/ListRow';
import { Stack } from '@/components/layout/Stack';
import { joinDetails } from '@/domain/formatter';
import type { AuditAction, AuditEntryRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useCollection } from '@/state/workingSet';
import type { Appearance } from '@/theme/icons';

import { describeAction, describeSubject, listFacts } from './auditText';

const ACTION_APPEARANCES: Record<AuditAction, Appearance> = {
  sign_in: { icon: 'login', tone: 'neutral' },
  sign_in_failed: { icon: 'lock-alert-outline', tone: 'amber' },
  patient_search: { icon: 'account-search-outline', tone: 'blue' },
  recall: { icon: 'alert-outline', tone: 'red' },
  correction: { icon: 'file-edit-outline', tone: 'orange' },
  record_created: { icon: 'plus', tone: 'green' },
  record_updated: { icon: 'pencil-outline', tone: 'indigo' },
  import: { icon: 'file-import-outline', tone: 'green' },
  access_code_issued: { icon: 'key-outline', tone: 'indigo' },
  password_changed: { icon: 'lock-reset', tone: 'indigo' },
};

export function AuditEntryRow(props: { entry: AuditEntryRead; onPress(): void }): ReactElement {
  const { entry, onPress } = props;
  const formatter = useFormatter();
  return (
    <ListRow
      title={joinDetails(describeAction(entry), describeSubject(entry))}
      subtitle={joinDetails(entry.userName, formatter.formatDateTime(entry.at))}
      leading={<IconTile {...ACTION_APPEARANCES[entry.action]} size={40} />}
      hasChevron
      onPress={onPress}
    />
  );
}

export function AuditEntryDialog(props: { entry: AuditEntryRead; onClose(): void }): ReactElement {
  const { entry, onClose } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const materials = useCollection('materials');
  const programs = useCollection('programs');
  const subject = describeSubject(entry);
  const facts = listFacts(entry, {
    formatter,
    findRecordName: (id) => (materials.get(id) ?? programs.get(id))?.name,
  });
  return (
    <Dialog title={describeAction(entry)} onClose={onClose}>
      <Stack gap="sm">
        {subject ? <DetailRow label={t('admin.audit.concerns')}>{subject}</DetailRow> : null}
        <DetailRow label={t('admin.audit.person')}>{entry.userName}</DetailRow>
        <DetailRow label={t('admin.audit.time')}>{formatter.formatDateTime(entry.at)}</DetailRow>
      </Stack>
      {facts.map(({ label, value, previousValue }) => (
        <Stack key={label} gap="xs">
          <Text variant="overline">{label}</Text>
          {previousValue ? (
            <Text
              color="muted"
              aria-label={t('admin.audit.previously', { value: previousValue })}
              style={{ textDecorationLine: 'line-through' }}
            >
              {previousValue}
            </Text>
          ) : null}
          <Text variant="bodyStrong">{value}</Text>
        </Stack>
      ))}
    </Dialog>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { Initials } from '@/components/layout/Initials';
import { Screen } from '@/components/layout/Screen';
import type { UserInvitation } from '@/generated/api';
import { useUsers } from '@/state/users';
import { useIsWide } from '@/theme/useTheme';

import { CodeDialog } from './CodeDialog';
import { listStationNames } from './stations';
import { UserEditor } from './UserEditor';
import { RecordBrowser } from '../records/RecordBrowser';
import { NEW_RECORD, useRecordSelection } from '../records/useRecordSelection';

export function UsersScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const query = useUsers();
  const selection = useRecordSelection();
  const [invitation, setInvitation] = useState<UserInvitation | null>(null);
  return (
    <Screen
      title={t('admin.page.Users')}
      subtitle={query.data && t('admin.users.count', { count: query.data.length })}
      actions={
        <HeaderAction
          icon="account-plus-outline"
          variant="primary"
          label={t('admin.users.add')}
          onPress={() => selection.selectTarget(NEW_RECORD)}
        />
      }
    >
      <RecordBrowser
        records={query.data ?? []}
        selection={selection}
        describeRecord={(user) => ({
          title: user.displayName,
          subtitle: [
            [t(`terms.role.${user.role}`), ...listStationNames(user.extraStations)].join(' + '),
            user.email,
          ].join(isWide ? ' · ' : '\n'),
          leading: <Initials name={user.displayName} />,
          trailing: !user.hasPassword && (
            <Chip tone="amber" icon="email-outline" label={t('admin.users.invited')} />
          ),
        })}
        renderEditor={(user) => (
          <UserEditor user={user} selection={selection} onCodeIssued={setInvitation} />
        )}
        notice={<CachedNotice query={query} />}
        empty={<QueryPlaceholder query={query} />}
      />
      {invitation && (
        <CodeDialog
          invitation={invitation}
          onCodeIssued={setInvitation}
          onClose={() => setInvitation(null)}
        />
      )}
    </Screen>
  );
}

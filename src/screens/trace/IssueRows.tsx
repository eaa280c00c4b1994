import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { joinDetails } from '@/domain/formatter';
import { formatIssueTitle } from '@/domain/issues';
import type { IssueSummary } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';

export function IssueRows({ issues }: { issues: IssueSummary[] }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const canOpen = usePermission('manage_quality');
  return issues.map(({ id, type, origin, status, createdAt }) => (
    <ListRow
      key={id}
      leading={
        status === 'closed' ? (
          <Icon name="check-circle-outline" />
        ) : (
          <Icon name="alert-circle-outline" tone="amber" />
        )
      }
      title={formatIssueTitle({ origin, type })}
      subtitle={joinDetails(t(`quality.status.${status}`), formatter.formatDate(createdAt))}
      hasChevron={canOpen}
      onPress={canOpen ? () => navigation.navigate('Quality', { issueId: id }) : undefined}
    />
  ));
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { IconTile } from '@/components/controls/Icon';
import { SelectField } from '@/components/controls/SelectField';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { Row, Stack } from '@/components/layout/Stack';
import { formatIssueTitle, ISSUE_STATUSES, ISSUE_TYPES } from '@/domain/issues';
import { useFormatter } from '@/state/formatter';
import { useLoadName } from '@/state/loads';
import { useCurrentTime } from '@/state/time';

import type { IssueList, ListedIssue } from './useIssueList';
import { getIssueAppearance, IssueStatusChip } from '../issueAppearance';

function IssueFilterFields({ filters, setFilters }: IssueList): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <SelectField
        label={t('quality.list.status')}
        isLabelHidden
        options={[
          { value: 'all' as const, label: t('quality.list.allStatuses') },
          ...ISSUE_STATUSES.map((value) => ({ value, label: t(`quality.status.${value}`) })),
        ]}
        value={filters.status ?? 'all'}
        onChange={(value) =>
          setFilters({ ...filters, status: value === 'all' ? undefined : value })
        }
        style={styles.filter}
      />
      <SelectField
        label={t('quality.list.type')}
        isLabelHidden
        options={[
          { value: 'all' as const, label: t('quality.list.allTypes') },
          ...ISSUE_TYPES.map((value) => ({ value, label: t(`quality.type.${value}`) })),
        ]}
        value={filters.type ?? 'all'}
        onChange={(value) => setFilters({ ...filters, type: value === 'all' ? undefined : value })}
        style={styles.filter}
      />
    </Row>
  );
}

function EmptyList({ query, filters, setFilters, isFromWorkingSet }: IssueList): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!query.data && !isFromWorkingSet) return <QueryPlaceholder query={query} />;
  if (filters.status || filters.type) {
    return (
      <EmptyState
        icon="filter-outline"
        title={t('quality.list.noMatches')}
        action={{ label: t('quality.list.clearFilters'), onPress: () => setFilters({}) }}
      />
    );
  }
  return (
    <EmptyState
      icon="shield-check-outline"
      tone="green"
      title={t('quality.list.empty')}
      message={t('quality.list.emptyHint')}
      action={{
        label: t('quality.report.title'),
        onPress: () => navigation.navigate('ReportIssue'),
      }}
    />
  );
}

interface IssueListPaneProps {
  list: IssueList;
  selectedId?: string;
  onSelect(issue: ListedIssue): void;
}

export function IssueListPane({ list, selectedId, onSelect }: IssueListPaneProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const getLoadName = useLoadName();

  function formatCreation({ createdAt }: ListedIssue): string {
    const isToday = formatter.formatIsoDate(createdAt) === formatter.formatIsoDate(now);
    return isToday ? formatter.formatTime(createdAt) : formatter.formatDate(createdAt);
  }

  function describeSubject({ firstLoad, firstPack, description, origin }: ListedIssue): string {
    const isAboutPack = firstPack && (!firstLoad || origin === 'unloading');
    if (isAboutPack) return firstPack.name;
    return firstLoad ? getLoadName(firstLoad) : (description ?? '');
  }

  return (
    <ListLayout
      top={
        <>
          <IssueFilterFields {...list} />
          <CachedNotice query={list.query} />
          {list.isFromWorkingSet && (
            <Banner tone="amber" icon="cloud-off-outline" message={t('quality.list.offline')} />
          )}
        </>
      }
      listKey={JSON.stringify(list.filters)}
      items={list.issues}
      getKey={(issue) => issue.id}
      onEndReached={list.query.loadMore}
      empty={<EmptyList {...list} />}
      renderItem={(issue) => (
        <ListRow
          leading={<IconTile {...getIssueAppearance(issue)} size={40} />}
          title={formatIssueTitle(issue)}
          subtitle={describeSubject(issue)}
          subtitleLineCount={2}
          isSelected={issue.id === selectedId}
          onPress={issue.isQueued ? undefined : () => onSelect(issue)}
          trailing={
            <Stack gap="xs" style={styles.trailing}>
              {issue.isQueued ? (
                <Chip tone="neutral" icon="cloud-upload-outline" label={t('media.pending')} />
              ) : (
                <IssueStatusChip status={issue.status} />
              )}
              <Text variant="small">{formatCreation(issue)}</Text>
            </Stack>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ filter: { flex: 1 }, trailing: { alignItems: 'flex-end' } });

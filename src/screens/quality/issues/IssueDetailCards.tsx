import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { formatBarcode } from '@/domain/barcodes';
import { joinDetails } from '@/domain/formatter';
import { formatIssueTitle, isRecallOrigin, isUnsafeEventOrigin } from '@/domain/issues';
import type { IssueDetail } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useIssue } from '@/state/issues';
import { useCollection, useStaffName } from '@/state/workingSet';

import { HistoryCard, LoadsCard, MediaCard, PacksCard, RecallCard } from './IssueCards';
import { StatusActions } from './StatusActions';
import { getIssueAppearance, IssueStatusChip } from '../issueAppearance';

function SummaryCard({ issue }: { issue: IssueDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getStaffName = useStaffName();
  return (
    <Card>
      <Row>
        <IconTile {...getIssueAppearance(issue)} />
        <Row isWrapping isFlexible style={{ rowGap: 0, justifyContent: 'space-between' }}>
          <Text variant="title" role="heading">
            {formatIssueTitle(issue)}
          </Text>
          <IssueStatusChip status={issue.status} />
        </Row>
      </Row>
      <Stack gap="xs">
        {issue.description ? <Text selectable>{issue.description}</Text> : null}
        <Text variant="small">
          {joinDetails(
            t(`quality.origin.${issue.origin}`),
            getStaffName(issue.createdBy),
            formatter.formatDateTime(issue.createdAt),
          )}
        </Text>
      </Stack>
      {issue.finding ? (
        <Banner tone="green" title={t('quality.detail.finding')} message={issue.finding} />
      ) : null}
      <StatusActions issue={issue} />
    </Card>
  );
}

function UnsafeEventBanner({ issue }: { issue: IssueDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="red"
      message={
        issue.unknownBarcode
          ? t('quality.detail.unknownBarcode', { barcode: formatBarcode(issue.unknownBarcode) })
          : t('quality.detail.unsafeHint')
      }
      action={{
        label: t('recall.followUp.title'),
        onPress: () => navigation.navigate('FollowUp', { issueId: issue.id }),
      }}
    />
  );
}

export function IssueDetailCards({ issueId }: { issueId: string }): ReactElement {
  const query = useIssue(issueId);
  const issue = query.data;
  const syncedIssue = useCollection('issues').get(issueId);
  // A recall's progress is cached for offline use, so it is shown even without the issue.
  const origin = (issue ?? syncedIssue)?.origin;
  return (
    <>
      <CachedNotice query={query} />
      {issue ? (
        <SummaryCard issue={issue} />
      ) : (
        <Card isFlush>
          <QueryPlaceholder query={query} />
        </Card>
      )}
      {origin && isRecallOrigin(origin) && <RecallCard issueId={issueId} />}
      {issue && (
        <>
          {isUnsafeEventOrigin(issue.origin) && <UnsafeEventBanner issue={issue} />}
          {issue.loads.length > 0 && <LoadsCard issue={issue} />}
          {issue.packs.length > 0 && <PacksCard issue={issue} />}
          <MediaCard issue={issue} />
          {issue.history.length > 0 && <HistoryCard issue={issue} />}
        </>
      )}
    </>
  );
}

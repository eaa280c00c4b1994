import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { QueryPlaceholder } from '@/components/feedback/QueryState';
import { Card, CardHeader } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { LoadStatusChip } from '@/components/loads/LoadChips';
import { CaptureButtons } from '@/components/media/CaptureButtons';
import { MediaGallery } from '@/components/media/MediaGallery';
import { PackRow, PackStatusChip } from '@/components/packs/PackRow';
import { joinDetails } from '@/domain/formatter';
import { canRecallPack } from '@/domain/issues';
import type { IssueDetail } from '@/generated/api';
import { describeError } from '@/lib/api/errors';
import type { Attachment } from '@/lib/sync/entries';
import { useFormatter } from '@/state/formatter';
import { useQueueMutation } from '@/state/mutations';
import { useRecallProgress } from '@/state/recalls';
import { useIsReadOnly } from '@/state/syncStatus';
import { useStaffName } from '@/state/workingSet';

import { ISSUE_STATUS_APPEARANCES } from '../issueAppearance';
import { IssueLoadRow } from '../IssueLoadRow';
import { RetrievalSummary } from '../recall/RetrievalSummary';

const ROW_STEP = 10;

interface IssueCardProps {
  issue: IssueDetail;
}

interface LinkCardProps<Item> {
  title: string;
  items: Item[];
  renderItem(item: Item): ReactElement;
}

/** A failed load links to all of its packs, so the rows are revealed in steps. */
function LinkCard<Item>({ title, items, renderItem }: LinkCardProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(ROW_STEP);
  return (
    <Card isFlush>
      <CardHeader title={title} />
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          variant="link"
          label={t('quality.detail.showMore', { count: items.length - shownCount })}
          onPress={() => setShownCount(shownCount + 5 * ROW_STEP)}
        />
      )}
    </Card>
  );
}

export function RecallCard({ issueId }: { issueId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecallProgress(issueId);
  return (
    <Card>
      {query.data ? (
        <>
          <RetrievalSummary progress={query.data} />
          <Button
            label={t('recall.progress.open')}
            onPress={() => navigation.navigate('RecallProgress', { issueId })}
          />
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Card>
  );
}

export function PacksCard({ issue }: IssueCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      title={t('quality.detail.packs')}
      items={issue.packs}
      renderItem={(pack) => (
        <PackRow
          key={pack.id}
          pack={pack}
          trailing={<PackStatusChip status={pack.status} />}
          onPress={() => navigation.navigate('PackTrace', { barcode: pack.barcode })}
          action={
            canRecallPack(pack) && (
              <Button
                variant="link"
                label={t('quality.detail.recall')}
                onPress={() => navigation.navigate('Recall', { barcode: pack.barcode })}
              />
            )
          }
        />
      )}
    />
  );
}

export function LoadsCard({ issue }: IssueCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      title={t('quality.detail.loads')}
      items={issue.loads}
      renderItem={(load) => (
        <IssueLoadRow
          key={load.id}
          load={load}
          trailing={<LoadStatusChip load={load} />}
          action={
            load.result !== 'fail' &&
            !load.recalledAt && (
              <Button
                variant="link"
                label={t('quality.detail.recall')}
                onPress={() => navigation.navigate('Recall', { loadId: load.id })}
              />
            )
          }
        />
      )}
    />
  );
}

export function MediaCard({ issue }: IssueCardProps): ReactElement | null {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const upload = useQueueMutation((attachment: Attachment, recorder) =>
    recorder.recordMedia({ ownerType: 'issue', ownerId: issue.id }, [attachment]),
  );
  const isClosed = issue.status === 'closed';
  if (isClosed && issue.media.length === 0) return null;
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('quality.detail.media')}
      </Text>
      <MediaGallery media={issue.media} ownerId={issue.id} />
      {upload.isError && (
        <Banner
          tone="red"
          title={t('common.saveFailed')}
          message={describeError(upload.error)}
          action={{ label: t('common.retry'), onPress: () => upload.mutate(upload.variables) }}
        />
      )}
      {!isClosed && (
        <CaptureButtons isDisabled={isReadOnly || upload.isPending} onCapture={upload.mutate} />
      )}
    </Card>
  );
}

export function HistoryCard({ issue }: IssueCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getStaffName = useStaffName();
  return (
    <LinkCard
      title={t('quality.detail.history')}
      items={[...issue.history].reverse()}
      renderItem={({ id, status, finding, userId, at }) => {
        const { icon, tone } = ISSUE_STATUS_APPEARANCES[status];
        const byline = joinDetails(getStaffName(userId), formatter.formatDateTime(at));
        const isEarlierFinding = finding && finding !== issue.finding;
        return (
          <ListRow
            key={id}
            leading={<Icon name={icon} tone={tone} />}
            title={t(`quality.detail.changed.${status}`)}
            subtitle={isEarlierFinding ? `${byline}\n${finding}` : byline}
          />
        );
      }}
    />
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { MainAction } from '@/components/controls/MainAction';
import { Banner } from '@/components/feedback/Banner';
import { FormNoteField } from '@/components/forms/FormFields';
import { Dialog } from '@/components/layout/Dialog';
import { Row } from '@/components/layout/Stack';
import { requireText } from '@/domain/fields';
import { isRecallOrigin } from '@/domain/issues';
import type { IssueDetail } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { describeError } from '@/lib/api/errors';
import { useIssueStatusChange } from '@/state/issues';
import { useRecallProgress } from '@/state/recalls';
import { useSyncSummary } from '@/state/syncStatus';

const findingSchema = z.object({ finding: requireText(LIMITS.maxNoteLength) });

function CloseDialog({ issue, onClose }: { issue: IssueDetail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const change = useIssueStatusChange(issue.id);
  const toFetchCount = useRecallProgress(issue.id, isRecallOrigin(issue.origin)).data?.toFetchCount;
  // If someone else closes the issue meanwhile, the server refuses this finding and keeps theirs.
  const [previousStatus] = useState(issue.status);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(findingSchema),
    defaultValues: { finding: '' },
  });
  const closeIssue = handleSubmit(({ finding }) =>
    change.mutate(
      {
        status: 'closed',
        previousStatus: issue.status === 'closed' ? previousStatus : issue.status,
        finding,
      },
      { onSuccess: onClose },
    ),
  );
  return (
    <Dialog
      title={t('quality.detail.closeTitle')}
      isForm
      onClose={onClose}
      footer={
        <MainAction label={t('quality.detail.close')} mutation={change} onPress={closeIssue} />
      }
    >
      {toFetchCount ? (
        <Banner tone="amber" title={t('recall.followUp.outstanding', { count: toFetchCount })} />
      ) : null}
      <FormNoteField
        control={control}
        name="finding"
        label={t('quality.detail.finding')}
        placeholder={t('quality.detail.findingHint')}
        suggestions={Object.values(t('quality.detail.findings', { returnObjects: true }))}
      />
    </Dialog>
  );
}

export function StatusActions({ issue }: { issue: IssueDetail }): ReactElement {
  const { t } = useTranslation();
  const { isOffline, isReadOnly } = useSyncSummary();
  const change = useIssueStatusChange(issue.id);
  const [isClosing, setIsClosing] = useState(false);
  const isClosed = issue.status === 'closed';
  const isDisabled = isOffline || isReadOnly;
  return (
    <>
      {change.isError && (
        <Banner tone="red" title={t('common.saveFailed')} message={describeError(change.error)} />
      )}
      <Row gap="sm" isWrapping>
        {issue.status !== 'investigating' && (
          <Button
            icon={isClosed ? 'restore' : 'magnify'}
            label={t(isClosed ? 'quality.detail.reopen' : 'quality.detail.investigate')}
            isBusy={change.isPending}
            isDisabled={isDisabled}
            onPress={() =>
              change.mutate({
                status: isClosed ? 'open' : 'investigating',
                previousStatus: issue.status,
              })
            }
            style={styles.button}
          />
        )}
        {!isClosed && (
          <Button
            icon="check"
            label={t('quality.detail.closeTitle')}
            isDisabled={isDisabled}
            onPress={() => setIsClosing(true)}
            style={styles.button}
          />
        )}
      </Row>
      {isClosing && <CloseDialog issue={issue} onClose={() => setIsClosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { Dialog } from '@/components/layout/Dialog';
import { Row } from '@/components/layout/Stack';
import type { QueueEntry } from '@/lib/sync/entries';
import { useSession } from '@/security/useSession';

import { getScannedBarcode, type SyncRecord } from './syncRecords';

/** The server has no copy of `entry`, so only this device can send it again or give it up. */
function UnsentActions({
  entry,
  canRetry,
}: {
  entry: QueueEntry;
  canRetry: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { engine } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useMutation({ mutationFn: () => engine.retryEntry(entry) });
  const discard = useMutation({ mutationFn: () => engine.discardEntry(entry) });
  return (
    <>
      <Button
        label={t('common.discard')}
        icon="delete-outline"
        onPress={() => setIsConfirming(true)}
      />
      {canRetry && (
        <MainAction label={t('sync.sendAgain')} mutation={retry} onPress={retry.mutate} />
      )}
      {isConfirming && (
        <Dialog
          title={t('sync.discardTitle')}
          onClose={() => setIsConfirming(false)}
          footer={
            <MainAction
              variant="danger"
              label={t('sync.discardConfirm')}
              mutation={discard}
              onPress={discard.mutate}
            />
          }
        >
          <Text>{t('sync.discardMessage')}</Text>
        </Dialog>
      )}
    </>
  );
}

interface RecordActionsProps {
  record: SyncRecord;
  /** Called before another screen opens. */
  onLeave?(): void;
  onResolve(): void;
}

export function RecordActions({ record, onLeave, onResolve }: RecordActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entry, review, refusal } = record;
  const barcode = getScannedBarcode(record);
  const issueId = review?.issueId;

  function openTrace(packBarcode: string): void {
    onLeave?.();
    navigation.navigate('PackTrace', { barcode: packBarcode });
  }

  function openIssue(id: string): void {
    onLeave?.();
    navigation.navigate('Quality', { issueId: id });
  }

  return (
    <>
      {barcode && (
        <Row gap="sm">
          <Button
            label={t('sync.openTrace')}
            style={styles.link}
            onPress={() => openTrace(barcode)}
          />
          {issueId && (
            <Button
              label={t('sync.openIssue')}
              style={styles.link}
              onPress={() => openIssue(issueId)}
            />
          )}
        </Row>
      )}
      {entry && refusal && !refusal.isOnServer && (
        <UnsentActions entry={entry} canRetry={refusal.code !== 'server_restored'} />
      )}
      {review && !review.resolution && (
        <Button variant="primary" isLarge label={t('sync.resolve.open')} onPress={onResolve} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { DetailRow } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { describeErrorCode } from '@/lib/api/errors';
import { useSession } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { type SyncSummary, useSyncSummary } from '@/state/syncStatus';
import type { Appearance } from '@/theme/icons';

const STATE_APPEARANCES = {
  readOnly: { icon: 'cloud-lock-outline', tone: 'amber' },
  offline: { icon: 'cloud-off-outline', tone: 'amber' },
  connecting: { icon: 'cloud-sync-outline', tone: 'blue' },
  sending: { icon: 'cloud-upload-outline', tone: 'blue' },
  connected: { icon: 'cloud-check-outline', tone: 'green' },
} satisfies Record<string, Appearance>;

function getConnectionState(summary: SyncSummary): keyof typeof STATE_APPEARANCES {
  if (summary.isOffline) return summary.isReadOnly ? 'readOnly' : 'offline';
  if (summary.isReadOnly) return 'connecting';
  return summary.pendingCount > 0 ? 'sending' : 'connected';
}

export function ConnectionStatus(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { serverUrl } = useSession();
  const summary = useSyncSummary();
  const state = getConnectionState(summary);
  return (
    <>
      <Row>
        <IconTile {...STATE_APPEARANCES[state]} />
        <Stack isFlexible>
          <Text variant="heading" role="heading">
            {t(`sync.connection.${state}.title`)}
          </Text>
        </Stack>
      </Row>
      <Text>{t(`sync.connection.${state}.message`)}</Text>
      <Stack gap="md">
        {summary.lastContactTime !== null && (
          <DetailRow label={t('sync.lastSync')}>
            {formatter.formatDateTime(summary.lastContactTime)}
          </DetailRow>
        )}
        <DetailRow label={t('sync.server')}>{new URL(serverUrl).host}</DetailRow>
      </Stack>
      <Text variant="small">{t('sync.keepApp')}</Text>
    </>
  );
}

/** Problems that being offline does not explain. */
export function ProblemBanners(): ReactElement {
  const { t } = useTranslation();
  const { engine } = useSession();
  const status = useStore(engine.status);
  const unreadableCount = useStore(engine.queue.store, (state) => state.unreadableCount);
  const errorCode = [status.errorCode, status.sendErrorCode, status.uploadErrorCode].find(
    (code) => code !== null && code !== 'unreachable',
  );
  return (
    <>
      {errorCode && (
        <Banner tone="amber" title={t('sync.delayed')} message={describeErrorCode(errorCode)} />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="red"
          title={t('sync.unreadable', { count: unreadableCount })}
          message={t('sync.unreadableAdvice')}
        />
      )}
    </>
  );
}

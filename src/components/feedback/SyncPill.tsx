import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type SyncSummary, useSyncSummary } from '@/state/syncStatus';
import { sizes } from '@/theme/tokens';

import { Chip } from '../controls/Chip';
import { Touchable } from '../controls/Touchable';

function describeSummary(summary: SyncSummary, t: TFunction): ComponentProps<typeof Chip> {
  const { refusedCount, pendingCount, isOffline, isReadOnly } = summary;
  if (refusedCount > 0) {
    const label = t('common.connection.needsReview', { count: refusedCount });
    return { tone: 'red', icon: 'cloud-alert-outline', label };
  }
  if (pendingCount > 0) {
    const label = t('common.connection.pending', { count: pendingCount });
    return { tone: 'amber', icon: 'cloud-upload-outline', label };
  }
  if (isOffline) {
    return { tone: 'neutral', icon: 'cloud-off-outline', label: t('common.connection.offline') };
  }
  if (isReadOnly) {
    return {
      tone: 'neutral',
      icon: 'cloud-sync-outline',
      label: t('common.connection.connecting'),
    };
  }
  return { tone: 'green', icon: 'cloud-check-outline', label: t('common.connection.upToDate') };
}

export function SyncPill(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Sync')}
      style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}
    >
      <Chip {...describeSummary(useSyncSummary(), t)} />
    </Touchable>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmStrip } from '@/components/alarms/AlarmStrip';
import { Banner } from '@/components/feedback/Banner';
import { Row } from '@/components/layout/Stack';
import { getLoadPhase } from '@/domain/loads';
import { NEAR_EXPIRY_DAYS } from '@/domain/packs';
import { usePermission } from '@/security/useSession';
import { useSyncSummary } from '@/state/syncStatus';
import { useCurrentTime } from '@/state/time';
import { useCollection } from '@/state/workingSet';

import { RecallNotice } from './RecallNotice';
import type { StationCounts } from './stationCounts';

/** What needs attention, for the roles that can act on it. */
export function Notices({ counts }: { counts: StationCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const canManageQuality = usePermission('manage_quality');
  const canSterilize = usePermission('sterilize');
  const canDispatch = usePermission('dispatch');
  const finishedLoads = [...useCollection('loads').values()].filter(
    (load) => load.kind === 'sterilize' && getLoadPhase(load, now) === 'awaiting_release',
  );
  const centerRefusalCount = useCollection('refusedEvents').size;
  const { refusedCount } = useSyncSummary();
  const reviewCount = Math.max(refusedCount, canManageQuality ? centerRefusalCount : 0);
  const linkTo = (route: 'Sync' | 'Sterilize' | 'Stock') => ({
    label: t('home.review'),
    onPress: () => navigation.navigate(route),
  });
  return (
    <Row align="stretch" isWrapping style={{ rowGap: 0 }}>
      <AlarmStrip />
      <RecallNotice recalledCount={counts.recalled} />
      {reviewCount > 0 && (
        <Banner
          isTile
          tone="amber"
          title={t('home.needsReview', { count: reviewCount })}
          action={linkTo('Sync')}
        />
      )}
      {canSterilize && finishedLoads.length > 0 && (
        <Banner
          isTile
          tone="blue"
          icon="heat-wave"
          title={t('home.awaitingRelease', { count: finishedLoads.length })}
          action={linkTo('Sterilize')}
        />
      )}
      {canDispatch && counts.nearExpiry > 0 && (
        <Banner
          isTile
          tone="amber"
          icon="clock-alert-outline"
          title={t('home.nearExpiry', { count: counts.nearExpiry, days: NEAR_EXPIRY_DAYS })}
          action={linkTo('Stock')}
        />
      )}
    </Row>
  );
}

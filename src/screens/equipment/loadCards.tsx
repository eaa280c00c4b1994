import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/layout/ListRow';
import { IndicatorChip, LoadStatusChip } from '@/components/loads/LoadChips';
import { joinDetails } from '@/domain/formatter';
import type { EquipmentRead } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useMachineLoads } from '@/state/equipment';
import { useFormatter } from '@/state/formatter';
import { useMachineTests } from '@/state/loads';
import { useStaffName } from '@/state/workingSet';

import { HistoryCard } from './HistoryCard';

export function TestsCard({ equipment }: { equipment: EquipmentRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getStaffName = useStaffName();
  const canRecord = usePermission('sterilize') && equipment.active;
  return (
    <HistoryCard
      title={t('equipment.tests.title')}
      action={
        canRecord && {
          label: t('equipment.tests.record'),
          onPress: () => navigation.navigate('MachineTest', { equipmentId: equipment.id }),
        }
      }
      query={useMachineTests(equipment.id)}
      emptyText={t('equipment.tests.empty')}
      renderItem={({ kind, testedAt, lot, userId, note, isPass }) => (
        <ListRow
          title={t(`equipment.tests.${kind}`)}
          subtitle={joinDetails(
            formatter.formatDateTime(testedAt),
            getStaffName(userId),
            lot && t('equipment.tests.lot', { lot }),
            note,
          )}
          trailing={<IndicatorChip isPass={isPass} />}
        />
      )}
    />
  );
}

export function RecentLoadsCard({ equipment }: { equipment: EquipmentRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const query = useMachineLoads(equipment.id);
  return (
    <HistoryCard
      title={t('equipment.recentLoads')}
      action={
        query.hasMore && {
          label: t('equipment.allLoads'),
          onPress: () =>
            navigation.navigate('History', { tab: 'loads', equipmentId: equipment.id }),
        }
      }
      query={{ ...query, hasMore: false }}
      emptyText={t('equipment.noLoads')}
      renderItem={(load) => (
        <ListRow
          title={formatter.formatDateTime(load.startedAt)}
          subtitle={joinDetails(
            t('equipment.cycle', { number: load.cycleNo }),
            load.program,
            t('common.packCount', { count: load.packCount }),
          )}
          trailing={<LoadStatusChip load={load} />}
          hasChevron
          onPress={() => navigation.navigate('LoadDetail', { loadId: load.id })}
        />
      )}
    />
  );
}

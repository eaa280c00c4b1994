import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/controls/Text';
import { EquipmentStateChip } from '@/components/equipment/EquipmentStateChip';
import { useReasonText } from '@/components/equipment/useReasonText';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow, type ListRowProps } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { SplitLayout } from '@/components/layout/SplitLayout';
import {
  countDays,
  getEquipmentState,
  isMaintenanceNear,
  needsBiologicalTest,
} from '@/domain/equipment';
import { sortByName } from '@/domain/search';
import type { EquipmentRead } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useCurrentTime, useToday } from '@/state/time';
import { useCollection } from '@/state/workingSet';
import { useIsWide } from '@/theme/useTheme';

import { EquipmentDetail } from './EquipmentDetail';

export function EquipmentScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const canManage = usePermission('manage_equipment');
  const machines = sortByName(useCollection('equipment').values(), i18n.language).sort(
    (first, second) => Number(second.active) - Number(first.active),
  );
  const [selectedId, setSelectedId] = useState(machines[0]?.id);
  const selected = machines.find(({ id }) => id === selectedId) ?? machines[0];
  const addAction = {
    label: t('equipment.add'),
    onPress: () => navigation.navigate('EquipmentForm'),
  };

  function openMachine(equipmentId: string): void {
    setSelectedId(equipmentId);
    if (!isWide) navigation.navigate('EquipmentDetail', { equipmentId });
  }

  return (
    <Screen
      title={t('terms.section.Equipment')}
      subtitle={t('home.equipment')}
      actions={canManage && selected && <HeaderAction icon="plus" {...addAction} />}
    >
      <SplitLayout
        detailKey={selected?.id}
        detail={selected && <EquipmentDetail equipment={selected} />}
      >
        <ListLayout
          items={machines}
          getKey={({ id }) => id}
          renderItem={(equipment) => (
            <EquipmentRow
              equipment={equipment}
              isSelected={isWide && equipment === selected}
              onPress={() => openMachine(equipment.id)}
            />
          )}
          empty={
            <EmptyState
              icon="wrench-outline"
              title={t('equipment.emptyTitle')}
              message={t(canManage ? 'equipment.emptyMessage' : 'equipment.emptyReaderMessage')}
              action={canManage && addAction}
            />
          }
        />
      </SplitLayout>
    </Screen>
  );
}

type EquipmentRowProps = { equipment: EquipmentRead } & Pick<
  ListRowProps,
  'isSelected' | 'onPress'
>;

function EquipmentRow({ equipment, ...props }: EquipmentRowProps): ReactElement {
  return (
    <ListRow
      title={equipment.name}
      subtitle={<StatusLine equipment={equipment} />}
      trailing={<EquipmentStateChip equipment={equipment} />}
      {...props}
    />
  );
}

/** Why the machine is stopped, or else what it needs next. */
function StatusLine({ equipment }: { equipment: EquipmentRead }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const today = useToday();
  const getReasonText = useReasonText();
  const { reason } = getEquipmentState(equipment, today);
  const daysLeft = countDays(today, equipment.maintenanceDueDate);
  if (reason) return <>{getReasonText(equipment, reason)}</>;
  const reminders = [
    isMaintenanceNear(equipment, today) && t('equipment.maintenance.near', { count: daysLeft }),
    needsBiologicalTest(equipment, now) && t('equipment.tests.reminder'),
  ].filter(Boolean);
  if (reminders.length === 0) {
    return <>{t('equipment.maintenance.next', { count: daysLeft })}</>;
  }
  return (
    <Text variant="small" tone="amber">
      {reminders.join('\n')}
    </Text>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { EquipmentStateChip } from '@/components/equipment/EquipmentStateChip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card, CardHeader } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { LoadPhaseChip } from '@/components/loads/LoadPhaseChip';
import { useMachineStatus } from '@/components/loads/useMachineStatus';
import { joinDetails } from '@/domain/formatter';
import { getLoadPhase, getLoadProgress } from '@/domain/loads';
import { findOccupyingLoad } from '@/domain/machines';
import type { EquipmentRead, LoadKind } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useMachines, useOpenLoads } from '@/state/loads';
import { useCurrentTime } from '@/state/time';
import { useIsWide } from '@/theme/useTheme';

export function MachinesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReadEquipment = usePermission('read_equipment');
  const machines = [...useMachines('sterilize'), ...useMachines('wash')];
  return (
    <Card isFlush>
      <CardHeader
        title={t('loads.machine.title')}
        action={
          canReadEquipment && (
            <Button
              variant="link"
              label={t('loads.machine.allEquipment')}
              onPress={() => navigation.navigate('Equipment')}
            />
          )
        }
      />
      {machines.length === 0 && (
        <EmptyState
          icon="dishwasher"
          title={t('home.noMachines')}
          message={t('home.noMachinesHint')}
        />
      )}
      {machines.map((machine) => (
        <MachineRow key={machine.id} machine={machine} />
      ))}
    </Card>
  );
}

function MachineRow({ machine }: { machine: EquipmentRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isWide = useIsWide();
  const kind: LoadKind = machine.kind === 'washer' ? 'wash' : 'sterilize';
  const canOperate = usePermission(kind);
  const canReadEquipment = usePermission('read_equipment');
  const { isInService, description } = useMachineStatus()(machine);
  const loads = useOpenLoads(kind).filter(({ equipmentId }) => equipmentId === machine.id);
  const load = findOccupyingLoad(machine, loads) ?? loads[0];

  function openMachine(): void {
    if (canOperate && load) navigation.navigate('FinishLoad', { loadId: load.id });
    else if (canOperate && isInService) navigation.navigate(kind === 'wash' ? 'Wash' : 'Sterilize');
    else navigation.navigate('EquipmentDetail', { equipmentId: machine.id });
  }

  const canOpen = canReadEquipment || (canOperate && (load !== undefined || isInService));
  const onPress = canOpen ? openMachine : undefined;
  if (!load) {
    const chip = isInService ? (
      <Chip tone="green" icon="check" label={t('loads.machine.ready')} />
    ) : (
      <EquipmentStateChip equipment={machine} />
    );
    return (
      <ListRow title={machine.name} subtitle={description} trailing={chip} onPress={onPress} />
    );
  }
  return (
    <ListRow
      title={machine.name}
      subtitle={joinDetails(
        t('loads.cycle', { number: load.cycleNo }),
        t('common.packCount', { count: load.packCount }),
      )}
      onPress={onPress}
      trailing={
        <>
          {isWide && getLoadPhase(load, now) === 'running' && (
            <ProgressBar fraction={getLoadProgress(load, now)} style={styles.progress} />
          )}
          <LoadPhaseChip load={load} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ progress: { width: '18%' } });

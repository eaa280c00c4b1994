import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, type Option } from '@/components/controls/ChoiceField';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Stack } from '@/components/layout/Stack';
import { LOAD_KIND_APPEARANCES } from '@/components/loads/LoadChips';
import { useMachineStatus } from '@/components/loads/useMachineStatus';
import { joinDetails } from '@/domain/formatter';
import { getLoadPhase, getRemainingMinutes } from '@/domain/loads';
import { findOccupyingLoad } from '@/domain/machines';
import type { EquipmentRead } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { MACHINE_KINDS } from '@/state/loads';

import type { StartForm } from './useStartForm';

/** Lists every machine with its state. Only a free one that is in service can be chosen. */
export function MachineField({ startForm }: { startForm: StartForm }): ReactElement {
  const { kind, machines, availableMachines, openLoads, now } = startForm;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMachineStatus = useMachineStatus();
  const canAddMachine = usePermission('manage_equipment');

  function describeMachine(machine: EquipmentRead): string {
    const load = findOccupyingLoad(machine, openLoads);
    if (!load) {
      const { isInService, description } = getMachineStatus(machine);
      return joinDetails(!isInService && t('loads.machine.unavailable'), description);
    }
    return getLoadPhase(load, now) === 'running'
      ? t('loads.machine.running', { minutes: getRemainingMinutes(load, now) })
      : t(`loads.${kind}.occupied`);
  }

  function buildOption(machine: EquipmentRead): Option {
    return {
      value: machine.id,
      label: machine.name,
      description: describeMachine(machine),
      isDisabled: !availableMachines.includes(machine),
    };
  }

  if (machines.length === 0) {
    return (
      <EmptyState
        {...LOAD_KIND_APPEARANCES[kind]}
        title={t(`loads.${kind}.noMachine`)}
        message={t(canAddMachine ? 'loads.station.addMachine' : 'loads.station.askForMachine')}
        action={
          canAddMachine && {
            label: t(`loads.${kind}.addMachine`),
            onPress: () => navigation.navigate('EquipmentForm', { kind: MACHINE_KINDS[kind] }),
          }
        }
      />
    );
  }
  const label = t(`loads.${kind}.machine`);
  return (
    <Stack gap="sm">
      <Text variant="overline">{label}</Text>
      <ChoiceField
        isVertical
        isLabelHidden
        label={label}
        options={machines.map(buildOption)}
        value={startForm.machine?.id ?? ''}
        onChange={startForm.selectMachine}
        error={startForm.form.formState.errors.equipmentId?.message}
      />
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';

import { getEquipmentState } from '@/domain/equipment';
import { getVacuumResult } from '@/domain/machines';
import type { EquipmentRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime } from '@/state/time';

import { useReasonText } from '../equipment/useReasonText';

interface MachineStatus {
  isInService: boolean;
  /** Why the machine is not in service, or else its latest test or load. */
  description: string;
}

/** Describes a machine without regard to a load that it may be running. */
export function useMachineStatus(): (machine: EquipmentRead) => MachineStatus {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const getReasonText = useReasonText();

  function describeIdleMachine(machine: EquipmentRead): string {
    if (machine.kind === 'sterilizer') {
      const isPass = getVacuumResult(machine, now, formatter);
      if (isPass === null) return t('loads.machine.noVacuumTest');
      const time = formatter.formatTime(machine.lastVacuumTestAt ?? now);
      return t(isPass ? 'loads.machine.vacuumPassed' : 'loads.machine.vacuumFailed', { time });
    }
    if (!machine.lastLoadEndedAt) return t('loads.machine.noLoads');
    const time = formatter.formatRecentTime(machine.lastLoadEndedAt, now);
    return t(machine.lastLoadPass ? 'loads.machine.loadPassed' : 'loads.machine.loadFailed', {
      time,
    });
  }

  return (machine) => {
    const { reason } = getEquipmentState(machine, formatter.formatIsoDate(now));
    return {
      isInService: reason === null,
      description: reason ? getReasonText(machine, reason) : describeIdleMachine(machine),
    };
  };
}

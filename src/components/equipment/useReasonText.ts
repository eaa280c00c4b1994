import { useTranslation } from 'react-i18next';

import { countDays, type EquipmentReason } from '@/domain/equipment';
import type { EquipmentRead } from '@/generated/api';
import { useToday } from '@/state/time';

/** Returns a function that words, in one line, why a machine cannot start a load. */
export function useReasonText(): (equipment: EquipmentRead, reason: EquipmentReason) => string {
  const { t } = useTranslation();
  const today = useToday();
  return (equipment, reason) => {
    switch (reason) {
      case 'taken_out':
        return equipment.outOfServiceNote ?? '';
      case 'biological_failure':
        return t('equipment.reason.passesNeeded', { count: equipment.biologicalPassesNeeded });
      case 'maintenance_due':
        return t('equipment.reason.maintainedAgo', {
          count: countDays(equipment.lastMaintAt, today),
        });
      default:
        return t(`equipment.reason.${reason}`);
    }
  };
}

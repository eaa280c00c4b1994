import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type EquipmentReason, getEquipmentState } from '@/domain/equipment';
import type { EquipmentRead } from '@/generated/api';
import { useToday } from '@/state/time';
import type { Appearance } from '@/theme/icons';

import { Chip } from '../controls/Chip';

export const EQUIPMENT_STATUS_APPEARANCES: Record<EquipmentReason | 'in_service', Appearance> = {
  in_service: { icon: 'check', tone: 'green' },
  maintenance_due: { icon: 'wrench-outline', tone: 'amber' },
  failed_inspection: { icon: 'clipboard-alert-outline', tone: 'amber' },
  taken_out: { icon: 'cancel', tone: 'red' },
  biological_failure: { icon: 'biohazard', tone: 'red' },
  retired: { icon: 'archive-outline', tone: 'neutral' },
};

export function EquipmentStateChip({ equipment }: { equipment: EquipmentRead }): ReactElement {
  const { t } = useTranslation();
  const status = getEquipmentState(equipment, useToday()).reason ?? 'in_service';
  return <Chip label={t(`equipment.status.${status}`)} {...EQUIPMENT_STATUS_APPEARANCES[status]} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EQUIPMENT_STATUS_APPEARANCES } from '@/components/equipment/EquipmentStateChip';
import { useReasonText } from '@/components/equipment/useReasonText';
import { Banner } from '@/components/feedback/Banner';
import {
  countDays,
  isMaintenanceNear,
  listEquipmentReasons,
  needsBiologicalTest,
} from '@/domain/equipment';
import type { EquipmentRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime, useToday } from '@/state/time';

/** Each reason that stops the machine with its remedy, then the reminders. */
export function EquipmentNotices({ equipment }: { equipment: EquipmentRead }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const today = useToday();
  const getReasonText = useReasonText();
  const { maintenanceDueDate: dueDate, lastBiologicalTestAt: lastTestTime } = equipment;
  return (
    <>
      {listEquipmentReasons(equipment, today).map((reason) => (
        <Banner
          key={reason}
          {...EQUIPMENT_STATUS_APPEARANCES[reason]}
          title={getReasonText(equipment, reason)}
          message={t(`equipment.remedy.${reason}`)}
        />
      ))}
      {isMaintenanceNear(equipment, today) && (
        <Banner
          tone="amber"
          icon="calendar-clock-outline"
          title={t('equipment.maintenance.near', { count: countDays(today, dueDate) })}
          message={t('equipment.maintenance.nearMessage', { date: formatter.formatDate(dueDate) })}
        />
      )}
      {needsBiologicalTest(equipment, now) && (
        <Banner
          tone="amber"
          icon="test-tube"
          title={t('equipment.tests.reminder')}
          message={
            lastTestTime
              ? t('equipment.tests.lastTest', { date: formatter.formatDate(lastTestTime) })
              : t('equipment.tests.neverTested')
          }
        />
      )}
    </>
  );
}

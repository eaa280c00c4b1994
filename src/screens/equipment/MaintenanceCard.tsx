import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { MainAction } from '@/components/controls/MainAction';
import { FormDateField, FormNoteField } from '@/components/forms/FormFields';
import { useSaveEffect } from '@/components/forms/useSaveEffect';
import { Dialog } from '@/components/layout/Dialog';
import { ListRow } from '@/components/layout/ListRow';
import { countDays, isMaintenanceNear } from '@/domain/equipment';
import { joinDetails } from '@/domain/formatter';
import type { EquipmentRead, MaintenanceInput, MaintenanceTaskRead } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useSendWithClientId } from '@/state/clientIds';
import { useMaintenanceTasks } from '@/state/equipment';
import { useFormatter } from '@/state/formatter';
import { useServerMutation } from '@/state/mutations';
import { useToday } from '@/state/time';
import { useStaffName } from '@/state/workingSet';

import { HistoryCard } from './HistoryCard';
import { buildMaintenanceSchema } from './schemas';
import type { EquipmentDialogProps } from './serviceDialogs';

export function MaintenanceCard({ equipment }: { equipment: EquipmentRead }): ReactElement {
  const { t } = useTranslation();
  const canRecord = usePermission('manage_equipment') && equipment.active;
  const [isRecording, setIsRecording] = useState(false);
  return (
    <HistoryCard
      title={t('equipment.maintenance.title')}
      action={
        canRecord && {
          label: t('equipment.maintenance.record'),
          onPress: () => setIsRecording(true),
        }
      }
      query={useMaintenanceTasks(equipment.id)}
      renderItem={(task) => <CompletedTaskRow task={task} />}
    >
      {equipment.active && <OpenTaskRow equipment={equipment} />}
      {isRecording && (
        <MaintenanceDialog equipment={equipment} onClose={() => setIsRecording(false)} />
      )}
    </HistoryCard>
  );
}

function OpenTaskRow({ equipment }: { equipment: EquipmentRead }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const daysLeft = countDays(today, equipment.maintenanceDueDate);
  const dueText = t(
    daysLeft > 0 ? 'equipment.maintenance.dueIn' : 'equipment.maintenance.overdue',
    {
      count: Math.abs(daysLeft),
    },
  );
  return (
    <ListRow
      title={formatter.formatDate(equipment.maintenanceDueDate)}
      subtitle={t('equipment.maintenance.scheduled')}
      trailing={
        <Chip
          icon="calendar-clock-outline"
          tone={daysLeft <= 0 || isMaintenanceNear(equipment, today) ? 'amber' : 'blue'}
          label={daysLeft === 0 ? t('equipment.maintenance.dueToday') : dueText}
        />
      }
    />
  );
}

function CompletedTaskRow({ task }: { task: MaintenanceTaskRead }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getStaffName = useStaffName();
  const lateDayCount = countDays(task.dueDate, task.doneAt);
  return (
    <ListRow
      title={formatter.formatDate(task.doneAt)}
      subtitle={joinDetails(
        getStaffName(task.userId),
        lateDayCount > 0 && t('equipment.maintenance.late', { count: lateDayCount }),
        task.notes,
      )}
      trailing={<Chip icon="check" tone="green" label={t('equipment.maintenance.done')} />}
    />
  );
}

function MaintenanceDialog({ equipment, onClose }: EquipmentDialogProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const sendWithClientId = useSendWithClientId();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildMaintenanceSchema(today, equipment.lastMaintAt)),
    defaultValues: { doneAt: today, notes: '' },
  });
  const save = useServerMutation((values: Omit<MaintenanceInput, 'clientId'>, api) =>
    sendWithClientId(values, (body) =>
      api.post('/equipment/{equipment_id}/maintenance-tasks', {
        path: { equipment_id: equipment.id },
        body,
      }),
    ),
  );
  useSaveEffect(save, t('equipment.maintenance.saved'), onClose);
  return (
    <Dialog
      isForm
      title={t('equipment.maintenance.formTitle', { name: equipment.name })}
      onClose={onClose}
      footer={
        <MainAction
          label={t('equipment.maintenance.save')}
          mutation={save}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      <FormDateField control={control} name="doneAt" label={t('equipment.maintenance.date')} />
      <FormNoteField
        control={control}
        name="notes"
        label={t('equipment.maintenance.notes')}
        suggestions={Object.values(t('equipment.maintenance.suggestions', { returnObjects: true }))}
      />
    </Dialog>
  );
}

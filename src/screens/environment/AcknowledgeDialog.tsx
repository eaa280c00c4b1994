import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { FormCheckboxField, FormNoteField } from '@/components/forms/FormFields';
import { useSaveEffect } from '@/components/forms/useSaveEffect';
import { Dialog } from '@/components/layout/Dialog';
import { describeAlarm, hasSameCause } from '@/domain/alarms';
import type { AcknowledgementInput, AlarmRead } from '@/generated/api';
import { useOpenAlarms } from '@/state/alarms';
import { useFormatter } from '@/state/formatter';
import { useServerMutation } from '@/state/mutations';
import { useCurrentTime } from '@/state/time';

import { acknowledgementSchema } from './schemas';

interface AcknowledgeDialogProps {
  alarm: AlarmRead;
  onClose(): void;
}

export function AcknowledgeDialog({
  alarm: openedAlarm,
  onClose,
}: AcknowledgeDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const openAlarms = useOpenAlarms();
  // A warning can escalate while its note is being written.
  const alarm = openAlarms.find(({ id }) => id === openedAlarm.id) ?? openedAlarm;
  const earlierCount = openAlarms.filter(
    (other) =>
      hasSameCause(other, alarm) && Date.parse(other.raisedAt) < Date.parse(alarm.raisedAt),
  ).length;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(acknowledgementSchema),
    defaultValues: { note: '', includesEarlier: earlierCount > 0 },
  });
  const save = useServerMutation((body: AcknowledgementInput, api) =>
    api.post('/alarms/{alarm_id}/ack', { path: { alarm_id: alarm.id }, body }),
  );
  useSaveEffect(save, t('environment.alarm.acknowledged'), onClose);
  return (
    <Dialog
      isForm
      title={t('environment.alarm.acknowledge')}
      onClose={onClose}
      footer={
        <MainAction
          label={t('environment.alarm.acknowledge')}
          mutation={save}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      <Text>{describeAlarm(alarm, formatter, now)}</Text>
      <FormNoteField
        control={control}
        name="note"
        label={t('environment.alarm.note')}
        suggestions={Object.values(
          t(`environment.alarm.suggestions.${alarm.kind}`, { returnObjects: true }),
        )}
      />
      {earlierCount > 0 && (
        <FormCheckboxField
          control={control}
          name="includesEarlier"
          label={t('environment.alarm.includesEarlier', { count: earlierCount })}
        />
      )}
    </Dialog>
  );
}

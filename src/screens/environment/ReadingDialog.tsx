import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { FormTextField } from '@/components/forms/FormFields';
import { useSaveEffect } from '@/components/forms/useSaveEffect';
import { Dialog } from '@/components/layout/Dialog';
import { METRIC_UNITS, METRICS } from '@/domain/environment';
import type { Metric, RoomRead } from '@/generated/api';
import { useServerMutation } from '@/state/mutations';

import { readingSchema, SIGNED_NUMBER_KEYBOARD } from './schemas';

export function ReadingDialog({
  room,
  onClose,
}: {
  room: RoomRead;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(readingSchema),
    defaultValues: { temp_c: '', rh_pct: '', dp_pa: '' },
  });
  const save = useServerMutation((values: Record<Metric, number | null>, api) => {
    const readings = METRICS.flatMap((metric) => {
      const value = values[metric];
      return value === null ? [] : [{ roomId: room.id, metric, value }];
    });
    return api.post('/env-readings', { body: { readings } });
  });
  useSaveEffect(
    save,
    t(
      save.data?.alarmIds.length
        ? 'environment.reading.savedWithAlarm'
        : 'environment.reading.saved',
    ),
    onClose,
  );
  return (
    <Dialog
      isForm
      title={t('environment.reading.title', { room: room.name })}
      onClose={onClose}
      footer={
        <MainAction
          label={t('environment.reading.save')}
          mutation={save}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      <Text variant="small">{t('environment.reading.hint')}</Text>
      {METRICS.map((metric) => (
        <FormTextField
          key={metric}
          control={control}
          name={metric}
          label={t(`environment.metric.${metric}`)}
          unit={METRIC_UNITS[metric]}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
        />
      ))}
    </Dialog>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { FormNoteField } from '@/components/forms/FormFields';
import { useSaveEffect } from '@/components/forms/useSaveEffect';
import { Dialog } from '@/components/layout/Dialog';
import { noteSchema } from '@/domain/fields';
import type { EquipmentRead, OutOfServiceInput } from '@/generated/api';
import { useServerMutation } from '@/state/mutations';

export interface EquipmentDialogProps {
  equipment: EquipmentRead;
  onClose(): void;
}

export function TakeOutDialog({ equipment, onClose }: EquipmentDialogProps): ReactElement {
  const { t } = useTranslation();
  const { id, name } = equipment;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
  });
  const save = useServerMutation((body: OutOfServiceInput, api) =>
    api.post('/equipment/{equipment_id}/take-out-of-service', { path: { equipment_id: id }, body }),
  );
  useSaveEffect(save, t('equipment.service.takenOut', { name }), onClose);
  return (
    <Dialog
      isForm
      title={t('equipment.service.takeOut')}
      onClose={onClose}
      footer={
        <MainAction
          variant="danger"
          label={t('equipment.service.takeOut')}
          mutation={save}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      <Text>{t('equipment.service.takeOutMessage', { name })}</Text>
      <FormNoteField
        control={control}
        name="note"
        label={t('equipment.service.reason')}
        suggestions={Object.values(t('equipment.service.suggestions', { returnObjects: true }))}
      />
    </Dialog>
  );
}

export function ReturnToServiceDialog({ equipment, onClose }: EquipmentDialogProps): ReactElement {
  const { t } = useTranslation();
  const save = useServerMutation((_: void, api) =>
    api.post('/equipment/{equipment_id}/return-to-service', {
      path: { equipment_id: equipment.id },
    }),
  );
  useSaveEffect(save, t('common.saved'), onClose);
  return (
    <Dialog
      title={t('equipment.service.return')}
      onClose={onClose}
      footer={
        <MainAction label={t('equipment.service.return')} mutation={save} onPress={save.mutate} />
      }
    >
      <Text>{t('equipment.service.returnMessage', { note: equipment.outOfServiceNote })}</Text>
    </Dialog>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import {
  FormCheckboxField,
  FormChoiceField,
  FormDateField,
  FormTextField,
} from '@/components/forms/FormFields';
import { useSaveEffect } from '@/components/forms/useSaveEffect';
import { Card } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import type { EquipmentUpdate } from '@/generated/api';
import { useServerMutation } from '@/state/mutations';
import { useToday } from '@/state/time';
import { useCollection } from '@/state/workingSet';

import { EQUIPMENT_KINDS, KIND_APPEARANCES } from './kinds';
import { buildEquipmentSchema } from './schemas';

const DEFAULT_INTERVAL_DAYS = 90;

export function EquipmentFormScreen({ route }: ScreenProps<'EquipmentForm'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const machines = useCollection('equipment');
  // The version that the form was filled from, so that the server can refuse a stale edit.
  const [original] = useState(machines.get(route.params?.equipmentId ?? ''));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildEquipmentSchema(useToday())),
    defaultValues: {
      name: original?.name ?? '',
      kind: original?.kind ?? route.params?.kind ?? '',
      serial: original?.serial ?? '',
      maintIntervalDays: String(original?.maintIntervalDays ?? DEFAULT_INTERVAL_DAYS),
      lastMaintAt: original?.lastMaintAt ?? '',
      active: original?.active ?? true,
    },
  });
  const save = useServerMutation((values: Omit<EquipmentUpdate, 'version'>, api) =>
    original
      ? api.put('/equipment/{equipment_id}', {
          path: { equipment_id: original.id },
          body: { ...values, version: original.version },
        })
      : api.post('/equipment', { body: values }),
  );
  useSaveEffect(save, t('common.saved'), navigation.goBack);

  return (
    <Screen title={t(original ? 'equipment.edit' : 'equipment.add')} subtitle={original?.name}>
      <PageLayout
        isForm
        footer={
          <MainAction
            label={t(original ? 'common.save' : 'equipment.add')}
            mutation={save}
            onPress={handleSubmit((values) => save.mutate(values))}
          />
        }
      >
        <Card>
          <Stack>
            <FormChoiceField
              control={control}
              name="kind"
              label={t('equipment.form.kind')}
              options={EQUIPMENT_KINDS.map((kind) => ({
                value: kind,
                label: t(`equipment.kind.${kind}`),
                icon: KIND_APPEARANCES[kind].icon,
              }))}
            />
            <FormTextField
              control={control}
              name="name"
              label={t('equipment.form.name')}
              placeholder={t('equipment.form.namePlaceholder')}
            />
            <FormTextField
              control={control}
              name="serial"
              label={t('equipment.form.serial')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormTextField
              control={control}
              name="maintIntervalDays"
              label={t('equipment.form.interval')}
              unit={t('equipment.form.dayUnit')}
              inputMode="numeric"
            />
            <FormDateField
              control={control}
              name="lastMaintAt"
              label={t('equipment.form.lastMaintenance')}
              hint={t('equipment.form.lastMaintenanceHint')}
            />
            {original && (
              <FormCheckboxField
                control={control}
                name="active"
                label={t('equipment.form.active')}
                hint={t('equipment.form.activeHint')}
              />
            )}
          </Stack>
        </Card>
      </PageLayout>
      <DiscardGuard hasChanges={formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}

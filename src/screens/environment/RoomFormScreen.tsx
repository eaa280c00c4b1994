import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ChoiceField } from '@/components/controls/ChoiceField';
import { Icon } from '@/components/controls/Icon';
import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormCheckboxField, FormTextField } from '@/components/forms/FormFields';
import { useSaveEffect } from '@/components/forms/useSaveEffect';
import { Card, CardHeader } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import { LIMIT_NAMES, METRIC_UNITS, METRICS, ROOM_ZONES } from '@/domain/environment';
import type { RoomUpdate, RoomZone } from '@/generated/api';
import { ROOM_PRESETS } from '@/generated/rules';
import { useServerMutation } from '@/state/mutations';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { METRIC_ICONS } from './appearances';
import { buildThresholdFields, roomSchema, SIGNED_NUMBER_KEYBOARD } from './schemas';

const LIMIT_PAIRS = [LIMIT_NAMES.slice(0, 2), LIMIT_NAMES.slice(2)];

export function RoomFormScreen({ route }: ScreenProps<'RoomForm'>): ReactElement {
  const room = route.params?.room;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { control, handleSubmit, setValue, getValues, formState } = useForm({
    resolver: zodResolver(roomSchema),
    defaultValues: {
      name: room?.name ?? '',
      zone: room?.zone ?? '',
      active: room?.active ?? true,
      thresholds: buildThresholdFields(room?.thresholds ?? []),
    },
  });
  const { field: zoneField, fieldState: zoneState } = useController({ control, name: 'zone' });
  const zone = ROOM_ZONES.find((value) => value === zoneField.value);
  const save = useServerMutation((values: Omit<RoomUpdate, 'version'>, api) =>
    room
      ? api.put('/rooms/{room_id}', {
          path: { room_id: room.id },
          body: { ...values, version: room.version },
        })
      : api.post('/rooms', { body: values }),
  );
  useSaveEffect(save, t('common.saved'), navigation.goBack);

  function applyPreset(presetZone: RoomZone): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('thresholds', buildThresholdFields(ROOM_PRESETS[presetZone]), options);
  }

  /** The limits follow the zone until the user has set limits of their own. */
  function changeZone(newZone: RoomZone): void {
    const presetFields = buildThresholdFields(zone ? ROOM_PRESETS[zone] : []);
    if (JSON.stringify(getValues('thresholds')) === JSON.stringify(presetFields))
      applyPreset(newZone);
    zoneField.onChange(newZone);
  }

  return (
    <Screen
      title={t(room ? 'environment.room.edit' : 'environment.room.add')}
      subtitle={room?.name}
    >
      <PageLayout
        leadingSide={
          <Card>
            <FormTextField control={control} name="name" label={t('environment.room.name')} />
            <ChoiceField
              isVertical
              label={t('environment.room.zone')}
              options={ROOM_ZONES.map((value) => ({
                value,
                label: t(`environment.zone.${value}`),
              }))}
              value={zone ?? ''}
              error={zoneState.error?.message}
              onChange={changeZone}
            />
            {room && (
              <FormCheckboxField
                control={control}
                name="active"
                label={t('environment.room.active')}
                hint={t('environment.room.activeHint')}
              />
            )}
          </Card>
        }
        footer={
          <>
            {formState.isSubmitted && !formState.isValid && (
              <Text variant="small" color="danger" role="alert">
                {t('environment.room.hasErrors')}
              </Text>
            )}
            <MainAction
              label={t(room ? 'common.save' : 'environment.room.add')}
              mutation={save}
              onPress={handleSubmit((values) => save.mutate(values))}
            />
          </>
        }
      >
        <Card isFlush>
          <CardHeader
            title={t('environment.limits.title')}
            subtitle={t('environment.limits.hint')}
            action={
              zone && (
                <Button
                  variant="link"
                  label={t('environment.limits.preset')}
                  onPress={() => applyPreset(zone)}
                />
              )
            }
          />
          {METRICS.map((metric) => (
            <Stack
              key={metric}
              gap="sm"
              role="group"
              aria-label={t(`environment.metric.${metric}`)}
              style={[styles.metric, { borderColor: colors.divider }]}
            >
              <Row gap="sm">
                <Icon name={METRIC_ICONS[metric]} size={20} />
                <Text variant="bodyStrong">{t(`environment.metric.${metric}`)}</Text>
              </Row>
              <Row align="flex-start" isWrapping>
                {LIMIT_PAIRS.map((names) => (
                  <Row key={names[0]} align="flex-start" style={styles.pair}>
                    {names.map((name) => (
                      <FormTextField
                        key={name}
                        control={control}
                        name={`thresholds.${metric}.${name}`}
                        label={t(`environment.limits.${name}`)}
                        unit={METRIC_UNITS[metric]}
                        keyboardType={SIGNED_NUMBER_KEYBOARD}
                        style={styles.limit}
                      />
                    ))}
                  </Row>
                ))}
              </Row>
            </Stack>
          ))}
        </Card>
      </PageLayout>
      <DiscardGuard hasChanges={formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  metric: { padding: spacing.lg, borderTopWidth: 1 },
  pair: { flexGrow: 1, flexBasis: 240 },
  limit: { flex: 1 },
});

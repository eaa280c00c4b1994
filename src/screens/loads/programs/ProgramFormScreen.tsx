import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormCheckboxField, FormChoiceField, FormTextField } from '@/components/forms/FormFields';
import { Card } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import { useCollection } from '@/state/workingSet';

import { FieldErrorNotice } from '../FieldErrorNotice';
import { getParamUnit } from '../params';
import {
  isSteamMethod,
  PROGRAM_METHODS,
  type ProgramRequest,
  type ProgramValues,
} from './programForm';
import { useProgramForm } from './useProgramForm';

const WASH_LIMITS = [['minA0', 'a0']] as const;
const STEAM_LIMITS = [
  ['minTempC', 'tempC'],
  ['maxTempC', 'tempC'],
  ['minPressureKPa', 'pressureKPa'],
  ['maxPressureKPa', 'pressureKPa'],
  ['minHoldMin', 'holdMin'],
] as const;

export function ProgramFormScreen({ route }: ScreenProps<'ProgramForm'>): ReactElement {
  const { t } = useTranslation();
  const program = useCollection('programs').get(route.params?.programId ?? '');
  const { form, mutation, submit } = useProgramForm(program);
  const { control, formState } = form;
  return (
    <Screen
      title={program?.name ?? t('loads.programs.new')}
      subtitle={program ? t(`loads.method.${program.method}`) : t('loads.programs.title')}
    >
      <PageLayout
        isForm
        footer={
          <>
            <FieldErrorNotice errors={formState.errors} />
            <MainAction label={t('loads.programs.save')} mutation={mutation} onPress={submit} />
          </>
        }
      >
        <Card>
          <FormTextField control={control} name="name" label={t('loads.programs.name')} />
          {!program && (
            <FormChoiceField
              control={control}
              name="method"
              label={t('loads.programs.method')}
              hint={t('loads.programs.methodHint')}
              options={PROGRAM_METHODS.map((value) => ({
                value,
                label: t(`loads.method.${value}`),
              }))}
            />
          )}
          <FormTextField
            control={control}
            name="durationMin"
            label={t('loads.programs.duration')}
            hint={t('loads.programs.durationHint')}
            unit={t('loads.minuteUnit')}
            keyboardType="number-pad"
          />
          {program && (
            <FormCheckboxField
              control={control}
              name="active"
              label={t('loads.programs.active')}
              hint={t('loads.programs.activeHint')}
            />
          )}
        </Card>
        <LimitsCard control={control} />
      </PageLayout>
      <DiscardGuard hasChanges={formState.isDirty && !mutation.isSuccess} />
    </Screen>
  );
}

interface LimitsCardProps {
  control: Control<ProgramValues, unknown, ProgramRequest>;
}

function LimitsCard({ control }: LimitsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const method = useWatch({ control, name: 'method' });
  const isSteam = isSteamMethod(method);
  if (!isSteam && method !== 'machine_wash') return null;
  return (
    <Card>
      <Text variant="overline">{t('loads.programs.limits')}</Text>
      <Text variant="small">
        {t(isSteam ? 'loads.programs.steamLimitsHint' : 'loads.programs.washLimitsHint')}
      </Text>
      <Row align="flex-start" isWrapping>
        {(isSteam ? STEAM_LIMITS : WASH_LIMITS).map(([name, param]) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`loads.programs.limit.${name}`)}
            unit={getParamUnit(param)}
            keyboardType="decimal-pad"
            style={styles.half}
          />
        ))}
      </Row>
      {isSteam && (
        <FormCheckboxField
          control={control}
          name="requiresBiological"
          label={t('loads.programs.requiresBiological')}
          hint={t('loads.programs.requiresBiologicalHint')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '40%' } });

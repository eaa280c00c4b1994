import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/controls/Text';
import { FormCheckboxField, FormChoiceField, FormTextField } from '@/components/forms/FormFields';
import { Row, Stack } from '@/components/layout/Stack';
import { getParamUnit } from '@/domain/loadParams';
import type { ProgramRead } from '@/generated/api';

import {
  getProgramValues,
  isSteamMethod,
  PROGRAM_METHODS,
  type ProgramRequest,
  programSchema,
  type ProgramValues,
} from './programForm';
import { EditorFrame } from '../records/RecordBrowser';
import { useRecordForm } from '../records/useRecordForm';
import type { RecordSelection } from '../records/useRecordSelection';

const WASH_LIMITS = [['minA0', 'a0']] as const;
const STEAM_LIMITS = [
  ['minTempC', 'tempC'],
  ['maxTempC', 'tempC'],
  ['minPressureKPa', 'pressureKPa'],
  ['maxPressureKPa', 'pressureKPa'],
  ['minHoldMin', 'holdMin'],
] as const;

interface ProgramEditorProps {
  program: ProgramRead | undefined;
  selection: RecordSelection;
}

export function ProgramEditor({ program, selection }: ProgramEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, saving } = useRecordForm({
    schema: programSchema,
    storedValues: getProgramValues(program),
    storedVersion: program?.version,
    save: (values, version, api) =>
      program
        ? api.put('/programs/{program_id}', {
            path: { program_id: program.id },
            body: { ...values, version },
          })
        : api.post('/programs', { body: values }),
    onSaved: selection.confirmSave,
  });
  const { control } = form;
  return (
    <EditorFrame
      title={program ? t(`loads.method.${program.method}`) : t('loads.programs.new')}
      saveLabel={t('loads.programs.save')}
      selection={selection}
      saving={saving}
    >
      <FormTextField control={control} name="name" label={t('admin.field.name')} />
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
      <LimitFields control={control} />
      {program && (
        <FormCheckboxField
          control={control}
          name="active"
          label={t('admin.field.active')}
          hint={t('loads.programs.activeHint')}
        />
      )}
    </EditorFrame>
  );
}

interface LimitFieldsProps {
  control: Control<ProgramValues, unknown, ProgramRequest>;
}

function LimitFields({ control }: LimitFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const method = useWatch({ control, name: 'method' });
  const isSteam = isSteamMethod(method);
  if (!isSteam && method !== 'machine_wash') return null;
  return (
    <Stack gap="md">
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
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '40%' } });

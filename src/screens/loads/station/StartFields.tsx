import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckboxField } from '@/components/controls/CheckboxField';
import { SelectField } from '@/components/controls/SelectField';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import {
  FormCheckboxField,
  FormChoiceField,
  FormNoteField,
  FormTextField,
} from '@/components/forms/FormFields';
import { listResultOptions } from '@/components/forms/options';
import { Row, Stack } from '@/components/layout/Stack';
import { BIOLOGICAL_TEST_INTERVAL_DAYS, needsBiologicalTest } from '@/domain/equipment';
import { formatLimits, getParamUnit, STEAM_PARAMS } from '@/domain/loadParams';
import { containsImplant } from '@/domain/loads';
import type { PackRead } from '@/generated/api';
import { useCollection } from '@/state/workingSet';

import { DateTimeFields } from '../DateTimeFields';
import type { StartForm } from './useStartForm';

interface FieldsProps {
  startForm: StartForm;
}

export function ProgramField({ startForm }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const label = t('loads.program');
  return (
    <Stack gap="sm">
      <Text variant="overline">{label}</Text>
      <SelectField
        isLabelHidden
        label={label}
        options={startForm.programs.map((program) => ({
          value: program.id,
          label: program.name,
          description: formatLimits(program),
        }))}
        value={startForm.program?.id ?? ''}
        onChange={startForm.selectProgram}
        hint={startForm.programs.length === 0 ? t('loads.station.noPrograms') : undefined}
        error={startForm.form.formState.errors.programId?.message}
      />
    </Stack>
  );
}

export function CycleFields({ startForm }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = startForm.form;
  if (!startForm.needsMachine) return <Banner tone="blue" message={t('loads.station.manual')} />;
  return (
    <Row align="flex-start" isWrapping>
      <FormTextField
        control={control}
        name="cycleNo"
        label={t('loads.cycleNumber')}
        keyboardType="number-pad"
        style={styles.half}
      />
      {startForm.kind === 'sterilize' &&
        STEAM_PARAMS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`loads.param.${name}`)}
            unit={getParamUnit(name)}
            keyboardType="decimal-pad"
            style={styles.half}
          />
        ))}
    </Row>
  );
}

export function VacuumTestField({ startForm }: FieldsProps): ReactElement | null {
  const { t } = useTranslation();
  if (!startForm.needsVacuumTest) return null;
  return (
    <FormChoiceField
      control={startForm.form.control}
      name="vacuumResult"
      label={t(startForm.values.isLate ? 'loads.late.vacuumTest' : 'loads.station.vacuumTest')}
      hint={t('loads.station.vacuumTestHint')}
      options={listResultOptions()}
    />
  );
}

export function BiologicalNotice({
  startForm: { kind, program, machine, now },
  packs,
}: FieldsProps & { packs: readonly PackRead[] }): ReactElement | null {
  const { t } = useTranslation();
  const templates = useCollection('templates');

  function findMessage(): string | null {
    if (containsImplant(packs, templates)) return t('loads.station.implantNotice');
    if (program?.requiresBiological) return t('loads.station.programNotice');
    if (!machine || !needsBiologicalTest(machine, now)) return null;
    return t('loads.station.weeklyNotice', { days: BIOLOGICAL_TEST_INTERVAL_DAYS });
  }

  const message = kind === 'sterilize' && findMessage();
  return message ? <Banner tone="amber" icon="flask-outline" message={message} /> : null;
}

export function LateStartFields({ startForm }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = startForm.form;
  const { isLate } = startForm.values;
  return (
    <Stack gap="md">
      <CheckboxField label={t('loads.late.start')} value={isLate} onChange={startForm.setIsLate} />
      {isLate && (
        <>
          <DateTimeFields
            control={control}
            date={{ name: 'startDate', label: t('loads.late.startDate') }}
            time={{ name: 'startTime', label: t('loads.late.startTime') }}
          />
          {startForm.hasEnded && (
            <DateTimeFields
              control={control}
              date={{ name: 'endDate', label: t('loads.late.endDate') }}
              time={{ name: 'endTime', label: t('loads.late.endTime') }}
            />
          )}
          <FormCheckboxField
            control={control}
            name="isStillRunning"
            label={t('loads.late.stillRunning')}
          />
          <FormNoteField
            control={control}
            name="lateReason"
            label={t('loads.late.reason')}
            suggestions={[t('loads.late.network'), t('loads.late.tablet')]}
          />
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '40%' } });

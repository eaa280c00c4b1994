import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/controls/ChoiceField';
import { Banner } from '@/components/feedback/Banner';
import { QueryPlaceholder } from '@/components/feedback/QueryState';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormChoiceField, FormSelectField } from '@/components/forms/FormFields';
import { Card } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { BIOLOGICAL_TEST_INTERVAL_DAYS, needsBiologicalTest } from '@/domain/equipment';
import { joinDetails } from '@/domain/formatter';
import type { EquipmentRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useMachines, useRecentLoads } from '@/state/loads';
import { useCurrentTime } from '@/state/time';
import { useCollection } from '@/state/workingSet';

import { DateTimeFields } from '../DateTimeFields';
import { TestAction, TestResultFields } from './TestFields';
import { TEST_TIMINGS } from './testForm';
import { TestHistoryCard } from './TestHistoryCard';
import { type MachineTest, useMachineTest } from './useMachineTest';

const TEST_KINDS = ['vacuum', 'biological'] as const;

export function MachineTestScreen({ route }: ScreenProps<'MachineTest'>): ReactElement {
  const { t } = useTranslation();
  const { equipmentId, loadId } = route.params;
  const test = useMachineTest({
    equipmentId,
    ...(loadId && { kind: 'biological', timing: 'load', loadId }),
  });
  const { form, values } = test;
  const machines = useMachines('sterilize');
  const machine = useCollection('equipment').get(values.equipmentId);
  return (
    <Screen title={t('loads.test.title')} subtitle={machine?.name}>
      <PageLayout
        side={<TestHistoryCard equipmentId={values.equipmentId} />}
        footer={<TestAction test={test} />}
      >
        {machine && <MachineNotice machine={machine} />}
        <Card>
          {machines.length > 1 && (
            <ChoiceField
              label={t('loads.sterilize.machine')}
              options={machines.map(({ id, name }) => ({ value: id, label: name }))}
              value={values.equipmentId}
              onChange={(id) => form.reset({ ...values, equipmentId: id, loadId: '', result: '' })}
            />
          )}
          <ChoiceField
            label={t('loads.test.kindLabel')}
            options={TEST_KINDS.map((kind) => ({
              value: kind,
              label: t(`loads.test.kind.${kind}`),
            }))}
            value={values.kind}
            onChange={(kind) => form.reset({ ...values, kind, result: '' })}
          />
          {values.kind === 'biological' && <TimingFields test={test} />}
          <TestResultFields test={test} />
        </Card>
      </PageLayout>
      <DiscardGuard hasChanges={values.result !== '' && !test.unconfirmedFailure} />
    </Screen>
  );
}

function MachineNotice({ machine }: { machine: EquipmentRead }): ReactElement | null {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const count = machine.biologicalPassesNeeded;
  if (count > 0) {
    const message = t('loads.test.passesNeeded', { count });
    return <Banner tone="red" title={t('loads.test.outOfService')} message={message} />;
  }
  if (!needsBiologicalTest(machine, now)) return null;
  const message = t('loads.test.biologicalDue', { days: BIOLOGICAL_TEST_INTERVAL_DAYS });
  return <Banner tone="amber" icon="flask-outline" message={message} />;
}

function TimingFields({ test }: { test: MachineTest }): ReactElement {
  const { t } = useTranslation();
  const { control } = test.form;
  return (
    <>
      <FormChoiceField
        control={control}
        name="timing"
        label={t('loads.test.timingLabel')}
        options={TEST_TIMINGS.map((value) => ({ value, label: t(`loads.test.timing.${value}`) }))}
      />
      {test.values.timing === 'load' && <LoadField test={test} />}
      {test.values.timing === 'earlier' && (
        <DateTimeFields
          control={control}
          date={{ name: 'date', label: t('loads.test.date') }}
          time={{ name: 'time', label: t('loads.test.time') }}
        />
      )}
    </>
  );
}

function LoadField({ test: { form, values } }: { test: MachineTest }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const loads = useRecentLoads(values.equipmentId);
  if (!loads.data) return <QueryPlaceholder query={loads} />;
  return (
    <FormSelectField
      control={form.control}
      name="loadId"
      label={t('loads.finish.load')}
      hint={loads.data.length === 0 ? t('loads.machine.noLoads') : undefined}
      options={loads.data.map((load) => ({
        value: load.id,
        label: joinDetails(
          t('loads.cycle', { number: load.cycleNo }),
          formatter.formatDateTime(load.startedAt),
        ),
        description: joinDetails(load.program, t('common.packCount', { count: load.packCount })),
      }))}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FormDateField, FormSelectField, FormTextField } from '@/components/forms/FormFields';
import { Card } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { describeError } from '@/lib/api/errors';
import { useFormatter } from '@/state/formatter';
import { useLoadName, useRecentLoads } from '@/state/loads';
import { useCollection } from '@/state/workingSet';

import { ConfirmAction } from './ConfirmAction';
import { ScopeCard } from './ScopeCard';
import { useBiologicalRecall, WITHOUT_LOAD } from './useBiologicalRecall';

export function BiologicalRecall(props: { equipmentId: string; loadId?: string }): ReactElement {
  const { equipmentId, loadId } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = useCollection('equipment').get(equipmentId)?.name ?? '';
  const loadsQuery = useRecentLoads(equipmentId);
  const getLoadName = useLoadName();
  const { control, isWithoutLoad, isInFuture, failedTest, scopeQuery, recall, confirmRecall } =
    useBiologicalRecall(equipmentId, loadId);
  const scope = scopeQuery.data;
  const count = scope?.loads.length;
  const testOptions = [
    { value: WITHOUT_LOAD, label: t('recall.biological.withoutLoad') },
    ...(loadsQuery.data ?? []).map((load) => ({
      value: load.id,
      label: getLoadName(load),
      description: formatter.formatDateTime(load.startedAt),
    })),
  ];
  return (
    <Screen title={t('recall.biological.title')} subtitle={name}>
      <PageLayout
        leadingSide={
          <Card>
            <FormSelectField
              control={control}
              name="test"
              label={t('recall.biological.test')}
              hint={loadsQuery.error ? describeError(loadsQuery.error) : undefined}
              options={testOptions}
            />
            {isWithoutLoad && (
              <Row gap="sm" align="flex-start">
                <FormDateField
                  control={control}
                  name="date"
                  label={t('recall.biological.date')}
                  error={isInFuture ? t('validation.futureDate') : undefined}
                  style={styles.date}
                />
                <FormDateField
                  control={control}
                  name="time"
                  mode="time"
                  label={t('recall.biological.time')}
                  style={styles.time}
                />
              </Row>
            )}
            <FormTextField
              control={control}
              name="lot"
              label={t('recall.biological.lot')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormTextField control={control} name="note" label={t('common.note')} multiline />
          </Card>
        }
        footer={
          <ConfirmAction
            control={control}
            label={
              count
                ? t('recall.biological.confirm', { count })
                : t('recall.biological.confirmEmpty')
            }
            isDisabled={!scope}
            mutation={recall}
            onPress={confirmRecall}
          />
        }
      >
        {failedTest ? (
          <ScopeCard query={scopeQuery}>
            <Banner tone="amber" message={t('recall.biological.outOfService', { name })} />
            {scope && (
              <Banner
                tone="blue"
                icon="history"
                message={
                  scope.lastPassingTestAt
                    ? t('recall.biological.since', {
                        time: formatter.formatDateTime(scope.lastPassingTestAt),
                      })
                    : t('recall.biological.sinceStart')
                }
              />
            )}
          </ScopeCard>
        ) : (
          <Card>
            <EmptyState
              icon="test-tube"
              title={t('recall.biological.chooseFirst')}
              message={t('recall.biological.chooseFirstHint')}
            />
          </Card>
        )}
      </PageLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ date: { flex: 3 }, time: { flex: 2 } });

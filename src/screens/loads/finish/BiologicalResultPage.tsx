import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Card } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import type { LoadRead } from '@/generated/api';
import { useLoadedPacks } from '@/state/loads';

import { LoadPacksCard, LoadSummaryCard } from './LoadCards';
import { TestAction, TestResultFields } from '../machineTest/TestFields';
import { useMachineTest } from '../machineTest/useMachineTest';

/** The last step of a released load that waits for its biological indicator. */
export function BiologicalResultPage({ load }: { load: LoadRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const packs = useLoadedPacks(load);
  const test = useMachineTest(
    { equipmentId: load.equipmentId ?? '', kind: 'biological', timing: 'load', loadId: load.id },
    () => navigation.dispatch(StackActions.replace('LoadDetail', { loadId: load.id })),
  );
  const isSaving = useIsMutating() > 0;
  const count = packs.filter((pack) => pack.status === 'packed').length;
  return (
    <PageLayout
      leadingSide={<LoadSummaryCard load={load} />}
      side={<LoadPacksCard packs={packs} />}
      footer={<TestAction test={test} passLabel={t('loads.sterilize.pass', { count })} />}
    >
      <Banner
        tone="amber"
        icon="timer-sand"
        title={t('loads.finish.heldTitle')}
        message={t('loads.finish.heldMessage')}
      />
      <Card>
        <Text variant="overline">{t('loads.indicator.biologicalResult')}</Text>
        <TestResultFields test={test} />
      </Card>
      <DiscardGuard hasChanges={test.values.result !== '' && !isSaving} />
    </PageLayout>
  );
}

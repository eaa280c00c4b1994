import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { Card, CardHeader } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { IndicatorChip } from '@/components/loads/LoadChips';
import { joinDetails } from '@/domain/formatter';
import type { MachineTestRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useMachineTests } from '@/state/loads';
import { useStaffName } from '@/state/workingSet';

export function TestHistoryCard({ equipmentId }: { equipmentId: string }): ReactElement {
  const { t } = useTranslation();
  const tests = useMachineTests(equipmentId);
  return (
    <>
      <CachedNotice query={tests} />
      <Card isFlush>
        <CardHeader title={t('loads.test.history')} />
        {tests.data?.map((test) => <TestRow key={test.id} test={test} />) ?? (
          <QueryPlaceholder query={tests} />
        )}
        {tests.data?.length === 0 && (
          <EmptyState
            icon="flask-outline"
            title={t('loads.test.none')}
            message={t('loads.test.noneHint')}
          />
        )}
        {tests.hasMore && (
          <Button variant="link" label={t('loads.test.showOlder')} onPress={tests.loadMore} />
        )}
      </Card>
    </>
  );
}

function TestRow({ test }: { test: MachineTestRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getStaffName = useStaffName();
  const { loadId } = test;
  return (
    <ListRow
      title={t(`loads.test.kind.${test.kind}`)}
      subtitle={joinDetails(
        formatter.formatDateTime(test.testedAt),
        getStaffName(test.userId),
        test.lot,
        test.note,
      )}
      trailing={<IndicatorChip isPass={test.isPass} />}
      onPress={loadId ? () => navigation.navigate('LoadDetail', { loadId }) : undefined}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Card, CardHeader, DetailRow } from '@/components/layout/Card';
import { Stack } from '@/components/layout/Stack';
import { LoadStatusChip } from '@/components/loads/LoadChips';
import { canRecallPack } from '@/domain/issues';
import { formatLoadName, formatLoadParams, getLoadStatus } from '@/domain/loadText';
import type { PackTrace, TracedLoad, TracedPack } from '@/generated/api';
import { EVENT_PERMISSIONS } from '@/generated/rules';
import { usePermission } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';

import { IndicatorRows } from '../IndicatorRows';
import { IssueRows } from '../IssueRows';
import { buildFacts } from '../loadFacts';
import { listLoadsByRelevance, listPackFacts } from '../packFacts';
import { FactRows } from '../rows';
import { useTraceLinks } from '../useTraceLinks';

export function PackSideCards({ trace }: { trace: PackTrace }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [load] = listLoadsByRelevance(trace);
  return (
    <>
      {trace.issues.length > 0 && (
        <Card isFlush>
          <CardHeader title={t('trace.pack.issues')} />
          <IssueRows issues={trace.issues} />
        </Card>
      )}
      {load && <LoadCard load={load} />}
      {trace.pack && (
        <>
          <Card>
            <Text variant="heading" role="heading">
              {t('trace.pack.details')}
            </Text>
            <Stack gap="sm">
              <FactRows facts={listPackFacts(trace, formatter)} />
            </Stack>
          </Card>
          <PackActions pack={trace.pack} />
        </>
      )}
    </>
  );
}

function LoadCard({ load }: { load: TracedLoad }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openLoad } = useTraceLinks();
  const count = load.packCount - 1;
  const facts = buildFacts([
    [t('trace.load.program'), load.program],
    [t('trace.load.reached'), formatLoadParams(load.reachedParams, formatter)],
  ]);
  return (
    <Card>
      <Text variant="heading" role="heading">
        {formatLoadName(load)}
      </Text>
      <Stack gap="sm">
        <FactRows facts={facts} />
        <IndicatorRows load={load} />
        {getLoadStatus(load) !== 'pass' && (
          <DetailRow label={t('trace.load.result')}>
            <LoadStatusChip load={load} />
          </DetailRow>
        )}
      </Stack>
      <Button
        label={count > 0 ? t('trace.pack.otherPacks', { count }) : t('trace.pack.openLoad')}
        onPress={() => openLoad(load.id)}
      />
    </Card>
  );
}

function PackActions({ pack }: { pack: TracedPack }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: packId, barcode } = pack;
  const canRecall = usePermission(...EVENT_PERMISSIONS.recalled) && canRecallPack(pack);
  return (
    <Stack gap="sm">
      <Button
        icon="flag-outline"
        label={t('trace.pack.reportIssue')}
        onPress={() => navigation.navigate('ReportIssue', { packId, barcode })}
      />
      {canRecall && (
        <Button
          icon="alert-outline"
          label={t('trace.pack.recall')}
          onPress={() => navigation.navigate('Recall', { barcode })}
        />
      )}
    </Stack>
  );
}

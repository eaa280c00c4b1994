import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/controls/Icon';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { Card, CardHeader } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { PackRow, PackStatusChip } from '@/components/packs/PackRow';
import { ScanField } from '@/components/scanning/ScanField';
import { useScanFeedback } from '@/components/scanning/useScanFeedback';
import { findBarcodeProblem, normalizeBarcode } from '@/domain/barcodes';
import { usePermission } from '@/security/useSession';
import { useLatestLoads, useRecentTraces } from '@/state/traces';
import { usePacks } from '@/state/workingSet';

import { getPackName } from './packFacts';
import { PatientSearchCard, usePatientSearchForm } from './patient/PatientSearchCard';
import { LoadRow } from './rows';
import { useTraceLinks } from './useTraceLinks';

const LATEST_LOAD_COUNT = 5;

export function TraceScreen(): ReactElement {
  const { t } = useTranslation();
  const canTracePatients = usePermission('trace_patient');
  const patientSearchForm = usePatientSearchForm();
  const scanner = useScanFeedback();
  const { openPack } = useTraceLinks();

  function traceCode(code: string): void {
    const barcode = normalizeBarcode(code);
    const problem = findBarcodeProblem(barcode);
    if (problem) {
      const { message } = scanner.describeRefusal({ problem, barcode, pack: null });
      return scanner.showFeedback('refused', { title: t('trace.search.noRecords'), message });
    }
    scanner.showFeedback('accepted');
    openPack(barcode);
  }

  return (
    <Screen
      title={t('terms.section.Trace')}
      subtitle={t(`trace.search.${canTracePatients ? 'subtitle' : 'subtitleWithoutPatients'}`)}
    >
      <PageLayout
        top={
          <ScanField
            placeholder={t('trace.search.prompt')}
            onScan={traceCode}
            feedback={scanner.feedback}
          />
        }
        leadingSide={canTracePatients && <PatientSearchCard form={patientSearchForm} />}
        side={<HistoryLinks />}
      >
        <RecentTraces />
        <LatestLoads />
      </PageLayout>
    </Screen>
  );
}

function RecentTraces(): ReactElement {
  const { t } = useTranslation();
  const traces = useRecentTraces();
  const { byBarcode } = usePacks();
  const { openPack } = useTraceLinks();
  if (traces.length === 0) {
    return (
      <Card isFlush>
        <EmptyState
          icon="timeline-text-outline"
          title={t('trace.search.recentEmpty')}
          message={t('trace.search.recentEmptyHint')}
        />
      </Card>
    );
  }
  return (
    <Card isFlush>
      <CardHeader title={t('trace.search.recent')} />
      {traces.map((trace) => {
        const status = (byBarcode.get(trace.barcode) ?? trace.pack)?.status;
        return (
          <PackRow
            key={trace.barcode}
            pack={{ name: getPackName(trace), barcode: trace.barcode }}
            trailing={status && <PackStatusChip status={status} />}
            onPress={() => openPack(trace.barcode)}
          />
        );
      })}
    </Card>
  );
}

function LatestLoads(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLatestLoads(LATEST_LOAD_COUNT);
  if (query.data?.items.length === 0) return null;
  return (
    <>
      <CachedNotice query={query} />
      <Card isFlush>
        <CardHeader
          title={t('trace.search.latestLoads')}
          action={
            <Button
              variant="link"
              label={t('trace.search.seeAll')}
              onPress={() => navigation.navigate('History')}
            />
          }
        />
        {query.data?.items.map((load) => <LoadRow key={load.id} load={load} />) ?? (
          <QueryPlaceholder query={query} />
        )}
      </Card>
    </>
  );
}

function HistoryLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <CardHeader title={t('trace.history.title')} />
      <ListRow
        leading={<IconTile icon="clipboard-text-clock-outline" tone="indigo" size={40} />}
        title={t('trace.search.loadHistory')}
        subtitle={t('trace.search.loadHistoryHint')}
        hasChevron
        onPress={() => navigation.navigate('History', { tab: 'loads' })}
      />
      <ListRow
        leading={<IconTile icon="package-variant-closed" tone="indigo" size={40} />}
        title={t('trace.search.packHistory')}
        subtitle={t('trace.search.packHistoryHint')}
        hasChevron
        onPress={() => navigation.navigate('History', { tab: 'packs' })}
      />
    </Card>
  );
}

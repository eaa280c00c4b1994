import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { formatBarcode } from '@/domain/barcodes';
import { joinDetails } from '@/domain/formatter';
import { toAppError } from '@/lib/api/errors';
import { usePackTrace } from '@/state/traces';
import { usePacks } from '@/state/workingSet';
import { PACK_STATUS_APPEARANCES } from '@/theme/icons';

import { HistoryCard } from './HistoryCard';
import { PackSideCards } from './PackSideCards';
import { VerdictCard } from './VerdictCard';
import { usePackHistoryExport } from '../reports/useExports';

export function PackTraceScreen({ route }: ScreenProps<'PackTrace'>): ReactElement {
  const { barcode } = route.params;
  const { t } = useTranslation();
  const query = usePackTrace(barcode);
  const pdfExport = usePackHistoryExport(barcode);
  const trace = query.data;
  const isUnknown = query.error !== null && toAppError(query.error).status === 404;

  // The device may know of a recall or an unsent event that the trace does not have yet.
  const localPack = usePacks().byBarcode.get(barcode);
  const isUnsafe = localPack && PACK_STATUS_APPEARANCES[localPack.status].tone === 'red';
  const mayWarn = isUnsafe || !query.isFetching || query.error !== null;
  const localStatus = localPack && localPack.status !== trace?.pack?.status && mayWarn && (
    <Banner
      {...PACK_STATUS_APPEARANCES[localPack.status]}
      title={t('trace.pack.localStatus', { status: t(`terms.packStatus.${localPack.status}`) })}
      message={joinDetails(localPack.name, t('trace.pack.localStatusHint'))}
    />
  );

  return (
    <Screen
      title={t('trace.pack.title')}
      subtitle={t('trace.pack.subtitle')}
      actions={
        trace && (
          <HeaderAction
            icon="file-pdf-box"
            label={t('common.exportPdf')}
            isBusy={pdfExport.isPending}
            onPress={pdfExport.mutate}
          />
        )
      }
    >
      {trace ? (
        <PageLayout
          leadingSide={
            <>
              <CachedNotice query={query} />
              {localStatus}
              <VerdictCard trace={trace} />
            </>
          }
          side={<PackSideCards trace={trace} />}
        >
          <HistoryCard trace={trace} />
        </PageLayout>
      ) : (
        <PageLayout>
          {localStatus}
          <Card isFlush style={{ flexGrow: 1 }}>
            {isUnknown ? (
              <EmptyState
                icon="barcode-off"
                title={t('trace.search.noRecords')}
                message={t('trace.search.noRecordsHint', { barcode: formatBarcode(barcode) })}
              />
            ) : (
              <QueryPlaceholder query={query} />
            )}
          </Card>
        </PageLayout>
      )}
    </Screen>
  );
}

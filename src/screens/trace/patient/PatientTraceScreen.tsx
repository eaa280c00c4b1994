import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { usePagePadding } from '@/components/layout/panes';
import { Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import { joinDetails } from '@/domain/formatter';
import type { TracedLoad } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import type { PagedQuery } from '@/state/pagedQuery';
import { type PatientUse, usePatientUses } from '@/state/traces';
import { spacing } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

import { OtherPacksDialog, OtherPacksPane } from './OtherPacks';
import { UseCard } from './UseCard';
import { formatDateRange } from '../dateRange';
import { listLoadsByRelevance } from '../packFacts';
import { listOtherPacks, summarizeResult } from '../patientFacts';
import { usePatientReportExport } from '../reports/useExports';

interface Selection {
  item: PatientUse;
  load: TracedLoad;
}

interface ResultProps {
  query: PagedQuery<PatientUse>;
  isOnePatient: boolean;
}

export function PatientTraceScreen({ route }: ScreenProps<'PatientTrace'>): ReactElement {
  const filters = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = formatDateRange(filters, useFormatter());
  const query = usePatientUses(filters);
  const title = filters.ref
    ? t('trace.entry.patient', { ref: filters.ref })
    : t('trace.patient.rangeTitle');
  const pdfExport = usePatientReportExport(filters, joinDetails(title, dates));
  const hasResults = Boolean(query.data?.length);
  return (
    <Screen
      title={title}
      subtitle={joinDetails(t('terms.section.Trace'), dates)}
      actions={
        hasResults && (
          <HeaderAction
            icon="file-pdf-box"
            label={t('common.exportPdf')}
            isBusy={pdfExport.isPending}
            onPress={pdfExport.mutate}
          />
        )
      }
    >
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && !hasResults && (
        <EmptyState
          icon="account-search-outline"
          title={t('trace.patient.empty')}
          message={t('trace.patient.emptyHint')}
          action={{ label: t('trace.patient.newSearch'), onPress: navigation.goBack }}
        />
      )}
      {hasResults && <Results query={query} isOnePatient={Boolean(filters.ref)} />}
    </Screen>
  );
}

function findFirstLoad(items: PatientUse[]): Selection | undefined {
  return items.flatMap((item) =>
    listLoadsByRelevance(item.trace).map((load) => ({ item, load })),
  )[0];
}

function Results({ query, isOnePatient }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const pagePadding = usePagePadding();
  const items = query.data ?? [];
  const [chosenSelection, setChosenSelection] = useState<Selection>();
  const selection = chosenSelection ?? (isWide ? findFirstLoad(items) : undefined);
  const otherPacks = selection ? listOtherPacks(selection.item, selection.load.id) : [];
  return (
    <Row gap="lg" align="stretch" isFlexible style={isWide && pagePadding}>
      <Stack isFlexible>
        <FlashList
          data={items}
          keyExtractor={(item) => item.use.id}
          contentContainerStyle={isWide ? undefined : pagePadding}
          onEndReached={query.loadMore}
          ListHeaderComponent={<Summary query={query} items={items} isOnePatient={isOnePatient} />}
          renderItem={({ item }) => (
            <View style={styles.card}>
              <UseCard
                item={item}
                showsPatient={!isOnePatient}
                selectedLoadId={
                  selection?.item.use.id === item.use.id ? selection.load.id : undefined
                }
                onSelectLoad={(load) => setChosenSelection({ item, load })}
              />
            </View>
          )}
          ListFooterComponent={
            <Stack gap="md" style={styles.card}>
              {query.hasMore &&
                (query.error ? <QueryPlaceholder query={query} /> : <Skeleton rowCount={2} />)}
              <Text variant="small" align="center">
                {t('trace.patient.audited')}
              </Text>
            </Stack>
          }
        />
      </Stack>
      {selection && isWide && <OtherPacksPane load={selection.load} packs={otherPacks} />}
      {selection && !isWide && isFocused && (
        <OtherPacksDialog
          load={selection.load}
          packs={otherPacks}
          onClose={() => setChosenSelection(undefined)}
        />
      )}
    </Row>
  );
}

function Summary({
  query,
  items,
  isOnePatient,
}: ResultProps & { items: PatientUse[] }): ReactElement {
  const { t } = useTranslation();
  const { tone, title, lines } = summarizeResult(items);
  const departments = [...new Set(items.flatMap(({ use }) => use.deptName ?? []))];
  return (
    <Stack gap="md">
      <CachedNotice query={query} />
      {(tone === 'red' || !query.hasMore) && (
        <Banner tone={tone} title={title} message={lines.join('\n')} />
      )}
      {query.hasMore && (
        <Banner
          tone="blue"
          title={t('trace.patient.partial', { count: items.length })}
          message={t('trace.patient.partialHint')}
        />
      )}
      {isOnePatient && departments.length > 1 && (
        <Banner
          tone="blue"
          title={t('trace.patient.severalDepartments')}
          message={t('trace.patient.severalDepartmentsHint', {
            departments: joinDetails(...departments),
          })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.md } });

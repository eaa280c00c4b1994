import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import type { CostReport } from '@/generated/api';
import { useCostReport, useCurrentMonth } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { sizes } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

import { AddCostButton, AddCostDialog } from '../entries/AddCost';
import { ExportActions } from '../ExportActions';
import { MonthStepper } from '../MonthStepper';
import { CategoriesCard } from './CategoriesCard';
import { DepartmentsCard } from './DepartmentsCard';
import { countZeroRates, listDepartments } from './figures';
import { KeyFigures } from './KeyFigures';
import { buildReportDocument } from './reportDocument';
import { TrendCard } from './TrendCard';

/** Below this window width, the department table needs the whole page. */
const MIN_TWO_COLUMN_WIDTH = 1200;
/** A table with this many departments leaves room for the chart beside it. */
const LONG_TABLE_ROW_COUNT = 7;

export function CostsScreen({ route }: ScreenProps<'Costs'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isWide = useIsWide();
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const [isAdding, setIsAdding] = useState(false);
  const query = useCostReport(month);
  const report = query.data;
  const stepper = <MonthStepper month={month} onChange={setMonth} />;
  const addButton = <AddCostButton onPress={() => setIsAdding(true)} />;
  const exportActions = (
    <ExportActions
      buildDocument={report && (() => buildReportDocument(report, formatter))}
      spreadsheetPath="/costs/spreadsheet"
      month={month}
    />
  );
  const toolbar = (
    <Row isWrapping style={styles.toolbar}>
      {stepper}
      <Row>
        {exportActions}
        {addButton}
      </Row>
    </Row>
  );
  return (
    <Screen
      title={t('terms.section.Costs')}
      subtitle={isWide ? t('costs.subtitle') : undefined}
      actions={
        <>
          <HeaderAction
            icon="tag-outline"
            label={t('costs.rates.title')}
            onPress={() => navigation.navigate('Rates')}
          />
          {!isWide && exportActions}
        </>
      }
    >
      <PageLayout top={isWide ? toolbar : stepper} footer={!isWide && addButton}>
        <CachedNotice query={query} />
        {report ? <ReportCards report={report} /> : <QueryPlaceholder query={query} />}
      </PageLayout>
      {isAdding && (
        <AddCostDialog month={month} onSaved={setMonth} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}

function ReportCards({ report }: { report: CostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const zeroRateCount = countZeroRates(report);
  const departmentsCard = <DepartmentsCard report={report} />;
  const categoriesCard = <CategoriesCard report={report} />;
  const trendCard = <TrendCard trend={report.trend} />;
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const isTrendBeside = hasTwoColumns && listDepartments(report).length >= LONG_TABLE_ROW_COUNT;
  return (
    <>
      <KeyFigures report={report} />
      {zeroRateCount > 0 && (
        <Banner
          tone="amber"
          title={t('costs.zeroRate', { count: zeroRateCount })}
          message={t('costs.zeroRateHint')}
          action={{ label: t('costs.setRates'), onPress: () => navigation.navigate('Rates') }}
        />
      )}
      {hasTwoColumns ? (
        <Row gap="lg" align="stretch">
          <Stack isFlexible>{departmentsCard}</Stack>
          <Stack style={styles.sideColumn}>
            {categoriesCard}
            {isTrendBeside && trendCard}
          </Stack>
        </Row>
      ) : (
        <>
          {departmentsCard}
          {categoriesCard}
        </>
      )}
      {!isTrendBeside && trendCard}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
  sideColumn: { width: sizes.sidePane },
});

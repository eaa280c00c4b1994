import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import type { CostReport } from '@/generated/api';
import { useCostReport, useCurrentMonth } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { sizes } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

import { AddCostButton } from '../entries/AddCostButton';
import { ExportActions } from '../ExportActions';
import { MonthStepper } from '../MonthStepper';
import { CategoriesCard } from './CategoriesCard';
import { DepartmentsCard } from './DepartmentsCard';
import { countZeroRates } from './figures';
import { KeyFigures } from './KeyFigures';
import { buildReportDocument } from './reportDocument';
import { TrendCard } from './TrendCard';

/** Below this window width, the department table needs the whole page. */
const MIN_TWO_COLUMN_WIDTH = 1200;

export function CostsScreen({ route }: ScreenProps<'Costs'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isWide = useIsWide();
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const query = useCostReport(month);
  const report = query.data;
  const stepper = <MonthStepper month={month} onChange={setMonth} />;
  const addButton = <AddCostButton month={month} onSaved={setMonth} isLarge={!isWide} />;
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
      {width / fontScale >= MIN_TWO_COLUMN_WIDTH ? (
        <Row gap="lg" align="stretch">
          <View style={styles.mainColumn}>{departmentsCard}</View>
          <View style={styles.sideColumn}>{categoriesCard}</View>
        </Row>
      ) : (
        <>
          {departmentsCard}
          {categoriesCard}
        </>
      )}
      <TrendCard trend={report.trend} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
  mainColumn: { flex: 1 },
  sideColumn: { width: sizes.sidePane },
});

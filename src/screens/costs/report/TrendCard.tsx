import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  VictoryAxis,
  VictoryBar,
  VictoryChart,
  VictoryGroup,
  VictoryLine,
  VictoryScatter,
} from 'victory-native';

import { useAxisStyles } from '@/components/charts/axisStyles';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import type { Formatter } from '@/domain/formatter';
import type { MonthTotals } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useTheme } from '@/theme/useTheme';

const CHART_HEIGHT = 240;
const PADDING = { top: 12, right: 4, bottom: 28, left: 52 };
const MIN_LABEL_WIDTH = 40;
/** Hermes has no compact notation on iOS. Chinese counts in ten thousands. */
const COMPACT_UNITS = {
  en: [
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'k' },
  ],
  zh: [
    { size: 1e8, suffix: '亿' },
    { size: 1e4, suffix: '万' },
  ],
};

function formatCompactAmount(cents: number, formatter: Formatter): string {
  const amount = cents / 100;
  const unit = COMPACT_UNITS[formatter.language].find(({ size }) => Math.abs(amount) >= size);
  return formatter.formatNumber(amount / (unit?.size ?? 1)) + (unit?.suffix ?? '');
}

/** Renders nothing for twelve months without any figure. */
export function TrendCard({ trend }: { trend: MonthTotals[] }): ReactElement | null {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const formatter = useFormatter();
  const axisStyles = useAxisStyles();
  if (trend.every((totals) => !totals.revenueCents && !totals.costCents)) return null;
  const points = trend.map((totals, index) => ({ ...totals, x: index + 1 }));
  // The margin line starts with the center's first figures, so it claims no earlier zero.
  const marginPoints = points.slice(
    points.findIndex((point) => point.revenueCents || point.costCents),
  );
  const description = marginPoints
    .map(
      ({ month, marginCents }) =>
        `${formatter.formatMonth(month)}: ${formatter.formatMoney(marginCents)}`,
    )
    .join('; ');

  function renderChart(width: number): ReactElement {
    const monthWidth = (width - PADDING.left - PADDING.right) / points.length;
    const barWidth = Math.min(24, monthWidth * 0.34);
    const labelStep = Math.ceil(MIN_LABEL_WIDTH / monthWidth);
    const labelledPoints = points.filter(({ x }) => (points.length - x) % labelStep === 0);
    const bars = { data: points, barWidth, cornerRadius: { top: barWidth / 6 } };
    const marginColor = tones.green.solid;
    return (
      <VictoryChart
        width={width}
        height={CHART_HEIGHT}
        padding={PADDING}
        domain={{ x: [0.5, points.length + 0.5] }}
        domainPadding={{ y: 8 }}
      >
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          style={axisStyles.vertical}
          tickFormat={(cents: number) => formatCompactAmount(cents, formatter)}
        />
        <VictoryAxis
          offsetY={PADDING.bottom}
          style={axisStyles.horizontal}
          tickValues={labelledPoints.map(({ x }) => x)}
          tickFormat={labelledPoints.map(({ month }) => formatter.formatPattern(month, 'MMM'))}
        />
        <VictoryGroup offset={barWidth + 1}>
          <VictoryBar {...bars} y="revenueCents" style={{ data: { fill: tones.blue.solid } }} />
          <VictoryBar {...bars} y="costCents" style={{ data: { fill: tones.neutral.solid } }} />
        </VictoryGroup>
        <VictoryLine
          data={marginPoints}
          y="marginCents"
          style={{ data: { stroke: marginColor, strokeWidth: 2.5 } }}
        />
        <VictoryScatter
          data={marginPoints}
          y="marginCents"
          size={4}
          style={{
            data: {
              fill: ({ datum }) => (datum.marginCents < 0 ? tones.red.solid : marginColor),
              stroke: colors.card,
              strokeWidth: 1.5,
            },
          }}
        />
      </VictoryChart>
    );
  }

  return (
    <Card>
      <Row isWrapping style={{ justifyContent: 'space-between' }}>
        <Text variant="heading" role="heading">
          {t('costs.trend')}
        </Text>
        <ChartLegend
          entries={[
            { label: t('costs.revenue'), tone: 'blue' },
            { label: t('costs.cost'), tone: 'neutral' },
            { label: t('costs.margin'), tone: 'green', isLine: true },
          ]}
        />
      </Row>
      <ChartFrame
        height={CHART_HEIGHT}
        label={`${t('costs.margin')}. ${description}`}
        renderChart={renderChart}
      />
    </Card>
  );
}

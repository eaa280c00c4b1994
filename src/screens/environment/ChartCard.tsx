import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartLegend } from '@/components/charts/ChartLegend';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryPlaceholder } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { Stack } from '@/components/layout/Stack';
import { formatMeasurement } from '@/domain/environment';
import type { Metric, ThresholdLimits } from '@/generated/api';
import { useRoomSeries } from '@/state/environment';
import { useFormatter } from '@/state/formatter';

import { STATUS_APPEARANCES } from './appearances';
import { listLimitTexts } from './limitTexts';
import { ReadingChart } from './ReadingChart';

interface ChartCardProps {
  roomId: string;
  metric: Metric;
  limits: ThresholdLimits;
}

export function ChartCard({ roomId, metric, limits }: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useRoomSeries(roomId);
  const series = query.data;
  const segments = series?.metrics.find((item) => item.metric === metric)?.segments ?? [];
  const values = segments.flat().map(({ value }) => value);
  const title = t('environment.chart.title', { metric: t(`environment.metric.${metric}`) });
  const rangeText =
    values.length > 0 &&
    t('environment.chart.range', {
      min: formatMeasurement(Math.min(...values), metric, formatter),
      max: formatMeasurement(Math.max(...values), metric, formatter),
    });
  const legendEntries = listLimitTexts(limits, metric, formatter).map(({ level, text }) => ({
    label: t(`environment.limits.legend.${level}`, { text }),
    tone: STATUS_APPEARANCES[level].tone,
  }));
  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {rangeText && <Text variant="small">{rangeText}</Text>}
      </Stack>
      {!series && <QueryPlaceholder query={query} />}
      {series && !rangeText && (
        <EmptyState
          icon="chart-line"
          title={t('environment.chart.empty')}
          message={t('environment.chart.emptyMessage')}
        />
      )}
      {series && rangeText && (
        <ReadingChart
          label={`${title}. ${rangeText}`}
          start={series.start}
          end={series.end}
          segments={segments}
          limits={limits}
        />
      )}
      {legendEntries.length > 0 ? (
        <ChartLegend entries={legendEntries} />
      ) : (
        <Text variant="small">{t('environment.limits.none')}</Text>
      )}
    </Card>
  );
}

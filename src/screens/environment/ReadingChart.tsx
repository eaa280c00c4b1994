import { memo, type ReactElement } from 'react';
import {
  VictoryArea,
  VictoryAxis,
  VictoryChart,
  VictoryLine,
  VictoryScatter,
} from 'victory-native';

import { useAxisStyles } from '@/components/charts/axisStyles';
import { ChartFrame } from '@/components/charts/ChartFrame';
import type { SeriesPoint, ThresholdLimits } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useTheme } from '@/theme/useTheme';

import { STATUS_APPEARANCES } from './appearances';
import {
  buildBands,
  buildLinePoints,
  buildMarkerPoints,
  getValueRange,
  listHourTicks,
  type Range,
} from './chartData';

const HEIGHT = 240;
const PADDING = { top: 8, right: 16, bottom: 28, left: 40 };
const MIN_WIDTH_FOR_DENSE_TICKS = 480;

interface ReadingChartProps {
  label: string;
  start: string;
  end: string;
  segments: SeriesPoint[][];
  limits: ThresholdLimits;
}

/** Memoized, because the screens around it render on every tick of the clock. */
export const ReadingChart = memo(function ReadingChart(props: ReadingChartProps): ReactElement {
  const { label, start, end, segments, limits } = props;
  const { tones } = useTheme();
  const axisStyles = useAxisStyles();
  const formatter = useFormatter();
  const timeRange: Range = [Date.parse(start), Date.parse(end)];
  const valueRange = getValueRange(
    segments.flat().map(({ value }) => value),
    limits,
  );
  const bands = buildBands(limits, valueRange);
  return (
    <ChartFrame
      height={HEIGHT}
      label={label}
      renderChart={(width) => (
        <VictoryChart
          width={width}
          height={HEIGHT}
          padding={PADDING}
          domain={{ x: timeRange, y: valueRange }}
        >
          {bands.map(({ level, range: [y0, y] }, index) => (
            <VictoryArea
              key={`band-${index}`}
              data={timeRange.map((x) => ({ x, y, y0 }))}
              style={{ data: { fill: tones[STATUS_APPEARANCES[level].tone].fill } }}
            />
          ))}
          <VictoryAxis
            dependentAxis
            crossAxis={false}
            tickFormat={(value: number) => formatter.formatNumber(value)}
            style={axisStyles.vertical}
          />
          <VictoryAxis
            orientation="bottom"
            offsetY={PADDING.bottom}
            tickValues={listHourTicks(
              timeRange,
              width < MIN_WIDTH_FOR_DENSE_TICKS ? 6 : 3,
              formatter,
            )}
            tickFormat={(time: number) => formatter.formatTime(time)}
            style={axisStyles.horizontal}
          />
          {bands.map(({ level, limit }, index) => (
            <VictoryLine
              key={`limit-${index}`}
              data={timeRange.map((x) => ({ x, y: limit }))}
              style={{
                data: {
                  stroke: tones[STATUS_APPEARANCES[level].tone].solid,
                  strokeWidth: 1,
                  strokeDasharray: '4,4',
                },
              }}
            />
          ))}
          <VictoryLine
            data={buildLinePoints(segments)}
            style={{ data: { stroke: tones.blue.solid, strokeWidth: 2, strokeLinejoin: 'round' } }}
          />
          <VictoryScatter
            data={buildMarkerPoints(segments)}
            size={3.5}
            style={{ data: { fill: tones.blue.solid } }}
          />
        </VictoryChart>
      )}
    />
  );
});

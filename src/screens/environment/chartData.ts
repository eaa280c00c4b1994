import { millisecondsInHour } from 'date-fns/constants';

import { getBand, LIMIT_NAMES } from '@/domain/environment';
import type { Formatter } from '@/domain/formatter';
import type { AlarmLevel, SeriesPoint, ThresholdLimits } from '@/generated/api';

const VALUE_MARGIN_RATIO = 0.12;
const MIN_VALUE_MARGIN = 0.5;

export type Range = [number, number];
type Segments = readonly (readonly SeriesPoint[])[];

export interface ChartPoint {
  x: number;
  /** Null breaks the line. */
  y: number | null;
}

export interface ChartBand {
  level: AlarmLevel;
  range: Range;
  /** The edge of the band that faces the normal values. */
  limit: number;
}

function toChartPoint({ at, value }: SeriesPoint): ChartPoint {
  return { x: Date.parse(at), y: value };
}

export function buildLinePoints(segments: Segments): ChartPoint[] {
  return segments.flatMap((segment) => {
    const points = segment.map(toChartPoint);
    return [...points, ...points.slice(-1).map(({ x }) => ({ x: x + 1, y: null }))];
  });
}

/** The points of segments too short to show as a line, and the newest point. */
export function buildMarkerPoints(segments: Segments): ChartPoint[] {
  return segments
    .flatMap((segment, index) => {
      if (segment.length <= 2) return segment;
      return index === segments.length - 1 ? segment.slice(-1) : [];
    })
    .map(toChartPoint);
}

/** A range that holds every value and limit, with a margin in which the outer bands show. */
export function getValueRange(values: readonly number[], limits: ThresholdLimits): Range {
  const shownValues = [...values, ...LIMIT_NAMES.flatMap((name) => limits[name] ?? [])];
  const [min, max] = [Math.min(...shownValues), Math.max(...shownValues)];
  const margin = Math.max((max - min) * VALUE_MARGIN_RATIO, MIN_VALUE_MARGIN);
  return [min - margin, max + margin];
}

/** Each band runs from its limit to the chart's edge. Alarm bands come last, to be drawn on top. */
export function buildBands(limits: ThresholdLimits, [min, max]: Range): ChartBand[] {
  const levels: AlarmLevel[] = ['warning', 'alarm'];
  return levels.flatMap((level) => {
    const { low, high } = getBand(limits, level);
    const bands: ChartBand[] = [
      { level, range: [min, low], limit: low },
      { level, range: [high, max], limit: high },
    ];
    return bands.filter(({ limit }) => Number.isFinite(limit));
  });
}

/** The instants in a range at which the center's clock shows a multiple of `stepHours`. */
export function listHourTicks(
  [start, end]: Range,
  stepHours: number,
  formatter: Formatter,
): number[] {
  const stepMs = stepHours * millisecondsInHour;
  const midnight = Date.parse(formatter.parseLocalTime(formatter.formatIsoDate(start), '00:00'));
  const ticks = [];
  for (let tick = midnight; tick <= end; tick += stepMs) {
    if (tick >= start) ticks.push(tick);
  }
  return ticks;
}

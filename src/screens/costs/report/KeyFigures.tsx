import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import type { CostReport } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { spacing, typography } from '@/theme/tokens';

import { listKeyFigures } from './figures';

const MIN_WIDTH_FOR_ONE_ROW = 720;
const MIN_FONT_SIZE = 18;
/** The average width of a character of an amount, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

export function KeyFigures({ report }: { report: CostReport }): ReactElement {
  const figures = listKeyFigures(report, useFormatter());
  const [width, setWidth] = useState(useWindowDimensions().width);
  const characterCount = Math.max(...figures.map((figure) => figure.value.length));
  // All four amounts share the size at which the longest fits its card.
  const getFontSize = (count: number) => {
    const textWidth = width / count - spacing.md - 2 * spacing.lg;
    const fittingSize = Math.floor(textWidth / (characterCount * CHARACTER_WIDTH_RATIO));
    return Math.min(typography.figure.fontSize, fittingSize);
  };
  const columnCounts = width >= MIN_WIDTH_FOR_ONE_ROW ? [4, 2] : [2];
  const columnCount = columnCounts.find((count) => getFontSize(count) >= MIN_FONT_SIZE) ?? 1;
  const fontSize = getFontSize(columnCount);
  return (
    <Row
      align="stretch"
      isWrapping
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
    >
      {figures.map(({ label, value, tone, details }) => (
        <Card
          key={label}
          role="group"
          aria-label={label}
          style={[styles.card, { flexBasis: `${80 / columnCount}%` }]}
        >
          <Text variant="overline">{label}</Text>
          <Text
            variant="figure"
            tone={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{ fontSize, lineHeight: fontSize * 1.25 }}
          >
            {value}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="small">
              {detail}
            </Text>
          ))}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: 2 } });

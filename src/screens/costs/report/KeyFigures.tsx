import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import type { CostReport } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { spacing, typography } from '@/theme/tokens';

import { listKeyFigures } from './figures';

const MIN_WIDTH_FOR_ONE_ROW = 720;
/** The average width of a character of an amount, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

export function KeyFigures({ report }: { report: CostReport }): ReactElement {
  const figures = listKeyFigures(report, useFormatter());
  const [width, setWidth] = useState(0);
  const columnCount = width >= MIN_WIDTH_FOR_ONE_ROW ? 4 : 2;
  // All four amounts share the size at which the longest fits its card.
  const textWidth = width / columnCount - spacing.md - 2 * spacing.lg;
  const characterCount = Math.max(...figures.map((figure) => figure.value.length));
  const fittingSize = Math.floor(textWidth / (characterCount * CHARACTER_WIDTH_RATIO));
  const fontSize = Math.min(typography.figure.fontSize, Math.max(12, fittingSize));
  return (
    <Row align="stretch" isWrapping onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {figures.map(({ label, value, tone, details }) => (
        <Card
          key={label}
          role="group"
          aria-label={label}
          style={[styles.card, { flexBasis: columnCount === 4 ? '20%' : '40%' }]}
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

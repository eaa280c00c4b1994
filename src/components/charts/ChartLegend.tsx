import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from '../controls/Text';
import { Row } from '../layout/Stack';

interface LegendEntry {
  label: string;
  tone: Tone;
  isLine?: boolean;
}

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }): ReactElement {
  const { tones } = useTheme();
  return (
    <Row gap="xs" isWrapping>
      {entries.map(({ label, tone, isLine }) => (
        <Row key={label} gap="sm" style={styles.entry}>
          <View
            style={[styles.mark, isLine && styles.line, { backgroundColor: tones[tone].solid }]}
          />
          <Text variant="small" style={styles.label}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { flexShrink: 1, paddingRight: spacing.md },
  label: { flexShrink: 1 },
  mark: { width: 12, height: 12, borderRadius: 3 },
  line: { width: 16, height: 3 },
});

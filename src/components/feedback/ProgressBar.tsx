import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. The bar is decorative, so the same figure must stand beside it as text. */
  fraction: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, tone = 'blue', style }: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const percent = Math.min(1, Math.max(0, fraction || 0)) * 100;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.divider }, style]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A status in a word, a color and an icon. */
export function Chip({ label, tone, icon }: ChipProps): ReactElement {
  const { fill, border } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="caption" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { fontSize: 13, flexShrink: 1 },
});

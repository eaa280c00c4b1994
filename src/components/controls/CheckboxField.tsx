import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The row is the control, so the box takes no focus of its own. */
const INERT_PROPS = { 'aria-hidden': true, inert: true };

/** The box alone, for a row that is the touch target and has the checkbox role itself. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...INERT_PROPS} style={styles.inert}>
      <Checkbox
        value={isChecked}
        color={isChecked ? fixedColors.brand : colors.muted}
        style={styles.box}
      />
    </View>
  );
}

export interface CheckboxFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function CheckboxField({ label, hint, value, onChange }: CheckboxFieldProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <CheckMark isChecked={value} />
      <View style={styles.texts}>
        <Text>{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  inert: { pointerEvents: 'none' },
  box: { width: 24, height: 24, borderRadius: 6 },
  texts: { flex: 1 },
});

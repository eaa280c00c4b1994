import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, isLabelHidden, hint, error, style, children } = props;
  return (
    <View style={[{ gap: spacing.xs }, style]}>
      {!isLabelHidden && <Text variant="small">{label}</Text>}
      {children}
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </View>
  );
}

export function useInputFrameStyle(error: string | undefined, isActive = false): ViewStyle {
  const { colors } = useTheme();
  const borderColor = isActive ? colors.selection : colors.border;
  return {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: error ? colors.danger : borderColor,
    backgroundColor: colors.card,
  };
}

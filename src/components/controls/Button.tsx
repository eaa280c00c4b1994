import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Colors } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';
type ColorName = keyof Colors;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  secondary: { text: 'heading', fill: 'card' },
  danger: { text: 'onDanger', fill: 'danger' },
  link: { text: 'link' },
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'secondary', icon, isLarge, isDisabled, isBusy, style } = props;
  const { colors } = useTheme();
  const { text, fill } = VARIANT_COLORS[variant];
  const textColor = isDisabled ? 'muted' : text;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === 'link' && styles.link,
        fill && { backgroundColor: colors[isDisabled ? 'disabledFill' : fill] },
        variant === 'secondary' && { borderWidth: 1, borderColor: colors.border },
        isLarge && { minHeight: sizes.mainAction },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[textColor]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={textColor} />}
      <Text
        variant={variant === 'link' ? 'smallStrong' : 'bodyStrong'}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color = 'heading', isOutlined, isDisabled, style } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.iconButton,
        isOutlined && { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
        style,
      ]}
    >
      <Icon name={icon} color={isDisabled ? 'border' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  link: { paddingHorizontal: spacing.sm, minWidth: sizes.touchTarget },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});

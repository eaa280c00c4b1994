import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors, Tone } from '@/theme/colors';
import { type TextVariant, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  /** Overrides `color` with the text color of a tone. */
  tone?: Tone;
  align?: 'center' | 'right';
}

const DEFAULT_COLORS: Partial<Record<TextVariant, keyof Colors>> = {
  figure: 'heading',
  title: 'heading',
  small: 'muted',
  code: 'muted',
  overline: 'muted',
};

export function Text({
  variant = 'body',
  color,
  tone,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, tones } = useTheme();
  const textColor = tone ? tones[tone].text : colors[color ?? DEFAULT_COLORS[variant] ?? 'text'];
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}

import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fonts, sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in the app's type and colors, whose frame is drawn by its parent. */
export function BareInput({ style, ...props }: BareInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

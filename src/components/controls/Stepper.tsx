import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseNumber } from '@/domain/numbers';
import { fonts, sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { BareInput } from './BareInput';
import { IconButton } from './Button';
import { useFocusClaim } from './focusClaims';

export const STEPPER_WIDTH = 3 * sizes.touchTarget + 4;

interface StepperProps {
  label: string;
  /** The text as typed, so that a bad quantity stays on screen beside its error. */
  value: string;
  onChange(value: string): void;
  min?: number;
  max: number;
  hasError?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max,
  hasError,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useFocusClaim(isFocused);
  const parsed = parseNumber(value);
  const quantity = parsed.kind === 'number' ? Math.round(parsed.value) : min;
  const changeBy = (step: number) =>
    onChange(String(Math.min(max, Math.max(min, quantity + step))));
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        isOutlined
        label={t('common.decrease', { name: label })}
        isDisabled={quantity <= min}
        onPress={() => changeBy(-1)}
      />
      <BareInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        style={[styles.input, hasError && { color: colors.danger }]}
      />
      <IconButton
        icon="plus"
        isOutlined
        label={t('common.increase', { name: label })}
        isDisabled={quantity >= max}
        onPress={() => changeBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { width: STEPPER_WIDTH, flexDirection: 'row', alignItems: 'center' },
  input: { fontFamily: fonts.bold, fontSize: 18, textAlign: 'center' },
});

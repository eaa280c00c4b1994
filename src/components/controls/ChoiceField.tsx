import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** The color of the option while it is selected. */
  tone?: Tone;
  isDisabled?: boolean;
}

export interface ChoiceFieldProps<Value extends string = string> extends FieldProps {
  options: readonly Option<Value>[];
  /** The empty string while nothing is chosen. */
  value: Value | '';
  onChange(value: Value): void;
  /** Stacks the options as radio cards. By default they share one row. */
  isVertical?: boolean;
}

export function ChoiceField<Value extends string>(props: ChoiceFieldProps<Value>): ReactElement {
  const { options, value, onChange, isVertical, ...field } = props;
  const { colors, tones } = useTheme();
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.group, !isVertical && styles.row]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const tone = isSelected ? (option.tone ?? 'blue') : undefined;
          const radioIcon = isSelected ? 'radiobox-marked' : 'radiobox-blank';
          const icon = isVertical ? radioIcon : option.icon;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              disabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                isVertical ? styles.card : styles.segment,
                {
                  borderColor: field.error ? colors.danger : colors.border,
                  backgroundColor: colors.card,
                },
                tone && {
                  borderWidth: 2,
                  margin: -1,
                  borderColor: tones[tone].solid,
                  backgroundColor: tones[tone].fill,
                },
              ]}
            >
              {icon && <Icon name={icon} size={isVertical ? 22 : 20} tone={tone} />}
              <View style={styles.texts}>
                <Text
                  variant="bodyStrong"
                  color={option.isDisabled ? 'muted' : 'text'}
                  tone={isVertical ? undefined : tone}
                  align={isVertical ? undefined : 'center'}
                >
                  {option.label}
                </Text>
                {option.description ? <Text variant="small">{option.description}</Text> : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, padding: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  segment: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center', gap: 6 },
  card: { gap: spacing.md },
  texts: { flexShrink: 1 },
});

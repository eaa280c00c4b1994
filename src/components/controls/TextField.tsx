import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/tokens';

import { BareInput, type BareInputProps } from './BareInput';
import { Field, type FieldProps, useInputFrameStyle } from './Field';
import { useFocusClaim } from './focusClaims';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<BareInputProps, 'style' | 'onChange'> {
  value: string;
  onChange(value: string): void;
  unit?: string;
  icon?: IconName;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, hint, error, style, unit, icon, onChange, onBlur, ...input } =
    props;
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle(error, isFocused);
  useFocusClaim(isFocused);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View style={frameStyle}>
        {icon && <Icon name={icon} />}
        <BareInput
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={input.multiline && styles.multiline}
          {...input}
        />
        {unit ? <Text variant="small">{unit}</Text> : null}
      </View>
    </Field>
  );
}

export function SearchField(
  props: Pick<TextFieldProps, 'value' | 'onChange' | 'style'>,
): ReactElement {
  const label = useTranslation().t('common.search');
  return (
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      icon="magnify"
      autoCorrect={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 80, paddingVertical: spacing.md, textAlignVertical: 'top' },
});

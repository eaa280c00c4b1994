import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/theme/icons';

import type { Option } from './ChoiceField';
import { Field, type FieldProps, useInputFrameStyle } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { ListRow } from '../layout/ListRow';
import { PickerDialog } from '../layout/PickerDialog';

interface PickerButtonProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress(): void;
}

/** A field that shows a value and opens a picker. */
export function PickerButton({
  text,
  placeholder,
  icon,
  onPress,
  ...field
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const shownText = text ?? placeholder ?? t('common.choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shownText}`}
        onPress={onPress}
        style={useInputFrameStyle(field.error)}
      >
        <Text color={text ? 'text' : 'muted'} numberOfLines={1} style={{ flex: 1 }}>
          {shownText}
        </Text>
        <Icon name={icon} color="text" />
      </Touchable>
    </Field>
  );
}

export interface SelectFieldProps<Value extends string = string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | '';
  onChange(value: Value): void;
  placeholder?: string;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { options, value, onChange, ...field } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <PickerButton
        {...field}
        text={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerDialog
          title={field.label}
          items={options}
          getKey={(option) => option.value}
          getSearchText={(option) => `${option.label} ${option.description ?? ''}`}
          onClose={() => setIsOpen(false)}
          renderItem={(option) => (
            <ListRow
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              trailing={option.value === value && <Icon name="check" color="selection" />}
              onPress={option.isDisabled ? undefined : () => selectOption(option)}
            />
          )}
        />
      )}
    </>
  );
}

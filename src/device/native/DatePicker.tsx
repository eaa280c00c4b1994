import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

import { radius, sizes, spacing } from '@/theme/tokens';

import type { DatePickerProps } from '../types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A day with no daylight saving change, so that every time of day exists on it. */
const REFERENCE_DATE = new Date(2001, 0, 10);

function parseValue({ mode, value }: DatePickerProps): Date {
  return parse(value, VALUE_FORMATS[mode], REFERENCE_DATE);
}

function confirmDate({ mode, onConfirm }: DatePickerProps, date: Date): void {
  onConfirm(format(date, VALUE_FORMATS[mode]));
}

/** The library's component would reopen the dialog, losing the selection, on every render. */
function AndroidDatePicker(props: DatePickerProps) {
  const { mode } = props;
  const handleConfirm = useEffectEvent((date: Date) => confirmDate(props, date));
  const handleCancel = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(props),
      is24Hour: true,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** The iOS picker is an inline view, so the app supplies the dialog and its buttons. */
function IosDatePicker(props: DatePickerProps) {
  const { mode, languageTag, confirmLabel, cancelLabel, onCancel } = props;
  const { colors, dark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parseValue(props));

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView contentContainerStyle={styles.picker} alwaysBounceVertical={false}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            locale={languageTag}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </ScrollView>
        <Dialog.Actions>
          <Button contentStyle={styles.button} onPress={onCancel}>
            {cancelLabel}
          </Button>
          <Button
            mode="contained"
            contentStyle={styles.button}
            onPress={() => confirmDate(props, selectedDate)}
          >
            {confirmLabel}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: radius.card, maxHeight: '90%', width: 344 },
  picker: { alignItems: 'center' },
  button: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});

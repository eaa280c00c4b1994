import type { DatePickerProps } from '@/device/types';
import { fonts, radius, spacing } from '@/theme/tokens';
import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

import { MonthCalendar } from './MonthCalendar';

export function DatePicker(props: DatePickerProps) {
  const { mode, value, languageTag, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const { colors, dark } = useTheme();
  // Empty while the input holds an incomplete value.
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <Dialog.Content style={styles.content}>
          <input
            type={mode}
            data-testid="date-picker-input"
            aria-label={mode}
            max={mode === 'date' ? '9999-12-31' : undefined}
            value={draftValue}
            onChange={(event) => setDraftValue(event.target.value)}
            style={{
              background: 'none',
              border: `1px solid ${colors.outline}`,
              borderRadius: radius.control,
              color: colors.onSurface,
              colorScheme: dark ? 'dark' : 'light',
              font: `22px ${fonts.semibold}, sans-serif`,
              padding: spacing.md,
            }}
          />
          {mode === 'date' && (
            <MonthCalendar
              selectedDate={parseISO(draftValue || value)}
              languageTag={languageTag}
              onSelect={(date) => setDraftValue(format(date, 'yyyy-MM-dd'))}
            />
          )}
        </Dialog.Content>
        <Dialog.Actions style={styles.content}>
          <Button onPress={onCancel}>{cancelLabel}</Button>
          <Button
            mode="contained"
            testID="date-picker-confirm"
            disabled={!draftValue}
            onPress={() => onConfirm(draftValue)}
            style={styles.confirmButton}
          >
            {confirmLabel}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: radius.card, width: 336 },
  content: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
  confirmButton: { borderRadius: radius.control, paddingHorizontal: spacing.md },
});

import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormDateField } from '@/components/forms/FormFields';
import { Row } from '@/components/layout/Stack';

interface DateTimeFieldsProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  date: { name: FieldPath<Input>; label: string };
  time: { name: FieldPath<Input>; label: string };
}

export function DateTimeFields<Input extends FieldValues, Output>({
  control,
  date,
  time,
}: DateTimeFieldsProps<Input, Output>): ReactElement {
  return (
    <Row align="flex-start">
      <FormDateField control={control} {...date} style={styles.date} />
      <FormDateField control={control} {...time} mode="time" style={styles.time} />
    </Row>
  );
}

const styles = StyleSheet.create({ date: { flex: 4 }, time: { flex: 3 } });

/** The shared controls, bound to a field of a react-hook-form form by `control` and `name`. */
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { CheckboxField, type CheckboxFieldProps } from '../controls/CheckboxField';
import { ChoiceField, type ChoiceFieldProps } from '../controls/ChoiceField';
import { DateField, type DateFieldProps } from '../controls/DateField';
import { NoteField, type NoteFieldProps } from '../controls/NoteField';
import { SelectField, type SelectFieldProps } from '../controls/SelectField';
import { TextField, type TextFieldProps } from '../controls/TextField';
import { SignaturePad, type SignaturePadProps } from '../signature/SignaturePad';

type BoundProps<Props, Input extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
};

type BoundField<Props> = <Input extends FieldValues, Output>(
  props: BoundProps<Props, Input, Output>,
) => ReactElement;

function bindField<Props>(Component: (props: Props) => ReactElement): BoundField<Props> {
  return function FormField({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const binding = {
      value: field.value,
      onChange: field.onChange,
      error: fieldState.error?.message,
    };
    return <Component key={name} {...({ ...binding, ...props } as Props)} />;
  };
}

export const FormTextField = bindField<TextFieldProps>(TextField);
export const FormNoteField = bindField<NoteFieldProps>(NoteField);
export const FormSelectField = bindField<SelectFieldProps>(SelectField);
export const FormChoiceField = bindField<ChoiceFieldProps>(ChoiceField);
export const FormDateField = bindField<DateFieldProps>(DateField);
export const FormCheckboxField = bindField<CheckboxFieldProps>(CheckboxField);
export const FormSignaturePad = bindField<SignaturePadProps>(SignaturePad);

import {
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
} from 'react-hook-form';

import type { TextFieldProps } from '@/components/form/TextField';

/** Binds a text field to the form field `name`. */
export function useTextFieldProps<Values extends FieldValues>(
  control: Control<Values>,
  name: Path<Values>,
): Pick<TextFieldProps, 'value' | 'errorMessage' | 'onChangeText' | 'onBlur'> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    errorMessage: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}

/** Binds a switch, a segmented control or a select field to the form field `name`. */
export function useChoiceProps<Values extends FieldValues, Name extends Path<Values>>(
  control: Control<Values>,
  name: Name,
): { value: PathValue<Values, Name>; onChange(value: PathValue<Values, Name>): void } {
  const { value, onChange } = useController({ control, name }).field;
  return { value, onChange };
}

// A TextField bound to a react-hook-form field.

import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rules?: UseControllerProps<Values, FieldPathByValue<Values, string>>['rules'];
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

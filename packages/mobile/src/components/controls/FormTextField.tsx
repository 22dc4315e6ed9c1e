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
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...fieldProps}
      // The form focuses its first invalid field, which scrolls it into view.
      inputRef={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

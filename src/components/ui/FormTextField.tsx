import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<TValues extends FieldValues> extends TextFieldProps {
  control: Control<TValues>;
  name: FieldPathByValue<TValues, string>;
}

/** A TextField bound to a react-hook-form field. `errorMessage` is shown while the field is invalid. */
export function FormTextField<TValues extends FieldValues>({
  control,
  name,
  errorMessage,
  ...fieldProps
}: FormTextFieldProps<TValues>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.invalid ? errorMessage : undefined}
      {...fieldProps}
    />
  );
}

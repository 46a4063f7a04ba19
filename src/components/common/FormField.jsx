import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A text field of a react-hook-form form, with its error beside it. */
export default function FormField({ control, name, ...props }) {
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
      error={fieldState.error?.message}
      {...props}
    />
  );
}

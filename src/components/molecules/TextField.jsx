import { useFormField } from '@hooks/forms/useFormField';
import { OutlinedInput } from './OutlinedInput';

export function TextField({ name, error, onValueChange, ...inputProps }) {
  const field = useFormField(name);

  function changeText(text) {
    field.setValue(text);
    onValueChange?.(text);
  }

  // An empty field is reported on submit, so leaving it to cancel or to pick another field shows no error.
  function handleBlur() {
    if (field.value) {
      field.markTouched();
    }
  }

  return (
    <OutlinedInput
      value={field.value ?? ''}
      error={field.error ?? error}
      onChangeText={changeText}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}

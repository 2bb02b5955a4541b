import { useFormField } from '@hooks/forms/useFormField';
import { DayInput } from './DayInput';

/** A calendar day. The form value is a `YYYY-MM-DD` string or null. */
export function DateField({ name, ...inputProps }) {
  const field = useFormField(name);

  return <DayInput day={field.value} error={field.error} onChange={field.setValue} {...inputProps} />;
}

import { format, parseISO } from 'date-fns';
import { useFormField } from '@hooks/useFormField';
import { DateTimeInput } from './DateTimeInput';

/** A calendar day. The form value is a `YYYY-MM-DD` string or null. */
export function DateField({ name, isClearable = false, ...inputProps }) {
  const field = useFormField(name);

  return (
    <DateTimeInput
      mode="date"
      hasYear
      value={field.value ? parseISO(field.value) : null}
      error={field.error}
      onChange={(date) => field.setValue(format(date, 'yyyy-MM-dd'))}
      onClear={isClearable ? () => field.setValue(null) : undefined}
      {...inputProps}
    />
  );
}

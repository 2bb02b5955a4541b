import { parseISO } from 'date-fns/parseISO';
import { getLocalDay } from '@waydesk/domain';
import { DateTimeInput } from './DateTimeInput';

/** A controlled calendar day. `day` is `YYYY-MM-DD` or null. */
export function DayInput({ day, onChange, isClearable = false, ...inputProps }) {
  return (
    <DateTimeInput
      mode="date"
      hasYear
      value={day ? parseISO(day) : null}
      onChange={(date) => onChange(getLocalDay(date))}
      onClear={isClearable ? () => onChange(null) : undefined}
      {...inputProps}
    />
  );
}

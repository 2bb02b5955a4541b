import { format, isValid, parse } from 'date-fns';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_LABELS = { date: 'Date', time: 'Time' };
const INPUT_STYLE = {
  alignSelf: 'center',
  margin: '16px 0',
  padding: '12px 16px',
  border: '1px solid GrayText',
  borderRadius: 10,
  background: 'transparent',
  font: '500 22px system-ui, sans-serif',
};

/** The DateTimePicker service on the browser's own date and time inputs. */
export function InputDateTimePicker({ mode, value, minimumDate, maximumDate, onValueChange, themeVariant }) {
  const pattern = INPUT_PATTERNS[mode];

  function handleChange(event) {
    const typedDate = parse(event.target.value, pattern, value);
    if (!isValid(typedDate)) return;
    // The system pickers keep the time of day when the date changes.
    if (mode === 'date') typedDate.setHours(value.getHours(), value.getMinutes());
    onValueChange(typedDate);
  }

  function formatLimit(date) {
    return mode === 'date' && date ? format(date, pattern) : undefined;
  }

  return (
    <input
      key={mode}
      type={mode}
      aria-label={INPUT_LABELS[mode]}
      defaultValue={format(value, pattern)}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme: themeVariant }}
    />
  );
}

InputDateTimePicker.isInline = true;

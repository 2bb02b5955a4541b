import { useCalendars } from 'expo-localization';

// expo-localization numbers the days from Sunday = 1, and date-fns from Sunday = 0.
const MONDAY = 2;

/** Returns the first weekday of the phone's calendar, as the `weekStartsOn` option of date-fns. */
export function useWeekStartsOn() {
  const [{ firstWeekday }] = useCalendars();
  return (firstWeekday ?? MONDAY) - 1;
}

import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

const DEFAULT_START_HOUR = 9;

/** Returns the `plannedStart` to prefill while a later day is selected. Otherwise the form suggests a time today. */
export function getNewVisitStart({ selectedDay, today }) {
  return selectedDay > today ? setHours(parseISO(selectedDay), DEFAULT_START_HOUR).toISOString() : undefined;
}

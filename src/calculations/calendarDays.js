import { addDaysToDay, getPeriod } from '@waydesk/domain';

// Days are YYYY-MM-DD. `weekStartsOn` is 0 for Sunday.

export const WEEK_DAY_COUNT = 7;
// Every month gets the most rows that one can need, so that the grid keeps its height.
const MONTH_WEEK_COUNT = 6;

/** Lists the days of the week that contains `day`. */
export function listWeekDays(day, weekStartsOn) {
  const { firstDay } = getPeriod('week', day, weekStartsOn);
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addDaysToDay(firstDay, index));
}

/** Lists six whole weeks, from the one in which the month of `day` starts. */
export function listMonthWeeks(day, weekStartsOn) {
  const { firstDay } = getPeriod('month', day, weekStartsOn);
  return Array.from({ length: MONTH_WEEK_COUNT }, (_, index) =>
    listWeekDays(addDaysToDay(firstDay, index * WEEK_DAY_COUNT), weekStartsOn),
  );
}

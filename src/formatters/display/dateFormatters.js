import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { createInstantFormatters, getClockOptions, parseDate } from '@waydesk/domain';

const MINUTE_MS = 60_000;
const RELATIVE_DAY_KEYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

export function createDateFormatters({ t, locale, uses24hourClock, clock }) {
  const instantFormatters = createInstantFormatters({ locale, uses24hourClock });
  const { createFormatter, formatTime, formatDate, formatWithTime, formatDateTime } = instantFormatters;
  const { hourCycle } = getClockOptions(uses24hourClock);
  const formatHour = uses24hourClock ? formatTime : createFormatter({ hour: 'numeric', hourCycle });
  const formatMonth = createFormatter({ month: 'long', year: 'numeric' });
  const formatWeekday = createFormatter({ weekday: 'short' });
  const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
  const formatWeekdayAndDate = createFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatFullDate = createFormatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });
  const formatFullDateWithoutYear = createFormatter({ weekday: 'long', day: 'numeric', month: 'long' });

  function isInCurrentYear(value) {
    return isSameYear(parseDate(value), clock.now());
  }

  function formatLongDate(value) {
    return isInCurrentYear(value) ? formatFullDateWithoutYear(value) : formatFullDate(value);
  }

  function formatShortDate(value) {
    return isInCurrentYear(value) ? formatWeekdayAndDate(value) : formatDate(value);
  }

  function formatDayLabel(value) {
    const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(parseDate(value), clock.now())];
    return key ? t(key) : formatShortDate(value);
  }

  function formatDayAndTime(value) {
    return formatWithTime(value, formatDayLabel);
  }

  /** Names the day only if `value` is not on `day`. */
  function formatTimeOnDay(value, day) {
    return isSameDay(parseDate(value), parseDate(day)) ? formatTime(value) : formatDayAndTime(value);
  }

  function formatTimeRange(start, end) {
    return `${formatTime(start)} – ${formatTime(end)}`;
  }

  function formatDayAndTimeRange(start, end) {
    return `${formatDayAndTime(start)} – ${formatTimeOnDay(end, start)}`;
  }

  function formatDateRange(start, end) {
    return `${formatDate(start)} – ${formatDate(end)}`;
  }

  function formatRelativeTime(value, nowMs = clock.now()) {
    const date = parseDate(value);
    const elapsedMinutes = Math.floor((nowMs - date.getTime()) / MINUTE_MS);
    const elapsedDays = differenceInCalendarDays(nowMs, date);
    // A time that another phone's fast clock put up to a day ahead reads "just now".
    const isRecent = elapsedDays >= -1 && elapsedDays < 7;
    if (!isRecent) {
      return isSameYear(date, nowMs) ? formatDayAndMonth(date) : formatDate(date);
    }
    if (elapsedMinutes < 1) {
      return t('time.justNow');
    }
    if (elapsedMinutes < 60) {
      return t('time.minutesAgo', { minutes: elapsedMinutes });
    }
    if (elapsedDays === 0) {
      return t('time.hoursAgo', { hours: Math.floor(elapsedMinutes / 60) });
    }
    return t('time.daysAgo', { count: elapsedDays });
  }

  return {
    formatTime,
    formatHour,
    formatTimeOnDay,
    formatDate,
    formatLongDate,
    formatShortDate,
    formatDayAndMonth,
    formatMonth,
    formatWeekday,
    formatDayLabel,
    formatDayAndTime,
    formatDateTime,
    formatTimeRange,
    formatDayAndTimeRange,
    formatDateRange,
    formatRelativeTime,
  };
}

import { differenceInCalendarDays, isSameDay, isSameYear, isValid, parseISO } from 'date-fns';

const MINUTE_MS = 60_000;
const INVALID_DATE_TEXT = '–';
const RELATIVE_DAY_KEYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

/** Converts a Date, milliseconds, an ISO instant or a `YYYY-MM-DD` date (as local midnight) to a Date. */
function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

function getClockOptions(uses24hourClock) {
  if (typeof uses24hourClock !== 'boolean') {
    return { timeStyle: 'short' };
  }
  return {
    hour: uses24hourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24hourClock ? 'h23' : 'h12',
  };
}

export function createDateFormatters({ t, locale, uses24hourClock, clock }) {
  function createFormatter(options) {
    const dateTimeFormat = new Intl.DateTimeFormat(locale, options);
    return (value) => {
      // Release 1.0 stored impossible instants, such as 24:59, in signed summaries. Intl throws for them.
      const date = parseDate(value);
      return isValid(date) ? dateTimeFormat.format(date) : INVALID_DATE_TEXT;
    };
  }

  const formatTime = createFormatter(getClockOptions(uses24hourClock));
  const { hourCycle } = getClockOptions(uses24hourClock);
  const formatHour = uses24hourClock ? formatTime : createFormatter({ hour: 'numeric', hourCycle });
  const formatDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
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

  function formatWithTime(value, formatDay) {
    return isValid(parseDate(value)) ? `${formatDay(value)}, ${formatTime(value)}` : INVALID_DATE_TEXT;
  }

  function formatDayAndTime(value) {
    return formatWithTime(value, formatDayLabel);
  }

  /** Names the day only if `value` is not on `day`. */
  function formatTimeOnDay(value, day) {
    return isSameDay(parseDate(value), parseDate(day)) ? formatTime(value) : formatDayAndTime(value);
  }

  function formatDateTime(value) {
    return formatWithTime(value, formatDate);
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

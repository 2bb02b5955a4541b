import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const INVALID_DATE_TEXT = '–';

/** Converts a Date, milliseconds, an ISO instant or a `YYYY-MM-DD` date (as local midnight) to a Date. */
export function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/**
 * Formats dates and times, for the app and the server's reports alike.
 * @param {{ locale: string, timeZone?: string, uses24hourClock?: boolean }} options by default the runtime's own time
 *   zone and the locale's clock
 */
export function createInstantFormatters({ locale, timeZone, uses24hourClock }) {
  function createFormatter(options) {
    let dateTimeFormat;
    return (value) => {
      // Constructing one is slow, and the app's start needs only some of them.
      dateTimeFormat ??= new Intl.DateTimeFormat(locale, { ...options, ...(timeZone && { timeZone }) });
      // Release 1.0 stored impossible instants, such as 24:59, in signed summaries. Intl throws for them.
      const date = parseDate(value);
      return isValid(date) ? dateTimeFormat.format(date) : INVALID_DATE_TEXT;
    };
  }

  const formatTime = createFormatter(getClockOptions(uses24hourClock));
  const formatDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

  function formatWithTime(value, formatDay) {
    return isValid(parseDate(value)) ? `${formatDay(value)}, ${formatTime(value)}` : INVALID_DATE_TEXT;
  }

  function formatDateTime(value) {
    return formatWithTime(value, formatDate);
  }

  return { createFormatter, formatTime, formatDate, formatWithTime, formatDateTime };
}

export function getClockOptions(uses24hourClock) {
  if (typeof uses24hourClock !== 'boolean') {
    return { timeStyle: 'short' };
  }
  return {
    hour: uses24hourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24hourClock ? 'h23' : 'h12',
  };
}

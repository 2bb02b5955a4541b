import { startOfMinute } from 'date-fns/startOfMinute';
import { object, string } from 'yup';
import { clampEventTime } from '@calculations/visitTimes';
import { getLastEventTime } from '@waydesk/domain';
import { createMessage } from './inputSchemas';

const FUTURE_MESSAGE = createMessage('visitDetail:eventTime.future');

/** Validates the time of a visit's next step, and casts it to an instant that the server accepts. Null means now. */
export function createEventTimeSchema({ visit, clock, formatters }) {
  const lastEventTime = getLastEventTime(visit);
  const tooEarlyMessage = createMessage(`visitDetail:eventTime.tooEarly.${visit.status}`, {
    time: lastEventTime && formatters.formatDateTime(lastEventTime),
  });

  return string()
    .nullable()
    .transform((time) => time && clampEventTime(visit, Date.parse(time)))
    .test('tooEarly', tooEarlyMessage, (time, { originalValue }) => !time || isInOrder(lastEventTime, originalValue))
    .test('future', FUTURE_MESSAGE, (time) => !time || time <= clampEventTime(visit, clock.now()));
}

/** @param {Record<string, string>} recordedTimes from `getCorrectableTimes` */
export function createTimeCorrectionSchema(recordedTimes, clock) {
  const fields = Object.keys(recordedTimes);

  function createFieldSchema(field, previousField) {
    const tooEarlyMessage = createMessage(`visitDetail:correction.tooEarly.${previousField}`);
    // A recorded time can be ahead of this phone's clock.
    const isPast = (time) => time === recordedTimes[field] || Date.parse(time) <= clock.now();
    return string()
      .test('tooEarly', tooEarlyMessage, (time, { parent }) => isInOrder(parent[previousField], time))
      .test('future', FUTURE_MESSAGE, isPast);
  }

  return object(Object.fromEntries(fields.map((field, index) => [field, createFieldSchema(field, fields[index - 1])])));
}

/** The picker has no seconds, so the minute of the previous step is accepted. */
function isInOrder(previousTime, time) {
  return !previousTime || new Date(time) >= startOfMinute(previousTime);
}

import { startOfMinute } from 'date-fns';
import { string } from 'yup';
import { clampEventTime, getLastEventTime } from '@calculations/visitTimes';
import { LIMITS } from '@waydesk/domain';
import { createDecimalSchema, createMessage } from './inputSchemas';

/** Validates the time of a visit's next step, and casts it to an instant that the server accepts. */
export function createEventTimeSchema({ visit, clock, formatters }) {
  const lastEventTime = getLastEventTime(visit);
  const tooEarlyMessage = createMessage(`visitDetail:eventTime.tooEarly.${visit.status}`, {
    time: lastEventTime && formatters.formatDateTime(lastEventTime),
  });

  // The picker has no seconds, so the minute of the previous step is accepted and moved up to that step.
  function isAfterLastEvent(_time, { originalValue }) {
    return !lastEventTime || new Date(originalValue) >= startOfMinute(lastEventTime);
  }

  return string()
    .transform((time) => clampEventTime(visit, Date.parse(time)))
    .test('tooEarly', tooEarlyMessage, isAfterLastEvent)
    .test(
      'future',
      createMessage('visitDetail:eventTime.future'),
      (time) => time <= clampEventTime(visit, clock.now()),
    );
}

/** Validates a distance typed in the user's unit. */
export function createDistanceSchema({ formatters, isRequired }) {
  const max = formatters.convertFromKm(LIMITS.mileageKm.max);
  return createDecimalSchema({ ...LIMITS.mileageKm, max, unit: formatters.distanceUnit, isRequired });
}

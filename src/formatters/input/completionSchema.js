import { boolean, object, string } from 'yup';
import { clampEventTime } from '@calculations/visitTimes';
import { calculateWorkMinutes, LIMITS } from '@waydesk/domain';
import { createBreakSchema } from './breakInput';
import { createMessage, createTextSchema } from './inputSchemas';
import { createEventTimeSchema } from './visitTimeSchemas';

/** Validates the values of ReturnVisitFields, which count only while `needsReturnVisit` is set. */
export function createReturnVisitSchema(clock) {
  // The time picker has no seconds, so the current minute is accepted.
  const isUpcoming = (time) => Date.parse(time) > clock.now() - 60_000;
  return object({
    needsReturnVisit: boolean(),
    returnStart: string().when('needsReturnVisit', {
      is: true,
      then: (schema) => schema.test('upcoming', createMessage('completion:returnVisit.past'), isUpcoming),
    }),
    returnNotes: string().when('needsReturnVisit', { is: true, then: () => createTextSchema(LIMITS.notes) }),
  });
}

/** Validates the Complete sheet of a visit that is on site. */
export function createCompletionSchema({ visit, clock, formatters }) {
  function checkBreakFits(breakMinutes, { parent, createError }) {
    const finishTime = parent.occurredAt ?? clampEventTime(visit, clock.now());
    const minutesOnSite = calculateWorkMinutes(visit.arrivedAt, finishTime);
    if (!breakMinutes || breakMinutes < minutesOnSite) return true;
    const duration = formatters.formatDuration(minutesOnSite);
    return createError({ message: createMessage('entries:break.tooLong', { duration }) });
  }

  return createReturnVisitSchema(clock).shape({
    occurredAt: createEventTimeSchema({ visit, clock, formatters }),
    breakMinutes: createBreakSchema().test('fits', checkBreakFits),
    billable: boolean(),
  });
}

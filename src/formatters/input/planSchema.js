import { object, string } from 'yup';
import { getLocalDay, LIMITS } from '@waydesk/domain';
import { createDurationSchema } from './durationInput';
import { createDecimalSchema, createMessage, createRequiredSchema, createTextSchema } from './inputSchemas';

export const intervalCountSchema = createDecimalSchema({ ...LIMITS.planIntervalCount, decimals: 0 });

/** A stored end is accepted, because a plan can have been ended before its first visit. */
export function createPlanSchema(plan) {
  function isEndAllowed(endDate, { parent: { firstStart } }) {
    const isStored = endDate === plan?.endDate && firstStart === plan?.firstStart;
    return !endDate || isStored || endDate >= getLocalDay(firstStart);
  }

  return object({
    title: createTextSchema({ ...LIMITS.ticketTitle, requiredKey: 'plans:form.titleRequired' }),
    technicianId: createRequiredSchema('plans:form.technicianRequired'),
    durationMinutes: createDurationSchema(),
    intervalCount: intervalCountSchema,
    endDate: string().nullable().test('order', createMessage('plans:form.endBeforeStart'), isEndAllowed),
  });
}

import { addPeriodsToDay, getPeriod } from '@waydesk/domain';
import { readFields } from '../common/forms.js';

const FIELD_NAMES = ['firstDay', 'lastDay', 'userId', 'customerId'];
// The years that the API accepts.
const DAY = /^(19|2\d)\d\d-\d\d-\d\d$/;

/**
 * Reads the filter of the work log from the query. Without dates it is the current month.
 * @param {{ today: string, members: object[], customers: object[] }} choices
 * @returns {{ values: object, errors: Record<string, string>, filter: ?object }} `filter` is null if there are errors
 */
export function readWorkLogForm(query, { today, members, customers }, t) {
  const hasDays = 'firstDay' in query || 'lastDay' in query;
  const values = { ...readFields(query, FIELD_NAMES), ...(!hasDays && getPeriod('month', today)) };
  const { firstDay, lastDay, userId, customerId } = values;

  const errors = {};
  if (!isDay(firstDay)) errors.firstDay = t('exports.errors.day');
  if (!isDay(lastDay)) errors.lastDay = t('exports.errors.day');
  else if (isDay(firstDay) && lastDay < firstDay) errors.lastDay = t('exports.errors.dayOrder');
  if (userId && !members.some(({ id }) => id === userId)) errors.userId = t('exports.errors.member');
  if (customerId && !customers.some(({ id }) => id === customerId)) errors.customerId = t('exports.errors.customer');

  const filter = { firstDay, lastDay, userId: userId || null, customerId: customerId || null };
  return { values, errors, filter: Object.keys(errors).length === 0 ? filter : null };
}

/** The options of the form's two lists, and the links that keep their values and change the month. */
export function buildWorkLogChoices(values, { today, members, customers }, t) {
  function getMonthPath(day) {
    return `/dashboard/exports?${new URLSearchParams({ ...values, ...getPeriod('month', day) })}`;
  }

  return {
    memberOptions: [
      { value: '', label: t('work:wholeTeam') },
      ...members.map(({ id, name, isFormer }) => ({
        value: id,
        label: isFormer ? t('exports.formerMember', { name }) : name,
      })),
    ],
    customerOptions: [
      { value: '', label: t('work:allCustomers') },
      ...customers.map(({ id, name }) => ({ value: id, label: name })),
    ],
    thisMonthPath: getMonthPath(today),
    lastMonthPath: getMonthPath(addPeriodsToDay('month', today, -1)),
  };
}

// Date.parse turns 30 February into a day of March.
function isDay(text) {
  return DAY.test(text) && Boolean(new Date(text).toJSON()?.startsWith(text));
}

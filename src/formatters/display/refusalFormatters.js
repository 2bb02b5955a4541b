import { pickFields } from '@waydesk/domain';

// What a change holds besides the texts and figures of `formatChangeContent`.
const LISTED_FIELDS = {
  contracts: ['type', 'startDate', 'endDate', 'includedHours', 'hourlyRate'],
  'maintenance-plans': ['technicianId', 'firstStart', 'durationMinutes', 'intervalCount', 'intervalUnit', 'endDate'],
};
const EDITED_CHOICE_FIELDS = ['priority', 'assigneeId', 'technicianId', 'customerId', 'ticketId', 'billable'];

/**
 * Says why a change was refused, or cannot be made again, and who was involved.
 * @param {object} options
 * @param {Function} options.t translates the `sync` namespace
 * @param {string} options.userId the signed-in user
 */
export function createRefusalFormatters({ t, formatters, changeFormatters, fieldFormatters, userId }) {
  const { formatFieldLabels, formatFieldLines } = fieldFormatters;

  /** Fits after "by". */
  function formatPerson(memberId, referencedRecords) {
    if (memberId === userId) return t('person.self');
    return referencedRecords.get(memberId)?.displayName ?? t('person.unknown');
  }

  /** @param {Partial<import('@repositories/recovery/failureDetails').FailureDetails>} failure */
  function formatObstacle({ resource, payload }, { obstacle, record, referencedRecords, ...failure }) {
    const { code, details } = obstacle;
    const assignedMemberId = code === 'reference_not_found' ? payload?.[details.field] : record?.technicianId;
    const variant = details.ticketStatus ?? details.fromStatus ?? details.field;
    const isDeleted = Boolean(details.changedBy) && code.endsWith('_not_found');
    const keys = [isDeleted && `deleted.${variant ?? resource}`, resource, variant, 'default'];

    return t(
      keys.filter(Boolean).map((key) => `refusal.${code}.${key}`),
      {
        person: formatPerson(details.changedBy, referencedRecords),
        member: referencedRecords.get(assignedMemberId)?.displayName ?? t('person.unknownMember'),
        customer: failure.activeCustomer?.name ?? t('subject.unknownCustomer'),
        fields: formatFieldLabels(failure.correctableFields ?? []),
        term: resource === 'contracts' && record ? formatContractTerm(record) : '',
        defaultValue: formatters.formatError(obstacle),
      },
    );
  }

  function formatContractTerm({ startDate, endDate }) {
    if (endDate) return formatters.formatDateRange(startDate, endDate);
    return t('value.from', { date: formatters.formatDate(startDate) });
  }

  /** @returns {string} the cause, then what it means for the work */
  function formatRefusal({ operation, leadOperation }, failure) {
    const { obstacle, actions, awaitsDownload } = failure;
    const safeText = t([`safe.${leadOperation.resource}`, 'safe.default']);
    if (awaitsDownload) return `${t('outlook.checking')} ${safeText}`;
    if (!obstacle) return `${t('outlook.clear')} ${safeText}`;
    if (actions.includes('cleanAndSend')) return `${t('outlook.cleanable')} ${safeText}`;

    const reason = formatObstacle(operation, failure);
    if (obstacle.code === 'visit_already_active') return `${reason} ${safeText}`;
    if (actions.length === 0) return `${reason} ${t('outlook.undeliverable')}`;
    return obstacle.code === 'file_unusable' ? reason : `${reason} ${safeText}`;
  }

  /** @returns {string} all that the user entered, one value a line */
  function formatRefusedContent(operation, referencedRecords) {
    const { kind, resource, payload = {} } = operation;
    const choiceFields = kind === 'update' ? EDITED_CHOICE_FIELDS : [];
    const values = pickFields(payload, LISTED_FIELDS[resource] ?? choiceFields);
    // `formatChangeContent` leaves access notes out, because it also fills a document that can be shared.
    if (payload.accessNotes) values.accessNotes = payload.accessNotes;
    const lines = formatFieldLines(resource, values, referencedRecords);
    return [changeFormatters.formatChangeContent(operation), ...lines].filter(Boolean).join('\n');
  }

  /** @param {import('@repositories/recovery/failureDetails').VisitTimes} times */
  function formatVisitTimes({ travelStartedAt, arrivedAt, completedAt, minutes }) {
    if (completedAt)
      return `${formatters.formatDuration(minutes)} · ${formatters.formatDayAndTimeRange(arrivedAt, completedAt)}`;
    if (arrivedAt) return t('times.arrived', { time: formatters.formatDayAndTime(arrivedAt) });
    return travelStartedAt
      ? t('times.started', { time: formatters.formatDayAndTime(travelStartedAt) })
      : t('times.none');
  }

  return { formatPerson, formatObstacle, formatRefusal, formatRefusedContent, formatVisitTimes };
}

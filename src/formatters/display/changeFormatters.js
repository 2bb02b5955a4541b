import { buildCompletionTimeEntry, VISIT_TIME_FIELDS } from '@waydesk/domain';

const TEXT_FIELDS = ['displayName', 'name', 'title', 'text', 'description', 'body', 'signerName', 'role', 'address'];
const CORRECTED_TIME_FIELDS = [...VISIT_TIME_FIELDS, 'stoppedAt'];
const TRAILING_TEXT_FIELDS = ['phone', 'email', 'recipient', 'note', 'notes'];

/**
 * Describes queued operations in the user's words.
 * @param {object} options
 * @param {Function} options.t translates the `sync` namespace
 * @param {ReturnType<import('./createFormatters').createFormatters>} options.formatters
 */
export function createChangeFormatters({ t, formatters, currency }) {
  function formatTicket(operation, ticket) {
    const { number, title } = ticket ?? { ...operation.baseRecord, ...operation.payload };
    return number ? formatters.formatTicketNumber(number) : (title ?? t('subject.unknownTicket'));
  }

  function formatTicketUpdate({ payload }, values) {
    if (payload.status) return t('change.tickets.status', { ...values, status: t(`ticketStatus.${payload.status}`) });
    if (payload.priority) {
      return t('change.tickets.priority', { ...values, priority: t(`priority.${payload.priority}`) });
    }
    return t('assigneeId' in payload ? 'change.tickets.assignee' : 'change.tickets.update', values);
  }

  /** @param {Partial<import('@repositories/changeSubjectRepository').ChangeSubject>} [subject] */
  function formatChangeTitle(operation, subject = {}) {
    const { resource, kind, payload, baseRecord, references } = operation;
    const customer = subject.customer?.name ?? t('subject.unknownCustomer');
    const ticket = formatTicket(operation, subject.ticket);
    const parent = references.visitId ? t('subject.visit', { customer }) : ticket;
    const values = { customer, ticket, parent, name: payload?.name ?? baseRecord?.name ?? baseRecord?.title };

    if (resource === 'tickets' && kind === 'update') return formatTicketUpdate(operation, values);
    if (resource === 'visits' && kind === 'update' && ('mileageKm' in payload || 'returnMileageKm' in payload)) {
      return t('change.visits.mileage', values);
    }
    if (resource === 'visits' && listCorrectedTimeFields(payload).length > 0) return t('change.visits.times', values);
    if (resource === 'tasks' && kind === 'update' && 'done' in payload) {
      return t(payload.done ? 'change.tasks.done' : 'change.tasks.undone', values);
    }
    return t(`change.${resource}.${kind}`, values);
  }

  /** @returns {string} what the user entered, one value a line; empty when the title says it all */
  function formatChangeContent({ resource, kind, payload, baseRecord, files }) {
    const isNamedByBaseRecord = kind !== 'create' && ['tasks', 'costs', 'time-entries'].includes(resource);
    const values = { ...(isNamedByBaseRecord && baseRecord), ...payload };
    const time = values.occurredAt ?? values.signedAt ?? values.start;
    const { minutes, breakMinutes } = kind === 'complete' ? buildCompletionTimeEntry(baseRecord, payload) : values;
    const distanceKm = values.mileageKm ?? values.returnMileageKm;

    const figures = [
      time && formatters.formatDateTime(time),
      values.plannedStart && formatters.formatDayAndTimeRange(values.plannedStart, values.plannedEnd),
      minutes && formatters.formatDuration(minutes),
      breakMinutes && t('entries:break.taken', { duration: formatters.formatDuration(breakMinutes) }),
      distanceKm && formatters.formatDistance(distanceKm),
      resource === 'comments' && files.length > 0 && t('photoCount', { count: files.length }),
      values.unitPrice && formatters.formatCostCalculation(values, currency),
    ];
    const lines = [
      ...TEXT_FIELDS.map((field) => values[field]),
      ...listCorrectedTimeFields(payload).map(
        (field) => `${t(`field.${field}`)}: ${formatters.formatDateTime(payload[field])}`,
      ),
      figures.filter(Boolean).join(' · '),
      ...TRAILING_TEXT_FIELDS.map((field) => values[field]),
    ];
    return lines.filter(Boolean).join('\n');
  }

  /** Names the record that an edit or deletion changes. */
  function formatRecordName({ resource, baseRecord, references }, subject) {
    const customer = subject.customer?.name ?? t('subject.unknownCustomer');
    const ticket = subject.ticket ? formatters.formatTicketLabel(subject.ticket) : t('subject.unknownTicket');
    const parent = references.visitId ? t('subject.visit', { customer }) : ticket;
    const name = baseRecord.name ?? baseRecord.title ?? baseRecord.text ?? baseRecord.description;
    return t(`record.${resource}`, { customer, ticket, parent, name });
  }

  return { formatChangeTitle, formatChangeContent, formatRecordName };
}

function listCorrectedTimeFields(payload = {}) {
  return CORRECTED_TIME_FIELDS.filter((field) => payload[field]);
}

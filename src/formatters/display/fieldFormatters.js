import { splitIntoGroups } from '@waydesk/domain';

/**
 * Describes a record's fields in the user's words.
 * @param {object} options
 * @param {Function} options.t translates the `sync` namespace
 * @param {ReturnType<import('./createFormatters').createFormatters>} options.formatters
 */
export function createFieldFormatters({ t, formatters, currency }) {
  function formatFieldLabel(field) {
    return t([`field.${field}`, 'field.unknown']);
  }

  function formatFieldLabels(fields) {
    return fields.map(formatFieldLabel).join(', ');
  }

  function formatLocation({ address, lat, lng, siteId }, referencedRecords) {
    const text = [referencedRecords.get(siteId)?.name, address].filter(Boolean).join(' · ');
    return lat ? t('value.withPin', { address: text, pin: `${lat}, ${lng}` }) : text || t('value.empty');
  }

  /** `field` is the first of its group, and `values` has the whole group. */
  function formatValue(field, values, referencedRecords) {
    const value = values[field];
    const record = referencedRecords.get(value);
    if (field === 'address') return formatLocation(values, referencedRecords);
    if (value === null || value === '') return t(field === 'assigneeId' ? 'words.unassigned' : 'value.empty');
    switch (field) {
      case 'status':
        return t(`ticketStatus.${value}`);
      case 'priority':
        return t(`priority.${value}`);
      case 'type':
        return t(`customers:contract.types.${value}`);
      case 'done':
      case 'billable':
      case 'paused':
        return t(value ? 'value.yes' : 'value.no');
      case 'assigneeId':
      case 'technicianId':
        return record?.displayName ?? t('words.formerMember');
      case 'customerId':
      case 'siteId':
      case 'checklistId':
        return record?.name ?? t('value.deleted');
      case 'ticketId':
        return record ? formatters.formatTicketLabel(record) : t('value.deleted');
      case 'startDate':
      case 'endDate':
        return formatters.formatDate(value);
      case 'plannedStart':
        return formatters.formatDayAndTimeRange(value, values.plannedEnd);
      case 'start':
      case 'firstStart':
      case 'travelStartedAt':
      case 'arrivedAt':
      case 'completedAt':
      case 'stoppedAt':
        return formatters.formatDateTime(value);
      case 'minutes':
      case 'durationMinutes':
      case 'breakMinutes':
        return formatters.formatDuration(value);
      case 'intervalCount':
        return t(`plans:interval.${values.intervalUnit}`, { count: value });
      case 'includedHours':
        return formatters.formatHours(value);
      case 'mileageKm':
      case 'returnMileageKm':
        return formatters.formatDistance(value);
      case 'quantity':
        return formatters.formatQuantity(value);
      case 'unitPrice':
      case 'hourlyRate':
        return formatters.formatMoney(value, currency);
      default:
        // A field of a newer server can hold any JSON value.
        return typeof value === 'string' ? value : JSON.stringify(value);
    }
  }

  /**
   * @param {Map<string, object>} referencedRecords the members, customers, sites and tickets that `values` names, by id
   * @returns {{ field: string, label: string, text: string }[]} one entry for each group of fields
   */
  function formatFieldValues(resource, values, referencedRecords) {
    return splitIntoGroups(resource, values).map((group) => {
      const [field] = Object.keys(group);
      return { field, label: formatFieldLabel(field), text: formatValue(field, group, referencedRecords) };
    });
  }

  function formatFieldLines(resource, values, referencedRecords) {
    return formatFieldValues(resource, values, referencedRecords).map(({ label, text }) => `${label}: ${text}`);
  }

  return { formatFieldLabel, formatFieldLabels, formatFieldValues, formatFieldLines };
}

import { useTranslation } from 'react-i18next';
import { getFilteredColleagueId } from '@calculations/ticketFilter';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useFormatMemberName } from '@hooks/records/useMembers';
import { useRecord } from '@hooks/records/useWorkspaceQuery';

/** @returns {{ key: string, label: string, removal: object }[]} a chip per active criterion; `removal` clears it */
export function useCriterionChips({ statuses, priorities, assignee, customerId, from, to }) {
  const { t } = useTranslation('tickets');
  const { formatDate, formatDateRange } = useFormatters();
  const { data: customer } = useRecord('customers', customerId);
  const formatMemberName = useFormatMemberName();
  const colleagueId = getFilteredColleagueId({ assignee });

  function formatValues(values, valueKeyPrefix, countKey) {
    return values.length === 1 ? t(`${valueKeyPrefix}.${values[0]}`) : t(countKey, { number: values.length });
  }

  function formatRange() {
    if (!to) return t('filters.since', { date: formatDate(from) });
    if (!from) return t('filters.until', { date: formatDate(to) });
    return from === to ? formatDate(from) : formatDateRange(from, to);
  }

  return [
    statuses.length > 0 && {
      key: 'statuses',
      label: formatValues(statuses, 'ticketStatus', 'filters.statuses'),
      removal: { statuses: [] },
    },
    priorities.length > 0 && {
      key: 'priorities',
      label: formatValues(priorities, 'priority', 'filters.priorities'),
      removal: { priorities: [] },
    },
    (colleagueId || assignee === 'unassigned') && {
      key: 'assignee',
      label: colleagueId ? formatMemberName(colleagueId) : t('words.unassigned'),
      removal: { assignee: 'any' },
    },
    customerId && { key: 'customer', label: customer?.name ?? t('words.customer'), removal: { customerId: null } },
    (from || to) && { key: 'range', label: formatRange(), removal: { from: null, to: null } },
  ].filter(Boolean);
}

import { PRIORITY_ICONS } from '@components/molecules/StatusChips';
import { TICKET_PRIORITIES } from '@waydesk/domain';

const SORT_ORDERS = ['updated_desc', 'priority_desc'];

export function buildPriorityOptions(t) {
  return TICKET_PRIORITIES.map((value) => ({ value, label: t(`priority.${value}`), icon: PRIORITY_ICONS[value] }));
}

export function buildSortOptions(t) {
  return SORT_ORDERS.map((value) => ({ value, label: t(`tickets:sort.option.${value}`) }));
}

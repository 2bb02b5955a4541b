/** The synchronised resources, by their route names. */
export const RESOURCES = [
  'members',
  'customers',
  'contacts',
  'contracts',
  'tickets',
  'tasks',
  'comments',
  'visits',
  'time-entries',
  'costs',
  'signatures',
  'saved-filters',
];

export const MEMBER_ROLES = ['technician', 'manager'];
export const CONTRACT_TYPES = ['time', 'managed'];
export const TICKET_STATUSES = ['new', 'open', 'in_progress', 'on_hold', 'resolved', 'closed'];
/** In ascending order. */
export const TICKET_PRIORITIES = ['low', 'normal', 'high', 'urgent'];
export const VISIT_STATUSES = ['scheduled', 'travelling', 'on_site', 'completed', 'cancelled'];

export const MEMBER_ROLES = ['technician', 'manager'];
export const CONTRACT_TYPES = ['time', 'managed'];
export const CONTRACT_DATE_FIELDS = ['startDate', 'endDate'];
export const TICKET_STATUSES = ['new', 'open', 'in_progress', 'on_hold', 'resolved', 'closed'];
/** In ascending order. */
export const TICKET_PRIORITIES = ['low', 'normal', 'high', 'urgent'];
export const VISIT_STATUSES = ['scheduled', 'travelling', 'on_site', 'completed', 'cancelled'];
/** The times of a visit's steps, in order. */
export const VISIT_TIME_FIELDS = ['travelStartedAt', 'arrivedAt', 'completedAt'];

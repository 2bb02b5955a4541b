import { canEditTimeEntry } from './entries.js';
import { isManager } from './members.js';
import { canEditVisit } from './visits.js';

/** Whether the member's role lets them edit or delete a desk's `record`, whatever its state. */
export function canChangeRecord(member, resource, record) {
  switch (resource) {
    case 'contracts':
    case 'maintenance-plans':
    case 'checklists':
    case 'price-items':
      return isManager(member);
    case 'time-entries':
      return canEditTimeEntry(member, record);
    case 'visits':
      return canEditVisit(member, record);
    default:
      return true;
  }
}

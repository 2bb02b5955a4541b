import { buildDefaultDeskSettings, buildWorkLog } from '@waydesk/domain';
import { buildTicket, buildTimeEntry, CUSTOMER, DESK, MANAGER, TECHNICIAN } from './recordFactories';

export const TICKET = buildTicket();

/** @param {string} start in January 2027, as DDTHH:mm in UTC */
export function buildEntryAt(start, minutes, fields) {
  return buildTimeEntry({ ticketId: TICKET.id, start: `2027-01-${start}:00.000Z`, minutes, ...fields });
}

/** Returns the work log's items, earliest first. By default they are the whole team's, of 11 to 17 January 2027. */
export function listWorkLogItems({ deskSettings, ...records }, filter) {
  const { items } = buildWorkLog(
    {
      deskSettings: { ...buildDefaultDeskSettings(DESK), ...deskSettings },
      members: [TECHNICIAN, MANAGER],
      customers: [CUSTOMER],
      tickets: [TICKET],
      contracts: [],
      visits: [],
      timeEntries: [],
      costs: [],
      ...records,
    },
    { firstDay: '2027-01-11', lastDay: '2027-01-17', userId: null, customerId: null, ...filter },
  );
  return items.reverse();
}

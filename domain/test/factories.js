export const MANAGER = { userId: 'user-1', role: 'manager' };
export const TECHNICIAN = { userId: 'user-2', role: 'technician' };
export const COLLEAGUE = { userId: 'user-3', role: 'technician' };

export function buildVisit(fields) {
  return {
    id: 'visit-1',
    customerId: 'customer-1',
    ticketId: null,
    technicianId: TECHNICIAN.userId,
    status: 'scheduled',
    plannedStart: '2027-01-12T09:00:00.000Z',
    plannedEnd: '2027-01-12T10:00:00.000Z',
    lat: null,
    lng: null,
    mileageKm: 0,
    mileageSource: null,
    ...fields,
  };
}

export function buildTicket(status) {
  return { id: 'ticket-1', customerId: 'customer-1', status, priority: 'normal' };
}

import { addDays, format, setHours, setMinutes, startOfWeek, subWeeks } from 'date-fns';

/**
 * Creates last week's work, whose totals are worked out by hand below. The desk's rates are 60.00 an hour and 0.50 a
 * kilometre. Harbor Dental's contract includes 10 hours, of which 6 were used earlier, and charges 90.00 after them.
 *
 *                                    work  travel  in contract  labour  km           mileage
 *   Mon  Sam, with a 30 min break     188      22          188    0.00  12.3 + 11.0    11.65   and parts for 37.50
 *   Tue  Sam                          120      25           52  102.00  12.3            6.15
 *   Tue  Maya, on the same job        105      30            0  157.50  not measured
 *   Wed  Sam, Kiln Bakery              50                        50.00
 *   Wed  Sam, not billable             35                                                      20 min overlap
 *                                     498      77          240  309.50  35.6           17.80
 *
 * @returns {Promise<{ firstDay: string, lastDay: string }>} Monday and Sunday, as in the preview
 */
export async function createWorkedWeek(server, desk) {
  const { manager, technician } = desk;
  const weekStart = startOfWeek(subWeeks(new Date(), 1), { weekStartsOn: 1 });
  const getDay = (dayIndex) => format(addDays(weekStart, dayIndex), 'yyyy-MM-dd');

  function getInstant(dayIndex, time) {
    const [hours, minutes] = time.split(':').map(Number);
    return setMinutes(setHours(addDays(weekStart, dayIndex), hours), minutes).toISOString();
  }

  async function completeVisit({ api }, ticket, { dayIndex, times, mileageKm, breakMinutes }) {
    const [departedAt, arrivedAt, completedAt] = times.map((time) => getInstant(dayIndex, time));
    const visit = await api.createVisit({
      customerId: ticket.customerId,
      ticketId: ticket.id,
      plannedStart: arrivedAt,
    });
    await api.runVisitAction(visit.id, 'start-travel', { occurredAt: departedAt });
    await api.runVisitAction(visit.id, 'arrive', { occurredAt: arrivedAt, mileageKm });
    await api.runVisitAction(visit.id, 'complete', { occurredAt: completedAt, breakMinutes });
    return visit;
  }

  await server.runAdminCommand('update-desk', {
    desk: desk.identifier,
    'time-zone': process.env.E2E_TIME_ZONE,
    'hourly-rate': '60',
    'mileage-rate': '0.50/km',
  });
  const harbor = await manager.api.createTicket({ title: 'Replace the server' });
  const contract = { startDate: getDay(-30), includedHours: 10, hourlyRate: '90.00' };
  await manager.api.createContract({ customerId: harbor.customerId, ...contract });
  await manager.api.createTimeEntry({ ticketId: harbor.id, start: getInstant(-10, '08:00'), minutes: 360 });

  const monday = { dayIndex: 0, times: ['08:58', '09:20', '12:58'], mileageKm: 12.3, breakMinutes: 30 };
  const { id: visitId } = await completeVisit(technician, harbor, monday);
  await technician.api.updateRecord('visits', visitId, { returnMileageKm: 11 });
  const parts = { description: 'Patch cable', quantity: '2', unitPrice: '18.75' };
  await technician.api.createCost({ visitId, ...parts, createdAt: getInstant(0, '11:00') });

  await completeVisit(technician, harbor, { dayIndex: 1, times: ['09:00', '09:25', '11:25'], mileageKm: 12.3 });
  await completeVisit(manager, harbor, { dayIndex: 1, times: ['09:10', '09:40', '11:25'] });

  const { id: customerId } = await manager.api.createCustomer({ name: 'Kiln Bakery' });
  const { id: ticketId } = await manager.api.createTicket({ customerId, title: 'Till offline' });
  await technician.api.createTimeEntry({ ticketId, start: getInstant(2, '14:00'), minutes: 50 });
  const call = { start: getInstant(2, '14:30'), minutes: 35, billable: false, note: 'Call with the supplier' };
  await technician.api.createTimeEntry({ ticketId, ...call });

  return { firstDay: getDay(0), lastDay: getDay(6) };
}

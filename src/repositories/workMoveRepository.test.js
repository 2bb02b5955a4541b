import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildMember, buildTicket, buildVisit, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { getMemberWork, moveWork } from './workMoveRepository';

const LUCIA = buildMember({ displayName: 'Lucía Ferreira', email: 'lucia@example.com' });

function openOfficePhone(records, options) {
  return openTestPhone({ member: MANAGER, records: { members: [MANAGER, TECHNICIAN, LUCIA], ...records }, ...options });
}

async function moveToLucia(phone, records) {
  const counts = await moveWork(
    phone.workspace,
    TECHNICIAN.id,
    Object.fromEntries(records.map(({ id }) => [id, LUCIA.id])),
  );
  await phone.waitUntilIdle();
  return counts;
}

it.each([
  ["the member's", { assigneeId: TECHNICIAN.id }, LUCIA.id],
  ['an unassigned', { assigneeId: null }, LUCIA.id],
  ["someone else's", { assigneeId: MANAGER.id }, MANAGER.id],
  ['a closed', { assigneeId: TECHNICIAN.id, status: 'closed' }, TECHNICIAN.id],
])('moves a visit with %s ticket', async (_name, ticketFields, expectedAssigneeId) => {
  const ticket = buildTicket(ticketFields);
  const visit = buildVisit({ ticketId: ticket.id });
  const phone = await openOfficePhone({ tickets: [ticket], visits: [visit] });

  await moveToLucia(phone, [visit]);

  expect(phone.backend.findRecord('visits', visit.id).technicianId).toBe(LUCIA.id);
  expect(phone.backend.findRecord('tickets', ticket.id).assigneeId).toBe(expectedAssigneeId);
});

it('gives a ticket with two visits to the technician of the earlier one', async () => {
  const ticket = buildTicket({ assigneeId: TECHNICIAN.id });
  const later = buildVisit({ ticketId: ticket.id, plannedStart: '2027-01-14T10:00:00.000Z' });
  const earlier = buildVisit({ ticketId: ticket.id });
  const phone = await openOfficePhone({ tickets: [ticket], visits: [later, earlier] });

  await moveWork(phone.workspace, TECHNICIAN.id, { [later.id]: MANAGER.id, [earlier.id]: LUCIA.id });

  expect((await phone.workspace.records.getRecord('tickets', ticket.id)).assigneeId).toBe(LUCIA.id);
});

it('skips a visit in progress, and leaves its ticket although a later visit on it moves', async () => {
  const ticket = buildTicket({ assigneeId: TECHNICIAN.id });
  const visits = ['on_site', 'scheduled'].map((status) => buildVisit({ ticketId: ticket.id, status }));
  const phone = await openOfficePhone({ tickets: [ticket], visits });

  expect(await moveToLucia(phone, visits)).toEqual({ visitCount: 1, ticketCount: 0, skippedCount: 1 });
});

it("moves a former member's ticket that has no visit", async () => {
  const ticket = buildTicket({ assigneeId: TECHNICIAN.id });
  const members = [MANAGER, LUCIA, { ...TECHNICIAN, removedAt: '2027-01-11T10:00:00.000Z' }];
  const phone = await openOfficePhone({ members, tickets: [ticket] });

  await moveToLucia(phone, [ticket]);

  expect(phone.backend.findRecord('tickets', ticket.id).assigneeId).toBe(LUCIA.id);
});

it('keeps a move of 300 visits and their tickets across an offline restart', async () => {
  const tickets = Array.from({ length: 300 }, () => buildTicket({ assigneeId: TECHNICIAN.id }));
  const visits = tickets.map(({ id }) => buildVisit({ ticketId: id }));
  const phone = await openOfficePhone({ tickets, visits }, { isOnline: false });
  await moveToLucia(phone, visits);

  const work = await getMemberWork((await phone.restart()).workspace, LUCIA.id);

  expect([work.visits.length, work.tickets.length]).toEqual([300, 300]);
});

it('refuses a technician, and queues nothing', async () => {
  const visit = buildVisit();
  const phone = await openOfficePhone({ visits: [visit] }, { member: TECHNICIAN, isOnline: false });

  await expect(moveToLucia(phone, [visit])).rejects.toMatchObject({ code: 'manager_required' });
  expect(phone.workspace.queue.listOperations()).toEqual([]);
});

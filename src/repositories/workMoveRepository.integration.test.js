import { setUpServerFixture } from '../../dev/testing/serverFixture';
import { startTravel } from './visitProgressRepository';
import { moveWork } from './workMoveRepository';

let visits;

const fixture = setUpServerFixture(async ({ office, technician }) => {
  visits = [];
  for (const title of ['Printer offline', 'Router down']) {
    const { id, customerId } = await office.api.createTicket({ title, assigneeId: technician.id });
    visits.push(await office.api.createVisit({ ticketId: id, customerId, technicianId: technician.id }));
  }
});

function moveAllWork(phone, colleague) {
  const userIdsByRecordId = Object.fromEntries(visits.map(({ id }) => [id, colleague.id]));
  return moveWork(phone.workspace, fixture.technician.id, userIdsByRecordId);
}

/** @returns {Promise<string[][]>} the server's technician and assignee for each of `visits` */
async function fetchOwnerIds() {
  const { api } = fixture.office;
  const [storedVisits, storedTickets] = await Promise.all([api.listRecords('visits'), api.listRecords('tickets')]);
  return visits.map((visit) => [
    storedVisits.find(({ id }) => id === visit.id).technicianId,
    storedTickets.find(({ id }) => id === visit.ticketId).assigneeId,
  ]);
}

it('leaves a visit that was started meanwhile with its technician, and its ticket too', async () => {
  const { office, technician, colleague } = fixture;
  const phone = await fixture.openPhone({ member: office, isOnline: false });
  await moveAllWork(phone, colleague);
  await technician.api.runVisitAction(visits[0].id, 'start-travel');

  await phone.setOnline(true);

  expect(await fetchOwnerIds()).toEqual([
    [technician.id, technician.id],
    [colleague.id, colleague.id],
  ]);
  expect(phone.workspace.queue.listOperations()).toMatchObject([
    { recordId: visits[0].id, isFailed: true, lastError: { code: 'visit_locked' } },
    { recordId: visits[0].ticketId, isFailed: false },
  ]);
});

it('keeps the offline start of a moved visit on its phone, as a refused change', async () => {
  const technicianPhone = await fixture.openPhone({ isOnline: false });
  await startTravel(technicianPhone.workspace, visits[0].id);
  const officePhone = await fixture.openPhone({ member: fixture.office });
  await moveAllWork(officePhone, fixture.colleague);
  await officePhone.waitUntilIdle();

  await technicianPhone.setOnline(true);

  expect(technicianPhone.workspace.queue.listOperations()).toMatchObject([
    { kind: 'start-travel', isFailed: true, lastError: { code: 'not_visit_technician' } },
  ]);
});

it("ends with the later of two managers' moves, although it arrives first", async () => {
  const { desk, office, colleague } = fixture;
  const secondManager = await desk.addMember({ displayName: 'Ana Ribeiro', role: 'manager' });
  const earlierPhone = await fixture.openPhone({ member: office, isOnline: false });
  await moveAllWork(earlierPhone, office);
  const laterPhone = await fixture.openPhone({ member: secondManager });
  await moveAllWork(laterPhone, colleague);
  await laterPhone.waitUntilIdle();

  await earlierPhone.setOnline(true);

  expect(await fetchOwnerIds()).toEqual([
    [colleague.id, colleague.id],
    [colleague.id, colleague.id],
  ]);
  expect(await office.api.listRecords('conflicts')).toHaveLength(4);
});

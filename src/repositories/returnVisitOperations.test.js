import { createInterruptibleStorage } from '../../dev/testing/interruptibleStorage';
import { openTestPhone } from '../../dev/testing/openTestPhone';
import { driveRoute, openTravellingPhone, waitForTracking } from '../../dev/testing/openTravellingPhone';
import {
  buildMember,
  buildSite,
  buildTicket,
  buildVisit,
  MANAGER,
  TECHNICIAN,
} from '../../dev/testing/recordFactories';
import { reconnectPhone } from '../../dev/testing/recoverySteps';
import { cancelVisit, completeVisit } from './visitProgressRepository';

const returnVisit = { plannedStart: '2027-01-14T13:00:00.000Z', notes: 'Bring the fan' };

async function openPhoneOnSite({ visitFields, records, ...options } = {}) {
  const visit = buildVisit({ status: 'on_site', ...visitFields });
  const phone = await openTestPhone({ records: { ...records, visits: [visit] }, isOnline: false, ...options });
  return { phone, visit };
}

async function completeWithReturnVisit(options) {
  const { phone, visit } = await openPhoneOnSite(options);
  await completeVisit(phone.workspace, visit.id, { returnVisit });
  await reconnectPhone(phone);
  const [completedVisit, nextVisit] = phone.backend.listRecords('visits');
  return { completedVisit, nextVisit, tickets: phone.backend.listRecords('tickets') };
}

it('books the next visit on the same ticket and site, for as long as the first was planned', async () => {
  const [ticket, site] = [buildTicket({ status: 'in_progress' }), buildSite()];
  const visitFields = { ticketId: ticket.id, siteId: site.id, address: site.address, lat: -34.9, lng: -56.2 };

  const result = await completeWithReturnVisit({ visitFields, records: { tickets: [ticket], sites: [site] } });

  expect(result).toMatchObject({
    completedVisit: { status: 'completed' },
    nextVisit: {
      ...visitFields,
      status: 'scheduled',
      technicianId: TECHNICIAN.id,
      plannedStart: '2027-01-14T13:00:00.000Z',
      plannedEnd: '2027-01-14T14:00:00.000Z',
      notes: 'Bring the fan',
    },
    tickets: [{ status: 'in_progress' }],
  });
});

it('books the next visit after one without a ticket', async () => {
  const { nextVisit } = await completeWithReturnVisit();

  expect(nextVisit).toMatchObject({ ticketId: null, address: 'Alzaibar 1320, Ciudad Vieja' });
});

it.each(['resolved', 'closed'])('reopens a ticket that is %s', async (status) => {
  const ticket = buildTicket({ status });

  const { tickets } = await completeWithReturnVisit({
    visitFields: { ticketId: ticket.id },
    records: { tickets: [ticket] },
  });

  expect(tickets).toMatchObject([{ status: 'open' }]);
});

it("books a manager's return visit for the visit's technician", async () => {
  const { nextVisit } = await completeWithReturnVisit({ member: MANAGER });

  expect(nextVisit.technicianId).toBe(TECHNICIAN.id);
});

it('books it for the manager if the technician was removed', async () => {
  const formerMember = buildMember({ removedAt: '2027-01-12T08:30:00.000Z' });

  const { nextVisit } = await completeWithReturnVisit({
    member: MANAGER,
    visitFields: { technicianId: formerMember.id },
    records: { members: [TECHNICIAN, MANAGER, formerMember] },
  });

  expect(nextVisit.technicianId).toBe(MANAGER.id);
});

it('does not complete the visit if the booking is invalid', async () => {
  const { phone, visit } = await openPhoneOnSite();

  const completion = completeVisit(phone.workspace, visit.id, { returnVisit: { ...returnVisit, notes: '\0' } });

  await expect(completion).rejects.toMatchObject({ code: 'validation_failed' });
  expect(phone.workspace.queue.listOperations()).toEqual([]);
});

it('stores neither if storage fails', async () => {
  const keyValueStorage = createInterruptibleStorage();
  const { phone, visit } = await openPhoneOnSite({ services: { keyValueStorage } });
  keyValueStorage.failWrites();

  await expect(completeVisit(phone.workspace, visit.id, { returnVisit })).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(await phone.workspace.records.listRecords('visits')).toMatchObject([{ status: 'on_site' }]);
});

it('keeps the mileage of a drive that is cancelled with a return visit', async () => {
  const { phone, visitId } = await openTravellingPhone();
  await driveRoute(phone);

  await cancelVisit(phone.workspace, visitId, { returnVisit });
  await waitForTracking(phone);

  expect(phone.backend.listRecords('visits')).toMatchObject([
    { status: 'cancelled', mileageKm: 12.3 },
    { status: 'scheduled', mileageKm: 0, notes: 'Bring the fan' },
  ]);
});

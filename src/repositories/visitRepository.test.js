import { openTestPhone } from '../../dev/testing/openTestPhone';
import {
  buildCost,
  buildCustomer,
  buildTicket,
  buildVisit,
  CUSTOMER,
  MANAGER,
  TECHNICIAN,
} from '../../dev/testing/recordFactories';
import { listEntries } from './entryRepository';
import { createVisit, deleteVisit, linkVisitTicket, listTicketVisits, updateVisit } from './visitRepository';

function buildPlan(fields) {
  const { customerId, ticketId, technicianId, address, lat, lng, plannedStart, plannedEnd, notes } = buildVisit();
  return { customerId, ticketId, technicianId, address, lat, lng, plannedStart, plannedEnd, notes, ...fields };
}

describe('listTicketVisits', () => {
  it('lists unfinished visits earliest first, then finished ones latest first', async () => {
    const ticket = buildTicket();
    const visits = [
      ['2027-01-12', 'completed'],
      ['2027-01-20', 'scheduled'],
      ['2027-01-08', 'cancelled'],
      ['2027-01-14', 'scheduled'],
    ].map(([day, status]) => buildVisit({ ticketId: ticket.id, plannedStart: `${day}T10:00:00.000Z`, status }));
    const phone = await openTestPhone({ records: { tickets: [ticket], visits: [...visits, buildVisit()] } });

    const listedVisits = await listTicketVisits(phone.workspace, ticket.id);

    expect(listedVisits.map((visit) => visit.plannedStart.slice(8, 10))).toEqual(['14', '20', '12', '08']);
  });
});

describe('an address that is saved as a site', () => {
  const options = { newSite: { name: 'Annex', accessNotes: '' } };

  async function listSavedRecords(phone) {
    await phone.waitUntilIdle();
    return [...phone.backend.listRecords('sites'), ...phone.backend.listRecords('visits')];
  }

  it('stores no site when the visit is invalid', async () => {
    const phone = await openTestPhone({ records: { customers: [CUSTOMER] } });

    await expect(createVisit(phone.workspace, buildPlan({ notes: '\0' }), options)).rejects.toMatchObject({
      code: 'validation_failed',
    });

    expect(await listSavedRecords(phone)).toEqual([]);
  });

  it('stores no visit when the site is invalid', async () => {
    const phone = await openTestPhone({ records: { customers: [CUSTOMER] } });

    await expect(createVisit(phone.workspace, buildPlan({ address: '' }), options)).rejects.toMatchObject({
      code: 'validation_failed',
    });

    expect(await listSavedRecords(phone)).toEqual([]);
  });

  it("is sent with the correction of a visit's refused creation", async () => {
    const phone = await openTestPhone({ records: { customers: [CUSTOMER] } });
    phone.network.failRequests('POST /visits', { status: 422, code: 'validation_failed', count: 1 });
    const visitId = await createVisit(phone.workspace, buildPlan());
    await phone.waitUntilIdle();
    const refusedVisit = await phone.workspace.records.getRecord('visits', visitId);

    await updateVisit(phone.workspace, refusedVisit, { address: 'Rimac 1542', lat: null, lng: null }, options);

    const [site, visit] = await listSavedRecords(phone);
    expect(visit).toMatchObject({ siteId: site.id, address: 'Rimac 1542' });
  });
});

describe('createVisit', () => {
  it('lets a manager schedule for a technician', async () => {
    const phone = await openTestPhone({ member: MANAGER, records: { customers: [CUSTOMER] } });

    const visitId = await createVisit(phone.workspace, buildPlan());
    await phone.waitUntilIdle();

    expect(phone.backend.findRecord('visits', visitId)).toMatchObject({
      status: 'scheduled',
      technicianId: TECHNICIAN.id,
    });
  });

  it('rejects a technician who schedules for another member', async () => {
    const phone = await openTestPhone({ records: { customers: [CUSTOMER] } });

    await expect(createVisit(phone.workspace, buildPlan({ technicianId: MANAGER.id }))).rejects.toMatchObject({
      code: 'manager_required',
    });
  });

  it('rejects a ticket of another customer', async () => {
    const customer = buildCustomer();
    const ticket = buildTicket({ customerId: customer.id });
    const phone = await openTestPhone({ records: { customers: [CUSTOMER, customer], tickets: [ticket] } });

    await expect(createVisit(phone.workspace, buildPlan({ ticketId: ticket.id }))).rejects.toMatchObject({
      code: 'ticket_customer_mismatch',
    });
  });
});

describe('updateVisit', () => {
  it('keeps a change that another member made while the form was open', async () => {
    const visit = buildVisit();
    const phone = await openTestPhone({ records: { visits: [visit] } });
    phone.backend.actAs(MANAGER).updateRecord('visits', visit.id, { notes: 'Bring a ladder' });
    await phone.syncNow();

    await updateVisit(phone.workspace, visit, buildPlan({ address: 'Colonia 1815' }));
    await phone.waitUntilIdle();

    expect(phone.backend.findRecord('visits', visit.id)).toMatchObject({
      address: 'Colonia 1815',
      notes: 'Bring a ladder',
    });
  });

  it('rejects a new customer for a visit that gained an entry while the form was open', async () => {
    const visit = buildVisit();
    const customer = buildCustomer();
    const records = { customers: [CUSTOMER, customer], visits: [visit], costs: [buildCost({ visitId: visit.id })] };
    const phone = await openTestPhone({ records });

    await expect(updateVisit(phone.workspace, visit, { customerId: customer.id })).rejects.toMatchObject({
      code: 'visit_locked',
    });
  });

  it('rejects with record_not_found when the visit has been deleted', async () => {
    const phone = await openTestPhone();

    await expect(updateVisit(phone.workspace, buildVisit(), { notes: 'Late' })).rejects.toMatchObject({
      code: 'record_not_found',
    });
  });
});

describe('linkVisitTicket', () => {
  it("moves a completed visit's entries to the ticket while offline", async () => {
    const ticket = buildTicket();
    const visit = buildVisit({ status: 'completed' });
    const records = { tickets: [ticket], visits: [visit], costs: [buildCost({ visitId: visit.id })] };
    const phone = await openTestPhone({ records, isOnline: false });

    await linkVisitTicket(phone.workspace, visit.id, ticket.id);

    expect(await listEntries(phone.workspace, 'costs', { ticketId: ticket.id })).toMatchObject([
      { description: 'Toner' },
    ]);
  });
});

describe('deleteVisit', () => {
  it('deletes a scheduled visit', async () => {
    const visit = buildVisit();
    const phone = await openTestPhone({ records: { visits: [visit] } });

    await deleteVisit(phone.workspace, visit.id);
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('visits')).toEqual([]);
  });

  it('rejects a scheduled visit that has an entry', async () => {
    const visit = buildVisit();
    const phone = await openTestPhone({ records: { visits: [visit], costs: [buildCost({ visitId: visit.id })] } });

    await expect(deleteVisit(phone.workspace, visit.id)).rejects.toMatchObject({ code: 'visit_not_deletable' });
  });
});

import { createVisitOnSite, getPastInstant } from '../testing/workSteps';

/**
 * Makes Sam a manager, who can make every kind of write, and creates the records that the writes use.
 * `earlyBackup` has only `otherTicket` and its customer.
 */
export async function createDeskRecords(fixture) {
  const { server, desk, office, technician, colleague } = fixture;
  const { api } = office;
  await desk.setRole(technician, 'manager');
  const otherTicket = await api.createTicket({ title: 'Router reboots', status: 'in_progress' });
  const earlyBackup = await server.createBackup();

  const customer = await api.createCustomer({ name: 'Kiln Bakery' });
  const { customerId } = otherTicket;
  const ticket = await api.createTicket({ customerId, status: 'in_progress' });
  const ticketId = ticket.id;
  const records = {
    customer,
    ticket,
    otherTicket,
    signature: await api.createSignature({ customerId }),
    contact: await api.createContact({ customerId: customer.id }),
    site: await api.createSite({ customerId: customer.id }),
    contract: await api.createContract({ customerId: customer.id, startDate: '2027-01-01' }),
    plan: await api.createMaintenancePlan({ customerId: customer.id }),
    task: await api.createTask({ ticketId }),
    cost: await api.createCost({ ticketId }),
    timeEntry: await technician.api.createTimeEntry({ ticketId }),
    colleagueTimeEntry: await colleague.api.createTimeEntry({ ticketId }),
    visit: await technician.api.createVisit({ customerId, notes: 'Side entrance' }),
    otherVisit: await technician.api.createVisit({ customerId }),
    colleagueVisit: await createVisitOnSite(colleague, getPastInstant(60), { customerId }),
  };
  Object.assign(fixture, { records, earlyBackup });
}

import { createTestDevice, openTestPhone, startTestPhone } from '../../dev/testing/openTestPhone';
import {
  buildContact,
  buildContract,
  buildCustomer,
  buildTicket,
  buildVisit,
  CUSTOMER,
  MANAGER,
  TECHNICIAN,
} from '../../dev/testing/recordFactories';
import { deleteCustomer, listCustomerRows, listCustomers, updateCustomer } from './customerRepository';

describe('listCustomers', () => {
  it('sorts by name, ignoring case and accents, with numbers by value', async () => {
    const customers = ['zeta', 'Shop 10', 'Ávila', 'Shop 2', 'Bayline'].map((name) => buildCustomer({ name }));
    const { workspace } = await openTestPhone({ records: { customers } });

    const names = (await listCustomers(workspace)).map(({ name }) => name);

    expect(names).toEqual(['Ávila', 'Bayline', 'Shop 2', 'Shop 10', 'zeta']);
  });
});

describe('listCustomerRows', () => {
  it('counts only open tickets', async () => {
    const tickets = ['new', 'on_hold', 'resolved', 'closed'].map((status) => buildTicket({ status }));
    const { workspace } = await openTestPhone({ records: { tickets } });

    expect(await listCustomerRows(workspace)).toMatchObject([{ openTicketCount: 2 }]);
  });
});

describe('updateCustomer', () => {
  it("keeps another member's edit of a different field", async () => {
    const phone = await openTestPhone({ records: { customers: [CUSTOMER] } });
    phone.backend.actAs(MANAGER).updateRecord('customers', CUSTOMER.id, { phone: '555 0142' });
    await phone.syncNow();
    await phone.services.clock.advance(1000);

    await updateCustomer(phone.workspace, CUSTOMER, { phone: null, notes: 'Park at the rear' });
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('customers')).toMatchObject([{ phone: '555 0142', notes: 'Park at the rear' }]);
  });
});

describe('deleteCustomer', () => {
  it('rejects with the counts of tickets and visits, finished ones included', async () => {
    const records = {
      tickets: [buildTicket({ status: 'closed' })],
      visits: [buildVisit(), buildVisit({ status: 'cancelled' })],
    };
    const { workspace } = await openTestPhone({ records });

    await expect(deleteCustomer(workspace, CUSTOMER.id)).rejects.toMatchObject({
      code: 'customer_in_use',
      details: { ticketCount: 1, visitCount: 2 },
    });
  });

  it('lets a manager delete a customer together with its contract', async () => {
    const phone = await openTestPhone({ member: MANAGER, records: { contracts: [buildContract()] } });

    await deleteCustomer(phone.workspace, CUSTOMER.id);
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('contracts')).toEqual([]);
  });

  it('rejects while the tickets are not downloaded', async () => {
    const phone = await startTestPhone(createTestDevice({ records: { tickets: [buildTicket()] } }));
    phone.backend.linkDesk(TECHNICIAN);
    phone.network.failRequests('GET /tickets');
    await phone.signIn(TECHNICIAN);

    await expect(deleteCustomer(phone.workspace, CUSTOMER.id)).rejects.toMatchObject({ code: 'download_incomplete' });
  });

  it('deletes a customer together with its contacts', async () => {
    const phone = await openTestPhone({ records: { contacts: [buildContact()] } });

    await deleteCustomer(phone.workspace, CUSTOMER.id);
    await phone.waitUntilIdle();

    expect([...phone.backend.listRecords('customers'), ...phone.backend.listRecords('contacts')]).toEqual([]);
  });
});

import { recoverFirstFailure } from '../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../dev/testing/serverFixture';
import { readShownRecord, signTicket } from '../../dev/testing/workSteps';
import { applyLostChange, dismissConflict, listOpenConflicts } from './conflictRepository';
import { createContact } from './contactRepository';
import { createCost, deleteCost, updateCost } from './costRepository';
import { deleteCustomer } from './customerRepository';
import { updateTicket } from './ticketRepository';

const fixture = setUpServerFixture();

/** The phone's next edits are then later than all that the office has done. */
function advancePhone(phone) {
  phone.shiftClock(5_000);
}

async function openPhonesOnTicket(fields) {
  const ticket = await fixture.office.api.createTicket({ description: 'Reported by phone', ...fields });
  const officePhone = await fixture.openPhone({ member: fixture.office });
  return { ticket, officePhone, phone: await fixture.openPhone({ isOnline: false }) };
}

async function saveTicket(phone, ticket, values) {
  await updateTicket(phone.workspace, await readShownRecord(phone, 'tickets', ticket), values);
  await phone.waitUntilIdle();
}

async function readConflicts(phone) {
  await phone.syncNow();
  return listOpenConflicts(phone.workspace);
}

function fetchTicket({ id }) {
  return fixture.office.api.findRecord('tickets', id);
}

describe("an offline edit that is later than the office's", () => {
  async function replaceOfficeText() {
    const { ticket, officePhone, phone } = await openPhonesOnTicket();
    await saveTicket(officePhone, ticket, { description: 'Ask for Jordan' });
    advancePhone(phone);
    await saveTicket(phone, ticket, { description: 'The fuser is worn' });
    await phone.setOnline(true);
    return { ticket, officePhone, phone };
  }

  it('wins', async () => {
    const { ticket } = await replaceOfficeText();

    expect((await fetchTicket(ticket)).description).toBe('The fuser is worn');
  });

  it('tells the office what it lost, and to whom', async () => {
    const { officePhone } = await replaceOfficeText();

    expect(await readConflicts(officePhone)).toMatchObject([
      { lostValues: { description: 'Ask for Jordan' }, conflict: { replacedBy: fixture.technician.id } },
    ]);
  });

  it('lets the office get its text back', async () => {
    const { ticket, officePhone } = await replaceOfficeText();

    await applyLostChange(officePhone.workspace, (await readConflicts(officePhone))[0]);
    await officePhone.waitUntilIdle();

    expect((await fetchTicket(ticket)).description).toBe('Ask for Jordan');
    expect(await fixture.office.api.listRecords('conflicts')).toEqual([]);
  });

  it('is no conflict for its author when the office knowingly takes its text back', async () => {
    const { officePhone, phone } = await replaceOfficeText();

    await applyLostChange(officePhone.workspace, (await readConflicts(officePhone))[0]);
    await officePhone.waitUntilIdle();

    expect(await readConflicts(phone)).toEqual([]);
  });

  it('lets the office get its text back on a ticket that was closed since', async () => {
    const { ticket, officePhone } = await replaceOfficeText();
    await fixture.colleague.api.updateRecord('tickets', ticket.id, { status: 'closed' });

    await applyLostChange(officePhone.workspace, (await readConflicts(officePhone))[0]);
    await officePhone.waitUntilIdle();

    expect(await fetchTicket(ticket)).toMatchObject({ status: 'open', description: 'Ask for Jordan' });
  });

  it("leaves the office's other phones too once it is dismissed", async () => {
    const { officePhone } = await replaceOfficeText();
    const [{ conflict }] = await readConflicts(officePhone);

    await dismissConflict(officePhone.workspace, conflict);
    await officePhone.waitUntilIdle();

    expect(await readConflicts(await fixture.openPhone({ member: fixture.office }))).toEqual([]);
  });
});

it('keeps only the lost field of an earlier offline edit, across a restart without signal', async () => {
  const { ticket, phone } = await openPhonesOnTicket();
  await saveTicket(phone, ticket, { description: 'The fuser is worn', priority: 'high' });
  await fixture.office.api.updateRecord('tickets', ticket.id, { description: 'Ask for Jordan' });
  await phone.setOnline(true);
  await phone.setOnline(false);

  const restartedPhone = await phone.restart();

  const conflicts = await listOpenConflicts(restartedPhone.workspace);
  expect(conflicts.map(({ lostValues }) => lostValues)).toEqual([{ description: 'The fuser is worn' }]);
});

it("keeps the office's text when a form that was opened before it is saved online", async () => {
  const { ticket, officePhone, phone } = await openPhonesOnTicket();
  await saveTicket(officePhone, ticket, { description: 'Ask for Jordan' });
  await phone.setOnline(true);
  advancePhone(phone);

  await updateTicket(phone.workspace, ticket, { description: 'The fuser is worn' });
  await phone.waitUntilIdle();

  expect(await readConflicts(officePhone)).toMatchObject([{ lostValues: { description: 'Ask for Jordan' } }]);
});

describe('a cost', () => {
  async function openPhoneOnCost() {
    const ticket = await fixture.office.api.createTicket();
    const cost = await fixture.office.api.createCost({ ticketId: ticket.id, quantity: '1', unitPrice: '10' });
    return { cost, phone: await fixture.openPhone({ isOnline: false }) };
  }

  async function deleteBeforeOfficeEdit() {
    const { cost, phone } = await openPhoneOnCost();
    await deleteCost(phone.workspace, cost);
    await fixture.office.api.updateRecord('costs', cost.id, { unitPrice: '25' });
    await phone.setOnline(true);
    return { cost, phone };
  }

  it("takes the office's price and the phone's quantity", async () => {
    const { cost, phone } = await openPhoneOnCost();
    await fixture.office.api.updateRecord('costs', cost.id, { unitPrice: '25' });
    advancePhone(phone);
    await updateCost(phone.workspace, cost, { description: 'Toner', quantity: '3', unitPrice: '10' });

    await phone.setOnline(true);

    expect(await fixture.office.api.listRecords('costs')).toMatchObject([{ quantity: '3', unitPrice: '25' }]);
  });

  it('stays when it was deleted offline and edited later', async () => {
    const { cost, phone } = await deleteBeforeOfficeEdit();

    expect(await readShownRecord(phone, 'costs', cost)).toMatchObject({ unitPrice: '25' });
  });

  it('tells the deleter that it stayed', async () => {
    const { phone } = await deleteBeforeOfficeEdit();

    expect(await readConflicts(phone)).toMatchObject([
      { conflict: { kind: 'deletion', replacedBy: fixture.office.id } },
    ]);
  });

  it('can then be deleted anyway', async () => {
    const { phone } = await deleteBeforeOfficeEdit();

    await applyLostChange(phone.workspace, (await readConflicts(phone))[0]);
    await phone.waitUntilIdle();

    expect(await fixture.office.api.listRecords('costs')).toEqual([]);
  });

  it('comes back with the edit that a later, unknowing deletion removed', async () => {
    const { cost, phone } = await openPhoneOnCost();
    await fixture.office.api.updateRecord('costs', cost.id, { unitPrice: '25' });
    advancePhone(phone);
    await deleteCost(phone.workspace, cost);
    await phone.setOnline(true);
    const officePhone = await fixture.openPhone({ member: fixture.office });

    await applyLostChange(officePhone.workspace, (await readConflicts(officePhone))[0]);
    await officePhone.waitUntilIdle();

    expect(await fixture.office.api.listRecords('costs')).toMatchObject([{ id: cost.id, unitPrice: '25' }]);
  });
});

describe('a customer that is deleted offline', () => {
  it('goes with the contacts that the deleter saw', async () => {
    const customer = await fixture.office.api.createCustomer();
    await fixture.office.api.createContact({ customerId: customer.id });
    const phone = await fixture.openPhone({ isOnline: false });
    await deleteCustomer(phone.workspace, customer.id);

    await phone.setOnline(true);

    expect(await fixture.office.api.listRecords('customers')).toEqual([]);
  });

  it("goes with the deleter's own unsent contact", async () => {
    const customer = await fixture.office.api.createCustomer();
    const phone = await fixture.openPhone({ isOnline: false });
    await createContact(phone.workspace, customer.id, { name: 'Front Desk' });
    await deleteCustomer(phone.workspace, customer.id);

    await phone.setOnline(true);

    expect(await fixture.office.api.listRecords('customers')).toEqual([]);
  });

  it('stays for a contact that a colleague added meanwhile', async () => {
    const customer = await fixture.office.api.createCustomer();
    const phone = await fixture.openPhone({ isOnline: false });
    await fixture.office.api.createContact({ customerId: customer.id });
    advancePhone(phone);
    await deleteCustomer(phone.workspace, customer.id);

    await phone.setOnline(true);

    expect(await fixture.office.api.listRecords('contacts')).toHaveLength(1);
  });
});

describe('an edit that a closed ticket refused', () => {
  async function resendAfterNewerText(statusAfterEdit) {
    const { ticket, phone } = await openPhonesOnTicket();
    await saveTicket(phone, ticket, { description: 'The fuser is worn' });
    await fixture.office.api.updateRecord('tickets', ticket.id, { status: 'closed' });
    await phone.setOnline(true);
    await fixture.office.api.updateRecord('tickets', ticket.id, { status: 'open' });
    await fixture.office.api.updateRecord('tickets', ticket.id, { description: 'Newer text', status: statusAfterEdit });
    await phone.syncNow();
    await recoverFirstFailure(phone);
    return { ticket, phone };
  }

  it.each(['open', 'closed'])(
    'does not replace a newer text when it is sent again to the %s ticket',
    async (status) => {
      const { ticket } = await resendAfterNewerText(status);

      expect((await fetchTicket(ticket)).description).toBe('Newer text');
    },
  );

  it("is kept in its author's conflicts when it loses", async () => {
    const { phone } = await resendAfterNewerText('closed');

    expect(await readConflicts(phone)).toMatchObject([{ lostValues: { description: 'The fuser is worn' } }]);
  });
});

describe('an offline signature', () => {
  it('is kept beside a later one, which stays current', async () => {
    const { ticket, officePhone, phone } = await openPhonesOnTicket({ status: 'in_progress' });
    await createCost(
      phone.workspace,
      { ticketId: ticket.id },
      { description: 'Cable', quantity: '1', unitPrice: '10' },
    );
    await signTicket(phone, ticket.id);
    advancePhone(officePhone);
    const laterSignatureId = await signTicket(officePhone, ticket.id);
    await officePhone.waitUntilIdle();
    await phone.setOnline(true);

    await recoverFirstFailure(phone, 'reopenAndSend');

    expect(await fixture.office.api.listRecords('signatures')).toHaveLength(2);
    expect(await fetchTicket(ticket)).toMatchObject({ status: 'resolved', signatureId: laterSignatureId });
  });

  it('tells the office when it replaces the status that the office set meanwhile', async () => {
    const { ticket, officePhone, phone } = await openPhonesOnTicket({ status: 'in_progress' });
    await signTicket(phone, ticket.id);
    await saveTicket(officePhone, ticket, { status: 'on_hold' });

    await phone.setOnline(true);

    expect(await readConflicts(officePhone)).toMatchObject([
      { lostValues: { status: 'on_hold' }, record: { status: 'resolved' } },
    ]);
  });

  it("is dated by the server's clock on a phone that is a day slow", async () => {
    const ticket = await fixture.office.api.createTicket({ status: 'in_progress' });
    const phone = await fixture.openPhone({ clockSkewMs: -26 * 3_600_000, isOnline: false });
    await signTicket(phone, ticket.id);

    await phone.setOnline(true);

    const [{ signedAt }] = await fixture.office.api.listRecords('signatures');
    expect(Date.now() - Date.parse(signedAt)).toBeLessThan(60_000);
  });
});

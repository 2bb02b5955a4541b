import { readFailureCard } from '../../../dev/testing/failureTexts';
import { recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../../dev/testing/serverFixture';
import { IMAGE_BASE64 } from '../../../dev/testing/testImages';
import {
  addMinutes,
  createVisitOnSite,
  getPastInstant,
  readShownRecord,
  signTicket,
} from '../../../dev/testing/workSteps';
import { updateContract } from '../contractRepository';
import { createCost, deleteCost } from '../costRepository';
import { listEntries } from '../entryRepository';
import { getCustomerInsights } from '../insightRepository';
import { getSignOffDraft, listSignatures, signOffTicket, startSignOff } from '../signatureRepository';
import { reopenTicket, updateTicket } from '../ticketRepository';
import { createTimeEntry } from '../timeEntryRepository';
import { completeVisit } from '../visitProgressRepository';
import { getWorkLog } from '../workLogRepository';
import { listRefusedWork } from './refusedWork';

const fixture = setUpServerFixture();

function getWorkLogFilter() {
  return { firstDay: '2000-01-01', lastDay: '2999-01-01', userId: fixture.technician.id, customerId: null };
}

async function listWorkLogMinutes(phone) {
  const { items } = await getWorkLog(phone.workspace, getWorkLogFilter());
  return items.filter(({ kind }) => kind === 'time').map(({ minutes }) => minutes);
}

/** Makes `change` offline on an in-progress ticket, which the office closes before the phone reconnects. */
async function changeClosedTicket(change, ticketFields) {
  const ticket = await fixture.office.api.createTicket({ status: 'in_progress', ...ticketFields });
  const cost = await fixture.office.api.createCost({ ticketId: ticket.id });
  const phone = await fixture.openPhone({ isOnline: false });
  await change({ phone, workspace: phone.workspace, ticket, cost });
  await fixture.office.api.updateRecord('tickets', ticket.id, { status: 'closed' });
  await phone.setOnline(true);
  return { phone, ticket, cost };
}

function addTwoHours({ workspace, ticket }) {
  const values = { start: getPastInstant(120), minutes: 120, billable: true, note: '' };
  return createTimeEntry(workspace, { ticketId: ticket.id }, values);
}

describe('a visit of 60 minutes that both the office and the offline technician completed', () => {
  async function completeTwice() {
    const ticket = await fixture.office.api.createTicket({ status: 'in_progress' });
    const fields = { customerId: ticket.customerId, ticketId: ticket.id };
    const visit = await createVisitOnSite(fixture.technician, getPastInstant(90), fields);
    const occurredAt = addMinutes(visit.arrivedAt, 60);
    const phone = await fixture.openPhone({ isOnline: false });
    await completeVisit(phone.workspace, visit.id, { occurredAt });
    await fixture.office.api.runVisitAction(visit.id, 'complete', { occurredAt });
    await phone.setOnline(true);
    return { phone, ticket, visit };
  }

  it('is signed for as 60 minutes', async () => {
    const { phone, ticket } = await completeTwice();

    await signTicket(phone, ticket.id);
    await phone.waitUntilIdle();

    expect(await fixture.office.api.listRecords('signatures')).toMatchObject([{ workSummary: { totalMinutes: 60 } }]);
  });

  it('has one entry', async () => {
    const { phone, visit } = await completeTwice();

    expect(await listEntries(phone.workspace, 'time-entries', { visitId: visit.id })).toMatchObject([{ minutes: 60 }]);
  });

  it('counts once in the work log', async () => {
    const { phone } = await completeTwice();

    expect(await listWorkLogMinutes(phone)).toEqual([60]);
  });

  it("counts once in the customer's insights", async () => {
    const { phone, ticket } = await completeTwice();

    const { recentHours } = await getCustomerInsights(
      phone.workspace,
      ticket.customerId,
      getPastInstant(0).slice(0, 10),
    );

    expect(recentHours.items).toMatchObject([{ minutes: 60 }]);
  });
});

describe('two hours that a closed ticket refused', () => {
  it('are left out of the export', async () => {
    const { phone } = await changeClosedTicket(addTwoHours);

    expect(await listWorkLogMinutes(phone)).toEqual([]);
  });

  it('are reported as left out', async () => {
    const { phone, ticket } = await changeClosedTicket(addTwoHours);

    expect(await listRefusedWork(phone.workspace)).toMatchObject([
      { minutes: 120, ticketId: ticket.id, customerId: ticket.customerId },
    ]);
  });

  it('stay in their list, marked', async () => {
    const { phone, ticket } = await changeClosedTicket(addTwoHours);

    expect(await listEntries(phone.workspace, 'time-entries', { ticketId: ticket.id })).toMatchObject([
      { minutes: 120, syncState: 'failed', isRefused: true },
    ]);
  });

  it('are not in the summary to sign', async () => {
    const { phone, ticket } = await changeClosedTicket(addTwoHours);

    expect((await getSignOffDraft(phone.workspace, ticket.id)).workSummary.totalMinutes).toBe(0);
  });

  it('count once they are sent', async () => {
    const { phone } = await changeClosedTicket(addTwoHours);

    await recoverFirstFailure(phone);

    expect(await listWorkLogMinutes(phone)).toEqual([120]);
  });
});

it('does not accept a signature for work that was refused while the customer held the phone', async () => {
  let draft;
  const { phone } = await changeClosedTicket(async ({ workspace, ticket }) => {
    await createCost(workspace, { ticketId: ticket.id }, { description: 'Fan', quantity: '1', unitPrice: '68.5' });
    draft = await startSignOff(workspace, ticket.id);
  });

  const signing = signOffTicket(phone.workspace, draft, { signerName: 'Jordan Ellis', imageBase64: IMAGE_BASE64 });

  await expect(signing).rejects.toMatchObject({ code: 'summary_outdated' });
});

it('shows a reopened ticket as in progress, with its refused signature as not sent', async () => {
  const { phone, ticket } = await changeClosedTicket((context) => signTicket(context.phone, context.ticket.id));
  await fixture.office.api.updateRecord('tickets', ticket.id, { status: 'open' });
  await fixture.office.api.updateRecord('tickets', ticket.id, { status: 'in_progress' });

  await phone.syncNow();

  expect(await readShownRecord(phone, 'tickets', ticket)).toMatchObject({ status: 'in_progress', signatureId: null });
  expect(await listSignatures(phone.workspace, ticket.id)).toMatchObject([{ syncState: 'failed' }]);
});

it('shows the correction that follows a refused edit', async () => {
  const { phone, ticket } = await changeClosedTicket((context) =>
    updateTicket(context.workspace, context.ticket, { description: 'Refused text' }),
  );
  await reopenTicket(phone.workspace, await readShownRecord(phone, 'tickets', ticket));

  await updateTicket(phone.workspace, await readShownRecord(phone, 'tickets', ticket), { description: 'Correction' });
  await phone.waitUntilIdle();

  expect((await readShownRecord(phone, 'tickets', ticket)).description).toBe('Correction');
});

it('shows and counts a cost whose deletion was refused', async () => {
  const { phone, ticket } = await changeClosedTicket(({ workspace, cost }) => deleteCost(workspace, cost));

  expect((await getSignOffDraft(phone.workspace, ticket.id)).workSummary.costTotal).toBe('10.00');
});

describe("a contract's end date that is before the start which the office set meanwhile", () => {
  async function refuseEndDate() {
    const { id: customerId } = await fixture.office.api.createCustomer();
    const contract = await fixture.office.api.createContract({ customerId, startDate: '2027-01-01' });
    const phone = await fixture.openPhone({ member: fixture.office, isOnline: false });
    await updateContract(phone.workspace, contract, { endDate: '2027-03-31' });
    await fixture.office.api.updateRecord('contracts', contract.id, { startDate: '2027-06-01' });
    await phone.setOnline(true);
    return { phone, contract };
  }

  it("leaves the row with the server's dates", async () => {
    const { phone, contract } = await refuseEndDate();

    expect(await readShownRecord(phone, 'contracts', contract)).toMatchObject({
      startDate: '2027-06-01',
      endDate: null,
    });
  });

  it('has a reason about the contract', async () => {
    const { phone } = await refuseEndDate();

    expect((await readFailureCard(phone)).message).toContain(
      'The contract would end before it starts, because its term is now from Jun 1, 2027.',
    );
  });
});

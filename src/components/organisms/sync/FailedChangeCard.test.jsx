import { screen } from '@testing-library/react-native';
import { createCost } from '@repositories/costRepository';
import { createTicket } from '@repositories/ticketRepository';
import { createTimeEntry } from '@repositories/timeEntryRepository';
import { completeVisit } from '@repositories/visitProgressRepository';
import { openDialog } from '../../../../dev/testing/accountSteps';
import { buildTicket, buildVisit, CUSTOMER, MANAGER } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findButton, pressButton, pressButtonAndSync, replaceText } from '../../../../dev/testing/screenSteps';
import { queueUncheckedValues, signTicket } from '../../../../dev/testing/workSteps';

const ticket = buildTicket({ number: 1042, status: 'in_progress' });
const otherTicket = buildTicket({ number: 1043, title: 'Scanner jams' });
const TWO_HOURS = { start: '2027-01-12T07:00:00.000Z', minutes: 120, billable: true, note: '' };

/** Runs `work` offline, reconnects, and opens the app. */
function renderAfterOfflineWork(work, options) {
  return renderApp({
    records: { tickets: [ticket, otherTicket] },
    route: 'Sync',
    async prepare(phone) {
      await phone.setOnline(false);
      await work(phone);
      await phone.setOnline(true);
    },
    ...options,
  });
}

async function addTimeToClosedTicket({ workspace, backend }) {
  await createTimeEntry(workspace, { ticketId: ticket.id }, TWO_HOURS);
  backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { status: 'closed' });
}

describe('time that a closed ticket refused', () => {
  it('moves to the ticket that the user chooses', async () => {
    const app = await renderAfterOfflineWork(addTimeToClosedTicket);

    await pressButton(app, 'Move to another ticket');
    await app.user.press(await screen.findByRole('radio', { name: /Scanner jams/ }));
    await app.waitUntilIdle();

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ ticketId: otherTicket.id, minutes: 120 }]);
  });

  it.each([
    ['WorkLog', undefined],
    ['CustomerDetail', { customerId: CUSTOMER.id }],
  ])('is named as left out on %s', async (route, params) => {
    await renderAfterOfflineWork(addTimeToClosedTicket, { route, params });

    expect(await screen.findByText('Not counted: 2 h')).toBeOnTheScreen();
  });

  it("is not in the ticket's total", async () => {
    const app = await renderAfterOfflineWork(addTimeToClosedTicket, {
      route: 'TicketDetail',
      params: { ticketId: ticket.id },
    });

    await app.user.press(await screen.findByRole('tab', { name: 'Time & costs' }));

    expect(await screen.findByText('Time · 0 min')).toBeOnTheScreen();
  });
});

describe('a refused ticket with a cost and a signature', () => {
  async function createInvalidTicket(phone) {
    const ticketId = await createTicket(phone.workspace, { customerId: CUSTOMER.id, title: 'Placeholder' });
    await queueUncheckedValues(phone, { title: '🔥🔥' });
    await createCost(phone.workspace, { ticketId }, { description: 'Fan', quantity: '1', unitPrice: '68.5' });
    await signTicket(phone, ticketId);
  }

  it('does not accept the refused title again', async () => {
    const app = await renderAfterOfflineWork(createInvalidTicket);

    await pressButton(app, 'Correct and send');
    await pressButton(app, 'Send');

    expect(await screen.findByText('Use at least 3 characters')).toBeOnTheScreen();
  });

  it('is sent with the corrected title', async () => {
    const app = await renderAfterOfflineWork(createInvalidTicket);

    await pressButton(app, 'Correct and send');
    await replaceText('Title', 'Smoke from the rack');
    await pressButtonAndSync(app, 'Send');

    expect(app.backend.listRecords('tickets').at(-1)).toMatchObject({
      title: 'Smoke from the rack',
      status: 'resolved',
    });
  });

  it('lists what goes with it before it is discarded', async () => {
    const app = await renderAfterOfflineWork(createInvalidTicket);

    const dialog = await openDialog(app, 'Discard');

    expect(dialog.getByText(/^“Sign-off for 🔥🔥”.*• New ticket: 🔥🔥.*• Cost on 🔥🔥/)).toBeOnTheScreen();
  });
});

it("is listed with its action in the sign-off's review", async () => {
  const visit = buildVisit({ status: 'on_site', ticketId: ticket.id });
  async function completeTwice({ workspace, backend }) {
    backend.actAs(MANAGER).runVisitAction(visit.id, 'complete');
    await completeVisit(workspace, visit.id);
  }

  await renderAfterOfflineWork(completeTwice, {
    records: { tickets: [ticket], visits: [visit] },
    route: 'SignOff',
    params: { ticketId: ticket.id },
  });

  expect(await screen.findByText("1 change on this ticket wasn't sent")).toBeOnTheScreen();
  expect(await findButton('Use my time')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { buildTicket, buildVisit, TECHNICIAN } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton, pressButton, pressButtonAndSync } from '../../../../../dev/testing/screenSteps';

const TICKET = buildTicket({ status: 'resolved', priority: 'high' });
const ticketId = TICKET.id;

function renderVisitEdit({ ticket, visits = [], params, ...options }) {
  return renderApp({
    route: 'VisitEdit',
    params,
    records: { tickets: [{ ...TICKET, ...ticket }], visits },
    ...options,
  });
}

function renderFollowUp(options) {
  const visit = buildVisit({ ticketId, status: 'completed' });
  return renderVisitEdit({ visits: [visit], params: { copyFromVisitId: visit.id }, ...options });
}

async function chooseOption(app, name) {
  await app.user.press(await screen.findByRole('radio', { name }));
}

async function chooseAndSave(app, name) {
  await chooseOption(app, name);
  await pressButtonAndSync(app, 'Save visit');
}

/** @returns {object[]} the ticket of each scheduled visit on the server */
function listLinkedTickets({ backend }) {
  const scheduledVisits = backend.listRecords('visits').filter(({ status }) => status === 'scheduled');
  return scheduledVisits.map((visit) => backend.findRecord('tickets', visit.ticketId));
}

describe('a follow-up on a finished ticket', () => {
  it('is not saved until the user has chosen', async () => {
    const app = await renderFollowUp();
    await screen.findByText('This ticket is already resolved');

    await pressButtonAndSync(app, 'Save visit');

    expect(await screen.findByText('Choose what happens to the ticket')).toBeOnTheScreen();
    expect(listLinkedTickets(app)).toEqual([]);
  });

  it.each(['resolved', 'closed'])('reopens a %s ticket', async (status) => {
    const app = await renderFollowUp({ ticket: { status } });

    await chooseAndSave(app, /^Reopen it/);

    expect(listLinkedTickets(app)).toMatchObject([{ id: ticketId, status: 'open' }]);
  });

  it('starts a new ticket while offline, and leaves the old one resolved', async () => {
    const app = await renderFollowUp({ isOnline: false });

    await chooseAndSave(app, /^Start a new ticket/);
    await app.setOnline(true);

    expect(listLinkedTickets(app)).toMatchObject([
      {
        title: 'Follow-up: Printer offline',
        description: 'Follow-up to #1 Printer offline',
        priority: 'high',
        assigneeId: TECHNICIAN.id,
      },
    ]);
    expect(app.backend.findRecord('tickets', ticketId).status).toBe('resolved');
  });

  it.each([
    ['already has the prefix', 'Follow-up: Printer offline', 'Follow-up: Printer offline'],
    ['has the greatest length', '🔥'.repeat(200), `Follow-up: ${'🔥'.repeat(189)}`],
  ])('titles the new ticket when the old title %s', async (_description, title, expectedTitle) => {
    const app = await renderFollowUp({ ticket: { title } });

    await chooseAndSave(app, /^Start a new ticket/);

    expect(listLinkedTickets(app)).toMatchObject([{ number: 2, title: expectedTitle }]);
  });

  it('can leave the ticket resolved', async () => {
    const app = await renderFollowUp();

    await chooseAndSave(app, /^Leave it resolved/);

    expect(listLinkedTickets(app)).toMatchObject([{ id: ticketId, status: 'resolved' }]);
  });

  it('creates one ticket when the visit is stored only at the second attempt', async () => {
    const app = await renderFollowUp();
    const { queue } = app.workspace;
    const { enqueueOperations } = queue;
    jest
      .spyOn(queue, 'enqueueOperations')
      .mockImplementationOnce(enqueueOperations)
      .mockRejectedValueOnce(new Error('no space left'));
    await chooseAndSave(app, /^Start a new ticket/);

    await pressButtonAndSync(app, 'Save visit');

    expect(listLinkedTickets(app)).toMatchObject([{ number: 2 }]);
    expect(app.backend.listRecords('tickets')).toHaveLength(2);
  });

  it('needs no choice once the ticket is cleared', async () => {
    const app = await renderFollowUp();
    await screen.findByText('This ticket is already resolved');
    await pressButtonAndSync(app, 'Save visit');

    await pressButtonAndSync(app, /^Clear Ticket/);
    await pressButtonAndSync(app, 'Save visit');

    expect(app.backend.listRecords('visits')).toHaveLength(2);
  });
});

describe('editing a scheduled visit', () => {
  it('asks when a resolved ticket is picked', async () => {
    const visit = buildVisit();
    const app = await renderVisitEdit({ visits: [visit], params: { visitId: visit.id } });
    await pressButton(app, /^Ticket/);
    await chooseOption(app, /Printer offline/);

    await chooseAndSave(app, /^Reopen it/);

    expect(listLinkedTickets(app)).toMatchObject([{ id: ticketId, status: 'open' }]);
  });

  it('does not ask about the ticket that it already has', async () => {
    const visit = buildVisit({ ticketId });
    await renderVisitEdit({ visits: [visit], params: { visitId: visit.id } });

    await findButton(/Printer offline/);

    expect(screen.queryByText('This ticket is already resolved')).toBeNull();
  });
});

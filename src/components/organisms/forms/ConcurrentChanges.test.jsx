import { screen } from '@testing-library/react-native';
import { openDialog } from '../../../../dev/testing/accountSteps';
import { buildTicket, buildVisit, CUSTOMER, MANAGER } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButtonAndSync, replaceText } from '../../../../dev/testing/screenSteps';

const ticket = buildTicket();
const visit = buildVisit();

async function openFormAndChangeRecord({ route, params, resource, recordId, changes }) {
  const app = await renderApp({ records: { tickets: [ticket], visits: [visit] }, route, params });
  await screen.findByRole('button', { name: /^Save/ });
  app.backend.actAs(MANAGER).updateRecord(resource, recordId, changes);
  await app.syncNow();
  return app;
}

it.each([
  {
    route: 'TicketEdit',
    params: { ticketId: ticket.id },
    resource: 'tickets',
    recordId: ticket.id,
    field: 'description',
  },
  {
    route: 'CustomerEdit',
    params: { customerId: CUSTOMER.id },
    resource: 'customers',
    recordId: CUSTOMER.id,
    field: 'notes',
  },
  { route: 'VisitEdit', params: { visitId: visit.id }, resource: 'visits', recordId: visit.id, field: 'notes' },
])('$route shows the text that a colleague saved meanwhile', async (form) => {
  await openFormAndChangeRecord({ ...form, changes: { [form.field]: 'Ask for Jordan' } });

  expect(await screen.findByText('Changed while you were editing')).toBeOnTheScreen();
  expect(screen.getByText('Ask for Jordan')).toBeOnTheScreen();
});

describe('saving a ticket whose description a colleague changed', () => {
  async function openChangedTicket() {
    const changes = { description: 'Ask for Jordan' };
    const app = await openFormAndChangeRecord({
      route: 'TicketEdit',
      params: { ticketId: ticket.id },
      resource: 'tickets',
      recordId: ticket.id,
      changes,
    });
    await replaceText('Title', 'Printer streaks');
    return app;
  }

  async function answerQuestion(answer) {
    const app = await openChangedTicket();
    await replaceText('Description (optional)', 'The fuser is worn');
    const dialog = await openDialog(app, /^Save/);
    await app.user.press(dialog.getByRole('button', { name: answer }));
    await app.waitUntilIdle();
    return app;
  }

  it('asks nothing if the user left the description alone', async () => {
    const app = await openChangedTicket();

    await pressButtonAndSync(app, /^Save/);

    expect(app.backend.findRecord('tickets', ticket.id)).toMatchObject({
      title: 'Printer streaks',
      description: 'Ask for Jordan',
    });
  });

  it('replaces it without a conflict on "Use mine"', async () => {
    const { backend } = await answerQuestion('Use mine');

    expect(backend.findRecord('tickets', ticket.id).description).toBe('The fuser is worn');
    expect(backend.listRecords('conflicts')).toEqual([]);
  });

  it('saves the other fields on "Keep theirs"', async () => {
    const { backend } = await answerQuestion('Keep theirs');

    expect(backend.findRecord('tickets', ticket.id)).toMatchObject({
      title: 'Printer streaks',
      description: 'Ask for Jordan',
    });
  });

  it('keeps the input and saves nothing on "Keep editing"', async () => {
    const { backend } = await answerQuestion('Keep editing');

    expect(screen.getByDisplayValue('The fuser is worn')).toBeOnTheScreen();
    expect(backend.findRecord('tickets', ticket.id).title).toBe(ticket.title);
  });
});

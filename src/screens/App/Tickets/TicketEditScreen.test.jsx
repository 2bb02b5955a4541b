import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTicket, buildVisit, CUSTOMER, MANAGER, TECHNICIAN } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenSteps';

function renderNewTicket(params) {
  return renderApp({ records: { customers: [CUSTOMER] }, route: 'TicketEdit', params });
}

async function enterTitle(title) {
  const titleField = await screen.findByLabelText('Title');
  await act(async () => fireEvent.changeText(titleField, title));
}

it('refuses a title of 2 characters', async () => {
  const { user } = await renderNewTicket({ customerId: CUSTOMER.id });
  await enterTitle(' PC ');

  await user.press(screen.getByRole('button', { name: 'Create ticket' }));

  expect(await screen.findByText('Use at least 3 characters')).toBeOnTheScreen();
});

it('creates one ticket for the given customer when Create is pressed twice', async () => {
  const app = await renderNewTicket({ customerId: CUSTOMER.id });
  await enterTitle('  Printer offline ');
  const createButton = screen.getByRole('button', { name: 'Create ticket' });

  await app.runAndSync(() => {
    fireEvent.press(createButton);
    fireEvent.press(createButton);
  });

  await screen.findByRole('heading', { name: 'Ticket #1' });
  expect(app.backend.listRecords('tickets')).toMatchObject([{ title: 'Printer offline', customerId: CUSTOMER.id }]);
});

it('assigns a ticket created from a visit to the user and links it', async () => {
  const visit = buildVisit({ status: 'on_site' });
  const app = await renderApp({ records: { visits: [visit] }, route: 'TicketEdit', params: { visitId: visit.id } });
  await enterTitle('Printer offline');

  await app.user.press(screen.getByRole('button', { name: 'Create ticket' }));
  await app.waitUntilIdle();

  const { ticketId } = app.backend.findRecord('visits', visit.id);
  expect(app.backend.findRecord('tickets', ticketId).assigneeId).toBe(TECHNICIAN.id);
});

it('keeps a priority that a colleague changed while the form was open', async () => {
  const ticket = buildTicket({ priority: 'low' });
  const app = await renderApp({ records: { tickets: [ticket] }, route: 'TicketEdit', params: { ticketId: ticket.id } });
  await enterTitle('Printer jams');
  app.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { priority: 'urgent' });
  await app.syncNow();

  await app.user.press(screen.getByRole('button', { name: 'Save ticket' }));
  await app.waitUntilIdle();

  expect(app.backend.findRecord('tickets', ticket.id)).toMatchObject({ title: 'Printer jams', priority: 'urgent' });
});

it('keeps the typed title when the visit is deleted meanwhile', async () => {
  const visit = buildVisit();
  const app = await renderApp({ records: { visits: [visit] }, route: 'TicketEdit', params: { visitId: visit.id } });
  await enterTitle('Router reboots');

  app.backend.actAs(MANAGER).deleteRecord('visits', visit.id);
  await app.syncNow();
  await pressButton(app, 'Create ticket');

  expect(await screen.findByText('This no longer exists. Someone may have deleted it.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Router reboots');
});

describe('with "Schedule a visit"', () => {
  async function renderScheduledTicket(member) {
    const params = { customerId: CUSTOMER.id };
    const app = await renderApp({ member, records: { customers: [CUSTOMER] }, route: 'TicketEdit', params });
    await enterTitle('Printer offline');
    await app.user.press(screen.getByRole('switch', { name: 'Schedule a visit' }));
    return app;
  }

  it("gives a technician the ticket and a visit at the customer's address", async () => {
    const app = await renderScheduledTicket(TECHNICIAN);

    await app.user.press(screen.getByRole('button', { name: 'Create and schedule' }));
    await app.waitUntilIdle();

    const [ticket] = app.backend.listRecords('tickets');
    expect(ticket.assigneeId).toBe(TECHNICIAN.id);
    expect(app.backend.listRecords('visits')).toMatchObject([
      { ticketId: ticket.id, technicianId: TECHNICIAN.id, address: CUSTOMER.address },
    ]);
  });

  it('asks a manager for the technician', async () => {
    const app = await renderScheduledTicket(MANAGER);

    await app.user.press(screen.getByRole('button', { name: 'Create and schedule' }));

    expect(await screen.findByText('Choose who goes')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { buildTicket, MANAGER } from '../../../dev/testing/recordFactories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressButtonAndSync, replaceText } from '../../../dev/testing/screenSteps';

it.each([
  { resource: 'tasks', tab: 'Overview', title: 'Add task', submitLabel: 'Save task', fields: { Task: 'Test the fax' } },
  {
    resource: 'time-entries',
    tab: 'Time & costs',
    title: 'Add time',
    submitLabel: 'Save time',
    fields: { Duration: '45' },
  },
  {
    resource: 'costs',
    tab: 'Time & costs',
    title: 'Add cost',
    submitLabel: 'Save cost',
    fields: { Description: 'Parking', 'Unit price': '2' },
  },
])(
  'reopens a ticket that was closed under "$title", and saves the input',
  async ({ resource, tab, title, submitLabel, fields }) => {
    const ticket = buildTicket();
    const app = await renderApp({
      records: { tickets: [ticket] },
      route: 'TicketDetail',
      params: { ticketId: ticket.id },
    });
    await app.user.press(await screen.findByRole('tab', { name: tab }));
    await pressButton(app, title);
    for (const [label, text] of Object.entries(fields)) await replaceText(label, text);
    app.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { status: 'closed' });
    await app.syncNow();

    await pressButtonAndSync(app, 'Reopen');
    await pressButtonAndSync(app, submitLabel);

    expect(app.backend.listRecords(resource)).toHaveLength(1);
  },
);

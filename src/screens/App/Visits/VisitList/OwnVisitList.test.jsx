import { screen } from '@testing-library/react-native';
import {
  buildCustomer,
  buildNotification,
  buildTicket,
  buildVisit,
  CUSTOMER,
  MANAGER,
} from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton, pressButton, pressButtonAndSync } from '../../../../../dev/testing/screenSteps';

const TOMORROW = '2027-01-13T10:00:00.000Z';

describe('the visit that is up next', () => {
  it('counts down to its start', async () => {
    await renderApp({ records: { visits: [buildVisit({ plannedStart: '2027-01-12T09:25:00.000Z' })] } });

    expect(await screen.findByText('in 25 min')).toBeOnTheScreen();
  });

  it('opens its address in the maps app', async () => {
    const app = await renderApp({ records: { visits: [buildVisit({ address: 'Rimac 1542' })] } });

    await pressButton(app, 'Navigate');

    expect(app.services.externalLinks.openedLinks).toMatchObject([{ target: { address: 'Rimac 1542' } }]);
  });

  it('starts after the active visit is finished', async () => {
    const bakery = buildCustomer({ name: 'Kiln Bakery' });
    const visits = [buildVisit(), buildVisit({ status: 'on_site', customerId: bakery.id })];
    const app = await renderApp({ records: { customers: [CUSTOMER, bakery], visits } });

    for (const name of ['Start travel', 'Finish it and start this one', 'Continue', 'Finish and start the next']) {
      await pressButtonAndSync(app, name);
    }
    await pressButtonAndSync(app, 'Not now');

    expect(app.backend.listRecords('visits').slice(0, 2)).toMatchObject([
      { status: 'travelling' },
      { status: 'completed' },
    ]);
  });
});

describe("a visit's card", () => {
  it('shows an unseen assignment, an urgent ticket and the colleague on the same job', async () => {
    const ticket = buildTicket({ priority: 'urgent' });
    const visit = buildVisit({ ticketId: ticket.id, plannedStart: TOMORROW });
    const crewVisit = buildVisit({ ticketId: ticket.id, plannedStart: TOMORROW, technicianId: MANAGER.id });
    await renderApp({
      records: { tickets: [ticket], visits: [visit, crewVisit], notifications: [buildNotification({ visit })] },
    });

    expect(await findButton(/With Maya Reyes/)).toHaveTextContent(/Harbor DentalNewUrgent/);
  });

  it('marks a visit of a maintenance plan', async () => {
    const ticket = buildTicket();
    const planId = 'b0000000-0000-4000-8000-000000000001';
    await renderApp({ records: { tickets: [ticket], visits: [buildVisit({ ticketId: ticket.id, planId })] } });

    expect(await screen.findByLabelText('Repeating visit')).toBeOnTheScreen();
  });
});

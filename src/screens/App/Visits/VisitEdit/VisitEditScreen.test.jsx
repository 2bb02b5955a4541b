import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCost,
  buildTicket,
  buildVisit,
  CUSTOMER,
  MANAGER,
  TECHNICIAN,
} from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { pressButton } from '../../../../../dev/testing/screenSteps';

const LAST_VISIT = buildVisit({
  plannedStart: '2027-01-05T10:00:00.000Z',
  status: 'completed',
  lat: -34.9,
  lng: -56.2,
});

async function renderVisitEdit(params, records, options) {
  const app = await renderApp({
    route: 'VisitEdit',
    params,
    records: { customers: [CUSTOMER], ...records },
    ...options,
  });
  await screen.findByRole('button', { name: 'Save visit' });
  return app;
}

async function pickInstant(app, fieldName, instant) {
  await pressButton(app, fieldName);
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', new Date(instant));
  await pressButton(app, 'Done');
}

async function saveVisit(app) {
  await pressButton(app, 'Save visit');
  await app.waitUntilIdle();
}

describe('a new visit', () => {
  it('requires a customer', async () => {
    const app = await renderVisitEdit();

    await saveVisit(app);

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose the customer you will visit');
  });

  it("is prefilled with a ticket's customer, address and last pin", async () => {
    const ticket = buildTicket();
    const app = await renderVisitEdit({ ticketId: ticket.id }, { tickets: [ticket], visits: [LAST_VISIT] });

    await saveVisit(app);

    expect(app.backend.listRecords('visits').find((visit) => visit.ticketId === ticket.id)).toMatchObject({
      customerId: CUSTOMER.id,
      address: 'Alzaibar 1320, Ciudad Vieja',
      lat: -34.9,
      lng: -56.2,
    });
  });

  it('copies a cancelled visit without changing it', async () => {
    const visit = buildVisit({ status: 'cancelled', notes: 'Bring a ladder' });
    const app = await renderVisitEdit({ copyFromVisitId: visit.id }, { visits: [visit] });

    await saveVisit(app);

    expect(app.backend.listRecords('visits')).toMatchObject([
      { status: 'cancelled', notes: 'Bring a ladder' },
      { status: 'scheduled', notes: 'Bring a ladder' },
    ]);
  });

  it('offers a technician no technician field', async () => {
    await renderVisitEdit();

    expect(screen.queryByRole('button', { name: /^Technician/ })).not.toBeOnTheScreen();
  });

  it('keeps its input when storage fails', async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id });
    await app.user.paste(screen.getByLabelText('Notes'), 'Park at the rear');
    jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));
    jest.spyOn(app.services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await saveVisit(app);

    expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Park at the rear');
  });
});

describe('planned times', () => {
  it('refuses an end before the start', async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id });

    await pickInstant(app, /^Ends, date/, '2027-01-10T12:00:00Z');
    await saveVisit(app);

    expect(screen.getByText('The visit has to end after it starts')).toBeOnTheScreen();
    expect(app.backend.listRecords('visits')).toEqual([]);
  });

  it('shows no error when the start moves past the previous end', async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id });
    await pickInstant(app, /^Ends, date/, '2027-01-13T12:00:00Z');

    await pickInstant(app, /^Starts, date/, '2027-01-20T12:00:00Z');

    expect(screen.queryByText('The visit has to end after it starts')).not.toBeOnTheScreen();
  });

  it('warns about an overlap and still saves', async () => {
    const visit = buildVisit({ plannedStart: '2027-01-14T10:00:00.000Z' });
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit, buildVisit()] });
    await pickInstant(app, /^Starts, date/, '2027-01-12T10:00:00Z');
    expect(await screen.findByText(/^Overlaps your .+ visit to Harbor Dental$/)).toBeOnTheScreen();

    await saveVisit(app);

    expect(app.backend.findRecord('visits', visit.id).plannedStart).toBe('2027-01-12T10:00:00.000Z');
  });
});

describe('the pin', () => {
  it('is dropped with the address that it was reused for', async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id }, { visits: [LAST_VISIT] });
    expect(screen.getByText('Pin from last visit')).toBeOnTheScreen();

    await app.user.paste(screen.getByLabelText('Site address'), 'Colonia 1815');

    expect(screen.getByText('Add a map pin')).toBeOnTheScreen();
  });

  it('asks to be checked when it was placed for another address', async () => {
    const visit = buildVisit({ lat: 1, lng: 2 });
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit] });

    await app.user.paste(screen.getByLabelText('Site address'), 'Colonia 1815');

    expect(screen.getByText('The address changed. Check the pin')).toBeOnTheScreen();
  });

  it("takes the phone's position without asking for background location", async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id });
    await app.services.locationService.emitPoints([{ lat: -34.5, lng: -56.25 }]);
    await pressButton(app, /Add a map pin/);

    await pressButton(app, 'Use my location');

    expect(await screen.findByDisplayValue('-34.500000, -56.250000')).toBeOnTheScreen();
    expect(app.services.locationService.getShownPrompts()).toEqual(['foreground']);
  });

  it.each([
    ['denied', /isn't allowed to use your location/],
    ['approximate', /only an approximate location/],
    ['servicesOff', /Location is turned off/],
  ])('explains the missing position in scenario %s', async (scenario, expectedText) => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id });
    app.services.locationService.setScenario(scenario);
    await pressButton(app, /Add a map pin/);

    await pressButton(app, 'Use my location');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const visit = buildVisit({ lat: 1, lng: 2 });
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit] });
    await pressButton(app, /Pin on the map/);

    await pressButton(app, 'Remove pin');
    await saveVisit(app);

    expect(app.backend.findRecord('visits', visit.id)).toMatchObject({ lat: null, lng: null });
  });
});

describe('a stored visit', () => {
  it('locks the customer and offers no deletion once it has an entry', async () => {
    const visit = buildVisit();
    await renderVisitEdit({ visitId: visit.id }, { visits: [visit], costs: [buildCost({ visitId: visit.id })] });

    expect(await screen.findByText(/^This visit has time, costs or comments/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Customer:/ })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Delete visit' })).not.toBeOnTheScreen();
  });

  it('can link a ticket after it is completed', async () => {
    const ticket = buildTicket();
    const app = await renderVisitEdit({ visitId: LAST_VISIT.id }, { tickets: [ticket], visits: [LAST_VISIT] });

    await pressButton(app, 'Ticket (optional)');
    await app.user.press(await screen.findByRole('radio', { name: /Printer offline/ }));
    await saveVisit(app);

    expect(app.backend.findRecord('visits', LAST_VISIT.id).ticketId).toBe(ticket.id);
  });

  it('can be reassigned by a manager', async () => {
    const visit = buildVisit({ technicianId: MANAGER.id });
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit] }, { member: MANAGER });

    await pressButton(app, /^Technician/);
    await app.user.press(await screen.findByRole('radio', { name: /Sam Okoro/ }));
    await saveVisit(app);

    expect(app.backend.findRecord('visits', visit.id).technicianId).toBe(TECHNICIAN.id);
  });

  it('leaves a changed technician enabled when the visit starts meanwhile', async () => {
    const visit = buildVisit();
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit] }, { member: MANAGER });
    await pressButton(app, /^Technician/);
    await app.user.press(await screen.findByRole('radio', { name: /Maya Reyes/ }));

    app.backend.actAs(TECHNICIAN).runVisitAction(visit.id, 'start-travel');
    await app.syncNow();

    expect(await screen.findByRole('button', { name: /^Customer:/, disabled: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Technician/ })).toBeEnabled();
  });

  it('keeps the input when another member deletes the visit', async () => {
    const visit = buildVisit();
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit] });
    await app.user.paste(screen.getByLabelText('Notes'), 'Park at the rear');
    app.backend.actAs(MANAGER).deleteRecord('visits', visit.id);
    await app.syncNow();

    await saveVisit(app);

    expect(await screen.findByText(/^This no longer exists/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Park at the rear');
  });

  it('shows no form to a technician when it belongs to a colleague', async () => {
    const visit = buildVisit({ technicianId: MANAGER.id });
    await renderApp({ route: 'VisitEdit', params: { visitId: visit.id }, records: { visits: [visit] } });

    expect(await screen.findByText("This is a colleague's visit")).toBeOnTheScreen();
  });

  it('shows "No longer available" when it is absent', async () => {
    await renderApp({ route: 'VisitEdit', params: { visitId: buildVisit().id } });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

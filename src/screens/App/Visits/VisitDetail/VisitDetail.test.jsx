import { screen } from '@testing-library/react-native';
import { buildContact, buildTicket, MANAGER } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { renderVisitDetail } from '../../../../../dev/testing/renderVisitDetail';

const ON_SITE = { status: 'on_site' };
const COMPLETED = { status: 'completed', mileageKm: 12.3, mileageSource: 'gps' };

async function replaceText({ app }, label, text) {
  await app.user.clear(await screen.findByLabelText(label));
  await app.user.type(screen.getByLabelText(label), text);
}

describe('Complete', () => {
  it('shows 45 minutes on the timer after a restart', async () => {
    const { app, visit } = await renderVisitDetail({
      visitFields: { ...ON_SITE, arrivedAt: '2027-01-12T09:00:00.000Z' },
    });
    await app.advanceClock(45 * 60_000);

    const restarted = await app.restart();
    await restarted.navigate('VisitDetail', { visitId: visit.id });

    expect(await screen.findByLabelText('Work time: 45 min')).toBeOnTheScreen();
  });

  it('logs a corrected finish time as not billable', async () => {
    const context = await renderVisitDetail({ visitFields: ON_SITE });

    await context.pressButton('Complete');
    await context.pickTime('Finished', '08:45');
    await context.app.user.press(await screen.findByRole('checkbox', { name: 'Billable' }));
    await context.pressButton('Complete visit');

    expect(context.app.backend.listRecords('time-entries')).toMatchObject([{ minutes: 30, billable: false }]);
  });

  it.each([
    ['08:14', /The finish can't be before the arrival/],
    ['09:01', "That time hasn't happened yet"],
  ])('refuses the finish time %s', async (finishTime, expectedMessage) => {
    const context = await renderVisitDetail({ visitFields: ON_SITE });

    await context.pressButton('Complete');
    await context.pickTime('Finished', finishTime);
    await context.pressButton('Complete visit');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(context.getServerVisit().status).toBe('on_site');
  });

  it('proposes the planned duration for a visit left on site days ago', async () => {
    const arrivedAt = '2027-01-10T10:00:00.000Z';
    const { app, pressButton } = await renderVisitDetail({
      visitFields: { ...ON_SITE, travelStartedAt: arrivedAt, arrivedAt },
    });

    await pressButton('Complete');
    expect(await screen.findByText(/When did the work finish/)).toBeOnTheScreen();
    await pressButton('Complete visit');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ minutes: 60 }]);
  });

  it('offers sign-off for the linked ticket', async () => {
    const ticket = buildTicket({ status: 'in_progress' });
    const { pressButton } = await renderVisitDetail({
      visitFields: { ...ON_SITE, ticketId: ticket.id },
      records: { tickets: [ticket] },
    });

    await pressButton('Complete');
    await pressButton('Complete visit');

    expect(await screen.findByText('Is the customer ready to sign for #1 Printer offline?')).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  async function openCancelSheet() {
    const context = await renderVisitDetail({ visitFields: ON_SITE });
    await context.pressButton('More actions');
    await context.pressButton('Cancel visit');
    return context;
  }

  it('requires a reason for an active visit', async () => {
    const { pressInDialog } = await openCancelSheet();

    await pressInDialog('Cancel this visit?', 'Cancel visit');

    expect(await screen.findByText('Say why the visit is cancelled')).toBeOnTheScreen();
  });

  it('offers to reschedule', async () => {
    const context = await openCancelSheet();

    await replaceText(context, 'Reason', 'Site is locked');
    await context.pressInDialog('Cancel this visit?', 'Cancel visit');

    expect(await screen.findByText('Do you want to schedule it again for another time?')).toBeOnTheScreen();
    expect(context.getServerVisit().status).toBe('cancelled');
  });
});

describe('mileage', () => {
  it('refuses more than 2,000 km', async () => {
    const context = await renderVisitDetail({ visitFields: COMPLETED });

    await context.pressButton('Mileage: 12.3 km');
    await replaceText(context, 'Mileage', '2000.1');
    await context.pressButton('Save mileage');

    expect(await screen.findByText(/Enter 2,?000 or less/)).toBeOnTheScreen();
  });

  it('is typed in miles and stored in kilometres', async () => {
    const prepare = ({ services }) => services.keyValueStorage.setItem('preferences', '{"distanceUnit":"mi"}');
    const context = await renderVisitDetail({ visitFields: COMPLETED, prepare });

    await context.pressButton('Mileage: 7.6 mi');
    await replaceText(context, 'Mileage', '10');
    await context.pressButton('Save mileage');

    expect(context.getServerVisit()).toMatchObject({ mileageKm: 16.1, mileageSource: 'manual' });
  });

  it('prefills the return trip with the outbound distance', async () => {
    const { pressButton, getServerVisit } = await renderVisitDetail({ visitFields: COMPLETED });

    await pressButton('Add return trip');
    await pressButton('Save return trip');

    expect(getServerVisit().returnMileageKm).toBe(12.3);
  });
});

it('links a ticket to a completed visit', async () => {
  const ticket = buildTicket();
  const { app, pressButton, getServerVisit } = await renderVisitDetail({
    visitFields: COMPLETED,
    records: { tickets: [ticket] },
  });

  await pressButton('Link or create a ticket');
  await app.user.press(await screen.findByRole('radio', { name: /Printer offline/ }));

  expect(await screen.findByRole('button', { name: /^Ticket/ })).toBeOnTheScreen();
  await app.waitUntilIdle();
  expect(getServerVisit().ticketId).toBe(ticket.id);
});

it('calls the chosen contact', async () => {
  const contacts = [buildContact({ name: 'Ana', phone: '555 0101' }), buildContact({ name: 'Bo', phone: '555 0102' })];
  const { app, pressButton } = await renderVisitDetail({ records: { contacts } });
  const callPhone = jest.spyOn(app.services.externalLinks, 'callPhone');

  await pressButton('Call a contact');
  await pressButton(/^Bo/);

  await screen.findByRole('button', { name: 'Start travel' });
  expect(callPhone).toHaveBeenCalledWith('5550102');
});

it("offers a technician no step or edit on a colleague's visit", async () => {
  await renderVisitDetail({ visitFields: { ...ON_SITE, technicianId: MANAGER.id } });

  expect(await screen.findByText('Maya Reyes')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Complete$|Edit visit|Mileage)/ })).toBeNull();
});

it('says that a deleted visit is no longer available', async () => {
  await renderApp({ route: 'VisitDetail', params: { visitId: 'deleted-visit' } });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

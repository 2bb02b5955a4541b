import { screen } from '@testing-library/react-native';
import { createTimeEntry } from '@repositories/timeEntryRepository';
import { buildComment, buildCost, buildTask, buildVisit, MANAGER } from '../../../../../dev/testing/recordFactories';
import { renderSignOff, SIGNABLE_TICKET } from '../../../../../dev/testing/renderSignOff';
import { pressButtonAndSync } from '../../../../../dev/testing/screenSteps';

const ticketId = SIGNABLE_TICKET.id;

const PHOTO_KEYS = ['f0000000-0000-4000-8000-000000000001', 'f0000000-0000-4000-8000-000000000002'];
const PHOTO_COMMENT = buildComment({ ticketId, body: 'New fan.', internal: false, photoKeys: PHOTO_KEYS });

describe('ReviewStep', () => {
  it('hands over without the comment and the photo that were unticked', async () => {
    const comments = [PHOTO_COMMENT, buildComment({ ticketId, body: 'They never pay.', internal: false })];
    const app = await renderSignOff({ records: { comments } });
    await app.user.press(await screen.findByRole('checkbox', { name: 'Include note: They never pay.' }));
    await app.user.press(screen.getByRole('checkbox', { name: 'Include photo 1 of 2' }));

    await pressButtonAndSync(app, 'Hand to customer');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(screen.queryByText('They never pay.')).toBeNull();
  });

  it('counts the photos that cannot be shown offline', async () => {
    await renderSignOff({ records: { comments: [PHOTO_COMMENT] }, isOnline: false });

    expect(await screen.findByText("2 photos aren't on this phone")).toBeOnTheScreen();
  });

  it('lists an open task, and adds it to the summary once it is ticked', async () => {
    const app = await renderSignOff({ records: { tasks: [buildTask({ ticketId, text: 'Test the alarm' })] } });
    await screen.findByText('1 task still open');

    await app.user.press(screen.getByRole('checkbox', { name: 'Test the alarm' }));
    await app.waitUntilIdle();

    expect(await screen.findByLabelText('Done: Test the alarm')).toBeOnTheScreen();
  });

  it('includes time that was added offline just before', async () => {
    const app = await renderSignOff({ route: 'TicketDetail', isOnline: false });
    const timeEntry = { start: '2027-01-12T08:00:00.000Z', minutes: 25, billable: true, note: '' };
    await app.runAndSync(() => createTimeEntry(app.workspace, { ticketId }, timeEntry));

    await pressButtonAndSync(app, 'Sign-off');
    await pressButtonAndSync(app, 'Hand to customer');

    expect(await screen.findByLabelText('Work summary')).toHaveTextContent(/Time worked25 min/);
  });

  it('adds a note to the summary as a public comment', async () => {
    const app = await renderSignOff();
    await pressButtonAndSync(app, 'Add note');
    await app.user.paste(await screen.findByLabelText('Work done'), ' Replaced the toner. ');

    await pressButtonAndSync(app, 'Save note');

    expect(await screen.findByText('Replaced the toner.')).toBeOnTheScreen();
    expect(app.backend.listRecords('comments')).toMatchObject([{ body: 'Replaced the toner.', internal: false }]);
  });

  it("completes the user's visit that is on site, and includes its time", async () => {
    const app = await renderSignOff({ records: { visits: [buildVisit({ ticketId, status: 'on_site' })] } });
    await pressButtonAndSync(app, 'Complete visit');
    await screen.findByLabelText(/^Finished, time/);

    await pressButtonAndSync(app, 'Complete visit');
    await pressButtonAndSync(app, 'Hand to customer');

    expect(await screen.findByLabelText('Work summary')).toHaveTextContent(/Time worked45 min/);
  });

  it.each([
    ['another member', { ticketId, technicianId: MANAGER.id }],
    ['no ticket', { ticketId: null }],
  ])('does not offer to complete a visit of %s', async (_description, visitFields) => {
    await renderSignOff({ records: { visits: [buildVisit({ ...visitFields, status: 'on_site' })] } });

    await screen.findByText('What the customer will see');
    expect(screen.queryByText('Your visit is still on site')).toBeNull();
  });

  it('names a colleague who is still on site', async () => {
    await renderSignOff({
      records: { visits: [buildVisit({ ticketId, technicianId: MANAGER.id, status: 'on_site' })] },
    });

    expect(await screen.findByText('Maya Reyes is still on site')).toBeOnTheScreen();
  });

  it('names no colleague who has completed, or is on site for another ticket', async () => {
    const visits = [
      buildVisit({ ticketId, technicianId: MANAGER.id, status: 'completed' }),
      buildVisit({ technicianId: MANAGER.id, status: 'on_site' }),
    ];
    await renderSignOff({ records: { visits } });

    await screen.findByText('What the customer will see');
    expect(screen.queryByText(/is still on site/)).toBeNull();
  });

  it('offers to log the time on site of a cancelled visit', async () => {
    const visit = buildVisit({ ticketId, status: 'on_site' });
    const visits = [{ ...visit, status: 'cancelled', cancelledAt: '2027-01-12T08:45:00.000Z' }];
    await renderSignOff({ records: { visits } });

    expect(await screen.findByText("30 min on site isn't logged")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log this time' })).toBeOnTheScreen();
  });

  it("shows the customer the visit's address in place of their own", async () => {
    const visits = [buildVisit({ ticketId, status: 'completed', address: 'Colonia 1815' })];
    const app = await renderSignOff({ records: { visits } });

    await pressButtonAndSync(app, 'Hand to customer');

    expect(await screen.findByText('Colonia 1815')).toBeOnTheScreen();
    expect(screen.queryByText(/Alzaibar/)).toBeNull();
  });

  it('sets an open ticket in progress and hands over with one tap', async () => {
    const app = await renderSignOff({ ticket: { status: 'open' } });
    await screen.findByText("This ticket isn't in progress yet");

    await pressButtonAndSync(app, 'Set in progress and continue');

    expect(await screen.findByRole('button', { name: 'Continue to sign' })).toBeOnTheScreen();
    expect(app.backend.findRecord('tickets', ticketId).status).toBe('in_progress');
  });

  it.each([
    ['resolved', 'This ticket is already resolved'],
    ['closed', 'This ticket is closed'],
  ])('says why a %s ticket cannot be signed, and reopens it', async (status, expectedReason) => {
    const app = await renderSignOff({ ticket: { status } });
    await screen.findByText(expectedReason);

    await pressButtonAndSync(app, 'Reopen ticket');

    expect(await screen.findByRole('button', { name: 'Set in progress and continue' })).toBeOnTheScreen();
  });

  it('withholds the summary until the costs are downloaded', async () => {
    const app = await renderSignOff({ records: { costs: [buildCost({ ticketId })] } });
    app.network.failRequests('GET /costs');
    await app.runAndSync(() => app.workspace.sync.downloadAgain());
    await screen.findByText('Waiting for the first sync');
    expect(screen.queryByRole('button', { name: 'Hand to customer' })).toBeNull();

    app.network.clearFaults();
    await pressButtonAndSync(app, 'Try again');

    expect(await screen.findByRole('button', { name: 'Hand to customer' })).toBeOnTheScreen();
  });

  it('shows "No longer available" for an unknown ticket', async () => {
    await renderSignOff({ records: { tickets: [] } });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

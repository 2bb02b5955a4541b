import { fireEvent, screen } from '@testing-library/react-native';
import { buildTimeEntry, buildVisit } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openAddTime(visit = buildVisit()) {
  const app = await renderApp({ route: 'VisitDetail', params: { visitId: visit.id }, records: { visits: [visit] } });
  await app.user.press(await screen.findByRole('button', { name: 'Add time' }));
  await screen.findByLabelText('Duration');
  return app;
}

async function saveDuration(app, text) {
  await app.user.paste(screen.getByLabelText('Duration'), text);
  await app.user.press(screen.getByRole('button', { name: 'Save time' }));
  await app.waitUntilIdle();
}

async function chooseStartDay(app, instant) {
  await app.user.press(screen.getByRole('button', { name: /^Started, date/ }));
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', new Date(instant));
  await app.user.press(screen.getByRole('button', { name: 'Done' }));
}

describe('TimeEntrySheet', () => {
  it('saves billable time that ends now', async () => {
    const app = await openAddTime();

    await saveDuration(app, '1:30');

    expect(app.backend.listRecords('time-entries')).toMatchObject([
      { minutes: 90, start: '2027-01-12T07:30:00.000Z', billable: true },
    ]);
  });

  it('names an entry that the new time overlaps', async () => {
    const visit = buildVisit();
    const timeEntry = buildTimeEntry({ visitId: visit.id, start: '2027-01-12T08:13:00.000Z', minutes: 41 });
    const records = { visits: [visit], 'time-entries': [timeEntry] };
    const app = await renderApp({ route: 'VisitDetail', params: { visitId: visit.id }, records });
    await app.user.press(await screen.findByRole('button', { name: 'Add time' }));

    await app.user.paste(await screen.findByLabelText('Duration'), '40');

    expect(await screen.findByText(/^34 min at Harbor Dental/)).toBeOnTheScreen();
  });

  it("logs a cancelled visit's unlogged time from its own start", async () => {
    const times = { travelStartedAt: '2027-01-12T07:00:00.000Z', arrivedAt: '2027-01-12T07:15:00.000Z' };
    const visit = buildVisit({ status: 'cancelled', ...times });
    const timeEntry = buildTimeEntry({ visitId: visit.id, start: '2027-01-12T08:30:00.000Z', minutes: 15 });
    const records = { visits: [visit], 'time-entries': [timeEntry] };
    const app = await renderApp({ route: 'VisitDetail', params: { visitId: visit.id }, records });

    await app.user.press(await screen.findByRole('button', { name: 'Log this time' }));
    await app.user.press(await screen.findByRole('button', { name: 'Save time' }));
    await app.waitUntilIdle();

    expect(app.backend.listRecords('time-entries')[1]).toMatchObject({ start: times.arrivedAt, minutes: 75 });
  });

  it("ends a completed visit's new entry at completedAt", async () => {
    const app = await openAddTime(buildVisit({ status: 'completed', completedAt: '2027-01-12T08:45:00.000Z' }));

    await saveDuration(app, '15');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ start: '2027-01-12T08:30:00.000Z' }]);
  });

  it('keeps a chosen start when the duration changes', async () => {
    const app = await openAddTime();
    await chooseStartDay(app, '2027-01-10T09:00:00Z');

    await saveDuration(app, '2h');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ start: '2027-01-10T09:00:00.000Z' }]);
  });

  it("says that the time on site needs no entry while the visit's timer runs", async () => {
    await openAddTime(buildVisit({ status: 'on_site' }));

    expect(await screen.findByText(/^Your time on site is logged when you complete the visit/)).toBeOnTheScreen();
  });

  it.each(['2027-01-13T09:00:00Z', '2027-12-12T09:00:00Z'])('refuses a start on %s', async (instant) => {
    const app = await openAddTime();
    await chooseStartDay(app, instant);

    await saveDuration(app, '3h');

    expect(screen.getByText(/^Time can't start in the future/)).toBeOnTheScreen();
    expect(app.workspace.queue.listOperations()).toEqual([]);
  });

  it('shows the year of a start in another year', async () => {
    const app = await openAddTime();

    await chooseStartDay(app, '2026-12-12T09:00:00Z');

    expect(screen.getByText('Dec 12, 2026')).toBeOnTheScreen();
  });

  it('saves an edit of a stored entry that starts in the future', async () => {
    const visit = buildVisit();
    const timeEntry = buildTimeEntry({ visitId: visit.id, start: '2027-12-12T09:00:00.000Z', note: 'Wrong day' });
    const records = { visits: [visit], 'time-entries': [timeEntry] };
    const app = await renderApp({ route: 'VisitDetail', params: { visitId: visit.id }, records });
    await app.user.press(await screen.findByRole('button', { name: /Wrong day/ }));

    await saveDuration(app, '3h');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ minutes: 180 }]);
  });

  it('refuses more than 24 hours', async () => {
    const app = await openAddTime();

    await saveDuration(app, '1441');

    expect(screen.getByText('Enter between 1 minute and 24 hours')).toBeOnTheScreen();
  });

  it('saves one entry when Save is tapped twice', async () => {
    const app = await openAddTime();
    await app.user.press(screen.getByRole('radio', { name: '30 min' }));
    const saveButton = screen.getByRole('button', { name: 'Save time' });

    await app.runAndSync(() => Promise.all([fireEvent.press(saveButton), fireEvent.press(saveButton)]));
    await app.waitUntilIdle();

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ minutes: 30 }]);
  });
});

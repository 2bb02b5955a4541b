import { fireEvent, screen } from '@testing-library/react-native';
import { buildVisit } from '../../../../dev/testing/recordFactories';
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

describe('TimeEntrySheet', () => {
  it('saves billable time that ends now', async () => {
    const app = await openAddTime();

    await saveDuration(app, '1:30');

    expect(app.backend.listRecords('time-entries')).toMatchObject([
      { minutes: 90, start: '2027-01-12T07:30:00.000Z', billable: true },
    ]);
  });

  it("ends a completed visit's new entry at completedAt", async () => {
    const app = await openAddTime(buildVisit({ status: 'completed', completedAt: '2027-01-12T08:45:00.000Z' }));

    await saveDuration(app, '15');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ start: '2027-01-12T08:30:00.000Z' }]);
  });

  it('keeps a chosen start when the duration changes', async () => {
    const app = await openAddTime();
    await app.user.press(screen.getByRole('button', { name: /^Started, date/ }));
    fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', new Date('2027-01-10T09:00:00Z'));
    await app.user.press(screen.getByRole('button', { name: 'Done' }));

    await saveDuration(app, '2h');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ start: '2027-01-10T09:00:00.000Z' }]);
  });

  it("says that the time on site needs no entry while the visit's timer runs", async () => {
    await openAddTime(buildVisit({ status: 'on_site' }));

    expect(await screen.findByText(/^Your time on site is logged when you complete the visit/)).toBeOnTheScreen();
  });

  it('refuses more than 24 hours', async () => {
    const app = await openAddTime();

    await saveDuration(app, '1441');

    expect(screen.getByText('Enter between 1 minute and 24 hours')).toBeOnTheScreen();
  });

  it('Field case 2: saves one entry when Save is tapped twice', async () => {
    const app = await openAddTime();
    await app.user.press(screen.getByRole('radio', { name: '30 min' }));
    const saveButton = screen.getByRole('button', { name: 'Save time' });

    await app.runAndSync(() => Promise.all([fireEvent.press(saveButton), fireEvent.press(saveButton)]));
    await app.waitUntilIdle();

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ minutes: 30 }]);
  });
});

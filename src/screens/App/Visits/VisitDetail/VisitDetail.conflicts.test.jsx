import { screen, waitFor } from '@testing-library/react-native';
import { MANAGER } from '../../../../../dev/testing/recordFactories';
import { renderVisitDetail } from '../../../../../dev/testing/renderVisitDetail';

describe('a visit deleted while the technician arrived offline', () => {
  async function renderDeletedVisit() {
    const context = await renderVisitDetail({ isOnline: false });
    await context.pressButton('Already on site');
    await context.pressButton('Confirm arrival');
    context.app.backend.actAs(MANAGER).deleteRecord('visits', context.visit.id);
    await context.app.setOnline(true);
    // The screen, its Back button included, is replaced once the visit has left it.
    await waitFor(() => expect(screen.queryByRole('timer')).toBeNull());
    return context;
  }

  it('is saved as a new visit from its own screen', async () => {
    const { app, pressButton } = await renderDeletedVisit();

    await pressButton('Save as a new visit');

    expect(app.backend.listRecords('visits')).toMatchObject([{ status: 'on_site' }]);
  });

  it('is reached from a notice on the Visits list', async () => {
    const { pressButton } = await renderDeletedVisit();
    await pressButton('Back');

    await pressButton('Review and send');

    expect(await screen.findByText(/^This visit was deleted by Maya Reyes/)).toBeOnTheScreen();
  });
});

it('logs the time on site of a visit that a manager cancelled', async () => {
  const { app, visit, pressButton } = await renderVisitDetail({ visitFields: { status: 'on_site' } });
  app.backend.actAs(MANAGER).runVisitAction(visit.id, 'cancel');
  await app.syncNow();

  await pressButton('Log this time');
  await pressButton('Save time');

  expect(app.backend.listRecords('time-entries')).toMatchObject([{ start: '2027-01-12T08:15:00.000Z', minutes: 45 }]);
});

it.each([
  ['Add cost', 'Save cost'],
  ['Correct times', 'Save times'],
])('keeps the sheet "%s" open when a manager cancels the visit', async (title, submitLabel) => {
  const { app, visit, pressButton } = await renderVisitDetail({ visitFields: { status: 'on_site' } });
  await pressButton(title);

  app.backend.actAs(MANAGER).runVisitAction(visit.id, 'cancel');
  await app.syncNow();

  await waitFor(() => expect(screen.queryByText(/^On site since/, { includeHiddenElements: true })).toBeNull());
  expect(screen.getByRole('button', { name: submitLabel })).toBeOnTheScreen();
});

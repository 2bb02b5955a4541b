import { fireEvent, screen } from '@testing-library/react-native';
import { buildTicket, buildVisit } from '../../../dev/testing/recordFactories';
import { renderVisitDetail } from '../../../dev/testing/renderVisitDetail';
import { replaceText } from '../../../dev/testing/screenSteps';

const TICKET = buildTicket({ status: 'in_progress' });

/** The visit has been on site from 08:15 to 09:00. */
async function openCompleteSheet({ visitFields, visits } = {}) {
  const context = await renderVisitDetail({
    visitFields: { status: 'on_site', ticketId: TICKET.id, ...visitFields },
    records: { tickets: [TICKET], visits },
  });
  await context.pressButton('Complete');
  return { ...context, choose: async (role, name) => context.app.user.press(await screen.findByRole(role, { name })) };
}

describe('a break', () => {
  it('is subtracted from the figure', async () => {
    const { choose } = await openCompleteSheet();

    await choose('radio', '15 min');

    expect(screen.getByText('08:15 – 09:00, less a 15 min break')).toBeOnTheScreen();
  });

  it('is subtracted from the time entry', async () => {
    const { app, choose, pressButton } = await openCompleteSheet();

    await choose('radio', '30 min');
    await pressButton('Complete visit');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ minutes: 15, breakMinutes: 30 }]);
  });

  it.each(['20', '0:20', '20 min'])('can be typed as "%s"', async (text) => {
    const { app, choose, pressButton } = await openCompleteSheet();

    await choose('radio', 'Other');
    await replaceText('Length of the break', text);
    await pressButton('Complete visit');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ minutes: 25, breakMinutes: 20 }]);
  });

  it.each([
    ['', 'Enter how long the break was'],
    ['lunch', 'Type a duration such as 45, 1:30 or 1.5 h'],
    ['45', 'The break has to be shorter than the time on site (45 min)'],
    ['25 h', 'Enter a break of up to 24 hours'],
  ])('typed as "%s" shows "%s"', async (text, expectedMessage) => {
    const { choose, pressButton, getServerVisit } = await openCompleteSheet();

    await choose('radio', 'Other');
    await replaceText('Length of the break', text);
    await pressButton('Complete visit');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getServerVisit().status).toBe('on_site');
  });

  it('says at once that a preset is too long', async () => {
    const { choose } = await openCompleteSheet();

    await choose('radio', '1 h');

    expect(await screen.findByText('The break has to be shorter than the time on site (45 min)')).toBeOnTheScreen();
  });
});

describe('a return visit', () => {
  it("is booked for the next day with the visit's notes, and no sign-off is offered", async () => {
    const { app, choose, pressButton } = await openCompleteSheet({ visitFields: { notes: 'Bring a ladder' } });

    await choose('checkbox', 'Needs a return visit');
    await pressButton('Complete visit');

    expect(app.backend.listRecords('visits')).toMatchObject([
      { status: 'completed' },
      { ticketId: TICKET.id, plannedStart: '2027-01-13T10:00:00.000Z', notes: 'Bring a ladder' },
    ]);
    expect(await screen.findByText(/^Return visit booked: /)).toBeOnTheScreen();
    expect(screen.queryByText(/ready to sign/)).toBeNull();
  });

  it('cannot be in the past', async () => {
    const { choose, pressButton, getServerVisit } = await openCompleteSheet();

    await choose('checkbox', 'Needs a return visit');
    await pressButton(/^Return visit, date/);
    fireEvent(await screen.findByTestId('date-time-picker'), 'valueChange', new Date('2027-01-11T10:00Z'));
    await pressButton('Done');
    await pressButton('Complete visit');

    expect(await screen.findByText("Choose a time that hasn't passed yet")).toBeOnTheScreen();
    expect(getServerVisit().status).toBe('on_site');
  });

  it('warns of another visit at that time', async () => {
    const { choose } = await openCompleteSheet({ visits: [buildVisit({ plannedStart: '2027-01-13T10:30:00.000Z' })] });

    await choose('checkbox', 'Needs a return visit');

    expect(await screen.findByText(/10:30.*Harbor Dental/)).toBeOnTheScreen();
  });
});

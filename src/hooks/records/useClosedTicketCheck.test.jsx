import { screen } from '@testing-library/react-native';
import { buildTicket } from '../../../dev/testing/recordFactories';
import { renderVisitDetail } from '../../../dev/testing/renderVisitDetail';

const QUESTION = "This visit's ticket is closed";
const TICKET = buildTicket({ status: 'closed' });

function renderVisitOfClosedTicket() {
  return renderVisitDetail({ visitFields: { ticketId: TICKET.id }, records: { tickets: [TICKET] } });
}

describe('starting a visit of a closed ticket', () => {
  it.each([
    ['Start anyway', 'closed'],
    ['Reopen and start', 'open'],
  ])('with "%s" starts travel and leaves the ticket %s', async (answer, expectedStatus) => {
    const { app, pressButton, pressInDialog, getServerVisit } = await renderVisitOfClosedTicket();
    await screen.findByRole('button', { name: /^Ticket #1/ });

    await pressButton('Start travel');
    await pressInDialog(QUESTION, answer);
    await pressInDialog('GPS uses more battery', 'Continue');

    expect(getServerVisit().status).toBe('travelling');
    expect(app.backend.findRecord('tickets', TICKET.id).status).toBe(expectedStatus);
  });

  it.each(['Start travel', 'Already on site'])('asks after "%s", and lets the user go back', async (action) => {
    const { pressButton, pressInDialog, getServerVisit } = await renderVisitOfClosedTicket();
    await screen.findByRole('button', { name: /^Ticket #1/ });

    await pressButton(action);
    await pressInDialog(QUESTION, 'Go back');

    expect(screen.queryByRole('heading', { name: /battery|Arriv/ })).toBeNull();
    expect(getServerVisit().status).toBe('scheduled');
  });
});

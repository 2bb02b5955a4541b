import { act, screen } from '@testing-library/react-native';
import { buildRecordLink } from '@waydesk/domain';
import { endSession, signIn } from '../../../dev/testing/accountSteps';
import { buildNotification, buildTicket, buildVisit, DESK, TECHNICIAN } from '../../../dev/testing/recordFactories';
import { renderApp, renderSignedOutApp } from '../../../dev/testing/renderApp';
import { renderSignOff } from '../../../dev/testing/renderSignOff';
import { pressButtonAndSync, replaceText } from '../../../dev/testing/screenSteps';

const TICKET = buildTicket({ number: 7, title: 'Oven fan rattles' });
const RECORDS = { tickets: [TICKET] };
const TICKET_LINK = { resource: 'tickets', recordId: TICKET.id, deskId: DESK.id };

async function openLink(app, link = TICKET_LINK) {
  await act(async () => app.services.externalLinks.emitUrl(buildRecordLink(link)));
  await app.waitUntilIdle();
}

const findTicketHeading = () => screen.findByRole('heading', { name: 'Oven fan rattles' });
const queryTicketHeading = () => screen.queryByRole('heading', { name: 'Oven fan rattles' });

it('opens the link that launched the app', async () => {
  const app = await renderApp({ records: RECORDS });
  app.services.externalLinks.takeLaunchUrl = async () => buildRecordLink(TICKET_LINK);

  await app.restart();

  expect(await findTicketHeading()).toBeOnTheScreen();
});

it('opens a link after the first sign-in', async () => {
  const app = await renderSignedOutApp({ records: RECORDS });
  app.backend.linkDesk(TECHNICIAN);
  await openLink(app);

  await signIn(app, TECHNICIAN);

  expect(await findTicketHeading()).toBeOnTheScreen();
});

it('opens a link once the phone is unlocked', async () => {
  const app = await renderApp({ records: RECORDS });
  await endSession(app, 'expired');
  await openLink(app);

  await signIn(app, TECHNICIAN);

  expect(await findTicketHeading()).toBeOnTheScreen();
});

it('downloads a record that the phone lacks', async () => {
  const app = await renderApp({ records: { visits: [buildVisit()] } });
  app.backend.saveRecord('tickets', TICKET);

  await openLink(app);

  expect(await findTicketHeading()).toBeOnTheScreen();
});

it.each([
  [/isn't on this phone yet/, { isOnline: false }, TICKET_LINK],
  [/visit is no longer on the schedule/, {}, { ...TICKET_LINK, resource: 'visits' }],
  [/for another desk/, {}, { ...TICKET_LINK, deskId: TICKET.id }],
])('says %s', async (expectedText, options, link) => {
  await openLink(await renderApp(options), link);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("shows the change for a deleted visit's link", async () => {
  const visit = buildVisit();
  const app = await renderApp({ records: { notifications: [buildNotification({ visit, kind: 'visit_cancelled' })] } });

  await openLink(app, { resource: 'visits', recordId: visit.id });

  expect(await screen.findByText('Visit cancelled')).toBeOnTheScreen();
});

it('keeps the input of an open form', async () => {
  const app = await renderApp({ records: RECORDS, route: 'TicketEdit', params: {} });
  await replaceText('Title', 'Card terminal');
  await openLink(app);
  await findTicketHeading();

  await pressButtonAndSync(app, 'Back');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Card terminal');
});

it('waits until a sign-off is closed', async () => {
  const app = await renderSignOff();
  app.backend.saveRecord('tickets', TICKET);
  await app.syncNow();
  await openLink(app);
  expect(queryTicketHeading()).toBeNull();

  await pressButtonAndSync(app, 'Close');

  expect(await findTicketHeading()).toBeOnTheScreen();
});

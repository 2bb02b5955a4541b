import { screen } from '@testing-library/react-native';
import { buildContact, buildReportDelivery, buildSignature } from '../../../../../dev/testing/recordFactories';
import { renderSignOff, SIGNABLE_TICKET } from '../../../../../dev/testing/renderSignOff';
import { pressButton, pressButtonAndSync, replaceText } from '../../../../../dev/testing/screenSteps';

const ticketId = SIGNABLE_TICKET.id;
const SIGNATURE = buildSignature({ ticketId });

function renderSignedTicket({ deliveries = [], contacts = [] } = {}) {
  return renderSignOff({
    route: 'TicketDetail',
    isOnline: false,
    ticket: { status: 'closed', signatureId: SIGNATURE.id },
    records: {
      contacts,
      signatures: [SIGNATURE],
      'report-deliveries': deliveries.map((fields) =>
        buildReportDelivery({ ticketId, signatureId: SIGNATURE.id, ...fields }),
      ),
    },
  });
}

function listQueuedRecipients({ workspace }) {
  return workspace.queue.listOperations().map(({ payload }) => payload.recipient);
}

it('says when a report was sent or why not, and queues it again offline', async () => {
  const deliveries = [{ status: 'failed', failureReason: 'address_refused' }, { recipient: 'lee@example.com' }];
  const app = await renderSignedTicket({ deliveries });
  expect(await screen.findByText(/^Not sent: the mail server refused this address/)).toBeOnTheScreen();
  expect(screen.getByText(/^Sent Jan 11, 2027/)).toBeOnTheScreen();

  await pressButtonAndSync(app, 'Send again to ana@example.com');

  expect(await screen.findByText('Will be sent once this phone has synced')).toBeOnTheScreen();
  expect(listQueuedRecipients(app)).toEqual(['ana@example.com']);
});

it('sends to a ticked contact and to a typed address', async () => {
  const contacts = [buildContact({ name: 'Front Desk', email: 'Desk@example.com' }), buildContact({ email: null })];
  const app = await renderSignedTicket({ contacts });
  await pressButton(app, /^Email the report/);

  await app.user.press(await screen.findByRole('checkbox', { name: 'Front Desk, desk@example.com' }));
  await replaceText('Another address', ' Lee@Example.com ');
  await pressButtonAndSync(app, 'Send report');

  expect(listQueuedRecipients(app)).toEqual(['desk@example.com', 'lee@example.com']);
});

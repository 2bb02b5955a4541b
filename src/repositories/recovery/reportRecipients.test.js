import { openTestPhone } from '../../../dev/testing/openTestPhone';
import { buildTicket, MANAGER } from '../../../dev/testing/recordFactories';
import { reconnectPhone, recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { IMAGE_BASE64 } from '../../../dev/testing/testImages';
import { signOffTicket, startSignOff } from '../signatureRepository';

const [ticket, otherTicket] = [buildTicket({ status: 'in_progress' }), buildTicket({ number: 2, status: 'open' })];
const SIGNATURE = { signerName: 'Jordan Ellis', imageBase64: IMAGE_BASE64, reportRecipients: ['jordan@example.com'] };

it.each([
  ['reopenAndSend', ticket.id],
  ['moveToTicket', otherTicket.id],
])("keeps a refused signature's report recipients through %s", async (action, ticketId) => {
  const phone = await openTestPhone({ records: { tickets: [ticket, otherTicket] }, isOnline: false });
  await signOffTicket(phone.workspace, await startSignOff(phone.workspace, ticket.id), SIGNATURE);
  phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { status: 'closed' });
  await reconnectPhone(phone);

  await recoverFirstFailure(phone, action, { ticketId });

  expect(phone.backend.listRecords('report-deliveries')).toMatchObject([{ ticketId, recipient: 'jordan@example.com' }]);
});

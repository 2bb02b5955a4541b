import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildReportDelivery, buildSignature, buildTicket } from '../../dev/testing/recordFactories';
import { findFirstFailure, reconnectPhone, recoverFirstFailure } from '../../dev/testing/recoverySteps';
import { IMAGE_BASE64 } from '../../dev/testing/testImages';
import { discardChain } from './recovery/discard';
import { listRecipientStates, sendReport } from './reportDeliveryRepository';
import { listSignatures, signOffTicket, startSignOff } from './signatureRepository';

const ANA = 'ana@example.com';
const LEE = 'lee@example.com';
const TICKET = buildTicket({ status: 'in_progress' });
const OTHER_TICKET = buildTicket({ status: 'in_progress' });

async function readStatuses({ workspace }, ticketId = TICKET.id) {
  const [signature] = await listSignatures(workspace, ticketId);
  return (await listRecipientStates(workspace, signature)).map(({ recipient, status }) => [recipient, status]);
}

describe('a signature that the server has', () => {
  const signature = buildSignature({ ticketId: TICKET.id });

  function openPhone(deliveryFields) {
    const deliveries = deliveryFields.map((fields) =>
      buildReportDelivery({ ticketId: TICKET.id, signatureId: signature.id, ...fields }),
    );
    const records = { tickets: [TICKET], signatures: [signature], 'report-deliveries': deliveries };
    return openTestPhone({ records, isOnline: false });
  }

  it("lists each address with its latest delivery, and no other signature's", async () => {
    const phone = await openPhone([
      { status: 'failed', failureReason: 'mail_unavailable' },
      { status: 'sent' },
      { recipient: LEE, signatureId: OTHER_TICKET.id },
    ]);

    expect(await readStatuses(phone)).toEqual([[ANA, 'sent']]);
  });

  it('queues one mail for two taps offline, and delivers it', async () => {
    const phone = await openPhone([{ status: 'failed', failureReason: 'mail_unavailable' }]);

    await Promise.all([1, 2].map(() => sendReport(phone.workspace, signature, [ANA])));

    expect(phone.workspace.queue.listOperations()).toHaveLength(1);
    expect(await readStatuses(phone)).toEqual([[ANA, 'unsent']]);
    await reconnectPhone(phone);
    expect(await readStatuses(phone)).toEqual([[ANA, 'queued']]);
  });

  it('skips an address whose mail waits on the server', async () => {
    const phone = await openPhone([{ status: 'queued' }]);

    await sendReport(phone.workspace, signature, ['Ana@Example.com', LEE]);

    expect(phone.workspace.queue.listOperations()).toMatchObject([{ payload: { recipient: LEE } }]);
  });
});

describe('a signature that is still queued', () => {
  /** The customer asked for ANA, and the technician added LEE afterwards. */
  async function signOffline() {
    const phone = await openTestPhone({ records: { tickets: [TICKET, OTHER_TICKET] }, isOnline: false });
    const { workspace } = phone;
    const draft = await startSignOff(workspace, TICKET.id);
    await signOffTicket(workspace, draft, { signerName: 'Ana', imageBase64: IMAGE_BASE64, reportRecipients: [ANA] });
    const [signature] = await listSignatures(workspace, TICKET.id);
    await sendReport(workspace, signature, [ANA, LEE]);
    return phone;
  }

  async function signClosedTicket() {
    const phone = await signOffline();
    phone.backend.saveRecord('tickets', { ...TICKET, status: 'closed' });
    await reconnectPhone(phone);
    return phone;
  }

  const buildStatuses = (status) => [ANA, LEE].map((recipient) => [recipient, status]);

  it('lists its recipients as unsent, and gets one delivery for each', async () => {
    const phone = await signOffline();
    expect(await readStatuses(phone)).toEqual(buildStatuses('unsent'));

    await reconnectPhone(phone);

    expect(await readStatuses(phone)).toEqual(buildStatuses('queued'));
    expect(await phone.workspace.records.listRecords('report-deliveries')).toHaveLength(2);
  });

  it('holds its mails while it is refused, and sends them with it', async () => {
    const phone = await signClosedTicket();
    expect(await readStatuses(phone)).toEqual(buildStatuses('refused'));

    await recoverFirstFailure(phone, 'reopenAndSend');

    expect(await readStatuses(phone)).toEqual(buildStatuses('queued'));
  });

  it('takes its mails along to another ticket', async () => {
    const phone = await signClosedTicket();

    await recoverFirstFailure(phone, 'moveToTicket', { ticketId: OTHER_TICKET.id });

    expect(await readStatuses(phone, OTHER_TICKET.id)).toEqual(buildStatuses('queued'));
  });

  it('is discarded with its mails', async () => {
    const phone = await signClosedTicket();

    await discardChain(phone.workspace, findFirstFailure(phone));

    expect(phone.workspace.queue.listOperations()).toEqual([]);
  });
});

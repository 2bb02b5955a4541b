import { screen } from '@testing-library/react-native';
import { signOffTicket, startSignOff } from '@repositories/signatureRepository';
import { buildSignature, buildWorkSummary } from '../../../../../dev/testing/recordFactories';
import { renderSignOff, SIGNABLE_TICKET } from '../../../../../dev/testing/renderSignOff';
import { pressButtonAndSync, shareReport } from '../../../../../dev/testing/screenSteps';
import { IMAGE_BASE64 } from '../../../../../dev/testing/testImages';

const ticketId = SIGNABLE_TICKET.id;
const SIGNATURE = buildSignature({
  ticketId,
  workSummary: buildWorkSummary({ tasks: [{ text: 'Test print' }], totalMinutes: 45, costTotal: '37.50' }),
});

function renderSignedTicket(status, options) {
  const ticket = { status, signatureId: SIGNATURE.id };
  return renderSignOff({ route: 'TicketDetail', ticket, records: { signatures: [SIGNATURE] }, ...options });
}

function renderTicketSignedOffline() {
  async function signOff({ workspace }) {
    const draft = await startSignOff(workspace, ticketId);
    await signOffTicket(workspace, draft, { signerName: 'Jordan Ellis', imageBase64: IMAGE_BASE64 });
  }
  return renderSignOff({ route: 'TicketDetail', isOnline: false, prepare: signOff });
}

describe('SignatureSection', () => {
  it('shows the image, signer, time and signed totals', async () => {
    await renderSignedTicket('resolved');

    expect(await screen.findByLabelText('Signature of Ana Silva')).toBeOnTheScreen();
    expect(screen.getByText(/^Signed Jan 11, 2027/)).toBeOnTheScreen();
    expect(screen.getByText('1 task · 45 min · $37.50 in parts and other costs')).toBeOnTheScreen();
  });

  it('lists the signature of a reopened ticket as an earlier one, with its summary', async () => {
    const app = await renderSignedTicket('open');
    await screen.findByText('Earlier signatures');

    await pressButtonAndSync(app, /Ana Silva/);

    expect(await screen.findByText('Test print')).toBeOnTheScreen();
  });

  it.each([
    ['no ticket number', { ticketNumber: null }, 'Ticket #1 · Harbor Dental'],
    [
      'an impossible instant',
      { comments: [{ authorName: 'Sam Okoro', body: 'Fixed.', createdAt: '2027-01-01T24:59:00+01:00' }] },
      'Sam Okoro · –',
    ],
  ])('shows a summary that release 1.0 stored with %s', async (_description, fields, expectedText) => {
    const signatures = [{ ...SIGNATURE, workSummary: buildWorkSummary(fields) }];
    const app = await renderSignedTicket('resolved', { records: { signatures } });

    await pressButtonAndSync(app, /^Signed summary/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says so when the image cannot be downloaded', async () => {
    await renderSignedTicket('resolved', { isOnline: false });

    expect(await screen.findByText(/^The signature will appear/)).toBeOnTheScreen();
  });

  it('shares the report of an unsent signature while offline', async () => {
    const app = await renderTicketSignedOffline();
    await screen.findByText('Jordan Ellis');

    await shareReport(app);

    expect(app.services.documentSharing.sharedDocuments).toMatchObject([
      { fileName: 'Service report 1 2027-01-12.pdf', html: expect.stringContaining(IMAGE_BASE64) },
    ]);
  });
});

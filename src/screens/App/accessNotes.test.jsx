import { screen } from '@testing-library/react-native';
import { shareDiagnostics } from '@repositories/diagnosticsRepository';
import { signOffTicket, startSignOff } from '@repositories/signatureRepository';
import { updateSite } from '@repositories/siteRepository';
import { buildSite, buildVisit, CUSTOMER } from '../../../dev/testing/recordFactories';
import { renderSignOff, SIGNABLE_TICKET } from '../../../dev/testing/renderSignOff';
import { shareReport } from '../../../dev/testing/screenSteps';
import { IMAGE_BASE64 } from '../../../dev/testing/testImages';

// The customer's notes are the access notes wherever a site has none.
const ACCESS_NOTES = /Gate code|Alarm code/;
const SITE = buildSite({ address: 'Rimac 1542', accessNotes: 'Gate code 4471' });
const RECORDS = {
  customers: [{ ...CUSTOMER, notes: 'Alarm code 9020' }],
  sites: [SITE],
  visits: [
    buildVisit({
      ticketId: SIGNABLE_TICKET.id,
      siteId: SITE.id,
      address: 'Rimac 1542',
      status: 'completed',
      travelStartedAt: '2027-01-12T07:30:00.000Z',
      arrivedAt: '2027-01-12T08:00:00.000Z',
      completedAt: '2027-01-12T08:45:00.000Z',
    }),
  ],
};

async function signOff({ workspace }) {
  const draft = await startSignOff(workspace, SIGNABLE_TICKET.id);
  await signOffTicket(workspace, draft, { signerName: 'Jordan Ellis', imageBase64: IMAGE_BASE64 });
}

async function renderRefusedSiteEdit() {
  const app = await renderSignOff({ records: RECORDS, route: 'Tickets' });
  const details = { errors: [{ field: 'accessNotes', message: 'Gate code 5582 is invalid' }] };
  app.network.failRequests('PATCH /sites', { status: 400, code: 'validation_failed', details });
  await app.runAndSync(() => updateSite(app.workspace, SITE, { accessNotes: 'Gate code 5582' }));
  return app;
}

it('are not in the review that precedes a signature', async () => {
  await renderSignOff({ records: RECORDS });

  expect(await screen.findByText(/Rimac 1542/)).toBeOnTheScreen();
  expect(screen.queryByText(ACCESS_NOTES)).not.toBeOnTheScreen();
});

it('are not in the signed summary or its report', async () => {
  const app = await renderSignOff({ records: RECORDS, route: 'TicketDetail', prepare: signOff });

  await shareReport(app);

  const [{ html }] = app.services.documentSharing.sharedDocuments;
  expect(html).toContain('Rimac 1542');
  expect(html + JSON.stringify(app.backend.listRecords('signatures'))).not.toMatch(ACCESS_NOTES);
});

it('are not in the notification of a refused edit', async () => {
  await renderRefusedSiteEdit();

  expect(await screen.findByText('Changes to site Warehouse')).toBeOnTheScreen();
  expect(screen.queryByText(ACCESS_NOTES)).not.toBeOnTheScreen();
});

it('are not in the log or the diagnostics after a refused edit', async () => {
  const app = await renderRefusedSiteEdit();

  await app.runAndSync(() => shareDiagnostics(app.workspace));

  const [{ content }] = app.services.documentSharing.sharedDocuments;
  expect(JSON.parse(content).log).toMatchObject([{ message: 'operation delivery failed' }]);
  expect(content).not.toMatch(ACCESS_NOTES);
});

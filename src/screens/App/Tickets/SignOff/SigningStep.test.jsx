import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';
import {
  buildComment,
  buildContact,
  buildCost,
  buildTicket,
  MANAGER,
  TECHNICIAN,
} from '../../../../../dev/testing/recordFactories';
import { drawStroke, openSigningStep, renderSignOff, SIGNABLE_TICKET } from '../../../../../dev/testing/renderSignOff';
import { pressButtonAndSync, shareReport } from '../../../../../dev/testing/screenSteps';
import { IMAGE_BASE64 } from '../../../../../dev/testing/testImages';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const ticketId = SIGNABLE_TICKET.id;

async function renderSigning(options) {
  const app = await renderSignOff(options);
  await openSigningStep(app);
  return app;
}

async function renderSigned(options) {
  const app = await renderSigning(options);
  await app.user.paste(screen.getByLabelText('Signer name'), ' Jordan Ellis ');
  await drawStroke(20);
  return app;
}

function readInk() {
  const paths = screen.getByLabelText(/^Signature pad/).findAllByType(Path);
  return paths.map(({ props }) => props.d).join('');
}

function stubSvgExport(imageBase64) {
  const svg = screen.getByLabelText(/^Signature pad/).findByType(Svg);
  svg.instance.toDataURL = (callback) => callback(imageBase64);
}

beforeEach(() => {
  captureRef.mockResolvedValue(IMAGE_BASE64);
});

describe('validation', () => {
  it('shows "Signature required" for 19 points', async () => {
    const app = await renderSigning();
    await app.user.paste(screen.getByLabelText('Signer name'), 'Jordan Ellis');
    await drawStroke(19);

    await pressButtonAndSync(app, 'Accept');

    expect(await screen.findByText('Signature required')).toBeOnTheScreen();
    expect(app.backend.findRecord('tickets', ticketId).status).toBe('in_progress');
  });

  it('asks for the name when it has only spaces', async () => {
    const app = await renderSigning();
    await app.user.paste(screen.getByLabelText('Signer name'), '  ');
    await drawStroke(20);

    await pressButtonAndSync(app, 'Accept');

    expect(await screen.findByText("Enter the signer's name")).toBeOnTheScreen();
    expect(screen.queryByText('Signature required')).toBeNull();
  });

  it('requires a new signature after Clear', async () => {
    const app = await renderSigned();

    await pressButtonAndSync(app, 'Clear');
    await pressButtonAndSync(app, 'Accept');

    expect(await screen.findByText('Signature required')).toBeOnTheScreen();
    expect(readInk()).toBe('');
  });
});

describe('input', () => {
  it("suggests the customer's contacts that match the typed name", async () => {
    const app = await renderSigning({ records: { contacts: [buildContact(), buildContact({ name: 'José Pérez' })] } });
    await app.user.paste(screen.getByLabelText('Signer name'), 'pere');
    expect(screen.queryByRole('button', { name: 'Front Desk' })).toBeNull();

    await pressButtonAndSync(app, 'José Pérez');

    expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('José Pérez');
  });

  it('draws nothing with the touch that closes the keyboard', async () => {
    await renderSigning();
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    await drawStroke(20);

    expect(readInk()).toBe('');
  });

  it('keeps the ink and the name while the customer reads again', async () => {
    const app = await renderSigned();
    const expectedInk = readInk();

    await pressButtonAndSync(app, 'Back');
    await pressButtonAndSync(app, 'Continue to sign');

    expect(readInk()).toBe(expectedInk);
    expect(screen.getByLabelText('Signer name')).toHaveDisplayValue(' Jordan Ellis ');
  });

  it('asks for the technician before it discards the strokes and returns to the review', async () => {
    const app = await renderSigned();
    await pressButtonAndSync(app, 'Back');
    await pressButtonAndSync(app, 'Close');
    await screen.findByText(/will be discarded/);

    await pressButtonAndSync(app, "I'm the technician");

    expect(await screen.findByRole('button', { name: 'Hand to customer' })).toBeOnTheScreen();
  });
});

describe('Email me the report', () => {
  const contacts = [buildContact({ name: 'Jordan Ellis', email: 'jordan@example.com' }), buildContact()];

  async function tickReport(app) {
    await app.user.press(await screen.findByRole('checkbox', { name: /^Email me the report/ }));
  }

  it("offers the signer's address, and sends nothing unless it is ticked", async () => {
    const app = await renderSigned({ records: { contacts } });
    await screen.findByText('jordan@example.com');

    await pressButtonAndSync(app, 'Accept');

    expect(await screen.findByText(/^No email will be sent/)).toBeOnTheScreen();
    expect(app.backend.listRecords('report-deliveries')).toEqual([]);
  });

  it('queues the ticked address offline, and says when the report will go', async () => {
    const app = await renderSigned({ records: { contacts }, isOnline: false });
    await tickReport(app);

    await pressButtonAndSync(app, 'Accept');

    expect(await screen.findByText(/emailed to jordan@example.com once this phone is back online/)).toBeOnTheScreen();
    expect(app.workspace.queue.listOperations()).toMatchObject([
      { payload: { reportRecipients: ['jordan@example.com'] } },
    ]);
  });

  it('says that the report waits while the signature is refused', async () => {
    const app = await renderSigned({ records: { contacts } });
    await tickReport(app);
    app.backend.actAs(MANAGER).updateRecord('tickets', ticketId, { status: 'closed' });

    await pressButtonAndSync(app, 'Accept');

    expect(await screen.findByText(/^The report can't be emailed to jordan@example.com yet/)).toBeOnTheScreen();
  });

  it('says that the mail has failed', async () => {
    const app = await renderSigned({ records: { contacts } });
    await tickReport(app);
    await pressButtonAndSync(app, 'Accept');
    const [delivery] = app.backend.listRecords('report-deliveries');

    app.backend.saveRecord('report-deliveries', { ...delivery, status: 'failed', failureReason: 'address_refused' });
    await app.syncNow();

    expect(await screen.findByText(/^The report couldn't be emailed to jordan@example.com/)).toBeOnTheScreen();
  });

  it('is unticked again when another contact is chosen', async () => {
    const app = await renderSigned({ records: { contacts } });
    await tickReport(app);

    await pressButtonAndSync(app, 'Front Desk');

    expect(screen.getByRole('checkbox', { name: /^Email me the report/ })).not.toBeChecked();
  });
});

describe('Accept', () => {
  it('stores 20 points and the trimmed name', async () => {
    const app = await renderSigned();

    await pressButtonAndSync(app, 'Accept');

    await screen.findByRole('heading', { name: 'Thank you' });
    expect(app.backend.listRecords('signatures')).toMatchObject([{ signerName: 'Jordan Ellis' }]);
  });

  it('confirms an accepted signature to the customer', async () => {
    const app = await renderSigned();

    await pressButtonAndSync(app, 'Accept');

    expect(await screen.findByText(/hand the phone back to Sam Okoro/)).toBeOnTheScreen();
    expect(app.services.haptics.successCount).toBe(1);
  });

  it('shows and stores the summary as it was at the handover', async () => {
    const cost = buildCost({ ticketId });
    const app = await renderSigned({ records: { costs: [cost] } });
    app.backend.actAs(MANAGER).updateRecord('costs', cost.id, { unitPrice: '99.00' });
    await app.syncNow();
    expect(screen.getByText(/\$10\.00 in parts and other costs$/)).toBeOnTheScreen();

    await pressButtonAndSync(app, 'Accept');

    expect(app.backend.listRecords('signatures')).toMatchObject([{ workSummary: { costTotal: '10.00' } }]);
  });

  it('falls back to the SVG export when view-shot fails', async () => {
    const app = await renderSigned();
    captureRef.mockRejectedValue(new Error('RNViewShot is undefined'));
    stubSvgExport(IMAGE_BASE64);

    await pressButtonAndSync(app, 'Accept');

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  it('keeps the strokes and leaves the ticket unchanged when the capture fails', async () => {
    const app = await renderSigned();
    const expectedInk = readInk();
    captureRef.mockRejectedValue(new Error('RNViewShot is undefined'));
    stubSvgExport(undefined);

    await pressButtonAndSync(app, 'Accept');

    expect(await screen.findByText(/^The signature couldn't be saved/)).toBeOnTheScreen();
    expect(readInk()).toBe(expectedInk);
    expect(await app.workspace.records.getRecord('tickets', ticketId)).toMatchObject({ status: 'in_progress' });
  });

  it('keeps the strokes and leaves the ticket unchanged when the image cannot be stored', async () => {
    const app = await renderSigned();
    const expectedInk = readInk();
    jest.spyOn(app.services.fileStorage, 'writeBase64').mockRejectedValue(new Error('no space left'));

    await pressButtonAndSync(app, 'Accept');

    expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(readInk()).toBe(expectedInk);
    expect(await app.workspace.records.getRecord('tickets', ticketId)).toMatchObject({ status: 'in_progress' });
  });

  it('stores the same strokes on a second attempt after a failure', async () => {
    const app = await renderSigned();
    jest.spyOn(app.services.fileStorage, 'writeBase64').mockRejectedValueOnce(new Error('no space left'));
    await pressButtonAndSync(app, 'Accept');

    await pressButtonAndSync(app, 'Accept');

    expect(app.backend.listRecords('signatures')).toHaveLength(1);
  });
});

describe('privacy', () => {
  it('an internal comment and its photo are absent from the summary and the report', async () => {
    const photoKeys = ['f0000000-0000-4000-8000-000000000001'];
    const comments = [
      buildComment({ ticketId, body: 'They never pay on time.', internal: true, photoKeys }),
      buildComment({ ticketId, body: 'Replaced the toner.', internal: false }),
    ];
    const app = await renderSigned({ records: { comments } });
    await pressButtonAndSync(app, 'Back');
    expect(screen.getByText('Replaced the toner.')).toBeOnTheScreen();
    expect(screen.queryByText('They never pay on time.')).toBeNull();

    await pressButtonAndSync(app, 'Continue to sign');
    await pressButtonAndSync(app, 'Accept');
    await shareReport(app);

    const [{ html }] = app.services.documentSharing.sharedDocuments;
    expect(html).toContain('Replaced the toner.');
    expect(html).not.toContain('They never pay on time.');
    expect(html.match(/<img /g)).toHaveLength(1);
  });

  it('holds a notice about other work until the phone is handed back', async () => {
    const app = await renderSigned();
    const ticket = app.backend.saveRecord('tickets', buildTicket({ number: 2 }));
    app.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { assigneeId: TECHNICIAN.id });
    await app.syncNow();
    await pressButtonAndSync(app, 'Accept');
    await screen.findByText('Thank you');
    expect(screen.queryByText('Ticket assigned to you')).toBeNull();

    await pressButtonAndSync(app, 'Done');

    expect(await screen.findByText('Ticket assigned to you')).toBeOnTheScreen();
  });
});

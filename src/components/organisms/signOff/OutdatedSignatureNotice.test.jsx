import { screen } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';
import { updateCost } from '@repositories/costRepository';
import {
  buildCost,
  buildSignature,
  buildTask,
  buildTimeEntry,
  buildWorkSummary,
} from '../../../../dev/testing/recordFactories';
import { drawStroke, openSigningStep, renderSignOff, SIGNABLE_TICKET } from '../../../../dev/testing/renderSignOff';
import { findButton, pressButtonAndSync } from '../../../../dev/testing/screenSteps';
import { IMAGE_BASE64 } from '../../../../dev/testing/testImages';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const TITLE = 'Changed since it was signed';
const ticketId = SIGNABLE_TICKET.id;
const COST = buildCost({ ticketId });
const TIME_ENTRY = buildTimeEntry({ ticketId });
const TASK = buildTask({ ticketId, done: true });
const SIGNATURE = buildSignature({
  ticketId,
  workSummary: buildWorkSummary({
    tasks: [{ text: 'Replace the toner' }],
    timeEntries: [{ memberName: 'Sam Okoro', start: TIME_ENTRY.start, minutes: 30 }],
    totalMinutes: 30,
    costs: [{ description: 'Toner', quantity: '1', unitPrice: '10.00', total: '10.00' }],
    costTotal: '10.00',
  }),
});
const REPRICED_COSTS = { costs: [buildCost({ ticketId, unitPrice: '25.00' })] };

/** `records` replaces the work that was signed for. */
function renderSignedTicket(records, { status = 'resolved', ...options } = {}) {
  return renderSignOff({
    route: 'TicketDetail',
    ticket: { status, signatureId: SIGNATURE.id },
    records: { signatures: [SIGNATURE], costs: [COST], 'time-entries': [TIME_ENTRY], tasks: [TASK], ...records },
    ...options,
  });
}

describe('the difference', () => {
  it('appears once a price is edited, with both amounts', async () => {
    const app = await renderSignedTicket({}, { isOnline: false });
    await findButton(/^Signed summary/);
    expect(screen.queryByText(TITLE)).toBeNull();

    await app.runAndSync(() => updateCost(app.workspace, COST, { unitPrice: '25' }));

    expect(await screen.findByLabelText(/^Toner\. Signed: \$10\.00\. Now: \$25\.00/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Parts and other costs. Signed: $10.00. Now: $25.00')).toBeOnTheScreen();
  });

  it('shows an edited time entry and its total', async () => {
    await renderSignedTicket({ 'time-entries': [{ ...TIME_ENTRY, minutes: 90 }] });

    expect(
      await screen.findByLabelText(/^Time worked\. Signed: 30 min\. Now: 1 h 30 min\. Sam Okoro/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Total time. Signed: 30 min. Now: 1 h 30 min')).toBeOnTheScreen();
  });

  it('shows a task that is no longer done', async () => {
    await renderSignedTicket({ tasks: [{ ...TASK, done: false, doneAt: null }] });

    expect(await screen.findByLabelText('Replace the toner. Removed: Done')).toBeOnTheScreen();
  });

  it('shows the changes after the third on request', async () => {
    const addedCosts = ['Cable', 'Fuser', 'Drum', 'Roller'].map((description, index) =>
      buildCost({ ticketId, description, createdAt: `2027-01-11T1${index}:00:00.000Z` }),
    );
    const app = await renderSignedTicket({ costs: [COST, ...addedCosts] });

    await pressButtonAndSync(app, 'Show 1 more');

    expect(screen.getByLabelText(/^Roller\. Added: \$10\.00/)).toBeOnTheScreen();
  });

  it('is also above the time and costs', async () => {
    const app = await renderSignedTicket(REPRICED_COSTS);

    await app.user.press(await screen.findByRole('tab', { name: 'Time & costs' }));

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });
});

describe('Sign again', () => {
  async function handOverAgain(options) {
    const app = await renderSignedTicket(REPRICED_COSTS, options);
    await pressButtonAndSync(app, 'Sign again');
    await openSigningStep(app);
    return app;
  }

  it.each(['resolved', 'closed'])('replaces the signature of a %s ticket while offline', async (status) => {
    captureRef.mockResolvedValue(IMAGE_BASE64);
    const app = await handOverAgain({ status, isOnline: false });
    await app.user.paste(screen.getByLabelText('Signer name'), 'Jordan Ellis');
    await drawStroke(20);

    await pressButtonAndSync(app, 'Accept');
    await pressButtonAndSync(app, 'Done');

    expect(await screen.findByText('1 task · 30 min · $25.00 in parts and other costs')).toBeOnTheScreen();
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it('leaves a closed ticket closed when the customer does not sign', async () => {
    const app = await handOverAgain({ status: 'closed' });

    await pressButtonAndSync(app, 'Back');
    await pressButtonAndSync(app, 'Close');
    await pressButtonAndSync(app, "I'm the technician");

    expect(await screen.findByText(/A new signature sets it back to Resolved/)).toBeOnTheScreen();
    expect(app.backend.findRecord('tickets', ticketId).status).toBe('closed');
  });
});

import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { endSession, requestSignInCode, signIn } from '../../dev/testing/accountSteps';
import { buildTicket, buildVisit, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { renderApp } from '../../dev/testing/renderApp';
import { drawStroke, openSigningStep, renderSignOff } from '../../dev/testing/renderSignOff';
import { findButton, pressButton, pressButtonAndSync, replaceText } from '../../dev/testing/screenSteps';
import { IMAGE_BASE64 } from '../../dev/testing/testImages';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

async function renderCostSheet() {
  const visit = buildVisit();
  const app = await renderApp({ route: 'VisitDetail', params: { visitId: visit.id }, records: { visits: [visit] } });
  await pressButton(app, 'Add cost');
  await replaceText('Description', 'Patch cable');
  await replaceText('Unit price', '12.50');
  return app;
}

async function signInAgain(app) {
  await signIn(app, TECHNICIAN);
  await app.waitUntilIdle();
}

describe.each(['expired', 'revoked'])('after a session is %s and the same person signs in', (lockReason) => {
  it('saves what was typed in a sheet', async () => {
    const app = await renderCostSheet();
    await endSession(app, lockReason);
    await signInAgain(app);

    await pressButtonAndSync(app, 'Save cost');

    expect(app.backend.listRecords('costs')).toMatchObject([{ description: 'Patch cable', total: '12.50' }]);
  });

  it('shows what was typed in an edit form', async () => {
    const ticket = buildTicket();
    const app = await renderApp({
      route: 'TicketEdit',
      params: { ticketId: ticket.id },
      records: { tickets: [ticket] },
    });
    await replaceText('Title', 'Printer jams on tray 2');
    await endSession(app, lockReason);

    await signInAgain(app);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Printer jams on tray 2');
  });

  it('accepts the signature that was drawn', async () => {
    captureRef.mockResolvedValue(IMAGE_BASE64);
    const app = await renderSignOff();
    await openSigningStep(app);
    await replaceText('Signer name', 'Jordan Ellis');
    await drawStroke(40);
    await endSession(app, lockReason);
    await signInAgain(app);

    await pressButtonAndSync(app, 'Accept');

    expect(app.backend.listRecords('signatures')).toMatchObject([{ signerName: 'Jordan Ellis' }]);
  });

  it('shows what changed meanwhile', async () => {
    const ticket = buildTicket();
    const app = await renderApp({ route: 'Tickets', records: { tickets: [ticket] } });
    await endSession(app, lockReason);
    app.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { title: 'Scanner offline' });

    await signInAgain(app);

    expect(await screen.findByText('Scanner offline')).toBeOnTheScreen();
  });
});

describe('the screens behind the sign-in prompt', () => {
  it('are hidden from screen readers', async () => {
    const app = await renderCostSheet();

    await endSession(app, 'expired');

    expect(screen.queryByLabelText('Description')).toBeNull();
    expect(screen.getByLabelText('Description', { includeHiddenElements: true })).toHaveDisplayValue('Patch cable');
  });

  it('are invisible', async () => {
    const app = await renderCostSheet();

    await endSession(app, 'expired');

    expect(screen.getByText('Save cost', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('ignore touches', async () => {
    const app = await renderCostSheet();
    await endSession(app, 'expired');

    await app.user.press(screen.getByText('Save cost', { includeHiddenElements: true }));

    expect(app.workspace.queue.listOperations()).toEqual([]);
  });

  it('stay hidden offline', async () => {
    const app = await renderCostSheet();
    await endSession(app, 'expired');

    await app.setOnline(false);

    expect(screen.queryByLabelText('Description')).toBeNull();
  });

  it('are gone when another person signs in', async () => {
    const app = await renderCostSheet();
    app.backend.linkDesk(MANAGER);
    await endSession(app, 'expired');

    await signIn(app, MANAGER);

    expect(await screen.findByRole('tab', { name: 'Visits' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Description', { includeHiddenElements: true })).toBeNull();
  });
});

describe("Android's back button", () => {
  let backHandlers;

  /** Calls the handlers as React Native does: the latest first, until one returns true. */
  function pressBack() {
    return act(async () => backHandlers.findLast((handler) => handler()));
  }

  beforeEach(() => {
    backHandlers = [];
    jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      backHandlers.push(handler);
      return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
    });
  });
  afterEach(() => {
    BackHandler.exitApp.mockRestore();
    BackHandler.addEventListener.mockRestore();
  });

  it('leaves the app from the prompt, and does not reach the sheet behind it', async () => {
    const app = await renderCostSheet();
    await endSession(app, 'expired');

    await pressBack();

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Keep editing', { includeHiddenElements: true })).toBeNull();
  });

  it('returns from the code to the email', async () => {
    const app = await renderCostSheet();
    await endSession(app, 'expired');
    await requestSignInCode(app, TECHNICIAN.email);

    await pressBack();

    expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
    expect(BackHandler.exitApp).not.toHaveBeenCalled();
  });

  it('reaches the sheet again after the sign-in', async () => {
    const app = await renderCostSheet();
    await endSession(app, 'expired');
    await signInAgain(app);
    await findButton('Save cost');

    await pressBack();

    expect(await findButton('Keep editing')).toBeOnTheScreen();
  });
});

describe('the download after a revoked session', () => {
  async function renderInterruptedDownload(failingRequest) {
    const app = await renderCostSheet();
    await endSession(app, 'revoked');
    app.network.failRequests(failingRequest);
    await signInAgain(app);
    await screen.findByRole('heading', { name: 'Welcome back' });
    return app;
  }

  it('keeps the screens covered until the visits are back', async () => {
    await renderInterruptedDownload('GET /visits');

    expect(await findButton('Continue')).toBeDisabled();
  });

  it('uncovers the input once a retry has finished it', async () => {
    const app = await renderInterruptedDownload('GET /visits');
    app.network.clearFaults();

    await pressButtonAndSync(app, 'Try again');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Patch cable');
  });
});

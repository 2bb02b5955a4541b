import { screen } from '@testing-library/react-native';
import { signIn } from '../../../../dev/testing/accountSteps';
import { buildTicket, DESK, MANAGER, TECHNICIAN } from '../../../../dev/testing/recordFactories';
import { renderSignedOutApp } from '../../../../dev/testing/renderApp';
import { pressButton, replaceText } from '../../../../dev/testing/screenSteps';

async function renderConnectDesk(member = TECHNICIAN) {
  const app = await renderSignedOutApp({ records: { tickets: [buildTicket()] } });
  await signIn(app, member);
  await screen.findByLabelText('Desk identifier');
  return app;
}

async function submitIdentifier(app, identifier) {
  await replaceText('Desk identifier', identifier);
  await pressButton(app, 'Connect');
}

/** Connects while the download of tickets fails. */
async function renderInterruptedSync() {
  const app = await renderConnectDesk();
  app.network.failRequests('GET /tickets');
  await submitIdentifier(app, DESK.identifier);
  await screen.findByText('The download stopped');
  app.network.clearFaults();
  return app;
}

it('shows "No service desk found for this account" for an unknown identifier', async () => {
  const app = await renderConnectDesk();

  await submitIdentifier(app, 'southside-it');

  expect(await screen.findByText('No service desk found for this account')).toBeOnTheScreen();
});

it('says what to do about an unknown identifier', async () => {
  const app = await renderConnectDesk();

  await submitIdentifier(app, 'southside-it');

  expect(await screen.findByText(/^Check the identifier in your invitation email/)).toBeOnTheScreen();
});

it('keeps the identifier after a network error', async () => {
  const app = await renderConnectDesk();
  await app.setOnline(false);

  await submitIdentifier(app, DESK.identifier);

  expect(await screen.findByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Desk identifier')).toHaveDisplayValue('northside-it-7k2');
});

it('confirms the desk and the role', async () => {
  const app = await renderConnectDesk(MANAGER);

  await submitIdentifier(app, DESK.identifier);

  expect(await screen.findByRole('heading', { name: 'Connected to Northside IT' })).toBeOnTheScreen();
  expect(screen.getByText(/^You're a manager on this desk/)).toBeOnTheScreen();
});

it('signs out', async () => {
  const app = await renderConnectDesk();

  await pressButton(app, 'Sign out');

  expect(await screen.findByLabelText('Work email')).toHaveDisplayValue('');
});

describe('an interrupted first sync', () => {
  it('does not continue without the tickets', async () => {
    await renderInterruptedSync();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('resumes with "Try again"', async () => {
    const app = await renderInterruptedSync();

    await pressButton(app, 'Try again');

    expect(await screen.findByText('Ready to work offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('resumes after a restart, without downloading the customers again', async () => {
    const app = await (await renderInterruptedSync()).restart();

    await app.navigate('Tickets');

    expect(await screen.findByText('Printer offline')).toBeOnTheScreen();
    expect(app.network.listRequests('GET /customers')).toHaveLength(1);
  });
});

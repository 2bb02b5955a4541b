import { screen } from '@testing-library/react-native';
import { requestSignInCode } from '../../../../dev/testing/accountSteps';
import { TECHNICIAN } from '../../../../dev/testing/recordFactories';
import { renderSignedOutApp } from '../../../../dev/testing/renderApp';
import { pressButton, replaceText } from '../../../../dev/testing/screenSteps';

async function renderCodeEntry() {
  const app = await renderSignedOutApp();
  await requestSignInCode(app, TECHNICIAN.email);
  return { app, code: app.backend.getSignInCode(TECHNICIAN.email) };
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

function findConnectDeskHeading() {
  return screen.findByRole('heading', { name: 'Link your service desk' });
}

it('asks the system to autofill a one-time code', async () => {
  await renderCodeEntry();

  expect(screen.getByLabelText('Sign-in code')).toHaveProp('autoComplete', 'one-time-code');
});

it('signs in once the sixth digit is typed', async () => {
  const { app, code } = await renderCodeEntry();
  await app.user.type(screen.getByLabelText('Sign-in code'), code.slice(0, 5), { skipBlur: true });

  await replaceText('Sign-in code', code);

  expect(await findConnectDeskHeading()).toBeOnTheScreen();
});

it('refuses a wrong code and clears it', async () => {
  const { code } = await renderCodeEntry();

  await replaceText('Sign-in code', getWrongCode(code));

  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
  expect(screen.getByText("That code isn't right. Check it against your latest email.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('says to send a new code when the code has expired', async () => {
  const { app, code } = await renderCodeEntry();
  await app.advanceClock(600_000);

  await replaceText('Sign-in code', code);

  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
  expect(screen.getByText('That code has expired or was already used. Send a new code.')).toBeOnTheScreen();
});

it('offers a new code at once when the right one follows 5 wrong ones', async () => {
  const { app, code } = await renderCodeEntry();
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await replaceText('Sign-in code', getWrongCode(code));
    await app.waitUntilIdle();
  }

  await replaceText('Sign-in code', code);

  expect(await screen.findByText(/^That code no longer works after too many wrong tries/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

describe('an address that a stranger has rate limited', () => {
  async function renderLongCodeEntry() {
    const app = await renderSignedOutApp();
    app.backend.limitSignIn(TECHNICIAN.email);
    await requestSignInCode(app, TECHNICIAN.email);
    return { app, code: app.backend.getSignInCode(TECHNICIAN.email) };
  }

  it('signs in with a long code that is typed', async () => {
    const { app, code } = await renderLongCodeEntry();
    await app.user.type(screen.getByLabelText('Sign-in code'), code.slice(0, 19), { skipBlur: true });

    await replaceText('Sign-in code', code);

    expect(await findConnectDeskHeading()).toBeOnTheScreen();
    expect(app.network.listRequests('POST /auth/verify')).toHaveLength(1);
  });

  it('names the length and lifetime of the long code', async () => {
    await renderLongCodeEntry();

    expect(screen.getByText(/a 20-digit code. It works for 30 minutes/)).toBeOnTheScreen();
  });

  it('counts down the 5 minutes until another long code is mailed', async () => {
    await renderLongCodeEntry();

    expect(screen.getByText('New code available in 5 min')).toBeOnTheScreen();
  });

  it('leads from the refused short code to a long one', async () => {
    const { app, code } = await renderCodeEntry();
    app.backend.limitSignIn(TECHNICIAN.email);
    await replaceText('Sign-in code', code);
    await screen.findByText(/^There have been too many tries. Send a new code/);
    await pressButton(app, 'Send a new code');
    await screen.findByText(/a 20-digit code/);

    await replaceText('Sign-in code', app.backend.getSignInCode(TECHNICIAN.email));

    expect(await findConnectDeskHeading()).toBeOnTheScreen();
  });
});

it('keeps the code after a network error, so that one tap repeats it', async () => {
  const { app, code } = await renderCodeEntry();
  app.network.failRequests('POST /auth/verify', { count: 1 });
  await replaceText('Sign-in code', code);
  await screen.findByText('No connection. Check your signal and try again.');

  await pressButton(app, 'Verify code');

  expect(await findConnectDeskHeading()).toBeOnTheScreen();
});

it('does not use up an attempt on an incomplete code', async () => {
  const { app } = await renderCodeEntry();
  await replaceText('Sign-in code', '123');

  await pressButton(app, 'Verify code');

  expect(screen.getByText('Enter the 6-digit code from the email')).toBeOnTheScreen();
  expect(app.network.listRequests('POST /auth/verify')).toEqual([]);
});

it('counts down to a new code', async () => {
  const { app } = await renderCodeEntry();

  await app.advanceClock(29_000);

  expect(screen.getByText('New code available in 1 s')).toBeOnTheScreen();
});

it('sends a new code after 30 s, and restarts the countdown', async () => {
  const { app } = await renderCodeEntry();
  await app.advanceClock(30_000);

  await pressButton(app, 'Send a new code');

  expect(await screen.findByText('New code available in 30 s')).toBeOnTheScreen();
  expect(app.network.listRequests('POST /auth/start')).toHaveLength(2);
});

it('returns to the typed email for "Use another email"', async () => {
  const { app } = await renderCodeEntry();

  await pressButton(app, 'Use another email');

  expect(await screen.findByLabelText('Work email')).toHaveDisplayValue('sam@example.com');
});

import { screen, within } from '@testing-library/react-native';
import { pressButton, replaceText } from './screenSteps';

export async function requestSignInCode(app, email) {
  await replaceText('Work email', email);
  await pressButton(app, 'Sign in with platform account');
  await screen.findByLabelText('Sign-in code');
}

export async function signIn(app, { email }) {
  await requestSignInCode(app, email);
  await replaceText('Sign-in code', app.backend.getSignInCode(email));
}

/** Presses a button, and returns the queries of the confirmation that it opens, whose label is a question. */
export async function openDialog(app, buttonName) {
  await pressButton(app, buttonName);
  return within(await screen.findByLabelText(/\?$/));
}

export async function signOut(app) {
  await app.navigate('More');
  const dialog = await openDialog(app, 'Sign out');
  await app.user.press(dialog.getByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Work email');
}

/** @param {'expired'|'revoked'} lockReason */
export async function endSession(app, lockReason) {
  if (lockReason === 'expired') app.backend.expireSessions();
  else app.backend.revokeSessions();
  await app.syncNow();
  await screen.findByRole('heading', { name: 'Sign in again' });
}

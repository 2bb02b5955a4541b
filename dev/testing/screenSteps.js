import { fireEvent, screen } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressButton(app, name) {
  await app.user.press(await findButton(name));
}

/** Also waits for the sync that the press causes. */
export async function pressButtonAndSync(app, name) {
  await pressButton(app, name);
  await app.waitUntilIdle();
}

/** The button is disabled until the signature is read. */
export async function shareReport(app) {
  await screen.findByRole('button', { name: 'Share report', disabled: false });
  await pressButtonAndSync(app, 'Share report');
}

export async function replaceText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

import { screen, waitFor } from '@testing-library/react-native';
import { endSession, openDialog, signOut } from '../../../dev/testing/accountSteps';
import { buildVisit, TECHNICIAN } from '../../../dev/testing/recordFactories';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, pressButton } from '../../../dev/testing/screenSteps';

const ON_SITE_VISIT = buildVisit({ status: 'on_site' });

function waitForTitles(app, expectedTitles) {
  const { localNotifications } = app.services;
  return waitFor(() =>
    expect(localNotifications.listNotifications().map(({ title }) => title)).toEqual(expectedTitles),
  );
}

function renderMore({ permission = 'granted' } = {}) {
  return renderApp({
    route: 'More',
    records: { visits: [ON_SITE_VISIT] },
    prepare: ({ services }) => services.localNotifications.setPermission(permission),
  });
}

async function renderWithReminder() {
  const app = await renderMore();
  await waitForTitles(app, ['Still at Harbor Dental?']);
  return app;
}

async function pressSwitch(app, { checked }) {
  await app.user.press(await screen.findByRole('switch', { name: 'Visit reminders', checked }));
}

async function disconnectDesk(app) {
  const dialog = await openDialog(app, 'Disconnect desk');
  await app.user.press(dialog.getByRole('button', { name: 'Disconnect' }));
}

async function removeMember(app) {
  app.backend.removeMember(TECHNICIAN);
  await app.syncNow();
}

it.each([
  ['they are switched off', (app) => pressSwitch(app, { checked: true })],
  ['the user signs out', signOut],
  ['the desk is disconnected', disconnectDesk],
  ['the member is removed', removeMember],
  ['the phone is locked', (app) => endSession(app, 'expired')],
])('clears the reminders when %s', async (_name, runStep) => {
  const app = await renderWithReminder();

  await runStep(app);

  await waitForTitles(app, []);
});

it('translates the reminders when the language changes', async () => {
  const app = await renderWithReminder();

  await pressButton(app, /^Language/);
  await app.user.press(await screen.findByRole('radio', { name: 'Español' }));

  await waitForTitles(app, ['¿Sigues en Harbor Dental?']);
});

it('asks for the permission when the switch is turned on', async () => {
  const app = await renderMore({ permission: 'undetermined' });

  await pressSwitch(app, { checked: false });

  await waitForTitles(app, ['Still at Harbor Dental?']);
});

it("leads to the phone's settings while notifications are blocked", async () => {
  const app = await renderMore({ permission: 'denied' });

  await pressButton(app, /Visit reminders are blocked/);

  expect(app.services.externalLinks.openedLinks).toEqual([{ type: 'settings', target: null }]);
});

it('opens the visit of the reminder that launched the app', async () => {
  await renderApp({
    records: { visits: [ON_SITE_VISIT] },
    prepare: ({ services }) => services.localNotifications.tapNotification(ON_SITE_VISIT.id),
  });

  expect(await findButton('Complete')).toBeOnTheScreen();
});

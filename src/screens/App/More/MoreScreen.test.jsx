import { screen } from '@testing-library/react-native';
import { openDialog } from '../../../../dev/testing/accountSteps';
import { buildMember, buildTicket, buildVisit } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton, replaceText } from '../../../../dev/testing/screenSteps';
import { queueUnsentComment } from '../../../../dev/testing/unsentWorkScenarios';

function renderMore(options) {
  return renderApp({ route: 'More', ...options });
}

function renderMoreWithWorkInProgress() {
  const ticket = buildTicket();
  return renderMore({
    records: { tickets: [ticket], visits: [buildVisit({ status: 'travelling' })] },
    prepare: (phone) => queueUnsentComment(phone, ticket),
  });
}

it('refuses a blank display name', async () => {
  const app = await renderMore();
  await pressButton(app, 'Edit your name');
  await replaceText('Display name', '   ');

  await pressButton(app, 'Save name');

  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
});

it('counts the pending sync items', async () => {
  await renderMoreWithWorkInProgress();

  expect(await screen.findByRole('button', { name: 'Pending sync items' })).toHaveTextContent(/1 change to send/);
});

it('lists the team without removed members', async () => {
  const formerMember = buildMember({ displayName: 'Lena Fischer', removedAt: '2027-01-11T09:00:00.000Z' });
  const app = await renderMore({ records: { members: [formerMember] } });

  await pressButton(app, 'Team · 2 members');

  expect(await screen.findByText('Maya Reyes')).toBeOnTheScreen();
  expect(screen.queryByText('Lena Fischer')).toBeNull();
});

it('links the map data credit to its licence', async () => {
  const app = await renderMore();
  await pressButton(app, 'About Waydesk');

  await app.user.press(await screen.findByRole('link', { name: '© OpenStreetMap contributors' }));

  expect(app.services.externalLinks.openedLinks).toMatchObject([{ target: 'https://www.openstreetmap.org/copyright' }]);
});

describe('location', () => {
  it.each([
    ['granted', 'Location allowed while using the app'],
    ['denied', 'Location not allowed'],
    ['approximate', 'Only approximate location allowed'],
  ])('shows the answer to the prompt in scenario %s', async (scenario, expectedText) => {
    const app = await renderMore();
    app.services.locationService.setScenario(scenario);

    await pressButton(app, 'Allow');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const app = await renderMore();

    await pressButton(app, 'Open settings');

    expect(app.services.externalLinks.openedLinks).toMatchObject([{ type: 'settings' }]);
  });
});

describe.each(['Sign out', 'Disconnect desk'])('%s', (rowName) => {
  it('names the unsent changes and the active visit', async () => {
    const app = await renderMoreWithWorkInProgress();

    const dialog = await openDialog(app, rowName);

    expect(dialog.getByText(/1 change hasn't been sent.*still travelling to Harbor Dental/)).toBeOnTheScreen();
  });

  it('keeps the desk open when it is cancelled', async () => {
    const app = await renderMore();
    const dialog = await openDialog(app, rowName);

    await app.user.press(dialog.getByRole('button', { name: 'Cancel' }));

    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });
});

it('says that disconnecting needs a network', async () => {
  const app = await renderMore({ isOnline: false });

  await pressButton(app, 'Disconnect desk');

  expect(await screen.findByText('Connect to the internet to disconnect the desk.')).toBeOnTheScreen();
});

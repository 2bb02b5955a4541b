import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { pressButtonAndSync } from '../../../../../dev/testing/screenSteps';

async function renderOfflineSyncScreen() {
  const app = await renderApp({ route: 'Sync' });
  await app.setOnline(false);
  return app;
}

it('goes online on "Sync now" after the connection returned without an event', async () => {
  const app = await renderOfflineSyncScreen();
  app.services.connectivityService.reconnectWithoutEvent();

  await pressButtonAndSync(app, 'Sync now');

  expect(screen.queryByText('Offline · changes are saved on this phone')).toBeNull();
});

it('says that there is no connection when "Sync now" finds none', async () => {
  const app = await renderOfflineSyncScreen();

  await pressButtonAndSync(app, 'Sync now');

  expect(await screen.findByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
});

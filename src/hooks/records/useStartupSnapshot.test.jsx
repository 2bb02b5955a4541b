import { screen, waitFor } from '@testing-library/react-native';
import { buildVisit, CUSTOMER } from '../../../dev/testing/recordFactories';
import { renderApp } from '../../../dev/testing/renderApp';
import { listKeys } from '../../../dev/testing/sessionSteps';

function blockRecordReads(keyValueStorage, resource) {
  const { multiGet } = keyValueStorage;
  jest
    .spyOn(keyValueStorage, 'multiGet')
    .mockImplementation((keys) => (keys[0].includes(`:records:${resource}:`) ? new Promise(() => {}) : multiGet(keys)));
}

it("shows today's visits and the active one after a restart, before the visits are read", async () => {
  const visits = [buildVisit({ status: 'on_site' }), buildVisit({ address: 'Rimac 1542' })];
  const app = await renderApp({ records: { customers: [CUSTOMER], visits }, isOnline: false });
  await app.runAndSync(() => app.services.appLifecycle.setActive(false));
  await waitFor(async () => expect(await listKeys(app, 'cache:')).toContainEqual(expect.stringMatching(/:startup$/)));
  blockRecordReads(app.services.keyValueStorage, 'visits');

  await app.restart();

  expect(await screen.findByText('Rimac 1542')).toBeOnTheScreen();
  expect(await screen.findByText('On site at Harbor Dental')).toBeOnTheScreen();
});

import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { WorkspaceProvider } from '@context/WorkspaceContext';
import { HomeTabs } from '@navigation/HomeTabs';
import { App } from '../../App';
import { createTestDevice, openTestPhone } from './openTestPhone';

const TAB_ROUTES = ['Visits', 'Tickets', 'Customers', 'More'];
const START_TIMEOUT_MS = 30_000;

/**
 * Renders the whole app, signed in and synced, and opens a route. It also takes the options of `openTestPhone`.
 *
 * @param {object} [options]
 * @param {string} [options.route] a tab or a stack screen
 * @param {object} [options.params] the route's parameters
 * @param {(phone: object) => Promise<void>} [options.prepare] runs on the test phone before the app starts
 */
export async function renderApp({ route, params, prepare, ...options } = {}) {
  const phone = await openTestPhone(options);
  await prepare?.(phone);
  await phone.session.closeSession();
  const app = await startApp(phone);
  if (route) await app.navigate(route, params);
  return app;
}

/** Renders the whole app as a fresh installation. It takes the options of `createTestDevice`. */
export function renderSignedOutApp(options) {
  return startApp(createTestDevice(options));
}

async function startApp({ backend, network, services }) {
  render(<App services={services} />);
  await waitFor(() => screen.UNSAFE_getByType(NavigationContainer), { timeout: START_TIMEOUT_MS });

  function getWorkspace() {
    return screen.UNSAFE_getByType(WorkspaceProvider).props.workspace;
  }

  /** Runs `action` inside React's `act`, and waits for the sync that it causes. */
  function runAndSync(action) {
    return act(async () => {
      await action();
      await getWorkspace()?.sync.waitUntilIdle();
    });
  }

  function navigate(route, params) {
    const { navigation } = screen.UNSAFE_getByType(HomeTabs).props;
    const destination = TAB_ROUTES.includes(route) ? ['Home', { screen: route, params }] : [route, params];
    return runAndSync(() => navigation.navigate(...destination));
  }

  /** @returns {Promise<object>} the app, rendered anew on the same storage */
  async function restart() {
    const workspace = getWorkspace();
    screen.unmount();
    await workspace?.sync.waitUntilIdle();
    return startApp({ backend, network, services });
  }

  const waitUntilIdle = () => runAndSync(() => {});
  await waitUntilIdle();
  return {
    user: userEvent.setup(),
    backend,
    network,
    services,
    get workspace() {
      return getWorkspace();
    },
    navigate,
    restart,
    runAndSync,
    waitUntilIdle,
    syncNow: () => runAndSync(() => getWorkspace().sync.syncNow()),
    setOnline: (isOnline) => runAndSync(() => services.connectivityService.setOnline(isOnline)),
    advanceClock: (durationMs) => runAndSync(() => services.clock.advance(durationMs)),
    skipTime: (durationMs) => runAndSync(() => services.clock.skipTime(durationMs)),
  };
}

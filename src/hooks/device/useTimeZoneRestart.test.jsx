import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButtonAndSync } from '../../../dev/testing/screenSteps';

const DIALOG_TITLE = 'The time zone has changed';

async function resumeApp({ isTimeZoneChanged, ...options }) {
  const app = await renderApp(options);
  const { appLifecycle } = app.services;
  await app.runAndSync(() => {
    appLifecycle.setActive(false);
    if (isTimeZoneChanged) appLifecycle.changeTimeZone();
    appLifecycle.setActive(true);
  });
  return app;
}

it('asks nothing while the time zone is unchanged', async () => {
  await resumeApp({ isTimeZoneChanged: false });

  expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
});

it.each([
  ['Restart', 1],
  ['Later', 0],
])('after a change of time zone, answers "%s" with %i restarts', async (buttonName, expectedCount) => {
  const app = await resumeApp({ isTimeZoneChanged: true });

  await pressButtonAndSync(app, buttonName);

  expect(app.services.appLifecycle.getRestartCount()).toBe(expectedCount);
});

it('waits until the user has left the screen above the tabs', async () => {
  const app = await resumeApp({ isTimeZoneChanged: true, route: 'Sync' });
  expect(screen.queryByText(DIALOG_TITLE)).toBeNull();

  await pressButtonAndSync(app, 'Back');

  expect(await screen.findByText(DIALOG_TITLE)).toBeOnTheScreen();
});

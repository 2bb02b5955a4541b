import { fireEvent, screen } from '@testing-library/react-native';
import { replayRoute } from '../fakes/routeReplay';
import { buildVisit } from './recordFactories';
import { renderApp } from './renderApp';
import { pressButtonAndSync } from './screenSteps';

/** Renders Visit Detail for a new visit with `visitFields`. The other options are those of `renderApp`. */
export async function renderVisitDetail({ visitFields, records = {}, scenario = 'granted', ...options } = {}) {
  const visit = buildVisit(visitFields);
  const app = await renderApp({
    records: { ...records, visits: [visit, ...(records.visits ?? [])] },
    route: 'VisitDetail',
    params: { visitId: visit.id },
    ...options,
  });
  app.services.locationService.setScenario(scenario);

  function pressButton(name) {
    return pressButtonAndSync(app, name);
  }

  async function pressInDialog(title, name) {
    await screen.findByRole('heading', { name: title });
    await pressButton(name);
  }

  /** Sets the date and time field `label` to `time`, such as "08:45". */
  async function pickTime(label, time) {
    await pressButton(new RegExp(`^${label}, time`));
    fireEvent(await screen.findByTestId('date-time-picker'), 'valueChange', new Date(`2027-01-12T${time}Z`));
    await pressButton('Done');
  }

  /** Starts the user's first drive, declining the "always" permission where it is offered. */
  async function startFirstTravel() {
    await pressButton('Start travel');
    await pressInDialog('GPS uses more battery', 'Continue');
    if (scenario === 'granted') await pressInDialog('Keep measuring in the background', 'Not now');
  }

  return {
    app,
    visit,
    pressButton,
    pressInDialog,
    pickTime,
    startFirstTravel,
    driveRoute: (routeOptions) => app.runAndSync(() => replayRoute({ ...app.services, ...routeOptions })),
    getServerVisit: () => app.backend.findRecord('visits', visit.id),
  };
}

import demoRoute from '../demo/demo-route.json';

const ALL_GRANTED = { foreground: 'granted', background: 'granted', isPrecise: true, areServicesEnabled: true };

/** What the user answers to the system prompts, and how the phone is set. */
const SCENARIO_SETTINGS = {
  granted: ALL_GRANTED,
  foregroundOnly: { ...ALL_GRANTED, background: 'denied' },
  denied: { ...ALL_GRANTED, foreground: 'denied', background: 'denied' },
  approximate: { ...ALL_GRANTED, isPrecise: false },
  servicesOff: { ...ALL_GRANTED, areServicesEnabled: false },
};

const APPROXIMATE_ACCURACY_M = 3000;

/**
 * Stand-in for the location adapter and its background task.
 *
 * @param {object} options
 * @param {object} options.trackStorage
 * @param {string} [options.scenario] A key of SCENARIO_SETTINGS.
 * @param {string[]} [options.answeredPrompts] The prompts, 'foreground' and 'background', that were already shown.
 */
export function createFakeLocationService({ trackStorage, scenario = 'granted', answeredPrompts = [] }) {
  const shownPrompts = [...answeredPrompts];
  let currentScenario = scenario;
  let isTracking = false;
  let position = demoRoute[0];

  function getPromptStatus(prompt) {
    return shownPrompts.includes(prompt) ? SCENARIO_SETTINGS[currentScenario][prompt] : 'undetermined';
  }

  async function getPermission() {
    const foreground = getPromptStatus('foreground');
    const background = getPromptStatus('background');
    return { ...SCENARIO_SETTINGS[currentScenario], foreground, background, canAskAgain: foreground !== 'denied' };
  }

  function showPrompt(prompt) {
    if (!shownPrompts.includes(prompt)) shownPrompts.push(prompt);
    return getPermission();
  }

  function canReceiveFixes() {
    return getPromptStatus('foreground') === 'granted' && SCENARIO_SETTINGS[currentScenario].areServicesEnabled;
  }

  return {
    getPermission,
    requestForegroundPermission: () => showPrompt('foreground'),
    requestBackgroundPermission: () => showPrompt('background'),
    async getCurrentPosition() {
      return canReceiveFixes() && SCENARIO_SETTINGS[currentScenario].isPrecise ? position : null;
    },
    async startTracking() {
      if (!canReceiveFixes()) throw new Error(`startTracking is not permitted in scenario "${currentScenario}"`);
      isTracking = true;
    },
    async stopTracking() {
      isTracking = false;
    },

    isTracking: () => isTracking,
    getShownPrompts: () => [...shownPrompts],
    getScenario: () => currentScenario,
    setScenario(nextScenario) {
      currentScenario = nextScenario;
    },
    /** Moves the phone through `points`, which are delivered as one batch if tracking is on. */
    async emitPoints(points) {
      const { lat, lng } = points[points.length - 1];
      position = { lat, lng };
      if (!isTracking || !canReceiveFixes()) return;
      const { isPrecise } = SCENARIO_SETTINGS[currentScenario];
      await trackStorage.appendPoints(
        isPrecise ? points : points.map((point) => ({ ...point, accuracyM: APPROXIMATE_ACCURACY_M })),
      );
    },
  };
}

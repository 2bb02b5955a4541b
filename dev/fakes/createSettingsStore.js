import { createEmitter } from '@services/emitter';

const DEFAULT_SETTINGS = {
  isAirplaneMode: false,
  clockOffsetMs: 0,
  cameraPermission: 'granted',
  notificationPermission: 'granted',
  locationScenario: 'granted',
  answeredLocationPrompts: [],
};

/** The simulated phone's system settings, which the stand-ins read and the dev tools change. */
export function createSettingsStore(initialSettings = {}) {
  const listeners = createEmitter();
  let settings = { ...DEFAULT_SETTINGS, ...initialSettings };

  function updateSettings(changes) {
    settings = { ...settings, ...changes };
    listeners.emit(settings);
  }

  return { getSettings: () => settings, updateSettings, subscribe: listeners.subscribe };
}

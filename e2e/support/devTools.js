const ACTION_NAMES = [
  'advanceClock',
  'emitPushMessage',
  'getClipboardText',
  'getNow',
  'getOpenedLinks',
  'getReminders',
  'getSharedDocuments',
  'openLink',
  'replayRoute',
  'resetClock',
  'setAirplaneMode',
  'setAppActive',
  'setCameraPermission',
  'setLocationScenario',
  'setNotificationPermission',
  'tapReminder',
];

/** Returns the actions of dev/panel/createDevTools.js as async functions that run in `page`. */
export function connectDevTools(page) {
  function runAction(actionName, argument) {
    return page.evaluate(([name, value]) => globalThis.waydeskDevTools[name](value), [actionName, argument]);
  }

  return Object.fromEntries(ACTION_NAMES.map((name) => [name, (argument) => runAction(name, argument)]));
}

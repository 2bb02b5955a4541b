import { createEmitter } from '@services/emitter';

export function createFakeConnectivityService() {
  const { getValue, setValue, subscribe } = createObservableFlag();
  let hasUnreportedConnection = false;

  async function checkConnection() {
    if (!hasUnreportedConnection) return;
    hasUnreportedConnection = false;
    setValue(true);
  }

  /** The connection returns without an event, as on a locked iPhone. Only `checkConnection` finds it. */
  function reconnectWithoutEvent() {
    hasUnreportedConnection = true;
  }

  return { isOnline: getValue, checkConnection, subscribe, setOnline: setValue, reconnectWithoutEvent };
}

export function createFakeAppLifecycle() {
  const { getValue, setValue, subscribe } = createObservableFlag();
  let isTimeZoneChanged = false;
  let restartCount = 0;

  return {
    isActive: getValue,
    subscribe,
    hasTimeZoneChanged: () => isTimeZoneChanged,
    async restartApp() {
      restartCount += 1;
    },

    setActive: setValue,
    changeTimeZone() {
      isTimeZoneChanged = true;
    },
    getRestartCount: () => restartCount,
  };
}

function createObservableFlag() {
  const listeners = createEmitter();
  let value = true;

  function setValue(nextValue) {
    if (nextValue === value) return;
    value = nextValue;
    listeners.emit(value);
  }

  return { getValue: () => value, setValue, subscribe: listeners.subscribe };
}

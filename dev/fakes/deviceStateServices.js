import { createEmitter } from '@services/emitter';

export function createFakeConnectivityService() {
  const { getValue, setValue, subscribe } = createObservableFlag();
  return { isOnline: getValue, setOnline: setValue, subscribe };
}

export function createFakeAppLifecycle() {
  const { getValue, setValue, subscribe } = createObservableFlag();
  return { isActive: getValue, setActive: setValue, subscribe };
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

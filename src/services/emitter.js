/** @returns {{ subscribe: (listener: Function) => () => void, emit: (value?: unknown) => void }} */
export function createEmitter() {
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  function emit(value) {
    [...listeners].forEach((listener) => listener(value));
  }

  return { subscribe, emit };
}

import { AppState } from 'react-native';

/** @returns {import('./interfaces').AppLifecycle} */
export function createAppLifecycle() {
  function subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  }

  return { isActive: () => AppState.currentState === 'active', subscribe };
}

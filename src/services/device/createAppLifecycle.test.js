import { AppState } from 'react-native';
import { createAppLifecycle } from './createAppLifecycle';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the state %s as %s', (state, expectedIsActive) => {
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});

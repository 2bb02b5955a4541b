import { configure } from '@testing-library/react-native';

// The default of 1 s is too short for the first render of a screen while every core is busy.
configure({ asyncUtilTimeout: 15_000 });

// Screen tests run the real sync, React Query and animations on real timers and wait with `findBy`, so updates outside
// `act` are expected. Testing Library still enables the flag for the duration of each `act`, render and event.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// FlashList renders no row until it has measured a layout, and its own jestSetup does not work in version 2.0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The preset's TextInput lacks setSelection, which the real one has.
jest.mock('react-native/Libraries/Components/TextInput/TextInput', () => {
  const textInputModule = jest.requireActual('@react-native/jest-preset/jest/mocks/TextInput');
  textInputModule.default.prototype.setSelection = () => {};
  return textInputModule;
});

// The preset's View lacks getBoundingClientRect, which the real one has. Every view is at the top of the window.
jest.mock('react-native/Libraries/Components/View/View', () => {
  const viewModule = jest.requireActual('@react-native/jest-preset/jest/mocks/View');
  viewModule.default.prototype.getBoundingClientRect = () => ({ top: 0, bottom: 0 });
  return viewModule;
});

// The preset lacks requestIdleCallback. Its callbacks never run, so a test sees only the reads of its screens.
globalThis.requestIdleCallback = () => 0;

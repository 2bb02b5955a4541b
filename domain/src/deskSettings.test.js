import { resolveDistanceUnit } from './deskSettings.js';

it("prefers the user's own unit to the desk's", () => {
  expect(resolveDistanceUnit({ preference: 'km', deskUnit: 'mi', regionCode: 'US' })).toBe('km');
});

it("prefers the desk's unit to the region's", () => {
  expect(resolveDistanceUnit({ preference: 'automatic', deskUnit: 'km', regionCode: 'US' })).toBe('km');
});

it.each([
  ['US', 'mi'],
  ['GB', 'mi'],
  ['UY', 'km'],
  [null, 'km'],
])('gives the region %s the unit %s when nobody chose one', (regionCode, expectedUnit) => {
  expect(resolveDistanceUnit({ preference: 'automatic', deskUnit: null, regionCode })).toBe(expectedUnit);
});

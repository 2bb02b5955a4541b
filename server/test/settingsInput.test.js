import { expect, it } from 'vitest';
import { parseSettings } from '../src/desk-settings/input.js';

function parseTexts(texts, options) {
  return parseSettings(texts, { decimalSeparator: '.', distanceUnit: null, ...options });
}

it.each([
  ['name', '  Núñez \t& Sons ', 'Núñez & Sons'],
  ['phone', '\u202atel:+598 2916‑1234\u202c', '+598 2916-1234'],
  ['email', 'Office <Office@Example.com>', 'office@example.com'],
  ['address', ' Rambla 2200 \r\n\r\nMontevideo ', 'Rambla 2200\nMontevideo'],
  ['address', ' \u200b', null],
  ['currency', 'eur', 'EUR'],
  ['countryCode', 'uy', 'UY'],
  ['timeZone', 'america/montevideo', 'America/Montevideo'],
  ['timeZone', 'US/Eastern', 'America/New_York'],
  ['hourlyRate', '$85.50/h', '85.5'],
  ['hourlyRate', '1.250,50 €', '1250.5'],
  ['hourlyRate', '0', '0'],
  ['mileageRate', '$0.655 per mile', { amount: '0.655', unit: 'mi' }],
  ['mileageRate', '0,26 €/km', { amount: '0.26', unit: 'km' }],
  ['mileageRate', 'S/ 1.50/km', { amount: '1.5', unit: 'km' }],
  ['installUrl', 'Example.com/Get/app', 'https://example.com/Get/app'],
  ['installUrl', '<https://example.com/a—b>', 'https://example.com/a--b'],
  ['installUrl', 'example.com:8443/app', 'https://example.com:8443/app'],
])('reads the %s %j', (field, text, expectedValue) => {
  expect(parseTexts({ [field]: text })).toEqual({ values: { [field]: expectedValue }, problems: {} });
});

it.each([
  ['name', '\u200b', 'required'],
  ['name', 'x'.repeat(201), 'maxLength'],
  ['phone', 'ask Maya', 'phone'],
  ['email', 'office@example', 'email'],
  ['email', 'a@example.com, b@example.com', 'severalAddresses'],
  ['currency', 'dollars', 'choice'],
  ['timeZone', 'Montevideo', 'choice'],
  ['timeZone', '+01:00', 'choice'],
  ['language', 'fr', 'choice'],
  ['hourlyRate', 'eighty', 'number'],
  ['hourlyRate', '1,200', 'ambiguousNumber'],
  ['hourlyRate', '1.200', 'ambiguousNumber'],
  ['hourlyRate', '-5', 'min'],
  ['hourlyRate', '0.125', 'maxDecimals'],
  ['hourlyRate', '1000000000', 'max'],
  ['mileageRate', '67¢/mi', 'number'],
  ['mileageRate', '0.5/day', 'number'],
  ['mileageRate', '0.5', 'unitRequired'],
  ['installUrl', 'javascript:alert(1)', 'link'],
  ['installUrl', 'office@example.com', 'link'],
  ['installUrl', 'https://a.example.com https://b.example.com', 'link'],
  ['installUrl', 'testflight', 'link'],
])('refuses the %s %j with %s', (field, text, expectedProblem) => {
  expect(parseTexts({ [field]: text }).problems).toEqual({ [field]: expectedProblem });
});

it('gives a mileage rate the distance unit that is saved with it', () => {
  const { values } = parseTexts({ mileageRate: '0.7', mileageUnit: '', distanceUnit: 'mi' }, { distanceUnit: 'km' });

  expect(values.mileageRate).toEqual({ amount: '0.7', unit: 'mi' });
});

it('refuses a typed unit that contradicts the chosen one', () => {
  expect(parseTexts({ mileageRate: '0.7/mi', mileageUnit: 'km' }).problems).toEqual({ mileageRate: 'unitMismatch' });
});

import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addRatePeriod, getDeskRatesAt } from '../src/deskRates.js';

const CHANGED_AT = '2027-01-12T09:00:00.000Z';
const NOW = '2027-02-01T09:00:00.000Z';
const HOURLY_RATES = [
  { from: null, amount: '80' },
  { from: CHANGED_AT, amount: '95' },
];
const SETTINGS = {
  hourlyRates: HOURLY_RATES,
  mileageRates: [
    { from: null, amount: '0.3', unit: 'km' },
    { from: CHANGED_AT, amount: '0.67', unit: 'mi' },
  ],
};

it('prices an instant before a change at the earlier rates and unit', () => {
  const expectedRates = { hourlyRate: '80', mileageRate: '0.3', mileageUnit: 'km' };
  assert.deepEqual(getDeskRatesAt(SETTINGS, '2027-01-12T09:59:59+01:00'), expectedRates);
});

it('prices the instant of a change at the new rates', () => {
  assert.deepEqual(getDeskRatesAt(SETTINGS, CHANGED_AT), { hourlyRate: '95', mileageRate: '0.67', mileageUnit: 'mi' });
});

it('has no rates without settings', () => {
  assert.deepEqual(getDeskRatesAt(null, NOW), { hourlyRate: null, mileageRate: null, mileageUnit: null });
});

it('lets the first rate cover earlier work', () => {
  assert.deepEqual(addRatePeriod([], { amount: '80' }, { now: NOW }), [{ from: null, amount: '80' }]);
});

it('keeps the earlier rates when a rate is removed', () => {
  const expectedPeriods = [...HOURLY_RATES, { from: NOW, amount: null }];
  assert.deepEqual(addRatePeriod(HOURLY_RATES, { amount: null }, { now: NOW }), expectedPeriods);
});

it('replaces only the current rate with a correction', () => {
  assert.deepEqual(addRatePeriod(HOURLY_RATES, { amount: '90' }, { now: NOW, isCorrection: true }), [
    { from: null, amount: '80' },
    { from: CHANGED_AT, amount: '90' },
  ]);
});

it('leaves no history when a correction removes the only rate', () => {
  const periods = [{ from: null, amount: '80' }];
  assert.deepEqual(addRatePeriod(periods, { amount: null }, { now: NOW, isCorrection: true }), []);
});

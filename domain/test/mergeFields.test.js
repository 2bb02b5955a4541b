import assert from 'node:assert/strict';
import { it } from 'node:test';
import { clampUpdatedAt, mergeFields } from '../src/index.js';

const EARLIER = '2027-01-12T09:00:00.000Z';
const LATER = '2027-01-12T10:00:00.000Z';

function mergeEarlierEdit(edit) {
  return mergeFields({ resource: 'visits', record: {}, updatedAt: EARLIER, ...edit });
}

it('supersedes only the field that has a later edit', () => {
  const result = mergeEarlierEdit({
    fieldUpdatedAt: { notes: LATER },
    changes: { notes: 'Gate code', returnMileageKm: 5 },
  });

  assert.deepEqual(result, {
    acceptedChanges: { returnMileageKm: 5 },
    supersededFields: ['notes'],
    fieldUpdatedAt: { notes: LATER, returnMileageKm: EARLIER },
  });
});

it('gives a tie to the later arrival', () => {
  const result = mergeEarlierEdit({ fieldUpdatedAt: { notes: EARLIER }, changes: { notes: 'Gate code' } });

  assert.deepEqual(result.acceptedChanges, { notes: 'Gate code' });
});

it('supersedes a whole group when one of its fields has a later edit', () => {
  const result = mergeEarlierEdit({
    resource: 'costs',
    fieldUpdatedAt: { unitPrice: LATER },
    changes: { quantity: '2', unitPrice: '3' },
  });

  assert.deepEqual(result.supersededFields, ['quantity', 'unitPrice']);
});

it('ignores GPS mileage on a visit with manual mileage, without listing it', () => {
  const result = mergeEarlierEdit({
    record: { mileageSource: 'manual' },
    changes: { mileageKm: 12.3, mileageSource: 'gps' },
  });

  assert.deepEqual(result, { acceptedChanges: {}, supersededFields: [], fieldUpdatedAt: {} });
});

it('accepts manual mileage over a later GPS total', () => {
  const changes = { mileageKm: 15, mileageSource: 'manual' };

  const result = mergeEarlierEdit({ record: { mileageSource: 'gps' }, fieldUpdatedAt: { mileageKm: LATER }, changes });

  assert.deepEqual(result.acceptedChanges, changes);
});

it('supersedes manual mileage by later manual mileage', () => {
  const result = mergeEarlierEdit({
    record: { mileageSource: 'manual' },
    fieldUpdatedAt: { mileageKm: LATER },
    changes: { mileageKm: 15, mileageSource: 'manual' },
  });

  assert.deepEqual(result.supersededFields, ['mileageKm', 'mileageSource']);
});

it("clamps a future updatedAt to the server's time", () => {
  assert.equal(clampUpdatedAt(LATER, Date.parse(EARLIER)), EARLIER);
});

it('converts a past updatedAt to UTC with milliseconds', () => {
  assert.equal(clampUpdatedAt('2027-01-12T11:00:00+02:00', Date.parse(LATER)), EARLIER);
});

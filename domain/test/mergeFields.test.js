import assert from 'node:assert/strict';
import { it } from 'node:test';
import { clampUpdatedAt, mergeFields, removeSettledValues } from '../src/index.js';

const EARLIER = '2027-01-12T09:00:00.000Z';
const LATER = '2027-01-12T10:00:00.000Z';

/** Merges an edit by Sam into a record whose `editedFields` Maya has saved at `storedAt`. */
function mergeEdit({ record = {}, editedFields = [], storedAt = LATER, authorIds = ['maya'], ...patch }) {
  const fieldEdits = Object.fromEntries(editedFields.map((field) => [field, { updatedAt: storedAt, authorIds }]));
  return mergeFields({ record, fieldEdits }, { resource: 'visits', userId: 'sam', updatedAt: EARLIER, ...patch });
}

function mergeLaterEdit(edit) {
  return mergeEdit({ storedAt: EARLIER, updatedAt: LATER, ...edit });
}

const NOTES_EDIT = {
  record: { notes: 'Rear door' },
  editedFields: ['notes'],
  changes: { notes: 'Gate code' },
  baseValues: { notes: '' },
};

it('supersedes only the field that has a later edit', () => {
  const result = mergeEdit({ ...NOTES_EDIT, changes: { notes: 'Gate code', returnMileageKm: 5 } });

  assert.deepEqual(result, {
    acceptedChanges: { returnMileageKm: 5 },
    supersededFields: ['notes'],
    fieldEdits: { returnMileageKm: { updatedAt: EARLIER, authorIds: ['sam'] } },
    losses: [
      { userId: 'sam', kind: 'edit', lostValues: { notes: 'Gate code' }, replacedBy: 'maya', replacedAt: LATER },
    ],
  });
});

it('gives a tie to the later arrival', () => {
  assert.deepEqual(mergeEdit({ ...NOTES_EDIT, storedAt: EARLIER }).acceptedChanges, { notes: 'Gate code' });
});

it('keeps a value for each of its authors when a later edit replaces it unseen', () => {
  const { losses } = mergeLaterEdit({ ...NOTES_EDIT, authorIds: ['maya', 'lucia'] });

  assert.deepEqual(
    losses.map(({ userId, lostValues }) => [userId, lostValues.notes]),
    [
      ['maya', 'Rear door'],
      ['lucia', 'Rear door'],
    ],
  );
});

it('accepts an earlier edit that was made on top of the stored value, without a loss', () => {
  const { acceptedChanges, losses } = mergeEdit({ ...NOTES_EDIT, baseValues: { notes: 'Rear door' } });

  assert.deepEqual({ acceptedChanges, losses }, { acceptedChanges: { notes: 'Gate code' }, losses: [] });
});

it('adds the author of an equal value that loses', () => {
  const { fieldEdits, losses } = mergeEdit({ ...NOTES_EDIT, changes: { notes: 'Rear door' } });

  assert.deepEqual(
    { fieldEdits, losses },
    { fieldEdits: { notes: { updatedAt: LATER, authorIds: ['maya', 'sam'] } }, losses: [] },
  );
});

for (const [order, merge] of Object.entries({ earlier: mergeEdit, later: mergeLaterEdit })) {
  it(`finds no loss between one's own edits when the ${order} one arrives last`, () => {
    assert.deepEqual(merge({ ...NOTES_EDIT, authorIds: ['sam'] }).losses, []);
  });

  it(`finds no loss between two ticks of a task when the ${order} one arrives last`, () => {
    const { losses } = merge({
      resource: 'tasks',
      record: { done: true, doneAt: LATER },
      editedFields: ['done', 'doneAt'],
      changes: { done: true, doneAt: EARLIER },
      baseValues: { done: false, doneAt: null },
    });

    assert.deepEqual(losses, []);
  });
}

it('takes "12.5" and "12.50" for one value', () => {
  const edit = { record: { unitPrice: '12.50' }, editedFields: ['unitPrice'], changes: { unitPrice: '12.5' } };

  assert.deepEqual(mergeEdit({ resource: 'costs', ...edit }).losses, []);
});

it('ignores a field that equals its base value', () => {
  const { acceptedChanges } = mergeLaterEdit({
    resource: 'costs',
    record: { quantity: '1', unitPrice: '25' },
    editedFields: ['unitPrice'],
    changes: { quantity: '3', unitPrice: '10' },
    baseValues: { quantity: '1', unitPrice: '10' },
  });

  assert.deepEqual(acceptedChanges, { quantity: '3' });
});

it('supersedes a whole group when one of its fields has a later edit', () => {
  const result = mergeEdit({ editedFields: ['plannedEnd'], changes: { plannedStart: EARLIER, plannedEnd: LATER } });

  assert.deepEqual(result.supersededFields, ['plannedStart', 'plannedEnd']);
});

it('ignores GPS mileage on a visit with manual mileage, without listing it', () => {
  const result = mergeEdit({ record: { mileageSource: 'manual' }, changes: { mileageKm: 12.3, mileageSource: 'gps' } });

  assert.deepEqual(result, { acceptedChanges: {}, supersededFields: [], fieldEdits: {}, losses: [] });
});

it('accepts manual mileage over a later GPS total', () => {
  const changes = { mileageKm: 15, mileageSource: 'manual' };

  const result = mergeEdit({ record: { mileageSource: 'gps' }, editedFields: ['mileageKm'], changes });

  assert.deepEqual(result.acceptedChanges, changes);
});

it('supersedes manual mileage by later manual mileage', () => {
  const result = mergeEdit({
    record: { mileageSource: 'manual' },
    editedFields: ['mileageKm'],
    changes: { mileageKm: 15, mileageSource: 'manual' },
  });

  assert.deepEqual(result.supersededFields, ['mileageKm', 'mileageSource']);
});

it('settles only the lost values that a new edit repeats or was made on', () => {
  const lostValues = { title: 'Jammed', description: 'Worn fuser', priority: 'high' };
  const edit = {
    changes: { title: 'Jammed', description: 'New fuser', priority: 'low' },
    baseValues: { description: 'Worn fuser' },
  };

  assert.deepEqual(removeSettledValues(lostValues, { resource: 'tickets', ...edit }), { priority: 'high' });
});

it("clamps a future updatedAt to the server's time", () => {
  assert.equal(clampUpdatedAt(LATER, Date.parse(EARLIER)), EARLIER);
});

it('converts a past updatedAt to UTC with milliseconds', () => {
  assert.equal(clampUpdatedAt('2027-01-12T11:00:00+02:00', Date.parse(LATER)), EARLIER);
});

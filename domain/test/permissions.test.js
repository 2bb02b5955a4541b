import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  assertCanChangeOwnRecord,
  assertCanDeleteContract,
  assertCanDeleteCustomer,
  assertCanSaveContract,
  assertIsActiveMember,
  canEditTimeEntry,
} from '../src/index.js';
import { COLLEAGUE, MANAGER, TECHNICIAN } from './factories.js';

it('lets only its owner and managers edit a time entry', () => {
  const timeEntry = { userId: TECHNICIAN.userId };

  assert.deepEqual(
    [TECHNICIAN, MANAGER, COLLEAGUE].map((member) => canEditTimeEntry(member, timeEntry)),
    [true, true, false],
  );
});

it("refuses a manager who changes another member's profile", () => {
  assert.throws(() => assertCanChangeOwnRecord({ member: MANAGER, userId: TECHNICIAN.userId }), {
    code: 'not_own_record',
  });
});

it('refuses a removed member', () => {
  assert.throws(() => assertIsActiveMember({ member: { ...MANAGER, removedAt: '2027-01-12T09:00:00.000Z' } }), {
    code: 'membership_removed',
  });
});

it('refuses a technician who deletes a contract', () => {
  assert.throws(() => assertCanDeleteContract({ member: TECHNICIAN }), { code: 'manager_required' });
});

it('refuses a technician who deletes a customer that has a contract', () => {
  const counts = { ticketCount: 0, visitCount: 0, contractCount: 1 };

  assert.throws(() => assertCanDeleteCustomer({ member: TECHNICIAN, customer: { id: 'customer-1' }, ...counts }), {
    code: 'manager_required',
    details: { contractCount: 1 },
  });
});

it('allows a contract of one day', () => {
  assert.doesNotThrow(() =>
    assertCanSaveContract({ member: MANAGER, contract: { startDate: '2027-01-01', endDate: '2027-01-01' } }),
  );
});

it('refuses to delete a customer that has only visits', () => {
  assert.throws(() => assertCanDeleteCustomer({ customer: { id: 'customer-1' }, ticketCount: 0, visitCount: 2 }), {
    code: 'customer_in_use',
    details: { ticketCount: 0, visitCount: 2 },
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertCanCreateVisit, assertCanDeleteVisit, assertCanUpdateVisit } from '../src/index.js';
import { buildVisit, COLLEAGUE, MANAGER, TECHNICIAN } from './factories.js';

describe('assertCanCreateVisit', () => {
  it('allows a manager to schedule for a technician', () => {
    assert.doesNotThrow(() => assertCanCreateVisit({ member: MANAGER, visit: buildVisit() }));
  });

  it('refuses a technician who schedules for someone else', () => {
    assert.throws(() => assertCanCreateVisit({ member: COLLEAGUE, visit: buildVisit() }), { code: 'manager_required' });
  });

  it('compares the planned times as instants, and names both', () => {
    const visit = buildVisit({ plannedEnd: '2027-01-12T11:00:00+02:00' });

    assert.throws(() => assertCanCreateVisit({ member: TECHNICIAN, visit }), {
      code: 'invalid_time_order',
      message: 'plannedEnd (2027-01-12T11:00:00+02:00) must be after plannedStart (2027-01-12T09:00:00.000Z)',
    });
  });

  it("refuses another customer's ticket", () => {
    const records = { member: TECHNICIAN, visit: buildVisit(), ticket: { id: 'ticket-1', customerId: 'customer-2' } };

    assert.throws(() => assertCanCreateVisit(records), { code: 'ticket_customer_mismatch' });
  });

  it('refuses a latitude without a longitude', () => {
    assert.throws(() => assertCanCreateVisit({ member: TECHNICIAN, visit: buildVisit({ lat: 0 }) }), {
      code: 'validation_failed',
    });
  });
});

describe('assertCanUpdateVisit', () => {
  it('refuses another technician', () => {
    const records = { member: COLLEAGUE, visit: buildVisit(), changes: { notes: 'Gate code' } };

    assert.throws(() => assertCanUpdateVisit(records), { code: 'not_visit_technician' });
  });

  it('refuses a technician who hands the visit to someone else', () => {
    const records = { member: TECHNICIAN, visit: buildVisit(), changes: { technicianId: COLLEAGUE.userId } };

    assert.throws(() => assertCanUpdateVisit(records), { code: 'manager_required' });
  });

  for (const field of ['customerId', 'ticketId']) {
    it(`locks ${field} once the visit has entries`, () => {
      const records = {
        member: MANAGER,
        visit: buildVisit({ ticketId: 'ticket-1' }),
        changes: { [field]: 'other' },
        hasEntries: true,
      };

      assert.throws(() => assertCanUpdateVisit(records), { code: 'visit_locked', details: { field } });
    });
  }

  for (const status of ['travelling', 'on_site', 'completed', 'cancelled']) {
    it(`locks technicianId in status ${status}`, () => {
      const records = { member: MANAGER, visit: buildVisit({ status }), changes: { technicianId: COLLEAGUE.userId } };

      assert.throws(() => assertCanUpdateVisit(records), { code: 'visit_locked', details: { field: 'technicianId' } });
    });
  }

  it('allows a locked field to be sent with its stored value', () => {
    const records = {
      member: TECHNICIAN,
      visit: buildVisit({ status: 'on_site' }),
      changes: { customerId: 'customer-1' },
    };

    assert.doesNotThrow(() => assertCanUpdateVisit(records));
  });

  it('allows a completed visit without a ticket to link one', () => {
    const records = {
      member: TECHNICIAN,
      visit: buildVisit({ status: 'completed' }),
      changes: { ticketId: 'ticket-1' },
      ticket: { id: 'ticket-1', customerId: 'customer-1' },
      hasEntries: true,
    };

    assert.doesNotThrow(() => assertCanUpdateVisit(records));
  });
});

describe('assertCanDeleteVisit', () => {
  it('allows a scheduled visit without entries', () => {
    assert.doesNotThrow(() => assertCanDeleteVisit({ member: TECHNICIAN, visit: buildVisit(), hasEntries: false }));
  });

  for (const [status, hasEntries] of [
    ['scheduled', true],
    ['cancelled', false],
  ]) {
    it(`refuses a ${status} visit with hasEntries ${hasEntries}`, () => {
      assert.throws(() => assertCanDeleteVisit({ member: TECHNICIAN, visit: buildVisit({ status }), hasEntries }), {
        code: 'visit_not_deletable',
      });
    });
  }
});

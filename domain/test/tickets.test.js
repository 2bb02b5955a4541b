import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  assertCanChangeEntry,
  assertCanChangeTask,
  assertCanSignOffTicket,
  assertCanUpdateTicket,
  getNextTicketStatuses,
  isTicketOpen,
  isTicketSignable,
  TICKET_STATUSES,
} from '../src/index.js';
import { buildTicket } from './factories.js';

for (const [status, expectedStatuses] of [
  ['on_hold', ['new', 'open', 'in_progress', 'resolved', 'closed']],
  ['resolved', ['open', 'closed']],
  ['closed', ['open']],
]) {
  it(`moves ${status} to ${expectedStatuses.join(', ')}`, () => {
    assert.deepEqual(getNextTicketStatuses(status), expectedStatuses);
  });
}

it('counts a ticket as open unless it is resolved or closed', () => {
  assert.deepEqual(
    TICKET_STATUSES.filter((status) => isTicketOpen({ status })),
    ['new', 'open', 'in_progress', 'on_hold'],
  );
});

it('counts only in_progress and on_hold as signable', () => {
  assert.deepEqual(
    TICKET_STATUSES.filter((status) => isTicketSignable({ status })),
    ['in_progress', 'on_hold'],
  );
});

it('refuses resolved to on_hold, and names both', () => {
  assert.throws(() => assertCanUpdateTicket({ ticket: buildTicket('resolved'), changes: { status: 'on_hold' } }), {
    code: 'invalid_ticket_transition',
    details: { ticketId: 'ticket-1', fromStatus: 'resolved', toStatus: 'on_hold' },
  });
});

describe('a closed ticket', () => {
  const ticket = buildTicket('closed');

  it('refuses a new priority', () => {
    assert.throws(() => assertCanUpdateTicket({ ticket, changes: { priority: 'high' } }), { code: 'ticket_closed' });
  });

  it('allows changes that equal its values', () => {
    assert.doesNotThrow(() => assertCanUpdateTicket({ ticket, changes: { status: 'closed', priority: 'normal' } }));
  });

  it('allows reopening', () => {
    assert.doesNotThrow(() => assertCanUpdateTicket({ ticket, changes: { status: 'open' } }));
  });

  it('refuses a new task', () => {
    assert.throws(() => assertCanChangeTask({ ticket }), { code: 'ticket_closed' });
  });

  it('allows a task update without effect', () => {
    assert.doesNotThrow(() => assertCanChangeTask({ ticket, task: { done: true }, changes: { done: true } }));
  });

  it('refuses an entry of its own', () => {
    assert.throws(() => assertCanChangeEntry({ entry: { ticketId: ticket.id }, ticket }), { code: 'ticket_closed' });
  });

  it("allows a visit's entry", () => {
    assert.doesNotThrow(() => assertCanChangeEntry({ entry: { ticketId: ticket.id, visitId: 'visit-1' }, ticket }));
  });

  it('refuses a sign-off', () => {
    assert.throws(() => assertCanSignOffTicket({ ticket }), {
      code: 'ticket_not_signable',
      details: { ticketId: 'ticket-1', ticketStatus: 'closed' },
    });
  });

  it('allows a sign-off with reopen', () => {
    assert.doesNotThrow(() => assertCanSignOffTicket({ ticket, reopen: true }));
  });
});

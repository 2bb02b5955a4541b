import { buildOperation } from '../../dev/testing/operationFactories';
import { listDependents } from './operationDependencies';
import { listSendableOperations, selectNextFileUpload } from './operationSelection';

const FILES = [{ key: 'photo' }];

const createCustomer = (fields) =>
  buildOperation({ kind: 'create', resource: 'customers', recordId: 'customer', ...fields });
const createTicket = (fields) =>
  buildOperation({
    kind: 'create',
    recordId: 'ticket',
    payload: { customerId: 'customer' },
    references: { customerId: 'customer' },
    ...fields,
  });
const updateTicket = (payload, fields) => buildOperation({ recordId: 'ticket', payload, ...fields });
const createComment = (fields) =>
  buildOperation({
    kind: 'create',
    resource: 'comments',
    payload: { ticketId: 'ticket' },
    references: { ticketId: 'ticket' },
    ...fields,
  });
const createSignature = (fields) => createComment({ resource: 'signatures', ...fields });
const moveVisit = (kind, recordId, fields) => buildOperation({ kind, resource: 'visits', recordId, ...fields });

/** @returns {number} the index of the selected operation, or -1 */
function selectIndex(operations, firstBackoff) {
  const getBackoff = (id) => (id === operations[0].id ? firstBackoff : undefined);
  return operations.indexOf(listSendableOperations(operations, getBackoff)[0]);
}

it('selects the oldest operation', () => {
  expect(selectIndex([createCustomer(), createTicket()])).toBe(0);
});

describe('after a failed operation', () => {
  const failed = { isFailed: true, lastError: { code: 'validation_failed', details: {} } };
  const refuseStep = (fromStatus) => ({
    isFailed: true,
    lastError: { code: 'invalid_visit_transition', details: { fromStatus } },
  });
  const createVisitComment = (fields) =>
    createComment({ payload: { visitId: 'visit' }, references: { visitId: 'visit', ticketId: 'ticket' }, ...fields });

  it('holds its direct and indirect dependents', () => {
    expect(selectIndex([createCustomer(failed), createTicket(), createComment()])).toBe(-1);
  });

  it('sends another edit of the same record', () => {
    expect(selectIndex([updateTicket({ title: 'A' }, failed), updateTicket({ priority: 'high' })])).toBe(1);
  });

  it('holds the entries of a visit that was cancelled before its start arrived', () => {
    expect(selectIndex([moveVisit('start-travel', 'visit', refuseStep('cancelled')), createVisitComment()])).toBe(-1);
  });

  it('sends the entries of a visit that someone else completed', () => {
    expect(selectIndex([moveVisit('complete', 'visit', refuseStep('completed')), createVisitComment()])).toBe(1);
  });

  it("sends a visit's entries although the creation of its ticket was refused", () => {
    expect(selectIndex([createTicket(failed), createVisitComment()])).toBe(1);
  });

  it('sends an entry that was made after the refusal', () => {
    const start = moveVisit('start-travel', 'visit', refuseStep('cancelled'));

    expect(selectIndex([start, createVisitComment({ independentIds: [start.id] })])).toBe(1);
  });

  it('holds a signature behind the status change that made its ticket signable', () => {
    expect(selectIndex([updateTicket({ status: 'in_progress' }, failed), createSignature()])).toBe(-1);
  });

  it('sends a second signature', () => {
    expect(selectIndex([createSignature(failed), createSignature()])).toBe(1);
  });

  it('sends the reopening of a ticket whose status change was refused', () => {
    expect(selectIndex([updateTicket({ status: 'on_hold' }, failed), updateTicket({ status: 'open' })])).toBe(1);
  });

  it('uploads no file of a held operation', () => {
    const operations = [createTicket(failed), createComment({ files: FILES })];

    expect(selectNextFileUpload(operations, () => undefined)).toBeUndefined();
  });

  it('lists only the later operations that depend on it', () => {
    const operations = [createCustomer(), buildOperation(), createTicket(), createComment()].map(
      (operation, sequence) => ({ ...operation, sequence }),
    );

    expect(listDependents(operations, operations[0]).map(({ sequence }) => sequence)).toEqual([2, 3]);
  });
});

describe('while a file is unsent', () => {
  it('sends other work on the ticket', () => {
    expect(selectIndex([createComment({ files: FILES }), updateTicket({ status: 'resolved' })])).toBe(1);
  });

  it('delays a later close of the ticket', () => {
    expect(selectIndex([createComment({ files: FILES }), updateTicket({ status: 'closed' })])).toBe(-1);
  });

  it('delays a reopening that follows a sign-off', () => {
    expect(selectIndex([createSignature({ files: FILES }), updateTicket({ status: 'open' })])).toBe(-1);
  });
});

describe('while an operation waits for its retry', () => {
  it('sends nothing during an outage', () => {
    expect(selectIndex([createCustomer(), buildOperation()], { blocksQueue: true })).toBe(-1);
  });

  it('sends unrelated work after a 500', () => {
    expect(selectIndex([createCustomer(), createTicket(), buildOperation()], { blocksQueue: false })).toBe(2);
  });

  it('does not start the next visit before the previous one has ended', () => {
    const operations = [moveVisit('complete', 'first'), moveVisit('start-travel', 'second')];

    expect(selectIndex(operations, { blocksQueue: false })).toBe(-1);
  });
});

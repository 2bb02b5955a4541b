import { buildOperation } from '../../dev/testing/operationFactories';
import { createRequestSchedule } from './requestSchedule';

const createComment = (ticketId) =>
  buildOperation({ kind: 'create', resource: 'comments', payload: { ticketId }, references: { ticketId } });
const createSignature = (ticketId) => ({ ...createComment(ticketId), resource: 'signatures' });
const createTask = (ticketId) => ({ ...createComment(ticketId), resource: 'tasks' });
const deletePlan = () => buildOperation({ kind: 'delete', resource: 'maintenance-plans' });
const createTicket = () => buildOperation({ kind: 'create' });
const updateTicket = (recordId, fields) => buildOperation({ recordId, ...fields });
const moveVisit = (kind, recordId) => buildOperation({ kind, resource: 'visits', recordId });

/** @returns {number[]} the indexes of the operations that start before any has finished */
function listStartedIndexes(operations, schedule = createRequestSchedule(operations)) {
  const started = operations.map(() => schedule.startNext()).filter(Boolean);
  return started.map((operation) => operations.indexOf(operation));
}

it('starts the entries of one ticket together', () => {
  expect(listStartedIndexes([createComment('first'), createComment('first')])).toEqual([0, 1]);
});

it('passes a waiting operation with an unrelated one', () => {
  expect(listStartedIndexes([updateTicket('first'), updateTicket('first'), updateTicket('second')])).toEqual([0, 2]);
});

it('does not pass a waiting operation with a related one', () => {
  expect(listStartedIndexes([createComment('first'), updateTicket('first'), createComment('first')])).toEqual([0]);
});

it('starts a waiting operation once the earlier one has finished', () => {
  const operations = [updateTicket('first'), createComment('first')];
  const schedule = createRequestSchedule(operations);

  schedule.finishOperation(schedule.startNext());

  expect(listStartedIndexes(operations, schedule)).toEqual([1]);
});

it.each([
  ['a signature after an entry of its ticket', [createComment('first'), createSignature('first')]],
  ['new tickets, which are numbered in order', [createTicket(), createTicket()]],
  ["a ticket's new tasks", [createTask('first'), createTask('first')]],
  ["a plan's deletion after a visit's cancellation", [moveVisit('cancel', 'visit'), deletePlan()]],
  ["a ticket's edit after a plan's deletion", [deletePlan(), updateTicket('first')]],
  ['steps of different visits', [moveVisit('complete', 'first'), moveVisit('arrive', 'second')]],
  [
    "a customer's deletion after its ticket moves away",
    [
      updateTicket('first', { baseRecord: { customerId: 'old' }, payload: { customerId: 'new' } }),
      buildOperation({ kind: 'delete', resource: 'customers', recordId: 'old' }),
    ],
  ],
  [
    "a ticket's reassignment after that of its visit",
    [moveVisit('update', 'visit'), updateTicket('first', { leadingVisitId: 'visit' })],
  ],
])('keeps the order of %s', (_, operations) => {
  expect(listStartedIndexes(operations)).toEqual([0]);
});

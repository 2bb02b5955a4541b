import { buildOperation } from '../../dev/testing/operationFactories';
import { buildCost, buildTicket, buildVisit, TECHNICIAN } from '../../dev/testing/recordFactories';
import { listRecordReducers } from './operationReducers';

function reduceRecord(resource, record, operationFields) {
  const reducers = listRecordReducers(buildOperation({ resource, ...operationFields }));
  return reducers.find((reducer) => reducer.resource === resource).reduce(record);
}

it('creates a ticket with status new and no number', () => {
  expect(reduceRecord('tickets', undefined, { kind: 'create' })).toMatchObject({ status: 'new', number: null });
});

it('leaves a created record that a download has already brought', () => {
  const ticket = buildTicket({ number: 7 });

  expect(reduceRecord('tickets', ticket, { kind: 'create' })).toBe(ticket);
});

it('does not bring back a deleted record for an update', () => {
  expect(reduceRecord('costs', undefined, { payload: { description: 'Toner' } })).toBeUndefined();
});

it('recomputes the total of an updated cost', () => {
  const payload = { quantity: '3', unitPrice: '12.50' };

  expect(reduceRecord('costs', buildCost(), { payload }).total).toBe('37.50');
});

it('hides a record while its deletion is pending', () => {
  expect(reduceRecord('costs', buildCost(), { kind: 'delete' })).toBeUndefined();
});

it('does not edit a ticket that has been closed meanwhile', () => {
  const ticket = buildTicket({ status: 'closed' });

  expect(reduceRecord('tickets', ticket, { payload: { status: 'on_hold' } }).status).toBe('closed');
});

it('reopens a closed ticket', () => {
  const ticket = buildTicket({ status: 'closed' });

  expect(reduceRecord('tickets', ticket, { payload: { status: 'open' } }).status).toBe('open');
});

it('does not start a visit that has been cancelled meanwhile', () => {
  expect(reduceRecord('visits', buildVisit({ status: 'cancelled' }), { kind: 'start-travel' }).status).toBe(
    'cancelled',
  );
});

it('keeps manual mileage against a GPS total', () => {
  const visit = buildVisit({ mileageKm: 10, mileageSource: 'manual' });

  expect(reduceRecord('visits', visit, { payload: { mileageKm: 12.3, mileageSource: 'gps' } }).mileageKm).toBe(10);
});

it('creates the time entry of a completed visit', () => {
  const baseRecord = buildVisit({ status: 'on_site', arrivedAt: '2027-01-12T08:15:00.000Z' });
  const payload = { occurredAt: '2027-01-12T09:00:00.000Z', timeEntryId: 'entry' };

  const timeEntry = reduceRecord('time-entries', undefined, {
    resource: 'visits',
    kind: 'complete',
    baseRecord,
    payload,
  });

  expect(timeEntry).toMatchObject({ id: 'entry', minutes: 45, userId: TECHNICIAN.id });
});

it('raises the updatedAt of the ticket of a new comment', () => {
  const operation = { resource: 'comments', kind: 'create', references: { ticketId: 'ticket' } };

  expect(reduceRecord('tickets', buildTicket(), operation).updatedAt).toBe('2027-01-12T09:00:00.000Z');
});

it("does not date a ticket by the phone's clock when one of its tasks is deleted", () => {
  const operation = { ...buildOperation({ resource: 'tasks', kind: 'delete' }), payload: undefined };
  const [, ticketReducer] = listRecordReducers({ ...operation, references: { ticketId: 'ticket' } });

  expect(ticketReducer.reduce(buildTicket()).updatedAt).toBe('2027-01-11T09:00:00.000Z');
});

it.each([
  ['in_progress', false, 'resolved'],
  ['closed', false, 'closed'],
  ['closed', true, 'resolved'],
])('signing a ticket with status %s and reopen %s gives %s', (status, reopen, expectedStatus) => {
  const operation = { resource: 'signatures', kind: 'create', payload: { ticketId: 'ticket', reopen } };

  expect(reduceRecord('tickets', buildTicket({ status }), operation).status).toBe(expectedStatus);
});

import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  assertCanArrive,
  assertCanCancelVisit,
  assertCanCompleteVisit,
  assertCanStartTravel,
  calculateWorkMinutes,
  canTransitionVisit,
  getArrivalChanges,
  VISIT_STATUSES,
} from '../src/index.js';
import { buildVisit, COLLEAGUE, MANAGER, TECHNICIAN } from './factories.js';

const ARRIVED_AT = '2027-01-12T09:00:00.000Z';
const ON_SITE_VISIT = buildVisit({
  status: 'on_site',
  travelStartedAt: '2027-01-12T08:30:00.000Z',
  arrivedAt: ARRIVED_AT,
});

it('allows exactly the transitions of the specification, and undoing a start', () => {
  const transitions = VISIT_STATUSES.flatMap((from) =>
    VISIT_STATUSES.filter((to) => canTransitionVisit(from, to)).map((to) => `${from} -> ${to}`),
  );

  assert.deepEqual(transitions, [
    'scheduled -> travelling',
    'scheduled -> cancelled',
    'travelling -> scheduled',
    'travelling -> on_site',
    'travelling -> cancelled',
    'on_site -> completed',
    'on_site -> cancelled',
  ]);
});

it('counts 26 minutes across the start of daylight saving time', () => {
  assert.equal(calculateWorkMinutes('2020-03-29T01:49:00+01:00', '2020-03-29T03:15:00+02:00'), 26);
});

it('rounds half a minute up', () => {
  assert.equal(calculateWorkMinutes(ARRIVED_AT, '2027-01-12T09:44:30.000Z'), 45);
});

it('refuses a second active visit, and names the first', () => {
  const records = { member: TECHNICIAN, visit: buildVisit(), activeVisit: { id: 'visit-2' } };

  assert.throws(() => assertCanStartTravel(records), {
    code: 'visit_already_active',
    details: { activeVisitId: 'visit-2' },
  });
});

it('refuses to start travel to a customer that the phone did not see', () => {
  assert.throws(() => assertCanStartTravel({ member: TECHNICIAN, visit: buildVisit(), customerId: 'customer-2' }), {
    code: 'visit_changed',
  });
});

it('refuses a manager who arrives for a technician', () => {
  const records = { member: MANAGER, visit: buildVisit({ status: 'travelling' }), occurredAt: ARRIVED_AT };

  assert.throws(() => assertCanArrive(records), { code: 'not_visit_technician' });
});

it('allows a manager to complete at the instant of arrival', () => {
  assert.doesNotThrow(() => assertCanCompleteVisit({ member: MANAGER, visit: ON_SITE_VISIT, occurredAt: ARRIVED_AT }));
});

it('refuses completion before arrival', () => {
  const records = { member: TECHNICIAN, visit: ON_SITE_VISIT, occurredAt: '2027-01-12T08:59:00.000Z' };

  assert.throws(() => assertCanCompleteVisit(records), { code: 'invalid_time_order' });
});

it("refuses a technician who cancels someone else's visit", () => {
  assert.throws(() => assertCanCancelVisit({ member: COLLEAGUE, visit: buildVisit(), occurredAt: ARRIVED_AT }), {
    code: 'not_visit_technician',
  });
});

it('records a GPS total of 0 and a position of 0, 0 on arrival', () => {
  const changes = getArrivalChanges(buildVisit(), { occurredAt: ARRIVED_AT, mileageKm: 0, lat: 0, lng: 0 });

  assert.deepEqual(changes, {
    status: 'on_site',
    arrivedAt: ARRIVED_AT,
    mileageKm: 0,
    mileageSource: 'gps',
    lat: 0,
    lng: 0,
  });
});

it('keeps manual mileage and an existing pin on arrival', () => {
  const visit = buildVisit({ mileageSource: 'manual', lat: 1, lng: 2 });

  const changes = getArrivalChanges(visit, { occurredAt: ARRIVED_AT, mileageKm: 12.3, lat: 3, lng: 4 });

  assert.deepEqual(changes, { status: 'on_site', arrivedAt: ARRIVED_AT });
});

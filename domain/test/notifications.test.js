import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { indexById, listNetNotifications, listVisitNotifications, parseRecordLink } from '../src/index.js';

const getInstant = (time) => `2027-01-12T${time}:00.000Z`;
const VISIT = {
  id: 'visit',
  customerId: 'Harbor Dental',
  ticketId: 'ticket',
  technicianId: 'sam',
  status: 'scheduled',
  plannedStart: getInstant('14:00'),
  plannedEnd: getInstant('17:00'),
};
const TICKET = { id: 'ticket', assigneeId: 'sam', status: 'open' };
const TICKET_NOTIFICATION = {
  kind: 'ticket_assigned',
  recipientId: 'sam',
  ticketId: 'ticket',
  createdAt: getInstant('08:00'),
  changedAt: getInstant('08:00'),
};

const buildMovedVisit = (time) => ({ ...VISIT, plannedStart: getInstant(time) });
const REASSIGNED_VISIT = { ...VISIT, technicianId: 'lucia' };
const CANCELLED_VISIT = { ...VISIT, status: 'cancelled' };

/** Lists what Sam is told when the visit goes through `versions`, one every `intervalMinutes` from 09:00. */
function listSamsChanges(
  versions,
  { intervalMinutes = 5, visit = versions.at(-1), ticket = TICKET, others = [] } = {},
) {
  const notifications = versions.slice(1).flatMap((version, index) => {
    const createdAt = new Date(Date.parse(getInstant('09:00')) + index * intervalMinutes * 60_000).toISOString();
    return listVisitNotifications(versions[index], version)
      .filter(({ recipientId }) => recipientId === 'sam')
      .map((fields) => ({ ...fields, customerName: fields.customerId, createdAt, changedAt: createdAt }));
  });
  const records = { visitsById: indexById(visit ? [visit] : []), ticketsById: indexById([ticket]) };
  return listNetNotifications([...others, ...notifications], records);
}

function listSamsKinds(versions, options) {
  return listSamsChanges(versions, options).map(({ kind }) => kind);
}

describe('listNetNotifications', () => {
  for (const [name, versions, expectedKinds] of [
    ['a new visit that is moved as new', [null, VISIT, buildMovedVisit('15:00')], ['visit_assigned']],
    ['a move and its reversal as nothing', [VISIT, buildMovedVisit('15:00'), VISIT], []],
    ['a reassignment and its reversal as nothing', [VISIT, REASSIGNED_VISIT, VISIT], []],
    ['a visit that returns at another time as moved', [VISIT, null, buildMovedVisit('15:00')], ['visit_moved']],
    ['a new visit that is cancelled after 5 minutes as cancelled', [null, VISIT, CANCELLED_VISIT], ['visit_cancelled']],
    ['a change of customer as a new visit', [VISIT, { ...VISIT, customerId: 'Kiln Bakery' }], ['visit_assigned']],
    ['an edit of a completed visit as nothing', [{ ...VISIT, status: 'completed' }, CANCELLED_VISIT], []],
  ]) {
    it(`reads ${name}`, () => assert.deepEqual(listSamsKinds(versions), expectedKinds));
  }

  it('reads two moves as one, from the first time to the last', () => {
    const [{ previousStart, plannedStart }] = listSamsChanges([VISIT, ...['15:00', '16:00'].map(buildMovedVisit)]);

    assert.deepEqual([previousStart, plannedStart], [getInstant('14:00'), getInstant('16:00')]);
  });

  it('gives a visit that is moved and then deleted the time that its technician knew', () => {
    const [{ kind, plannedStart }] = listSamsChanges([VISIT, buildMovedVisit('15:00'), null]);

    assert.deepEqual([kind, plannedStart], ['visit_cancelled', getInstant('14:00')]);
  });

  it('drops an assignment that is corrected within 2 minutes', () => {
    assert.deepEqual(listSamsKinds([null, VISIT, REASSIGNED_VISIT], { intervalMinutes: 1 }), []);
  });

  it('keeps a cancellation within 2 minutes if the technician has set off', () => {
    const visit = { ...CANCELLED_VISIT, travelStartedAt: getInstant('09:00') };

    assert.deepEqual(listSamsKinds([null, VISIT, visit], { intervalMinutes: 1 }), ['visit_cancelled']);
  });

  it('drops a new visit to which the technician has set off', () => {
    const visit = { ...VISIT, status: 'travelling', travelStartedAt: getInstant('13:30') };

    assert.deepEqual(listSamsKinds([null, VISIT], { visit }), []);
  });

  it('drops the ticket of such a visit, also once the visit is completed', () => {
    const visit = { ...VISIT, status: 'completed', travelStartedAt: getInstant('13:30') };

    assert.deepEqual(listSamsKinds([null, VISIT], { visit, others: [TICKET_NOTIFICATION] }), []);
  });

  it('reads a move after the technician has set off to a new visit as moved', () => {
    const visit = { ...buildMovedVisit('15:00'), status: 'travelling', travelStartedAt: getInstant('09:02') };

    assert.deepEqual(listSamsKinds([null, VISIT, visit], { others: [TICKET_NOTIFICATION] }), ['visit_moved']);
  });

  it('drops a move of a visit that the technician has since cancelled', () => {
    assert.deepEqual(listSamsKinds([VISIT, buildMovedVisit('15:00')], { visit: CANCELLED_VISIT }), []);
  });

  it('makes a ticket that comes with its visit a source of the visit', () => {
    const changes = listSamsChanges([null, VISIT], { others: [TICKET_NOTIFICATION] });

    assert.deepEqual(
      changes.map(({ sources }) => sources.map(({ kind }) => kind)),
      [['visit_assigned', 'ticket_assigned']],
    );
  });

  it('drops a ticket that has gone to someone else', () => {
    const ticket = { ...TICKET, assigneeId: 'lucia' };

    assert.deepEqual(listSamsKinds([VISIT], { ticket, others: [TICKET_NOTIFICATION] }), []);
  });
});

describe('parseRecordLink', () => {
  const ID = 'a0000000-0000-4000-8000-000000000001';

  it('reads a link in any case', () => {
    const link = parseRecordLink(`Waydesk://Visits/${ID.toUpperCase()}?desk=${ID}`);

    assert.deepEqual(link, { resource: 'visits', recordId: ID, deskId: ID });
  });

  for (const url of [`waydesk://members/${ID}`, 'waydesk://visits/1', `https://visits/${ID}`, '']) {
    it(`ignores "${url}"`, () => assert.equal(parseRecordLink(url), null));
  }
});

import { buildVisit } from '../../dev/testing/recordFactories';
import { createCrewFinder, getCrewChanges, listCrewVisits, planCrewVisit } from './visitCrew';

const visit = buildVisit({ ticketId: 'ticket-1' });

function buildColleagueVisit(fields) {
  return buildVisit({ ticketId: 'ticket-1', technicianId: 'lucia', ...fields });
}

describe('listCrewVisits', () => {
  it.each([
    ['on the same ticket', {}],
    ['that starts later and overlaps', { plannedStart: '2027-01-12T10:30:00.000Z' }],
    ['without a ticket', { ticketId: null }],
  ])('finds a colleague’s visit %s, in both directions', (_name, fields) => {
    const other = buildColleagueVisit(fields);

    expect(listCrewVisits(visit, [visit, other])).toEqual([other]);
    expect(listCrewVisits(other, [visit, other])).toEqual([visit]);
  });

  it.each([
    ['on another ticket', { ticketId: 'ticket-2' }],
    ['of another customer', { ticketId: null, customerId: 'customer-2' }],
    ['at another address', { address: 'Rimac 1542' }],
    ['that starts when this one ends', { plannedStart: '2027-01-12T11:00:00.000Z' }],
    ['that is cancelled', { status: 'cancelled' }],
    ['of the same technician', { technicianId: visit.technicianId }],
  ])('ignores a visit %s, in both directions', (_name, fields) => {
    const other = buildColleagueVisit(fields);

    expect(listCrewVisits(visit, [visit, other])).toEqual([]);
    expect(listCrewVisits(other, [visit, other])).toEqual([]);
  });

  it('lists a technician with two visits once', () => {
    const first = buildColleagueVisit();
    const second = buildColleagueVisit({ plannedStart: '2027-01-12T10:30:00.000Z' });

    expect(createCrewFinder([visit, second, first])(visit)).toEqual([first]);
  });
});

describe('planCrewVisit', () => {
  it.each([
    ['scheduled', '2027-01-12T11:00:00.000Z'],
    ['on_site', '2027-01-12T12:30:00.000Z'],
  ])('plans the end of a %s visit whose time has passed for %s', (status, expectedEnd) => {
    const plan = planCrewVisit(buildVisit({ status }), Date.parse('2027-01-12T11:20:00.000Z'));

    expect(plan).toMatchObject({ plannedStart: '2027-01-12T10:00:00.000Z', plannedEnd: expectedEnd });
  });
});

describe('getCrewChanges', () => {
  const times = { plannedStart: '2027-01-13T09:00:00.000Z', plannedEnd: '2027-01-13T13:00:00.000Z' };

  it('gives a visit with the same times the new times and address, and no other field', () => {
    const changes = { ...times, address: 'Rimac 1542', notes: 'Ladder', technicianId: 'jon' };

    expect(getCrewChanges(buildColleagueVisit(), visit, changes)).toEqual({ ...times, address: 'Rimac 1542' });
  });

  it('keeps the offset and duration of a visit with other times', () => {
    const crewVisit = buildColleagueVisit({ plannedStart: '2027-01-12T10:30:00.000Z' });

    expect(getCrewChanges(crewVisit, visit, times)).toEqual({
      plannedStart: '2027-01-13T09:30:00.000Z',
      plannedEnd: '2027-01-13T10:30:00.000Z',
    });
  });
});

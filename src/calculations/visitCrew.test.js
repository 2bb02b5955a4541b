import { buildVisit } from '../../dev/testing/recordFactories';
import { createCrewFinder, listCrewVisits } from './visitCrew';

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

import { buildTicket, buildVisit, TECHNICIAN } from '../../dev/testing/recordFactories';
import { countOverlaps, findMoveConflicts, listMovableItems } from './workMove';

const NOW_MS = Date.parse('2027-01-12T08:00:00.000Z');
const TODAY = { start: '2027-01-12T00:00:00.000Z', end: '2027-01-13T00:00:00.000Z' };

describe('listMovableItems', () => {
  const ticket = buildTicket({ id: 'ticket', assigneeId: TECHNICIAN.id });
  const work = {
    memberId: TECHNICIAN.id,
    visits: [
      buildVisit({ id: 'overdue', plannedStart: '2027-01-08T10:00:00.000Z' }),
      buildVisit({ id: 'active', status: 'on_site' }),
      buildVisit({ id: 'today' }),
      buildVisit({ id: 'tomorrow', ticketId: 'ticket', plannedStart: '2027-01-13T00:00:00.000Z' }),
    ],
    tickets: [ticket],
    ticketsById: new Map([['ticket', ticket]]),
  };

  it('preselects the scheduled visits of the range, and lists overdue visits and other tickets unselected', () => {
    expect(listMovableItems(work, TODAY)).toMatchObject({
      visitItems: [
        { id: 'today', isPreselected: true },
        { id: 'overdue', isPreselected: false },
      ],
      ticketItems: [{ id: 'ticket', isPreselected: false }],
    });
  });

  it("preselects every scheduled visit without a range, and does not list a visit's ticket again", () => {
    expect(listMovableItems(work, null)).toMatchObject({
      visitItems: ['overdue', 'today', 'tomorrow'].map((id) => ({ id, isPreselected: true })),
      ticketItems: [],
    });
  });
});

describe('findMoveConflicts', () => {
  const movedVisit = buildVisit({ id: 'moved', technicianId: 'lucia' });
  const otherVisit = buildVisit({ id: 'other', technicianId: 'lucia', plannedStart: '2027-01-12T10:30:00.000Z' });

  it("finds the new technician's own visit", () => {
    const conflicts = findMoveConflicts(new Map([['lucia', [otherVisit]]]), [movedVisit], NOW_MS);

    expect(conflicts.get('moved').visit).toBe(otherVisit);
  });

  it('finds two moved visits that overlap each other', () => {
    expect([...findMoveConflicts(new Map(), [movedVisit, otherVisit], NOW_MS).keys()]).toEqual(['moved', 'other']);
  });
});

it("counts the visits that overlap a colleague's", () => {
  const visits = [buildVisit(), buildVisit({ plannedStart: '2027-01-12T11:00:00.000Z' })];

  expect(countOverlaps(visits, [buildVisit({ technicianId: 'lucia' })], NOW_MS)).toBe(1);
});

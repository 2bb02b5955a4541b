import { getLocalInstant } from '../../dev/testing/getLocalInstant';
import { buildVisit } from '../../dev/testing/recordFactories';
import { countVisitsByDay } from './visitDays';

function listCounts(visits) {
  return [...countVisitsByDay(visits, ['2027-01-12', '2027-01-13', '2027-01-14']).values()];
}

describe('countVisitsByDay', () => {
  it('counts a visit on each day that it spans, up to a midnight end', () => {
    const visit = buildVisit({ plannedStart: getLocalInstant(10, 9), plannedEnd: getLocalInstant(14, 0) });

    expect(listCounts([visit])).toEqual([1, 1, 0]);
  });

  it('leaves out a cancelled visit', () => {
    expect(listCounts([buildVisit({ status: 'cancelled' })])).toEqual([0, 0, 0]);
  });

  it('counts a visit on the day when it was done', () => {
    expect(listCounts([buildVisit({ status: 'completed', plannedStart: getLocalInstant(14, 9) })])).toEqual([1, 0, 0]);
  });
});

import { getLocalInstant } from '../../dev/testing/getLocalInstant';
import { buildVisit } from '../../dev/testing/recordFactories';
import { findNextVisit } from './nextVisit';

function buildVisitAt(id, day, hours, fields) {
  return buildVisit({ id, plannedStart: getLocalInstant(day, hours), ...fields });
}

function findNextId(visits, nowHours) {
  return findNextVisit(visits, Date.parse(getLocalInstant(12, nowHours)))?.id ?? null;
}

describe('findNextVisit', () => {
  it("returns today's earliest scheduled visit", () => {
    const visits = [
      buildVisitAt('afternoon', 12, 14),
      buildVisitAt('morning', 12, 10),
      buildVisitAt('cancelled', 12, 9, { status: 'cancelled' }),
    ];

    expect(findNextId(visits, 8)).toBe('morning');
  });

  it('keeps a visit for which the technician is late', () => {
    expect(findNextId([buildVisitAt('late', 12, 8), buildVisitAt('afternoon', 12, 14)], 11)).toBe('late');
  });

  it('passes over a visit that the technician skipped', () => {
    const visits = [
      buildVisitAt('skipped', 12, 8),
      buildVisitAt('done', 12, 10, { status: 'completed' }),
      buildVisitAt('afternoon', 12, 14),
    ];

    expect(findNextId(visits, 11)).toBe('afternoon');
  });

  it("returns neither an overdue visit nor tomorrow's", () => {
    expect(findNextId([buildVisitAt('overdue', 11, 10), buildVisitAt('tomorrow', 13, 8)], 18)).toBeNull();
  });

  it('returns a visit just after midnight late in the evening', () => {
    expect(findNextId([buildVisitAt('night', 13, 1)], 23)).toBe('night');
  });
});

import { buildVisit, MANAGER } from '../../dev/testing/recordFactories';
import { findOverlappingVisits } from './visitOverlap';

function buildVisitBetween(startTime, endTime, fields) {
  const [plannedStart, plannedEnd] = [startTime, endTime].map((time) => `2027-01-12T${time}:00.000Z`);
  return buildVisit({ plannedStart, plannedEnd, ...fields });
}

describe('findOverlappingVisits', () => {
  const plan = buildVisitBetween('10:00', '11:30');

  it.each([
    ['09:00', '10:01'],
    ['11:00', '12:00'],
    ['10:15', '10:45'],
    ['08:00', '17:00'],
  ])('finds a visit from %s to %s', (startTime, endTime) => {
    const visit = buildVisitBetween(startTime, endTime);

    expect(findOverlappingVisits([visit], plan)).toEqual([visit]);
  });

  it.each([
    ['that ends at the planned start', buildVisitBetween('09:00', '10:00')],
    ['that starts at the planned end', buildVisitBetween('11:30', '12:00')],
    ['that is cancelled', buildVisitBetween('10:00', '11:00', { status: 'cancelled' })],
    ['of another technician', buildVisitBetween('10:00', '11:00', { technicianId: MANAGER.id })],
    ['that is the one being edited', plan],
  ])('ignores a visit %s', (_description, visit) => {
    expect(findOverlappingVisits([visit], plan)).toEqual([]);
  });

  it('finds nothing when plannedEnd is before plannedStart', () => {
    expect(findOverlappingVisits([buildVisitBetween('08:00', '17:00')], buildVisitBetween('11:00', '10:00'))).toEqual(
      [],
    );
  });
});

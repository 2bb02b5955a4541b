import { createRoutePoints } from '../../dev/fakes/routeReplay';
import { buildDrive, buildPoint, START_MS, START_TIME } from '../../dev/testing/trackFactories';
import { calculateMileageKm, isTrackIncomplete, summarizeTrack } from './mileage';

const TRAVELLING = { travelStartedAt: START_TIME, arrivedAt: null };

function isIncompleteAt(points, endSeconds) {
  return isTrackIncomplete(summarizeTrack(points, TRAVELLING), START_MS + endSeconds * 1000);
}

describe('calculateMileageKm', () => {
  it('returns 0 for an empty track', () => {
    expect(calculateMileageKm([], TRAVELLING)).toBe(0);
  });

  it('rounds the sum once, not each segment', () => {
    expect(calculateMileageKm(buildDrive({ pointCount: 101, stepM: 40 }), TRAVELLING)).toBe(4);
  });

  it.each([
    [50, 1],
    [50.1, 0],
    [-1, 0],
    [0, 1],
    [null, 1],
    [undefined, 1],
  ])('measures a 1 km step with accuracyM %s as %s km', (accuracyM, expectedKm) => {
    const points = [buildPoint(0, 0), { ...buildPoint(60, 1000), accuracyM }];

    expect(calculateMileageKm(points, TRAVELLING)).toBe(expectedKm);
  });

  it('drops points outside the travel interval', () => {
    const points = [buildPoint(-60, -1000), buildPoint(0, 0), buildPoint(60, 1000), buildPoint(120, 2000)];

    expect(calculateMileageKm(points, { ...TRAVELLING, arrivedAt: points[2].ts })).toBe(1);
  });

  it('keeps the first of two points with one timestamp', () => {
    expect(calculateMileageKm([buildPoint(0, 0), buildPoint(60, 1000), buildPoint(60, 2000)], TRAVELLING)).toBe(1);
  });

  it('drops a jump above 200 km/h', () => {
    const points = [buildPoint(0, 0), buildPoint(60, 1000), buildPoint(65, 9000), buildPoint(120, 2000)];

    expect(calculateMileageKm(points, TRAVELLING)).toBe(2);
  });

  it('measures a step across the antimeridian the short way', () => {
    const points = [
      { ...buildPoint(0, 0), lng: 179.995 },
      { ...buildPoint(60, 0), lng: -179.995 },
    ];

    expect(calculateMileageKm(points, TRAVELLING)).toBe(1.1);
  });

  it('counts the drive on both sides of a standstill', () => {
    const drift = Array.from({ length: 60 }, (_, index) => buildPoint(65 + index * 5, 1000 + ((index + 1) % 2) * 40));
    const points = [buildPoint(0, 0), buildPoint(60, 1000), ...drift, buildPoint(420, 2000)];

    expect(calculateMileageKm(points, TRAVELLING)).toBe(2);
  });

  it('counts slow traffic that leaves the 150 m radius within 180 s', () => {
    expect(calculateMileageKm(buildDrive({ pointCount: 201, stepM: 5 }), TRAVELLING)).toBe(1);
  });

  it('measures 0.0 km while parked for 10 minutes with 20 m of drift', () => {
    const points = Array.from({ length: 121 }, (_, index) => ({
      ...buildPoint(index * 5, (index % 2) * 20),
      accuracyM: 30,
    }));

    expect(calculateMileageKm(points, TRAVELLING)).toBe(0);
  });

  it('measures 12.3 km with a stale first fix and a batch out of order', () => {
    const route = createRoutePoints({ startMs: START_MS + 1000 });
    const staleFix = { lat: -34.86, lng: -56.2, accuracyM: 10, ts: START_TIME };
    const points = [staleFix, ...route.slice(0, 50), ...route.slice(80), ...route.slice(50, 80)];

    expect(calculateMileageKm(points, TRAVELLING)).toBe(12.3);
  });
});

describe('isTrackIncomplete', () => {
  it('is false when no gap exceeds 2 minutes', () => {
    expect(isIncompleteAt([buildPoint(120, 0), buildPoint(240, 1000)], 360)).toBe(false);
  });

  it('is true when every point is inaccurate', () => {
    expect(isIncompleteAt([{ ...buildPoint(0, 0), accuracyM: 65 }], 10)).toBe(true);
  });

  it('is true after a gap at the start', () => {
    expect(isIncompleteAt([buildPoint(121, 0)], 121)).toBe(true);
  });

  it('is true after a gap between points', () => {
    expect(isIncompleteAt([buildPoint(0, 0), buildPoint(121, 1000)], 121)).toBe(true);
  });

  it('is true after a gap at the end', () => {
    expect(isIncompleteAt([buildPoint(0, 0)], 121)).toBe(true);
  });

  it('does not treat a standstill as a gap', () => {
    expect(isIncompleteAt(buildDrive({ pointCount: 121, stepM: 0 }), 600)).toBe(false);
  });
});

import fc from 'fast-check';
import { buildDrive, buildPoint, START_TIME } from '../../dev/testing/trackFactories';
import * as distance from './distance';
import { createLiveTrack } from './liveTrack';
import { summarizeTrack } from './mileage';

const TRAVELLING = { travelStartedAt: START_TIME, arrivedAt: null };
const EIGHT_HOUR_POINT_COUNT = 5760;

function createTrackWith(points) {
  const track = createLiveTrack(TRAVELLING);
  track.addPoints(points);
  return track;
}

afterEach(() => jest.restoreAllMocks());

it('equals the summary of the whole track for any batches in any order', () => {
  const point = fc.tuple(fc.integer({ min: -20, max: 900 }), fc.integer({ min: 0, max: 600 }));
  const batches = fc.array(fc.array(point.map(([seconds, northM]) => buildPoint(seconds, northM))));

  fc.assert(
    fc.property(batches, (pointBatches) => {
      const track = createLiveTrack(TRAVELLING);
      pointBatches.forEach(track.addPoints);

      expect(track.getSnapshot()).toMatchObject(summarizeTrack(pointBatches.flat(), TRAVELLING));
    }),
    { seed: 1 },
  );
});

it('calculates fewer than 20 distances for a new point after 8 hours', () => {
  const points = buildDrive({ pointCount: EIGHT_HOUR_POINT_COUNT + 1 });
  const track = createTrackWith(points.slice(0, -1));
  const calculateDistanceM = jest.spyOn(distance, 'calculateDistanceM');

  track.addPoints(points.slice(-1));

  expect(track.getSnapshot().mileageKm).toBe(576);
  expect(calculateDistanceM.mock.calls.length).toBeGreaterThan(0);
  expect(calculateDistanceM.mock.calls.length).toBeLessThan(20);
});

it('draws an 8-hour track from end to end with at most 1,000 vertices', () => {
  const points = buildDrive({ pointCount: EIGHT_HOUR_POINT_COUNT });

  const { path } = createTrackWith(points).getSnapshot();

  expect(path.length).toBeLessThanOrEqual(1000);
  expect([path[0].lat, path[path.length - 1].lat]).toEqual([points[0].lat, points[points.length - 1].lat]);
});

it('leaves a stale first fix out of the path', () => {
  const { path } = createTrackWith([buildPoint(0, 50_000), buildPoint(5, 0)]).getSnapshot();

  expect(path).toMatchObject([{ lat: 0, lng: 0 }]);
});

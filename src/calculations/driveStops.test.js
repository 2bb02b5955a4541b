import { buildVisit } from '../../dev/testing/recordFactories';
import { buildTrack, SITE_AND_HOME_LEGS, START_MS, START_TIME } from '../../dev/testing/trackFactories';
import { estimateArrivalTime, listArrivalStops } from './arrivalSuggestion';
import { analyzeDrive } from './driveStops';

const MINUTE_MS = 60_000;
const NEXT_MORNING_MS = Date.parse('2027-01-13T07:00:00Z');
const FUEL_SITE_AND_HOME_LEGS = [{ minutes: 5, northM: 3000 }, { minutes: 8 }, ...SITE_AND_HOME_LEGS];

function analyzeLegs(legs) {
  return analyzeDrive(buildTrack(legs), START_TIME);
}

it('finds each stop with the distance driven up to it', () => {
  expect(analyzeLegs(SITE_AND_HOME_LEGS).stops).toMatchObject([
    { startMs: START_MS + 10 * MINUTE_MS, mileageKm: 6, isFinal: false },
    { startMs: START_MS + 85 * MINUTE_MS, mileageKm: 15, isFinal: true },
  ]);
});

it('reports one stop when a stray fix interrupts it', () => {
  const points = buildTrack([{ minutes: 10, northM: 6000 }, { minutes: 60 }]);
  points[240].lat += 0.003;

  expect(analyzeDrive(points, START_TIME).stops).toMatchObject([{ endMs: START_MS + 70 * MINUTE_MS }]);
});

it('does not take a gap in the track for a stop', () => {
  const points = buildTrack([{ minutes: 30, northM: 18_000 }]);
  points.splice(60, 60);

  expect(analyzeDrive(points, START_TIME).stops).toEqual([]);
});

it('offers neither the wait before driving off nor a traffic jam as the arrival', () => {
  const legs = [{ minutes: 10 }, { minutes: 5, northM: 3000 }, { minutes: 4 }, { minutes: 5, northM: 3000 }];

  expect(listArrivalStops(analyzeLegs(legs))).toEqual([]);
});

it.each([
  ['the longest stop before the last', {}, FUEL_SITE_AND_HOME_LEGS, '2027-01-12T08:23:00.000Z'],
  ['the stop at the pin', { lat: 0.027, lng: 0 }, FUEL_SITE_AND_HOME_LEGS, '2027-01-12T08:05:00.000Z'],
  ['the only stop', {}, SITE_AND_HOME_LEGS.slice(0, 2), '2027-01-12T08:10:00.000Z'],
  ['the end of a track without stops', {}, SITE_AND_HOME_LEGS.slice(0, 1), '2027-01-12T08:10:00.000Z'],
])('estimates the arrival of a visit left open as %s', (_, pin, legs, expectedTime) => {
  const visit = buildVisit({ status: 'travelling', travelStartedAt: START_TIME, ...pin });

  expect(estimateArrivalTime(visit, analyzeLegs(legs), NEXT_MORNING_MS)).toBe(expectedTime);
});

export const START_TIME = '2027-01-12T08:00:00.000Z';
export const START_MS = Date.parse(START_TIME);

const METRES_PER_DEGREE = 111_195;

/** Returns the TrackPoint recorded `offsetSeconds` after START_TIME, `northM` metres north of the equator. */
export function buildPoint(offsetSeconds, northM) {
  const ts = new Date(START_MS + offsetSeconds * 1000).toISOString();
  return { lat: northM / METRES_PER_DEGREE, lng: 0, accuracyM: 8, ts };
}

/** Returns a straight drive with one point every 5 s. */
export function buildDrive({ pointCount, stepM = 100 }) {
  return Array.from({ length: pointCount }, (_, index) => buildPoint(index * 5, index * stepM));
}

/**
 * Returns a track with one point every 10 s.
 * @param {{ minutes: number, northM?: number }[]} legs each is driven at a steady speed, or parked without `northM`
 */
export function buildTrack(legs, startMs = START_MS) {
  let offsetSeconds = (startMs - START_MS) / 1000;
  let positionM = 0;
  const points = [buildPoint(offsetSeconds, positionM)];
  for (const { minutes, northM = 0 } of legs) {
    const stepCount = minutes * 6;
    for (let step = 0; step < stepCount; step += 1) {
      offsetSeconds += 10;
      positionM += northM / stepCount;
      points.push(buildPoint(offsetSeconds, positionM));
    }
  }
  return points;
}

/** Ten minutes to a site 6 km away, an hour there, and 9 km on to a home where the van stays for half an hour. */
export const SITE_AND_HOME_LEGS = [
  { minutes: 10, northM: 6000 },
  { minutes: 60 },
  { minutes: 15, northM: 9000 },
  { minutes: 30 },
];

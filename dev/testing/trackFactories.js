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

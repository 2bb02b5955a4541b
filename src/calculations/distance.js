const EARTH_RADIUS_M = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance in metres between two `{lat, lng}` positions. */
export function calculateDistanceM(from, to) {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine ** 2 + latitudeScale * longitudeSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the length in metres of the path through `positions`. */
export function calculatePathLengthM(positions) {
  let lengthM = 0;
  for (let index = 1; index < positions.length; index += 1) {
    lengthM += calculateDistanceM(positions[index - 1], positions[index]);
  }
  return lengthM;
}

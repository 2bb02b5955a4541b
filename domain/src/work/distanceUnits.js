const KM_PER_DISTANCE_UNIT = { km: 1, mi: 1.609344 };

/** @returns {number} the distance in `distanceUnit`, rounded to 0.1 */
export function convertKmToUnit(distanceKm, distanceUnit) {
  return Math.round((distanceKm / KM_PER_DISTANCE_UNIT[distanceUnit]) * 10) / 10;
}

/** @returns {number} kilometres, rounded to 0.1 */
export function convertUnitToKm(distance, distanceUnit) {
  return Math.round(Number(distance) * KM_PER_DISTANCE_UNIT[distanceUnit] * 10) / 10;
}

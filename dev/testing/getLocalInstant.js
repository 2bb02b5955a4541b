/** Returns the ISO instant of a local time on `day` of January 2027, the month in which the manual clock starts. */
export function getLocalInstant(day, hours, minutes = 0) {
  return new Date(2027, 0, day, hours, minutes).toISOString();
}

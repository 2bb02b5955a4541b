const LOCAL_HOUR = 9;

/** Returns a fixed-offset time zone in which the current time is between 09:00 and 10:00. */
export function getMorningTimeZone() {
  // Etc/GMT zones count hours west of Greenwich, from -14 to +12.
  const hoursWest = new Date().getUTCHours() - LOCAL_HOUR;
  const zoneHours = hoursWest > 12 ? hoursWest - 24 : hoursWest;
  return `Etc/GMT${zoneHours < 0 ? '' : '+'}${zoneHours}`;
}

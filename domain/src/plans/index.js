export * from './occurrenceStarts.js';
export * from './planRules.js';
export { getWallClockDay, isTimeZoneKnown } from './wallClock.js';

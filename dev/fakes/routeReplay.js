import { calculateDistanceM } from '@calculations/distance';
import demoRoute from '../demo/demo-route.json';

const SPEED_M_PER_MS = 35 / 3600;
const FIX_INTERVAL_MS = 5000;
const FIXES_PER_BATCH = 12;

/** Returns the route's vertices, with long segments subdivided, each with the time at which a car reaches it. */
function createRouteSchedule() {
  const schedule = [{ ...demoRoute[0], offsetMs: 0 }];
  demoRoute.slice(1).forEach((to) => {
    const from = schedule[schedule.length - 1];
    const durationMs = calculateDistanceM(from, to) / SPEED_M_PER_MS;
    const stepCount = Math.ceil(durationMs / FIX_INTERVAL_MS);
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      schedule.push({
        lat: from.lat + (to.lat - from.lat) * fraction,
        lng: from.lng + (to.lng - from.lng) * fraction,
        offsetMs: Math.round(from.offsetMs + durationMs * fraction),
      });
    }
  });
  return schedule;
}

/** Returns the TrackPoints of a part of the 12.3 km demo route, driven at 35 km/h from `startMs`. */
export function createRoutePoints({ startMs, fromFraction = 0, toFraction = 1, accuracyM = 8 }) {
  const schedule = createRouteSchedule();
  const totalMs = schedule[schedule.length - 1].offsetMs;
  const fromMs = Math.round(totalMs * fromFraction);
  return schedule
    .filter(({ offsetMs }) => offsetMs >= fromMs && offsetMs <= totalMs * toFraction)
    .map(({ lat, lng, offsetMs }) => ({
      lat,
      lng,
      accuracyM,
      ts: new Date(startMs + offsetMs - fromMs).toISOString(),
    }));
}

/** Drives the fake location service along the demo route, advancing `clock` by the time that the drive takes. */
export async function replayRoute({ locationService, clock, ...routeOptions }) {
  const points = createRoutePoints({ startMs: clock.now(), ...routeOptions });
  for (let index = 0; index < points.length; index += FIXES_PER_BATCH) {
    const batch = points.slice(index, index + FIXES_PER_BATCH);
    await clock.advance(Math.max(0, Date.parse(batch[batch.length - 1].ts) - clock.now()));
    await locationService.emitPoints(batch);
  }
}

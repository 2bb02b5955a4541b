import { getTrackId } from '@repositories/trackRepository';
import { startTravel } from '@repositories/visitProgressRepository';
import { replayRoute } from '../fakes/routeReplay';
import { openTestPhone } from './openTestPhone';
import { buildVisit } from './recordFactories';
import { buildTrack } from './trackFactories';

/** Lets sync and the tracking reconciler, which trigger each other, both finish. */
export async function waitForTracking(phone) {
  await phone.waitUntilIdle();
  await phone.services.clock.advance(0);
  await phone.waitUntilIdle();
}

export function driveRoute(phone, routeOptions) {
  return replayRoute({ ...phone.services, ...routeOptions });
}

/** Drives the `legs` of `buildTrack` from now, and moves the clock to their end. */
export async function driveLegs({ services: { clock, locationService } }, legs) {
  const points = buildTrack(legs, clock.now());
  await clock.advance(Date.parse(points.at(-1).ts) - clock.now());
  await locationService.emitPoints(points);
}

/** Opens a phone whose technician has answered the location prompt and started travel to a new visit. */
export async function openTravellingPhone({ scenario = 'granted', visitFields, ...phoneOptions } = {}) {
  const visit = buildVisit(visitFields);
  const phone = await openTestPhone({ records: { visits: [visit] }, ...phoneOptions });
  const { locationService, trackStorage } = phone.services;
  const trackId = getTrackId(phone.workspace, visit.id);
  locationService.setScenario(scenario);
  await locationService.requestForegroundPermission();
  await startTravel(phone.workspace, visit.id);
  await waitForTracking(phone);

  return {
    phone,
    visitId: visit.id,
    locationService,
    readPoints: () => trackStorage.readPoints(trackId),
    getServerVisit: () => phone.backend.findRecord('visits', visit.id),
  };
}

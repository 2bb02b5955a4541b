import { openTestPhone } from '../../dev/testing/openTestPhone';
import { driveLegs, driveRoute, openTravellingPhone, waitForTracking } from '../../dev/testing/openTravellingPhone';
import { buildVisit, MANAGER } from '../../dev/testing/recordFactories';
import { SITE_AND_HOME_LEGS } from '../../dev/testing/trackFactories';
import { arriveAtVisit, cancelVisit, completeVisit, startTravel, undoTravel } from './visitProgressRepository';

const MINUTE_MS = 60_000;

async function openPhoneWithVisit(visitFields, phoneOptions) {
  const visit = buildVisit(visitFields);
  const phone = await openTestPhone({ records: { visits: [visit] }, ...phoneOptions });
  return { phone, visitId: visit.id, getServerVisit: () => phone.backend.findRecord('visits', visit.id) };
}

describe('startTravel', () => {
  it('queues one operation for a double tap', async () => {
    const { phone, visitId } = await openPhoneWithVisit({}, { isOnline: false });

    await Promise.allSettled([startTravel(phone.workspace, visitId), startTravel(phone.workspace, visitId)]);

    expect(phone.workspace.queue.listOperations()).toHaveLength(1);
  });

  it('rejects while another visit is active', async () => {
    const [activeVisit, nextVisit] = [buildVisit({ status: 'on_site' }), buildVisit()];
    const phone = await openTestPhone({ records: { visits: [activeVisit, nextVisit] } });

    await expect(startTravel(phone.workspace, nextVisit.id)).rejects.toMatchObject({ code: 'visit_already_active' });
  });
});

describe('undoTravel', () => {
  it('stops GPS, deletes the track and makes the visit scheduled again', async () => {
    const { phone, visitId, locationService, readPoints, getServerVisit } = await openTravellingPhone();
    await driveRoute(phone, { toFraction: 0.1 });

    await undoTravel(phone.workspace, visitId);
    await waitForTracking(phone);

    expect(getServerVisit()).toMatchObject({ status: 'scheduled', travelStartedAt: null, mileageKm: 0 });
    expect(locationService.isTracking()).toBe(false);
    expect(await readPoints()).toEqual([]);
  });

  it('delivers only the second start when the first was undone offline', async () => {
    const { phone, visitId, getServerVisit } = await openTravellingPhone({ isOnline: false });
    await undoTravel(phone.workspace, visitId);
    await phone.services.clock.advance(30 * MINUTE_MS);
    await startTravel(phone.workspace, visitId);

    await phone.setOnline(true);

    expect(getServerVisit()).toMatchObject({ status: 'travelling', travelStartedAt: '2027-01-12T09:30:00.000Z' });
    expect(phone.workspace.queue.listOperations()).toEqual([]);
  });

  it('undoes a start whose response was lost', async () => {
    const { phone, visitId, getServerVisit } = await openPhoneWithVisit();
    phone.network.loseResponses('start-travel', { count: Infinity });
    await startTravel(phone.workspace, visitId);
    await phone.waitUntilIdle();
    expect(getServerVisit().status).toBe('travelling');

    await undoTravel(phone.workspace, visitId);
    await phone.syncNow();

    expect(getServerVisit().status).toBe('scheduled');
  });
});

describe('arriveAtVisit', () => {
  it('measures the mileage up to a corrected arrival time', async () => {
    const { phone, visitId, getServerVisit } = await openTravellingPhone();
    await driveRoute(phone, { toFraction: 0.4 });
    const occurredAt = phone.workspace.getCurrentTime();
    await driveRoute(phone, { fromFraction: 0.4 });

    await arriveAtVisit(phone.workspace, visitId, { occurredAt });
    await waitForTracking(phone);

    expect(getServerVisit()).toMatchObject({ arrivedAt: occurredAt, mileageKm: 4.9 });
  });

  it('records no mileage when no point is usable', async () => {
    const { phone, visitId, getServerVisit } = await openTravellingPhone();
    await driveRoute(phone, { accuracyM: 65 });

    await arriveAtVisit(phone.workspace, visitId);
    await waitForTracking(phone);

    expect(getServerVisit()).toMatchObject({ status: 'on_site', mileageSource: null });
  });

  it('prefers a manual figure to the GPS total', async () => {
    const { phone, visitId, getServerVisit } = await openTravellingPhone();
    await driveRoute(phone);

    await arriveAtVisit(phone.workspace, visitId, { manualMileageKm: 14 });
    await waitForTracking(phone);

    expect(getServerVisit()).toMatchObject({ mileageKm: 14, mileageSource: 'manual' });
  });

  it('saves the current position as the pin when there is none', async () => {
    const { phone, visitId, getServerVisit } = await openTravellingPhone({ visitFields: { lat: null, lng: null } });
    await driveRoute(phone);

    await arriveAtVisit(phone.workspace, visitId);
    await waitForTracking(phone);

    expect(getServerVisit()).toMatchObject({ lat: expect.closeTo(-34.909711, 6), lng: expect.closeTo(-56.207242, 6) });
  });

  it('saves the stop of an earlier arrival as the pin, and not the current position', async () => {
    const { phone, visitId, getServerVisit } = await openTravellingPhone();
    await driveLegs(phone, SITE_AND_HOME_LEGS);

    await arriveAtVisit(phone.workspace, visitId, { occurredAt: '2027-01-12T09:10:00.000Z' });
    await waitForTracking(phone);

    expect(getServerVisit()).toMatchObject({ lat: expect.closeTo(0.054, 3), lng: 0, mileageKm: 6 });
  });

  it('saves no pin for an earlier arrival at which the phone was moving', async () => {
    const { phone, visitId, getServerVisit } = await openTravellingPhone();
    await driveLegs(phone, SITE_AND_HOME_LEGS);

    await arriveAtVisit(phone.workspace, visitId, { occurredAt: '2027-01-12T09:05:00.000Z' });
    await waitForTracking(phone);

    expect(getServerVisit()).toMatchObject({ status: 'on_site', lat: null });
  });

  it('saves no pin for an earlier arrival without a track', async () => {
    const { phone, visitId, getServerVisit } = await openPhoneWithVisit();
    await phone.services.locationService.requestForegroundPermission();

    await arriveAtVisit(phone.workspace, visitId, { occurredAt: '2027-01-12T08:40:00.000Z' });
    await waitForTracking(phone);

    expect(getServerVisit()).toMatchObject({ status: 'on_site', lat: null });
  });

  it('starts and arrives at one instant, without GPS, for a scheduled visit', async () => {
    const { phone, visitId, getServerVisit } = await openPhoneWithVisit();
    await phone.services.locationService.requestForegroundPermission();
    const startTracking = jest.spyOn(phone.services.locationService, 'startTracking');
    const occurredAt = '2027-01-12T08:40:00.000Z';

    await arriveAtVisit(phone.workspace, visitId, { occurredAt });
    await waitForTracking(phone);

    expect(getServerVisit()).toMatchObject({ status: 'on_site', travelStartedAt: occurredAt, arrivedAt: occurredAt });
    expect(startTracking).not.toHaveBeenCalled();
  });
});

describe('completeVisit', () => {
  it('logs 26 minutes from 01:49 to 03:15 across the start of Berlin summer time', async () => {
    const arrivedAt = new Date('2020-03-29T01:49:00+01:00').toISOString();
    const { phone, visitId } = await openPhoneWithVisit({ status: 'on_site', travelStartedAt: arrivedAt, arrivedAt });

    await completeVisit(phone.workspace, visitId, { occurredAt: new Date('2020-03-29T03:15:00+02:00').toISOString() });
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('time-entries')).toMatchObject([{ minutes: 26 }]);
  });

  it('logs no travel time as work', async () => {
    const { phone, visitId } = await openTravellingPhone();
    await phone.services.clock.advance(35 * MINUTE_MS);
    await arriveAtVisit(phone.workspace, visitId);
    await phone.services.clock.advance(10 * MINUTE_MS);

    await completeVisit(phone.workspace, visitId);
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('time-entries')).toMatchObject([{ minutes: 10, billable: true }]);
  });

  it("completes at the arrival time when the phone's clock is behind it", async () => {
    const arrivedAt = '2027-01-12T09:05:00.000Z';
    const { phone, visitId, getServerVisit } = await openPhoneWithVisit(
      { status: 'on_site', arrivedAt },
      { member: MANAGER },
    );

    await completeVisit(phone.workspace, visitId);
    await phone.waitUntilIdle();

    expect(getServerVisit().completedAt).toBe(arrivedAt);
  });
});

describe('cancelVisit', () => {
  it("keeps the technician's time on site when the office had cancelled first", async () => {
    const { phone, visitId, getServerVisit } = await openPhoneWithVisit({ status: 'on_site' }, { isOnline: false });
    phone.backend.actAs(MANAGER).runVisitAction(visitId, 'cancel');
    await phone.services.clock.advance(80 * MINUTE_MS);

    await cancelVisit(phone.workspace, visitId);
    await phone.setOnline(true);

    expect(getServerVisit().stoppedAt).toBe('2027-01-12T10:20:00.000Z');
  });

  it('keeps the reason as an internal comment', async () => {
    const { phone, visitId } = await openPhoneWithVisit({ status: 'on_site' });

    await cancelVisit(phone.workspace, visitId, { reason: 'Site is locked' });
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('comments')).toMatchObject([{ visitId, body: 'Site is locked', internal: true }]);
  });
});

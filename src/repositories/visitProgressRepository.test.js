import { openTestPhone } from '../../dev/testing/openTestPhone';
import { driveRoute, openTravellingPhone, waitForTracking } from '../../dev/testing/openTravellingPhone';
import { buildVisit, MANAGER } from '../../dev/testing/recordFactories';
import { arriveAtVisit, cancelVisit, completeVisit, startTravel } from './visitProgressRepository';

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

  it('saves no pin when the technician has left the site', async () => {
    const { phone, visitId, getServerVisit } = await openTravellingPhone({ visitFields: { lat: null, lng: null } });

    await arriveAtVisit(phone.workspace, visitId, { isAtSite: false });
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
  it('Field case 15: logs 26 minutes from 01:49 to 03:15 across the start of Berlin summer time', async () => {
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
  it('keeps the reason as an internal comment', async () => {
    const { phone, visitId } = await openPhoneWithVisit({ status: 'on_site' });

    await cancelVisit(phone.workspace, visitId, { reason: 'Site is locked' });
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('comments')).toMatchObject([{ visitId, body: 'Site is locked', internal: true }]);
  });
});

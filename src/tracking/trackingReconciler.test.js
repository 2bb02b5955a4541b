import { arriveAtVisit } from '@repositories/visitProgressRepository';
import { openTestPhone } from '../../dev/testing/openTestPhone';
import { driveRoute, openTravellingPhone, waitForTracking } from '../../dev/testing/openTravellingPhone';
import { buildVisit, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';

async function syncAndReconcile(phone) {
  await phone.syncNow();
  await waitForTracking(phone);
}

describe('GPS runs', () => {
  it('once travel has started, also without the "always" permission', async () => {
    const { locationService } = await openTravellingPhone({ scenario: 'foregroundOnly' });

    expect(locationService.isTracking()).toBe(true);
  });

  it('while the session is expired', async () => {
    const { phone, locationService } = await openTravellingPhone();

    phone.backend.expireSessions();
    await syncAndReconcile(phone);

    expect(phone.session.getState().status).toBe('signedOut');
    expect(locationService.isTracking()).toBe(true);
  });

  it('while the cache is downloaded again', async () => {
    const { phone, locationService } = await openTravellingPhone();
    const stopTracking = jest.spyOn(locationService, 'stopTracking');

    phone.backend.invalidateCaches();
    await syncAndReconcile(phone);

    expect(stopTracking).not.toHaveBeenCalled();
  });

  it('within 15 s of location services being switched on', async () => {
    const { phone, locationService } = await openTravellingPhone({ scenario: 'servicesOff' });

    locationService.setScenario('granted');
    await phone.services.clock.advance(15_000);

    expect(locationService.isTracking()).toBe(true);
  });

  it('after a failed start is retried', async () => {
    const { phone, locationService } = await openTravellingPhone({ scenario: 'servicesOff' });
    jest.spyOn(locationService, 'startTracking').mockRejectedValueOnce(new Error('service start not allowed'));

    locationService.setScenario('granted');
    await phone.services.clock.advance(30_000);

    expect(locationService.isTracking()).toBe(true);
  });

  it('again after a termination, with the earlier points kept', async () => {
    const { phone, visitId, locationService, getServerVisit } = await openTravellingPhone();
    await driveRoute(phone, { toFraction: 0.5 });
    await locationService.stopTracking();

    const restarted = await phone.restart();
    await waitForTracking(restarted);
    await driveRoute(restarted, { fromFraction: 0.5 });
    await arriveAtVisit(restarted.workspace, visitId);
    await waitForTracking(restarted);

    expect(getServerVisit().mileageKm).toBe(12.3);
  });
});

describe('GPS does not start', () => {
  it.each(['denied', 'approximate', 'servicesOff'])('in location scenario %s', async (scenario) => {
    const { locationService } = await openTravellingPhone({ scenario });

    expect(locationService.isTracking()).toBe(false);
  });

  it("for a colleague's travelling visit", async () => {
    const phone = await openTestPhone({ member: MANAGER });
    await phone.services.locationService.requestForegroundPermission();

    phone.backend.saveRecord('visits', buildVisit({ status: 'travelling' }));
    await syncAndReconcile(phone);

    expect(phone.services.locationService.isTracking()).toBe(false);
  });

  it('while the app is in the background', async () => {
    const { phone, locationService } = await openTravellingPhone({ scenario: 'servicesOff' });
    phone.services.appLifecycle.setActive(false);

    locationService.setScenario('granted');
    await phone.services.clock.advance(60_000);

    expect(locationService.isTracking()).toBe(false);
  });
});

describe('GPS stops', () => {
  it('on arrival', async () => {
    const { phone, visitId, locationService } = await openTravellingPhone();

    await arriveAtVisit(phone.workspace, visitId);
    await waitForTracking(phone);

    expect(locationService.isTracking()).toBe(false);
  });

  it.each(['signOut', 'disconnectDesk'])('on %s', async (commandName) => {
    const { phone, locationService } = await openTravellingPhone();

    await phone.session.commands[commandName]();

    expect(locationService.isTracking()).toBe(false);
  });

  it('when the member is removed', async () => {
    const { phone, locationService } = await openTravellingPhone();

    phone.backend.removeMember(TECHNICIAN);
    await syncAndReconcile(phone);

    expect(locationService.isTracking()).toBe(false);
  });

  it('when another phone cancels the visit', async () => {
    const { phone, visitId, locationService } = await openTravellingPhone();

    phone.backend.actAs(MANAGER).runVisitAction(visitId, 'cancel');
    await syncAndReconcile(phone);

    expect(locationService.isTracking()).toBe(false);
  });

  it('when the permission is withdrawn during the drive', async () => {
    const { phone, locationService } = await openTravellingPhone();

    locationService.setScenario('denied');
    await phone.services.clock.advance(15_000);

    expect(locationService.isTracking()).toBe(false);
  });

  it('at a launch without an account', async () => {
    const { phone, locationService } = await openTravellingPhone();
    await phone.session.commands.signOut();
    await locationService.startTracking();

    await phone.restart();

    expect(locationService.isTracking()).toBe(false);
  });
});

import { arriveAtVisit } from '@repositories/visitProgressRepository';
import { openTestPhone } from '../../dev/testing/openTestPhone';
import { driveRoute, openTravellingPhone, waitForTracking } from '../../dev/testing/openTravellingPhone';
import { buildVisit, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { listOfferedActions } from '../../dev/testing/recoverySteps';

const HOUR_MS = 3_600_000;

async function syncAndSettle(phone) {
  await phone.syncNow();
  await waitForTracking(phone);
  await waitForTracking(phone);
}

describe('after a backup without the acknowledged steps is restored', () => {
  async function openDrivenPhone() {
    const context = await openTravellingPhone();
    await driveRoute(context.phone);
    return context;
  }

  function restoreBackup({ phone, visitId }, visitFields) {
    phone.backend.saveRecord('visits', buildVisit({ id: visitId, ...visitFields }));
    phone.backend.invalidateCaches();
  }

  it('starts the travel again, and keeps recording its track', async () => {
    const context = await openDrivenPhone();
    const { phone, visitId, getServerVisit } = context;

    restoreBackup(context);
    await syncAndSettle(phone);
    expect(context.locationService.isTracking()).toBe(true);
    await arriveAtVisit(phone.workspace, visitId);
    await waitForTracking(phone);

    expect(getServerVisit()).toMatchObject({ travelStartedAt: '2027-01-12T09:00:00.000Z', mileageKm: 12.3 });
  });

  it('starts the travel again after a new sign-in', async () => {
    const context = await openDrivenPhone();
    const { phone } = context;
    await phone.session.commands.signOut();

    restoreBackup(context);
    await phone.signIn(TECHNICIAN);
    await syncAndSettle(phone);

    expect(context.getServerVisit().status).toBe('travelling');
  });

  it.each([
    ['scheduled', {}],
    ['travelling', { status: 'travelling', travelStartedAt: '2027-01-12T09:00:00.000Z' }],
  ])('puts a visit that the backup has as %s back on site, with its mileage', async (_, visitFields) => {
    const context = await openDrivenPhone();
    const { phone, visitId, getServerVisit } = context;
    await arriveAtVisit(phone.workspace, visitId);
    await waitForTracking(phone);
    const { arrivedAt } = getServerVisit();

    restoreBackup(context, visitFields);
    await syncAndSettle(phone);

    expect(getServerVisit()).toMatchObject({ status: 'on_site', arrivedAt, mileageKm: 12.3 });
  });

  it("offers a new visit, and keeps the track, if the backup has it as a colleague's", async () => {
    const context = await openDrivenPhone();

    restoreBackup(context, { technicianId: MANAGER.id });
    await syncAndSettle(context.phone);

    expect(await listOfferedActions(context.phone)).toEqual(['saveAsNewVisit']);
    expect(await context.readPoints()).not.toEqual([]);
  });
});

it("does not repeat a start that the user's other phone has undone", async () => {
  const { phone, visitId, getServerVisit } = await openTravellingPhone();

  phone.backend.actAs(TECHNICIAN).runVisitAction(visitId, 'undo-travel');
  await syncAndSettle(phone);

  expect(getServerVisit().status).toBe('scheduled');
});

describe('when the office cancels a visit on site', () => {
  async function learnOfCancellationAfter(delayMs) {
    const visit = buildVisit({ status: 'on_site' });
    const phone = await openTestPhone({ records: { visits: [visit] } });
    await waitForTracking(phone);
    await phone.setOnline(false);
    phone.backend.actAs(MANAGER).runVisitAction(visit.id, 'cancel');
    await phone.services.clock.advance(delayMs);
    await phone.setOnline(true);
    await syncAndSettle(phone);
    return phone.backend.findRecord('visits', visit.id);
  }

  it('stops the timer when the phone learns of it', async () => {
    expect((await learnOfCancellationAfter(HOUR_MS)).stoppedAt).toBe('2027-01-12T10:00:00.000Z');
  });

  it('does not count a timer that was left running overnight', async () => {
    expect((await learnOfCancellationAfter(24 * HOUR_MS)).stoppedAt).toBeFalsy();
  });
});

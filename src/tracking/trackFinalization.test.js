import { arriveAtVisit, cancelVisit, completeVisit, saveManualMileage } from '@repositories/visitProgressRepository';
import { driveLegs, driveRoute, openTravellingPhone, waitForTracking } from '../../dev/testing/openTravellingPhone';
import { MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';

async function openDrivenPhone(options) {
  const context = await openTravellingPhone(options);
  await driveRoute(context.phone);
  return context;
}

async function runActionElsewhere({ phone, visitId }, member, action, body) {
  phone.backend.actAs(member).runVisitAction(visitId, action, body);
  await phone.syncNow();
  await waitForTracking(phone);
}

it('deletes the points when the visit completes', async () => {
  const { phone, visitId, readPoints } = await openDrivenPhone();
  await arriveAtVisit(phone.workspace, visitId);

  await completeVisit(phone.workspace, visitId);
  await waitForTracking(phone);

  expect(await readPoints()).toEqual([]);
});

it('counts the mileage of a visit cancelled on the way', async () => {
  const { phone, visitId, getServerVisit } = await openDrivenPhone();

  await cancelVisit(phone.workspace, visitId, { reason: 'Road closed' });
  await waitForTracking(phone);

  expect(getServerVisit()).toMatchObject({ status: 'cancelled', mileageKm: 12.3, mileageSource: 'gps' });
});

it('sends the total and deletes the points when another phone cancels the visit', async () => {
  const context = await openDrivenPhone();

  await runActionElsewhere(context, MANAGER, 'cancel');

  expect(context.getServerVisit().mileageKm).toBe(12.3);
  expect(await context.readPoints()).toEqual([]);
});

describe('when the office cancels at 1.2 km and the phone learns of it at 12.3 km', () => {
  async function driveThroughCancellation({ parkedMinutes }) {
    const context = await openTravellingPhone();
    const { phone, visitId } = context;
    await phone.setOnline(false);
    await driveLegs(phone, [{ minutes: 2, northM: 1200 }, { minutes: 18, northM: 11_100 }, { minutes: parkedMinutes }]);
    phone.backend.actAs(MANAGER).runVisitAction(visitId, 'cancel', { occurredAt: '2027-01-12T09:02:00.000Z' });
    await phone.setOnline(true);
    await waitForTracking(phone);
    return context.getServerVisit();
  }

  it('counts the whole drive', async () => {
    expect(await driveThroughCancellation({ parkedMinutes: 0 })).toMatchObject({
      mileageKm: 12.3,
      mileageSource: 'gps',
      cancelledAt: '2027-01-12T09:02:00.000Z',
      stoppedAt: '2027-01-12T09:20:00.000Z',
    });
  });

  it('ends the drive where the van was parked', async () => {
    expect(await driveThroughCancellation({ parkedMinutes: 40 })).toMatchObject({
      mileageKm: 12.3,
      stoppedAt: '2027-01-12T09:20:00.000Z',
    });
  });
});

it("sends the total when the user's other phone arrives without one", async () => {
  const context = await openDrivenPhone();

  await runActionElsewhere(context, TECHNICIAN, 'arrive');

  expect(context.getServerVisit()).toMatchObject({ status: 'on_site', mileageKm: 12.3 });
});

it('keeps a longer GPS total from another phone', async () => {
  const context = await openDrivenPhone();

  await runActionElsewhere(context, TECHNICIAN, 'arrive', { mileageKm: 30 });
  await runActionElsewhere(context, TECHNICIAN, 'cancel');

  expect(context.getServerVisit().mileageKm).toBe(30);
});

it('keeps manual mileage', async () => {
  const { phone, visitId, getServerVisit } = await openDrivenPhone();
  await saveManualMileage(phone.workspace, await phone.workspace.records.getRecord('visits', visitId), 5);

  await cancelVisit(phone.workspace, visitId);
  await waitForTracking(phone);

  expect(getServerVisit()).toMatchObject({ mileageKm: 5, mileageSource: 'manual' });
});

it('keeps the points until their total can be queued', async () => {
  const context = await openDrivenPhone();
  jest.spyOn(context.phone.workspace.queue, 'enqueueOperations').mockRejectedValueOnce(new Error('disk full'));
  await runActionElsewhere(context, MANAGER, 'cancel');

  await context.phone.services.clock.advance(15_000);
  await waitForTracking(context.phone);

  expect(context.getServerVisit().mileageKm).toBe(12.3);
});

describe('when the server refuses the start of a visit that was cancelled meanwhile', () => {
  async function openRefusedPhone() {
    const context = await openDrivenPhone({ isOnline: false });
    context.phone.backend.actAs(MANAGER).runVisitAction(context.visitId, 'cancel');
    await context.phone.setOnline(true);
    await waitForTracking(context.phone);
    return context;
  }

  it('keeps the points for a new visit', async () => {
    const { readPoints } = await openRefusedPhone();

    expect(await readPoints()).not.toEqual([]);
  });

  it('deletes the points once the start is discarded', async () => {
    const { phone, readPoints } = await openRefusedPhone();
    const { queue } = phone.workspace;

    await queue.replaceOperations(
      queue.listOperations().map(({ id }) => id),
      [],
    );
    await waitForTracking(phone);

    expect(await readPoints()).toEqual([]);
  });
});

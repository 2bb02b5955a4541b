import { openTestPhone } from '../../dev/testing/openTestPhone';
import { driveLegs, openTravellingPhone, waitForTracking } from '../../dev/testing/openTravellingPhone';
import { buildVisit, MANAGER } from '../../dev/testing/recordFactories';
import { recoverFirstFailure } from '../../dev/testing/recoverySteps';
import { SITE_AND_HOME_LEGS } from '../../dev/testing/trackFactories';
import { listEntries } from './entryRepository';
import { updateTimeEntry } from './timeEntryRepository';
import { correctVisitTimes } from './visitCorrectionRepository';
import { arriveAtVisit, completeVisit } from './visitProgressRepository';

async function correctTimes({ workspace }, visitId, times, options) {
  await correctVisitTimes(workspace, await workspace.records.getRecord('visits', visitId), times, options);
}

describe('a visit that was on site from 08:15 to 09:00, completed offline', () => {
  async function openCompletedPhone() {
    const visit = buildVisit({ status: 'on_site' });
    const visitId = visit.id;
    const phone = await openTestPhone({ records: { visits: [visit] }, isOnline: false });
    await completeVisit(phone.workspace, visitId);
    return { phone, visitId, listShownEntries: () => listEntries(phone.workspace, 'time-entries', { visitId }) };
  }

  it('shows the corrected time entry before it is sent', async () => {
    const { phone, visitId, listShownEntries } = await openCompletedPhone();

    await correctTimes(phone, visitId, { arrivedAt: '2027-01-12T08:00:00.000Z' });

    expect(await listShownEntries()).toMatchObject([{ start: '2027-01-12T08:00:00.000Z', minutes: 60 }]);
  });

  it('delivers two corrections in a row', async () => {
    const { phone, visitId } = await openCompletedPhone();
    await correctTimes(phone, visitId, { arrivedAt: '2027-01-12T08:00:00.000Z' });
    await correctTimes(phone, visitId, { completedAt: '2027-01-12T08:50:00.000Z' });

    await phone.setOnline(true);

    expect(phone.backend.listRecords('time-entries')).toMatchObject([{ minutes: 50 }]);
  });

  it('keeps a duration that was edited by hand', async () => {
    const { phone, visitId, listShownEntries } = await openCompletedPhone();
    await updateTimeEntry(phone.workspace, (await listShownEntries())[0], { minutes: 30 });

    await correctTimes(phone, visitId, { arrivedAt: '2027-01-12T08:00:00.000Z' });

    expect(await listShownEntries()).toMatchObject([{ minutes: 30 }]);
  });

  it("delivers the correction with the user's own times, when the office had completed it too", async () => {
    const { phone, visitId } = await openCompletedPhone();
    phone.backend.actAs(MANAGER).runVisitAction(visitId, 'complete', { occurredAt: '2027-01-12T08:25:00.000Z' });
    await correctTimes(phone, visitId, { completedAt: '2027-01-12T08:50:00.000Z' });
    await phone.setOnline(true);

    await recoverFirstFailure(phone, 'sendOwnTimes');

    expect(phone.backend.listRecords('time-entries')).toMatchObject([{ minutes: 35 }]);
  });

  it("delivers a typed duration that equals the office's, although the finish times differ", async () => {
    const { phone, visitId, listShownEntries } = await openCompletedPhone();
    phone.backend.actAs(MANAGER).runVisitAction(visitId, 'complete', { occurredAt: '2027-01-12T08:45:00.000Z' });
    await updateTimeEntry(phone.workspace, (await listShownEntries())[0], { minutes: 30 });
    await phone.setOnline(true);

    await recoverFirstFailure(phone, 'sendOwnTimes');

    expect(phone.backend.listRecords('time-entries')).toMatchObject([{ minutes: 30 }]);
  });
});

describe('moving an arrival that was confirmed at home back to the stop at the site', () => {
  async function correctArrival({ visitFields, arrival, options } = {}) {
    const { phone, visitId, getServerVisit } = await openTravellingPhone({ visitFields });
    await driveLegs(phone, SITE_AND_HOME_LEGS);
    await arriveAtVisit(phone.workspace, visitId, arrival);
    await correctTimes(phone, visitId, { arrivedAt: '2027-01-12T09:10:00.000Z' }, options);
    await completeVisit(phone.workspace, visitId);
    await waitForTracking(phone);
    return getServerVisit();
  }

  it('measures the mileage up to that stop', async () => {
    expect(await correctArrival()).toMatchObject({ mileageKm: 6, mileageSource: 'gps' });
  });

  it('moves the pin from home to that stop', async () => {
    expect((await correctArrival()).lat).toBeCloseTo(0.054, 3);
  });

  it('leaves the pin when the user declines to move it', async () => {
    expect((await correctArrival({ options: { movesPin: false } })).lat).toBeCloseTo(0.135, 3);
  });

  it('keeps a typed mileage', async () => {
    expect((await correctArrival({ arrival: { manualMileageKm: 7 } })).mileageKm).toBe(7);
  });

  it('keeps a pin that the mistaken arrival did not set', async () => {
    expect((await correctArrival({ visitFields: { lat: 1, lng: 1 } })).lat).toBe(1);
  });
});

it("rejects a technician's correction of a colleague's visit", async () => {
  const visit = buildVisit({ status: 'on_site', technicianId: MANAGER.id });
  const phone = await openTestPhone({ records: { visits: [visit] } });

  const correction = correctTimes(phone, visit.id, { arrivedAt: '2027-01-12T08:00:00.000Z' });

  await expect(correction).rejects.toMatchObject({ code: 'not_visit_technician' });
});

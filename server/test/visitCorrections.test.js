import { describe, expect, it } from 'vitest';
import { listRecords } from './support/client.js';
import { createRecord, createVisit, getInstant, postVisitAction, updateRecord } from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('correcting a visit that was on site from 09:00 to 09:45', () => {
  async function createCompletedVisit() {
    const team = await createTeam(server);
    const visit = await createVisit(team.technician, { status: 'completed' });
    const [timeEntry] = await listRecords(team.technician, 'time-entries');
    return { ...team, visit, timeEntry };
  }

  it.each([
    [{ arrivedAt: getInstant('08:40') }, { start: '2027-01-12T08:40:00.000Z', minutes: 65 }],
    [{ completedAt: getInstant('09:30') }, { start: '2027-01-12T09:00:00.000Z', minutes: 30 }],
    [{ travelStartedAt: getInstant('08:00') }, { start: '2027-01-12T09:00:00.000Z', minutes: 45 }],
  ])('with %j gives its time entry %j', async (changes, expectedEntry) => {
    const { manager, visit } = await createCompletedVisit();

    await updateRecord(manager, 'visits', visit.id, changes);

    expect(await listRecords(manager, 'time-entries')).toMatchObject([expectedEntry]);
  });

  it('moves an entry whose note and billable flag were edited', async () => {
    const { technician, visit, timeEntry } = await createCompletedVisit();
    await updateRecord(technician, 'time-entries', timeEntry.id, { note: 'Warranty', billable: false });

    await updateRecord(technician, 'visits', visit.id, { completedAt: getInstant('09:30') });

    expect(await listRecords(technician, 'time-entries')).toMatchObject([{ minutes: 30, note: 'Warranty' }]);
  });

  it('leaves an entry whose duration was edited', async () => {
    const { technician, visit, timeEntry } = await createCompletedVisit();
    await updateRecord(technician, 'time-entries', timeEntry.id, { minutes: 40 });

    await updateRecord(technician, 'visits', visit.id, { completedAt: getInstant('09:30') });

    expect(await listRecords(technician, 'time-entries')).toMatchObject([{ minutes: 40 }]);
  });

  it('accepts an earlier edit of the entry that arrives afterwards, without a conflict', async () => {
    const { manager, technician, visit, timeEntry } = await createCompletedVisit();
    await updateRecord(manager, 'visits', visit.id, { completedAt: getInstant('09:30') });

    const edit = { minutes: 40, baseValues: { minutes: 45 }, updatedAt: timeEntry.updatedAt };
    await updateRecord(technician, 'time-entries', timeEntry.id, edit);

    expect(await listRecords(manager, 'time-entries')).toMatchObject([{ minutes: 40 }]);
    expect(await listRecords(manager, 'conflicts')).toEqual([]);
  });

  it("leaves a colleague's entry with the same times", async () => {
    const { manager, technician, visit, timeEntry } = await createCompletedVisit();
    await updateRecord(technician, 'time-entries', timeEntry.id, { minutes: 40 });
    await createRecord(manager, 'time-entries', { visitId: visit.id, start: timeEntry.start, minutes: 45 });

    await updateRecord(technician, 'visits', visit.id, { completedAt: getInstant('09:30') });

    expect(await listRecords(manager, 'time-entries')).toMatchObject([{ minutes: 40 }, { minutes: 45 }]);
  });
});

describe('undo-travel', () => {
  function undoTravel(client, visit, time = '08:35') {
    return postVisitAction(client, visit, 'undo-travel', { occurredAt: getInstant(time) });
  }

  it('makes the visit scheduled again, without a start time or mileage', async () => {
    const { technician } = await createTeam(server);
    const visit = await createVisit(technician, { status: 'travelling' });
    await updateRecord(technician, 'visits', visit.id, { mileageKm: 3, mileageSource: 'manual' });

    const { body } = await undoTravel(technician, visit);

    expect(body).toMatchObject({ status: 'scheduled', travelStartedAt: null, mileageKm: 0, mileageSource: null });
  });

  it('is refused for a manager who is not the technician', async () => {
    const { manager, technician } = await createTeam(server);
    const visit = await createVisit(technician, { status: 'travelling' });

    expect((await undoTravel(manager, visit)).body.code).toBe('not_visit_technician');
  });

  it('is refused after the arrival', async () => {
    const { technician } = await createTeam(server);
    const visit = await createVisit(technician, { status: 'on_site' });

    expect((await undoTravel(technician, visit, '09:05')).body.code).toBe('invalid_visit_transition');
  });

  it('does not undo a start that was made after it', async () => {
    const { technician } = await createTeam(server);
    const visit = await createVisit(technician, { status: 'travelling' });

    expect((await undoTravel(technician, visit, '08:00')).body.code).toBe('invalid_time_order');
  });
});

it('keeps an incomplete GPS total until a manual figure of the same value confirms it', async () => {
  const { technician } = await createTeam(server);
  const visit = await createVisit(technician, { status: 'travelling' });
  const mileage = { mileageKm: 9.1, mileageSource: 'gps_incomplete' };
  expect((await postVisitAction(technician, visit, 'arrive', mileage)).body).toMatchObject(mileage);

  const confirmation = { mileageKm: 9.1, mileageSource: 'manual', baseValues: mileage };

  expect((await updateRecord(technician, 'visits', visit.id, confirmation)).mileageSource).toBe('manual');
});

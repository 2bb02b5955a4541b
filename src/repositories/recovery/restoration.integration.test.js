import { listDesksWithUnsentWork } from '@session/unsentWorkRepository';
import { queryDatabase } from '../../../dev/server/database.mjs';
import { waitForTracking } from '../../../dev/testing/openTravellingPhone';
import { addPhotoComment } from '../../../dev/testing/operationFactories';
import { recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../../dev/testing/serverFixture';
import { addMinutes, addTime, createVisitOnSite, getPastInstant, signTicket } from '../../../dev/testing/workSteps';
import { createTicket } from '../ticketRepository';
import { getTrackId } from '../trackRepository';
import { arriveAtVisit, completeVisit, findActiveVisit } from '../visitProgressRepository';

const fixture = setUpServerFixture();

/** Stores a drive of 1.1 km that begins at `startedAt`. */
async function recordDrive({ workspace }, visitId, startedAt) {
  const { trackStorage } = workspace.services;
  await trackStorage.setActiveTrack(getTrackId(workspace, visitId));
  await trackStorage.appendPoints([
    { lat: -34.9, lng: -56.2, accuracyM: 5, ts: addMinutes(startedAt, 1) },
    { lat: -34.91, lng: -56.2, accuracyM: 5, ts: addMinutes(startedAt, 2) },
  ]);
}

describe('a visit whose steps the restored backup lacks', () => {
  it('gets its times and mileage from a queued Arrive and Complete', async () => {
    const visit = await fixture.technician.api.createVisit();
    const backup = await fixture.server.createBackup();
    const travelStartedAt = getPastInstant(120);
    await fixture.technician.api.runVisitAction(visit.id, 'start-travel', { occurredAt: travelStartedAt });
    const phone = await fixture.openPhone({ isOnline: false });
    await recordDrive(phone, visit.id, travelStartedAt);
    await arriveAtVisit(phone.workspace, visit.id, { occurredAt: addMinutes(travelStartedAt, 20) });
    await completeVisit(phone.workspace, visit.id, { occurredAt: addMinutes(travelStartedAt, 80) });
    await fixture.server.restoreBackup(backup);
    await fixture.reconnect(phone);

    await recoverFirstFailure(phone, 'sendOwnTimes');

    expect(await fixture.office.api.listRecords('visits')).toMatchObject([
      { status: 'completed', travelStartedAt, mileageKm: 1.1 },
    ]);
    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ minutes: 60 }]);
  });

  it('is saved with its drive and its customer when the backup lacks it altogether', async () => {
    const backup = await fixture.server.createBackup();
    const visit = await createVisitOnSite(fixture.technician, getPastInstant(60));
    const phone = await fixture.openPhone({ isOnline: false });
    await completeVisit(phone.workspace, visit.id);
    await fixture.server.restoreBackup(backup);
    await fixture.reconnect(phone);

    await recoverFirstFailure(phone, 'saveAsNewVisit');

    expect(await fixture.office.api.listRecords('visits')).toMatchObject([
      { status: 'completed', customerId: visit.customerId, travelStartedAt: visit.travelStartedAt, mileageKm: 12.3 },
    ]);
  });
});

describe('a drive in progress, with nothing queued, when a backup is restored', () => {
  async function restoreDuringDrive(visit, backup) {
    const travelStartedAt = getPastInstant(30);
    await fixture.technician.api.runVisitAction(visit.id, 'start-travel', { occurredAt: travelStartedAt });
    const phone = await fixture.openPhone({ isOnline: false });
    await waitForTracking(phone);
    await recordDrive(phone, visit.id, travelStartedAt);
    await fixture.server.restoreBackup(backup);
    await fixture.reconnect(phone);
    await waitForTracking(phone);
    return { phone, travelStartedAt };
  }

  it('goes on after the sign-in when the backup lacks its start', async () => {
    const visit = await fixture.technician.api.createVisit();
    const { phone, travelStartedAt } = await restoreDuringDrive(visit, await fixture.server.createBackup());

    await arriveAtVisit(phone.workspace, visit.id);
    await waitForTracking(phone);

    expect(await fixture.office.api.listRecords('visits')).toMatchObject([
      { status: 'on_site', travelStartedAt, mileageKm: 1.1 },
    ]);
  });

  it('can be saved as a new visit when the backup lacks the visit', async () => {
    const backup = await fixture.server.createBackup();
    const { phone, travelStartedAt } = await restoreDuringDrive(await fixture.technician.api.createVisit(), backup);
    await recoverFirstFailure(phone, 'saveAsNewVisit');

    await arriveAtVisit(phone.workspace, (await findActiveVisit(phone.workspace)).id);
    await waitForTracking(phone);

    expect(await fixture.office.api.listRecords('visits')).toMatchObject([
      { status: 'on_site', travelStartedAt, mileageKm: 1.1 },
    ]);
  });
});

it('creates a ticket again that the restored backup lacks, and sends its time and signature', async () => {
  const backup = await fixture.server.createBackup();
  const ticket = await fixture.office.api.createTicket({ status: 'in_progress', description: 'Since Friday' });
  const phone = await fixture.openPhone({ isOnline: false });
  await addTime(phone, { ticketId: ticket.id });
  await signTicket(phone, ticket.id);
  await fixture.server.restoreBackup(backup);
  await fixture.reconnect(phone);

  await recoverFirstFailure(phone, 'restoreAndSend');

  expect(await fixture.office.api.listRecords('tickets')).toMatchObject([
    { id: ticket.id, description: 'Since Friday', status: 'resolved' },
  ]);
  expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ minutes: 45 }]);
  expect(phone.workspace.queue.listOperations()).toEqual([]);
});

it('sends the work of a member who gets a new id when they are added again after a restore', async () => {
  const ticket = await fixture.office.api.createTicket();
  const backup = await fixture.server.createBackup();
  const member = await fixture.desk.addMember({ displayName: 'Tomás Bentos' });
  const phone = await fixture.openPhone({ member, isOnline: false });
  const [photo] = await addPhotoComment(phone.workspace, ticket);
  await fixture.server.restoreBackup(backup);
  await phone.setOnline(true);
  const newMember = await fixture.desk.addMember(member);

  await fixture.signIn(phone, member);

  expect(newMember.id).not.toBe(member.id);
  expect(await fixture.office.api.listRecords('comments')).toMatchObject([
    { authorId: newMember.id, photoKeys: [photo.key] },
  ]);
});

it('keeps the queue of a member whom the restored desk does not have, while their account remains', async () => {
  const ticket = await fixture.office.api.createTicket();
  const { manager: member } = await fixture.server.createDesk({ name: 'Other desk' });
  const backup = await fixture.server.createBackup();
  const { api } = await fixture.desk.addMember(member);
  const phone = await fixture.openPhone({ member: { ...member, api }, isOnline: false });
  await addTime(phone, { ticketId: ticket.id });
  await fixture.server.restoreBackup(backup);

  await fixture.reconnect(phone);
  await phone.session.commands.dismissRemovedDesk();

  expect(await listDesksWithUnsentWork(phone.services, member.id)).toMatchObject([{ id: fixture.desk.id }]);
});

it('counts a creation as delivered whose response was lost and whose idempotency key has expired', async () => {
  const customer = await fixture.office.api.createCustomer();
  const phone = await fixture.openPhone();
  phone.network.loseResponses('POST /tickets');
  const ticketId = await createTicket(phone.workspace, { customerId: customer.id, title: 'Printer offline' });
  await phone.waitUntilIdle();
  await phone.setOnline(false);
  await addTime(phone, { ticketId });
  await queryDatabase(fixture.server.databaseUrl, 'DELETE FROM idempotency_keys');

  await phone.setOnline(true);

  expect(phone.workspace.queue.listOperations()).toEqual([]);
  expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ ticketId }]);
});

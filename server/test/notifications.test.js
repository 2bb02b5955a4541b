import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { removeMember } from '../src/admin/members.js';
import { pruneNotifications } from '../src/notifications/pruning.js';
import { notifyVisitChange } from '../src/notifications/rules.js';
import { runDeskWrite } from '../src/sync/deskWrite.js';
import { listRecords } from './support/client.js';
import {
  createTicket,
  createVisit,
  getInstant,
  patchRecord,
  postVisitAction,
  updateRecord,
} from './support/factories.js';
import { markSeen } from './support/notifications.js';
import { createNotification } from './support/operations.js';
import { createTeamTest } from './support/teamTest.js';
import { NOW, setUpTestServer, signInMember } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);
const LATER_TIMES = { plannedStart: getInstant('15:00'), plannedEnd: getInstant('16:00') };

async function listKinds(client) {
  return (await listRecords(client, 'notifications')).map(({ kind }) => kind);
}

describe('a notification is recorded', () => {
  it('for a visit that someone else schedules', async ({ manager, technician, colleague }) => {
    const visit = await createVisit(manager, { technicianId: technician.userId });

    expect(await listRecords(colleague, 'notifications')).toMatchObject([
      {
        kind: 'visit_assigned',
        recipientId: technician.userId,
        actorId: manager.userId,
        visitId: visit.id,
        customerName: 'Harbor Dental',
        createdAt: NOW,
        seenAt: null,
      },
    ]);
  });

  it('with both times of a move', async ({ manager, technician }) => {
    const { id } = await createVisit(technician);

    await updateRecord(manager, 'visits', id, LATER_TIMES);

    expect(await listRecords(technician, 'notifications')).toMatchObject([
      { kind: 'visit_moved', ...LATER_TIMES, previousStart: getInstant('09:00'), previousEnd: getInstant('10:00') },
    ]);
  });

  it('for both technicians of a reassignment', async ({ manager, technician, colleague }) => {
    const { id } = await createVisit(technician);

    await updateRecord(manager, 'visits', id, { technicianId: colleague.userId });

    expect(await listRecords(technician, 'notifications')).toMatchObject([
      { kind: 'visit_reassigned', recipientId: technician.userId, newTechnicianId: colleague.userId },
      { kind: 'visit_assigned', recipientId: colleague.userId },
    ]);
  });

  it('for a cancellation', async ({ manager, technician }) => {
    await postVisitAction(manager, await createVisit(technician), 'cancel');

    expect(await listKinds(technician)).toEqual(['visit_cancelled']);
  });

  it('once for a deletion that is sent twice, and again for its restore', async ({ manager, technician }) => {
    const { id } = await createVisit(technician);

    await manager.delete(`visits/${id}?updatedAt=${getInstant('09:00')}`);
    await manager.delete(`visits/${id}?updatedAt=${getInstant('09:00')}`);
    await updateRecord(manager, 'visits', id, { notes: 'Ladder', baseValues: {}, updatedAt: getInstant('10:00') });

    expect(await listKinds(technician)).toEqual(['visit_cancelled', 'visit_assigned']);
  });

  it('for the new assignee of a ticket', async ({ manager, technician, colleague }) => {
    const { id } = await createTicket(technician, { assigneeId: technician.userId });

    await updateRecord(manager, 'tickets', id, { assigneeId: colleague.userId });

    expect(await listRecords(technician, 'notifications')).toMatchObject([
      { kind: 'ticket_assigned', recipientId: colleague.userId, ticketId: id, visitId: null },
    ]);
  });

  it("without an actor for a job's write", async ({ desk, technician }) => {
    const visit = await createVisit(technician);

    await runDeskWrite(server, { deskId: desk.id }, (write) => notifyVisitChange(write, null, visit));

    expect(await listRecords(technician, 'notifications')).toMatchObject([{ kind: 'visit_assigned', actorId: null }]);
  });

  it('once for a repeated request', async ({ manager, technician }) => {
    const { id } = await createVisit(technician);
    const body = { ...LATER_TIMES, updatedAt: getInstant('09:00') };
    const headers = { 'Idempotency-Key': randomUUID() };
    await manager.send('patch', `visits/${id}`, { body, headers });
    await updateRecord(technician, 'visits', id, { ...LATER_TIMES, plannedStart: getInstant('14:00') });

    await manager.send('patch', `visits/${id}`, { body, headers });

    expect(await listKinds(technician)).toEqual(['visit_moved']);
  });
});

describe('nobody is notified', () => {
  it("of their own writes, or of a visit's notes", async ({ manager, technician }) => {
    const visit = await createVisit(technician);

    await updateRecord(manager, 'visits', visit.id, { notes: 'Bring a ladder' });
    await postVisitAction(technician, visit, 'cancel');

    expect(await listKinds(technician)).toEqual([]);
  });

  it('of an edit or a deletion that loses to a later edit', async ({ manager, technician }) => {
    const { id, plannedStart, plannedEnd, changedAt } = await createVisit(technician);
    await updateRecord(technician, 'visits', id, { ...LATER_TIMES, updatedAt: getInstant('11:00') });

    const baseValues = { plannedStart, plannedEnd };
    const edit = await patchRecord(manager, 'visits', id, {
      plannedStart,
      plannedEnd: getInstant('11:00'),
      baseValues,
    });
    const deletion = await manager.delete(`visits/${id}?updatedAt=${getInstant('09:00')}&baseChangedAt=${changedAt}`);

    expect([edit.status, deletion.status]).toEqual([200, 200]);
    expect(await listKinds(technician)).toEqual([]);
  });

  it('after their removal', async ({ desk, manager, technician }) => {
    const visit = await createVisit(technician);
    await removeMember(server, desk.id, technician.email);

    await updateRecord(manager, 'visits', visit.id, { technicianId: manager.userId });

    expect(await listKinds(manager)).toEqual([]);
  });
});

it('keeps the first seenAt', async ({ manager, technician }) => {
  const id = await createNotification(technician, manager);
  await markSeen(technician, id, getInstant('10:00'));

  const response = await markSeen(technician, id, getInstant('11:00'));

  expect(response.body.seenAt).toBe(getInstant('10:00'));
});

describe('pruning', () => {
  async function pruneAfter(days, member) {
    server.clock.advance({ days });
    await pruneNotifications(server);
    const client = await signInMember(server, member);
    return (await client.get('notifications')).body;
  }

  it('lists a seen notification as deleted after 7 days', async ({ manager, technician }) => {
    const seenId = await createNotification(technician, manager);
    const unseenId = await createNotification(technician, manager);
    await markSeen(technician, seenId);

    expect(await pruneAfter(8, technician)).toMatchObject({ items: [{ id: unseenId }], deletedIds: [seenId] });
  });

  it('keeps an unseen notification for 30 days after its visit', async ({ manager, technician }) => {
    const ticketNotificationId = await createNotification(technician, manager);
    await createVisit(manager, { technicianId: technician.userId, plannedEnd: '2027-01-20T10:00:00.000Z' });

    expect(await pruneAfter(31, technician)).toMatchObject({
      items: [{ kind: 'visit_assigned' }],
      deletedIds: [ticketNotificationId],
    });
  });

  it('forgets a tombstone after 30 days', async ({ manager, technician }) => {
    await createNotification(technician, manager);
    await pruneAfter(31, technician);

    expect(await pruneAfter(31, technician)).toMatchObject({ items: [], deletedIds: [] });
  });
});

import { describe, expect, it } from 'vitest';
import { addMember, removeMember } from '../src/admin/members.js';
import { fetchRecord, listRecords } from './support/client.js';
import { createRecord, getInstant, patchRecord, postRecord, updateRecord } from './support/factories.js';
import { createTeam, NOW, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('linking a desk', () => {
  it("ignores the identifier's case and spaces, and returns the caller's role", async () => {
    const { desk, technician } = await createTeam(server);

    const response = await technician.post('/desks/verify', { deskIdentifier: ` ${desk.identifier.toUpperCase()} ` });

    expect(response.body).toEqual({ ...desk, role: 'technician' });
  });

  it('makes it the desk of /me', async () => {
    const { desk, manager } = await createTeam(server);

    await manager.post('/desks/verify', { deskIdentifier: desk.identifier });

    expect((await manager.get('/me')).body.desk).toEqual({ ...desk, role: 'manager' });
  });

  it("answers another team's identifier like an unknown one", async () => {
    const { technician } = await createTeam(server);
    const { desk: otherDesk } = await createTeam(server);

    const other = await technician.post('/desks/verify', { deskIdentifier: otherDesk.identifier });
    const unknown = await technician.post('/desks/verify', { deskIdentifier: 'unknown' });

    expect(other.body).toMatchObject({ status: 404, code: 'desk_not_found' });
    expect(other.body).toEqual(unknown.body);
  });

  it('is undone by deleting the link', async () => {
    const { desk, technician } = await createTeam(server);
    await technician.post('/desks/verify', { deskIdentifier: desk.identifier });

    await technician.delete('link');

    expect((await technician.get('/me')).body.desk).toBeNull();
  });
});

describe('a member', () => {
  it("reads the desk's details", async () => {
    const { desk, technician } = await createTeam(server);

    expect((await technician.get(`/desks/${desk.id}`)).body).toMatchObject({
      name: 'Northside IT',
      currency: 'USD',
      createdAt: NOW,
    });
  });

  it('changes their own display name, in /me too', async () => {
    const { technician } = await createTeam(server);

    const member = await updateRecord(technician, 'members', technician.userId, { displayName: 'Dana R.' });

    expect(member.displayName).toBe('Dana R.');
    expect((await technician.get('/me')).body.user.displayName).toBe('Dana R.');
  });

  it('cannot change their own role', async () => {
    const { technician } = await createTeam(server);

    const response = await patchRecord(technician, 'members', technician.userId, { role: 'manager' });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'role' }] });
  });

  it("cannot change another member's profile, even as a manager", async () => {
    const { manager, technician } = await createTeam(server);

    const response = await patchRecord(manager, 'members', technician.userId, { displayName: 'Someone' });

    expect(response.body).toMatchObject({ status: 403, code: 'not_own_record' });
  });
});

describe('a removed member', () => {
  it('loses the link, and cannot link again', async () => {
    const { desk, technician } = await createTeam(server);
    await technician.post('/desks/verify', { deskIdentifier: desk.identifier });

    await removeMember(server, desk.id, technician.email);

    expect((await technician.get('/me')).body.desk).toBeNull();
    expect((await technician.post('/desks/verify', { deskIdentifier: desk.identifier })).status).toBe(404);
  });

  it('stays listed by name', async () => {
    const { desk, manager, technician } = await createTeam(server);

    await removeMember(server, desk.id, technician.email);

    expect(await fetchRecord(manager, 'members', technician.userId)).toMatchObject({
      displayName: 'Dana Ruiz',
      removedAt: NOW,
    });
  });

  it('regains access when added again', async () => {
    const { desk, technician } = await createTeam(server);
    await removeMember(server, desk.id, technician.email);

    await addMember(server, desk.id, { email: technician.email, name: 'Dana Ruiz', role: 'technician' });

    expect((await technician.get('tickets')).status).toBe(200);
  });
});

describe('a saved filter', () => {
  it('is replaced as a whole by a later one', async () => {
    const { technician } = await createTeam(server);
    await createRecord(technician, 'saved-filters', { from: '2027-01-01' });

    await createRecord(technician, 'saved-filters', { statuses: ['closed'], updatedAt: getInstant('09:00') });

    expect(await listRecords(technician, 'saved-filters')).toMatchObject([
      { id: technician.userId, statuses: ['closed'], from: null },
    ]);
  });

  it('is not replaced by an earlier one', async () => {
    const { technician } = await createTeam(server);
    await createRecord(technician, 'saved-filters');

    const filter = await createRecord(technician, 'saved-filters', {
      statuses: ['closed'],
      updatedAt: getInstant('07:00'),
    });

    expect(filter.statuses).toEqual(['new', 'open']);
  });

  it('is invisible to other members', async () => {
    const { manager, technician } = await createTeam(server);

    await createRecord(technician, 'saved-filters');

    expect(await listRecords(manager, 'saved-filters')).toEqual([]);
    expect((await manager.get('change-cursors')).body.cursors['saved-filters']).toBeNull();
  });

  it('cannot be saved for another member', async () => {
    const { manager, technician } = await createTeam(server);

    expect((await postRecord(manager, 'saved-filters', { id: technician.userId })).body.code).toBe('not_own_record');
  });
});

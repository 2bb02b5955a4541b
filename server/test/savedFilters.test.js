import { expect, it } from 'vitest';
import { createRecord, getInstant } from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

it("stores a colleague's id", async () => {
  const { manager, technician } = await createTeam(server);

  const filter = await createRecord(manager, 'saved-filters', { assigneeId: technician.userId });

  expect(filter).toMatchObject({ assignee: 'any', assigneeId: technician.userId, isUnassigned: false });
});

it('clears isUnassigned when release 1.0 saves a filter without it', async () => {
  const { manager } = await createTeam(server);
  await createRecord(manager, 'saved-filters', { isUnassigned: true, updatedAt: getInstant('11:00') });

  const filter = await createRecord(manager, 'saved-filters', { assignee: 'me', updatedAt: getInstant('11:01') });

  expect(filter).toMatchObject({ assignee: 'me', assigneeId: null, isUnassigned: false });
});

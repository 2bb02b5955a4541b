import { expect } from 'vitest';
import { openEventStream } from './support/eventStream.js';
import { createRecord, createTicket, createVisit, patchRecord, postSignature } from './support/factories.js';
import { createTeamTest } from './support/teamTest.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);

it('keeps access notes out of events, mails and the log during a job', async ({ manager, technician }) => {
  const stream = await openEventStream(technician);
  const { id: customerId } = await createRecord(manager, 'customers', { notes: 'Alarm code 9020' });
  const site = await createRecord(manager, 'sites', { customerId, accessNotes: 'Gate code 4471' });
  const ticket = await createTicket(manager, { customerId, status: 'in_progress' });

  const refusal = await patchRecord(manager, 'sites', site.id, { accessNotes: 'Gate code 5582\0' });
  const visit = await createVisit(manager, { ticket, siteId: site.id, technicianId: technician.userId });
  const signature = await postSignature(technician, ticket);

  expect([refusal.status, signature.status]).toEqual([400, 201]);
  await expect.poll(() => stream.events).toContainEqual({ type: 'visit_assigned', visitId: visit.id });
  await expect.poll(() => server.logLines.join()).toContain('/signatures');
  expect(JSON.stringify([stream.events, server.inbox.mails, server.logLines])).not.toMatch(/Gate code|Alarm code/);
});

import { expect } from 'vitest';
import { listRecords } from './support/client.js';
import { openEventStream } from './support/eventStream.js';
import {
  createRecord,
  createTicket,
  createVisit,
  getInstant,
  patchRecord,
  postSignature,
} from './support/factories.js';
import { runTask } from './support/jobs.js';
import { createTeamTest } from './support/teamTest.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);

it('keeps access notes out of events, notifications, mails and the log during a job', async ({
  manager,
  technician,
}) => {
  const stream = await openEventStream(technician);
  const { id: customerId } = await createRecord(manager, 'customers', { notes: 'Alarm code 9020' });
  const site = await createRecord(manager, 'sites', { customerId, accessNotes: 'Gate code 4471' });
  const ticket = await createTicket(manager, { customerId, status: 'in_progress' });

  const refusal = await patchRecord(manager, 'sites', site.id, { accessNotes: 'Gate code 5582\0' });
  const visitFields = { siteId: site.id, technicianId: technician.userId, plannedEnd: getInstant('15:00') };
  await createVisit(manager, { ticket, ...visitFields });
  server.clock.advance({ minutes: 2 });
  await runTask(server, 'mail-notifications');
  const notifications = await listRecords(technician, 'notifications');
  const signature = await postSignature(technician, ticket);

  expect([refusal.status, signature.status]).toEqual([400, 201]);
  expect(server.inbox.mails.map(({ recipient }) => recipient)).toContain(technician.email);
  await expect.poll(() => server.logLines.join()).toContain('/signatures');
  expect(JSON.stringify([stream.events, notifications, server.inbox.mails, server.logLines])).not.toMatch(
    /Gate code|Alarm code/,
  );
});

import { v5 as createNameBasedUuid } from 'uuid';
import { waitForDueJobs } from '../server/pendingJobs.mjs';
import { ACTIVE_TICKETS } from './activeTickets.mjs';
import { DEMO_CUSTOMERS } from './demoCustomers.mjs';
import { DEMO_TEAM } from './demoTeam.mjs';
import { OLDER_TICKETS } from './olderTickets.mjs';
import { RECENT_TICKETS } from './recentTickets.mjs';
import { ROUTINE_VISITS } from './routineVisits.mjs';
import { seedCustomer } from './seedCustomer.mjs';
import { seedDeskSetup } from './seedDeskSetup.mjs';
import { isTeamSeeded, seedTeam } from './seedTeam.mjs';
import { seedTicket } from './seedTicket.mjs';
import { seedVisit } from './seedVisit.mjs';
import { TEST_LOGINS } from './testLogins.mjs';
import { WAITING_TICKETS } from './waitingTickets.mjs';

const DEMO_TICKETS = [...OLDER_TICKETS, ...RECENT_TICKETS, ...ACTIVE_TICKETS, ...WAITING_TICKETS].sort(
  (first, second) => first.day - second.day,
);

/** Every run yields the same ids and idempotency keys, so the server skips what an interrupted run has stored. */
function createIdSequence(deskId, prefix = '') {
  let index = 0;
  return () => createNameBasedUuid(`${prefix}${index++}`, deskId);
}

async function provisionDesk(server, existingDesks, owner) {
  return (
    existingDesks.find((desk) => desk.name === owner.deskName) ??
    server.runAdminCommand('create-desk', {
      name: owner.deskName,
      'owner-email': owner.email,
      'owner-name': owner.displayName,
    })
  );
}

async function provisionMembers(server, desk, logins) {
  const members = await server.runAdminCommand('list-members', { desk: desk.identifier });
  const missingLogins = logins.filter(({ email }) => !members.some((member) => member.email === email));
  await Promise.all(
    missingLogins.map(({ email, displayName, role = 'technician' }) =>
      server.runAdminCommand('add-member', { desk: desk.identifier, email, name: displayName, role }),
    ),
  );
}

/** @returns {Promise<Record<string, object>>} a signed-in member for each key of `logins` */
async function connectMembers(server, desk, logins, createId) {
  const members = {};
  for (const [key, { email }] of Object.entries(logins)) {
    members[key] = await server.connectMember(desk, email, { createId });
  }
  return members;
}

async function seedRecords(server, desk) {
  const { maya, sam, lucia } = TEST_LOGINS;
  const members = await connectMembers(server, desk, { maya, sam, lucia }, createIdSequence(desk.id));

  // Tickets are created last and cannot be deleted, so their count tells whether an earlier run finished.
  if ((await members.maya.api.listRecords('tickets')).length >= DEMO_TICKETS.length) {
    return;
  }

  await seedDeskSetup(server, desk, members.maya.api);
  const customers = new Map();
  for (const demoCustomer of DEMO_CUSTOMERS) {
    customers.set(demoCustomer.name, await seedCustomer(members.maya.api, demoCustomer));
  }
  for (const { customer, assignee, ...demoVisit } of ROUTINE_VISITS) {
    await seedVisit(members[assignee], customers.get(customer), null, demoVisit);
  }
  for (const demoTicket of DEMO_TICKETS) {
    const indexInDay = DEMO_TICKETS.filter(({ day }) => day === demoTicket.day).indexOf(demoTicket);
    await seedTicket({ members, customers }, demoTicket, indexInDay);
  }
}

async function seedTeamRecords(server, desk) {
  const createId = createIdSequence(desk.id, 'team-');
  const maya = await server.connectMember(desk, TEST_LOGINS.maya.email, { createId });
  if (await isTeamSeeded(maya)) return;
  const { sam, lucia } = TEST_LOGINS;
  await seedTeam({ maya, ...(await connectMembers(server, desk, { sam, lucia, ...DEMO_TEAM }, createId)) });
  // A job creates the plan's first ticket and visit.
  await waitForDueJobs(server.databaseUrl);
}

/**
 * Creates whatever is missing of the demo desk and the empty desk, through the admin command and the API.
 *
 * @param server The result of `startLocalServer`.
 */
export async function seedDemoDesks(server) {
  const existingDesks = await server.runAdminCommand('list-desks');
  const [demoDesk, emptyDesk] = await Promise.all([
    provisionDesk(server, existingDesks, TEST_LOGINS.maya),
    provisionDesk(server, existingDesks, TEST_LOGINS.alex),
  ]);
  // Without a unit, a browser in the United States would show miles.
  await server.runAdminCommand('update-desk', { desk: emptyDesk.identifier, 'distance-unit': 'km' });
  await provisionMembers(server, demoDesk, [TEST_LOGINS.sam, TEST_LOGINS.lucia, ...Object.values(DEMO_TEAM)]);
  await seedRecords(server, demoDesk);
  await seedTeamRecords(server, demoDesk);
  return { demoDesk, emptyDesk };
}

import { describe, expect, it, onTestFinished } from 'vitest';
import { addMember, removeMember } from '../src/admin/members.js';
import { createClient } from './support/client.js';
import { createDatabase } from './support/database.js';
import { openEventStream } from './support/eventStream.js';
import { startInbox } from './support/inbox.js';
import { runScript, spawnServer } from './support/processes.js';
import { requestCode, verifyCode } from './support/signIn.js';
import { buildEnvironment, createTeam, generateEmail, setUpTestServer, signInMember } from './support/testServer.js';

const server = setUpTestServer();

function runAdmin(args, environment) {
  return runScript('src/admin/main.js', args, { ...buildEnvironment(server), ...environment });
}

async function getRefreshRefusal({ refreshToken }) {
  const response = await createClient(server).post('/auth/refresh', { refreshToken });
  return response.body.reason;
}

async function runAdminJson(args) {
  return JSON.parse((await runAdmin([...args, '--json'])).stdout);
}

function buildCreateDeskArgs({ name = 'Northside IT', email = generateEmail() } = {}) {
  return ['create-desk', '--name', name, '--owner-email', email, '--owner-name', 'Morgan Lee'];
}

it('takes an empty database to a technician with a linked desk', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  const environment = { ...buildEnvironment(server), DATABASE_URL: database.url };
  const email = generateEmail();

  await runScript('src/migrate.js', [], environment);
  await runAdmin([...buildCreateDeskArgs({ name: "Renée's IT & Co." }), '--currency', 'eur'], environment);
  await runAdmin(
    ['add-member', '--desk', 'Renees-IT-Co', '--email', email.toUpperCase(), '--name', 'Dana', '--role', 'technician'],
    environment,
  );
  const invitation = await server.inbox.takeMail(email);
  const instance = { ...(await spawnServer(environment)), inbox: server.inbox };
  const { body: tokens } = await verifyCode(instance, email, await requestCode(instance, email));
  const { body: desk } = await createClient({ ...instance, ...tokens }).post('/desks/verify', {
    deskIdentifier: 'renees-it-co',
  });

  expect(invitation.text).toContain('renees-it-co');
  expect(invitation.html).toContain('Renée&#39;s IT &amp; Co.');
  expect(desk).toMatchObject({ name: "Renée's IT & Co.", currency: 'EUR', role: 'technician' });
});

it("links the owner's invitation to the dashboard at PUBLIC_URL", async () => {
  const email = generateEmail();

  await runAdmin(buildCreateDeskArgs({ email }), { PUBLIC_URL: 'https://desk.example.com/' });

  expect((await server.inbox.takeMail(email)).text).toContain('https://desk.example.com/dashboard');
});

it('refuses a PUBLIC_URL with a path', async () => {
  const result = await runAdmin(buildCreateDeskArgs(), { PUBLIC_URL: 'https://example.com/waydesk' });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('without a path') });
});

it('numbers the identifier of a second desk with the same name', async () => {
  await runAdmin(buildCreateDeskArgs({ name: 'Twin Desk' }));

  expect((await runAdminJson(buildCreateDeskArgs({ name: 'Twin Desk' }))).identifier).toBe('twin-desk-2');
});

it('creates the desk and warns when the invitation cannot be sent', async () => {
  const stoppedInbox = await startInbox();
  await stoppedInbox.stop();

  const { exitCode, stdout, stderr } = await runAdmin(buildCreateDeskArgs({ name: 'No Mail' }), {
    SMTP_URL: stoppedInbox.url,
  });

  expect(exitCode).toBe(0);
  expect(stdout).toContain('Desk identifier: no-mail');
  expect(stderr).toMatch(/^warning: the invitation to .* was not sent/);
});

it("changes a current member's role without another invitation", async () => {
  const { desk, technician } = await createTeam(server);

  const member = await runAdminJson([
    'add-member',
    '--desk',
    desk.identifier,
    '--email',
    technician.email,
    '--name',
    'Dana',
    '--role',
    'manager',
  ]);

  expect(member).toMatchObject({ userId: technician.userId, role: 'manager' });
  expect(server.inbox.mails.map((mail) => mail.recipient)).not.toContain(technician.email);
});

it('lists a removed member as removed', async () => {
  const { desk, technician } = await createTeam(server);

  await runAdmin(['remove-member', '--desk', desk.identifier, '--email', technician.email]);

  expect((await runAdmin(['list-members', '--desk', desk.identifier])).stdout).toContain(
    `${technician.email}  removed     Dana Ruiz`,
  );
});

it('refuses to remove the only manager', async () => {
  const { desk, manager } = await createTeam(server);

  const { exitCode, stderr } = await runAdmin(['remove-member', '--desk', desk.identifier, '--email', manager.email]);

  expect([exitCode, stderr]).toEqual([
    1,
    `error: ${manager.email} is the desk's only manager; add another manager first\n`,
  ]);
});

it("passes a removed owner's desk to another manager", async () => {
  const { desk, manager, technician } = await createTeam(server);
  await addMember(server, desk.id, { email: technician.email, name: 'Dana Ruiz', role: 'manager' });

  await removeMember(server, desk.id, manager.email);

  expect(await runAdminJson(['list-desks'])).toContainEqual({ ...desk, ownerUserId: technician.userId });
});

describe('sign-out', () => {
  it('revokes the tokens of every phone of the user', async () => {
    const { technician } = await createTeam(server);
    const secondPhone = await signInMember(server, technician);

    await runAdmin(['sign-out', '--email', technician.email.toUpperCase()]);

    expect([await getRefreshRefusal(technician), await getRefreshRefusal(secondPhone)]).toEqual(['revoked', 'revoked']);
  });

  it('leaves other users signed in', async () => {
    const { technician, colleague } = await createTeam(server);

    await runAdmin(['sign-out', '--email', technician.email]);

    expect((await colleague.get('/me')).status).toBe(200);
  });

  it('closes the open event stream', async () => {
    const { technician } = await createTeam(server);
    const stream = await openEventStream(technician);

    await runAdmin(['sign-out', '--email', technician.email]);

    await stream.closed;
    expect(stream.events).toEqual([]);
  });

  it('reports the number of sessions', async () => {
    const { email } = (await createTeam(server)).technician;

    expect(await runAdminJson(['sign-out', '--email', email])).toEqual({ email, sessionCount: 1 });
  });
});

describe('invalidate-caches', () => {
  it('changes cacheVersion', async () => {
    const { desk, technician } = await createTeam(server);
    const { body: before } = await technician.get('change-cursors');

    await runAdmin(['invalidate-caches']);

    const newSession = await signInMember(server, { ...technician, deskId: desk.id });
    const { body: after } = await newSession.get('change-cursors');
    expect(after.cacheVersion).toEqual(expect.not.stringMatching(before.cacheVersion));
    expect(after.cursors).toEqual(before.cursors);
  });

  it('revokes the sessions of every desk', async () => {
    const [{ technician }, { manager }] = [await createTeam(server), await createTeam(server)];

    await runAdmin(['invalidate-caches']);

    expect([await getRefreshRefusal(technician), await getRefreshRefusal(manager)]).toEqual(['revoked', 'revoked']);
  });

  it('voids the sign-in codes', async () => {
    const { technician } = await createTeam(server);
    const code = await requestCode(server, technician.email);

    await runAdmin(['invalidate-caches']);

    expect((await verifyCode(server, technician.email, code)).status).toBe(401);
  });

  it('closes the open event streams', async () => {
    const stream = await openEventStream((await createTeam(server)).technician);

    await runAdmin(['invalidate-caches']);

    await stream.closed;
    expect(stream.events).toEqual([]);
  });

  it('tells the operator to review members and roles', async () => {
    expect((await runAdmin(['invalidate-caches'])).stdout).toContain('Review members and roles');
  });
});

it.each([
  [['list-members', '--desk', 'unknown'], 'no desk has the identifier "unknown"'],
  [['sign-out', '--email', 'nobody@example.com'], 'no account has the address nobody@example.com'],
  [['list-members'], "required option '--desk <identifier>' not specified"],
  [buildCreateDeskArgs({ email: 'dana' }), 'Expected one email address'],
  [[...buildCreateDeskArgs(), '--currency', 'XYZ'], 'Expected an ISO 4217 code'],
])('exits with 1 for %j', async (args, expectedMessage) => {
  expect(await runAdmin(args)).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringContaining(expectedMessage) });
});

it('says to migrate when the database is empty', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);

  expect((await runAdmin(['list-desks'], { DATABASE_URL: database.url })).stderr).toContain(
    'run "npm run migrate" first',
  );
});

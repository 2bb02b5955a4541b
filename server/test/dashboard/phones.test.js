import { expect } from 'vitest';
import { addMember } from '../../src/admin/members.js';
import { createClient } from '../support/client.js';
import { openEventStream } from '../support/eventStream.js';
import { createTeamTest } from '../support/teamTest.js';
import { createTeam, setUpTestServer, signInMember } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server);

function syncPhone(phone, platform = 'ios') {
  return phone.send('get', 'change-cursors', { headers: { 'App-Platform': platform, 'App-Version': '1.1.0' } });
}

async function openMemberPage(manager, { userId }) {
  const browser = await openDashboard(server, manager);
  const { text, pageText } = await browser.get(`/team/${userId}`);
  return { browser, pageText, signOutPaths: text.match(/\/team\/[^"]+\/sign-out/g) ?? [] };
}

it('lists each phone with its platform, version and last sync', async ({ manager, technician }) => {
  await syncPhone(technician, 'android');
  server.clock.advance({ days: 3 });
  await syncPhone(await signInMember(server, technician));
  server.clock.advance({ minutes: 14 });

  const { pageText } = await openMemberPage(manager, technician);

  expect(pageText).toMatch(/iPhone · 1.1.0 Last sync: 14 min\.? ago .* Android · 1.1.0 Last sync: 3 days ago/);
});

it('records a later sync', async ({ manager, technician }) => {
  await syncPhone(technician);
  server.clock.advance({ minutes: 5 });
  await syncPhone(technician);

  expect((await openMemberPage(manager, technician)).pageText).toContain('Last sync: now');
});

it('leaves out a phone whose session has expired', async ({ manager, technician }) => {
  await syncPhone(technician);
  server.clock.advance({ days: 60 });

  expect((await openMemberPage(manager, technician)).pageText).toContain('No phone is connected');
});

it("revokes one phone, closes its event stream and keeps the member's other phone", async ({ manager, technician }) => {
  await syncPhone(technician);
  const otherPhone = await signInMember(server, technician);
  const stream = await openEventStream(technician);
  const { browser, signOutPaths } = await openMemberPage(manager, technician);

  const page = await browser.post(signOutPaths[0]);

  await stream.closed;
  const refresh = await createClient(server).post('/auth/refresh', { refreshToken: technician.refreshToken });
  expect(page.pageText).toContain('The phone is signed out.');
  expect(refresh.body.reason).toBe('revoked');
  expect((await otherPhone.get('/me')).status).toBe(200);
});

it("ends a manager's other dashboard sessions with their phone", async ({ manager }) => {
  await syncPhone(manager);
  const phoneBrowser = await openDashboard(server, manager);
  const { browser, signOutPaths } = await openMemberPage(manager, manager);

  const page = await browser.post(signOutPaths[0]);

  expect(page.pageText).toContain('The phone is signed out.');
  expect((await phoneBrowser.get('/')).path).toBe('/sign-in');
});

it('neither shows nor signs out a phone that the member uses for another desk', async ({ manager, technician }) => {
  await syncPhone(technician);
  const { signOutPaths } = await openMemberPage(manager, technician);
  const otherTeam = await createTeam(server);
  await addMember(server, otherTeam.desk.id, { email: technician.email, name: 'Dana', role: 'technician' });

  const otherView = await openMemberPage(otherTeam.manager, technician);
  await otherView.browser.post(signOutPaths[0]);

  expect(otherView.signOutPaths).toEqual([]);
  expect((await technician.get('/me')).status).toBe(200);
});

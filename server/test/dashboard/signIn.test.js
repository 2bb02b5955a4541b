import supertest from 'supertest';
import { describe, expect } from 'vitest';
import { addMember } from '../../src/admin/members.js';
import { revokeAllSessions, revokeUserSessions } from '../../src/auth/sessions.js';
import { getWrongCode } from '../support/signIn.js';
import { createTeamTest } from '../support/teamTest.js';
import { createTeam, setUpTestServer, startLimitedInstance } from '../support/testServer.js';
import { createBrowser, openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server);

async function requestCode(email, { typedEmail = email, firstPath = '/' } = {}) {
  const browser = createBrowser(server);
  await browser.get(firstPath);
  const page = await browser.post('/sign-in', { email: typedEmail });
  const mail = await server.inbox.takeMail(email);
  return { browser, page, code: mail.subject.match(/^[\d ]+\d/)[0] };
}

async function signIn(email, options) {
  const { browser, code } = await requestCode(email, options);
  return { browser, page: await browser.post('/sign-in/code', { code }) };
}

async function addSecondDesk(manager) {
  const { desk } = await createTeam(server);
  await addMember(server, desk.id, { email: manager.email, name: 'Morgan at the second desk', role: 'manager' });
  return desk;
}

describe('signing in', () => {
  it('opens the overview with the mailed code', async ({ manager }) => {
    const { page } = await signIn(manager.email);

    expect(page.status).toBe(200);
    expect(page.pageText).toContain('Overview · Northside IT');
  });

  it('accepts an address as it is copied from a mail program', async ({ manager }) => {
    const { page } = await signIn(manager.email, { typedEmail: ` Morgan <${manager.email.toUpperCase()}> ` });

    expect(page.pageText).toContain('Overview · Northside IT');
  });

  it('continues to the page that was requested', async ({ manager }) => {
    const { page } = await signIn(manager.email, { firstPath: '/team' });

    expect(page.path).toBe('/team');
  });

  it('asks again for text that is no address', async () => {
    const browser = createBrowser(server);
    await browser.get('/sign-in');

    const page = await browser.post('/sign-in', { email: 'morgan' });

    expect(page.status).toBe(422);
    expect(page.pageText).toContain('Enter one email address');
  });

  it('answers an unknown address like a known one', async () => {
    const browser = createBrowser(server);
    await browser.get('/sign-in');

    const page = await browser.post('/sign-in', { email: 'nobody@example.com' });

    expect(page.pageText).toContain("If nobody@example.com has an account, we've sent it a 6-digit code");
  });

  it('refuses a wrong code', async ({ manager }) => {
    const { browser, code } = await requestCode(manager.email);

    const page = await browser.post('/sign-in/code', { code: getWrongCode(code) });

    expect(page.pageText).toContain("That code isn't right");
    expect(browser.cookies.has('waydesk_session')).toBe(false);
  });

  it('accepts the long code of an address that has used up its short ones', async ({ manager }) => {
    for (let requestCount = 0; requestCount < 10; requestCount += 1) await requestCode(manager.email);
    const { browser, page, code } = await requestCode(manager.email);

    expect(page.pageText).toContain('20-digit code');
    expect((await browser.post('/sign-in/code', { code })).pageText).toContain('Overview · Northside IT');
  });

  it('refuses the form without its CSRF token', async ({ manager }) => {
    const page = await createBrowser(server).post('/sign-in', { email: manager.email });

    expect(page.status).toBe(403);
  });

  it('tells a technician that the dashboard is for managers', async ({ technician }) => {
    const { page } = await signIn(technician.email);

    expect(page.status).toBe(403);
    expect(page.pageText).toContain('The dashboard is for managers');
  });
});

describe('the session', () => {
  it('has cookies that scripts cannot read and that stay on HTTPS', async () => {
    const instance = await startLimitedInstance(server, {}, { PUBLIC_URL: 'https://desk.example.com' });

    const response = await supertest(instance.url).get('/dashboard/sign-in');

    expect(response.headers['set-cookie'][0]).toMatch(/; Path=\/dashboard; HttpOnly; Secure; SameSite=Lax$/);
  });

  it('has HTTPS-only cookies behind a trusted proxy that reports HTTPS', async () => {
    const instance = await startLimitedInstance(server, {}, { TRUST_PROXY: 1 });

    const response = await supertest(instance.url).get('/dashboard/sign-in').set('X-Forwarded-Proto', 'https');

    expect(response.headers['set-cookie'][0]).toContain('; Secure');
  });

  it('is no token for the API', async ({ manager }) => {
    const browser = await openDashboard(server, manager);

    const response = await supertest(server.url)
      .get('/me')
      .auth(browser.cookies.get('waydesk_session'), { type: 'bearer' });

    expect(response.status).toBe(401);
  });

  it('ends on the server with signing out', async ({ manager }) => {
    const browser = await openDashboard(server, manager);
    const sessionToken = browser.cookies.get('waydesk_session');

    const page = await browser.post('/account/sign-out');

    expect(page.pageText).toContain("You're signed out.");
    expect((await createBrowser(server, { sessionToken }).get('/')).path).toBe('/sign-in');
  });

  it.for([
    ['after seven days', () => server.clock.advance({ days: 7 })],
    ["with the user's other sessions", (userId) => revokeUserSessions(server, userId)],
    ['with all sessions', () => revokeAllSessions(server)],
  ])('ends %s', async ([, endSession], { manager }) => {
    const browser = await openDashboard(server, manager);

    await endSession(manager.userId);

    expect((await browser.get('/')).path).toBe('/sign-in');
  });
});

describe('a manager of several desks', () => {
  it('chooses one after signing in', async ({ manager }) => {
    const secondDesk = await addSecondDesk(manager);
    const { browser, page } = await signIn(manager.email);

    expect(page.pageText).toContain('Choose a desk');
    expect((await browser.post('/account/desk', { deskId: secondDesk.id })).pageText).toContain(
      'Morgan at the second desk',
    );
  });

  it("cannot choose someone else's desk", async ({ manager }) => {
    const otherTeam = await createTeam(server);
    const browser = await openDashboard(server, manager);

    expect((await browser.post('/account/desk', { deskId: otherTeam.desk.id })).status).toBe(403);
  });

  it('cannot send a form that was opened for the previous desk', async ({ manager }) => {
    const browser = await openDashboard(server, manager);
    const { csrfToken } = browser;
    await browser.post('/account/desk', { deskId: (await addSecondDesk(manager)).id });

    const page = await browser.post('/team/invite', { csrfToken, people: 'ana@example.com', role: 'manager' });

    expect(page.pageText).toContain('That form is out of date');
  });
});

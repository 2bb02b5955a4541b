import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { addMember, removeMember } from '../../src/admin/members.js';
import { SERVER_LIMITS } from '../../src/capacity/limits.js';
import { PAGES } from '../../src/dashboard/pages.js';
import { createTeam, setUpTestServer } from '../support/testServer.js';
import { createBrowser, openDashboard } from './browser.js';

const server = setUpTestServer();

/** Every route of every mounted page, as [method, path], so that a new one is covered without a change here. */
const ROUTES = PAGES.flatMap((page) =>
  page.createRoutes({ limits: SERVER_LIMITS }).stack.flatMap((layer) => listLayerRoutes(page.path, layer)),
);
const POST_PATHS = ROUTES.filter(([method]) => method === 'post').map(([, path]) => path);

function listLayerRoutes(pagePath, { route, handle }) {
  if (handle.stack) throw new Error(`the router of ${pagePath} has a nested router, whose paths cannot be listed`);
  if (!route) return [];
  const paths = [route.path].flat().map((path) => `${pagePath}${path}`.replace('//', '/'));
  return Object.keys(route.methods).flatMap((method) => paths.map((path) => [method, path]));
}

function fillParameters(path) {
  return path.replace(/:\w+/g, () => randomUUID());
}

/** Each returns a browser with a valid session and CSRF token, whose chosen desk is the team's. */
const REFUSED_CALLERS = {
  'a technician': ({ desk, technician }) => openWithDesk(technician, desk),
  "another desk's manager": async ({ desk }) => openWithDesk((await createTeam(server)).manager, desk),
  'a manager who was made a technician': (team) =>
    openAsFormerManager(team, ({ email }) =>
      addMember(server, team.desk.id, { email, name: 'Morgan', role: 'technician' }),
    ),
  'a manager who was removed': (team) =>
    openAsFormerManager(team, ({ email }) => removeMember(server, team.desk.id, email)),
};

async function openWithDesk(user, desk) {
  const browser = await openDashboard(server, user);
  await server.pool.query('UPDATE dashboard_sessions SET desk_id = $2 WHERE user_id = $1', [user.userId, desk.id]);
  return browser;
}

async function openAsFormerManager({ desk, manager, technician }, endManagement) {
  const browser = await openDashboard(server, manager);
  await addMember(server, desk.id, { email: technician.email, name: 'Dana', role: 'manager' });
  await endManagement(manager);
  return browser;
}

it('finds the routes of the pages', () => {
  expect(ROUTES).toContainEqual(['post', '/team/:userId/remove']);
});

describe.each(Object.keys(REFUSED_CALLERS))('%s', (callerName) => {
  let browser;
  beforeAll(async () => {
    browser = await REFUSED_CALLERS[callerName](await createTeam(server));
  });

  it.each(ROUTES)('is refused %s %s', async (method, path) => {
    const page = await browser[method](fillParameters(path));

    expect([page.status, page.pageText]).toEqual([403, expect.stringContaining('The dashboard is for managers')]);
  });
});

it.each(ROUTES)('sends a signed-out browser from %s %s to sign in', async (method, path) => {
  expect((await createBrowser(server)[method](fillParameters(path))).path).toBe('/sign-in');
});

describe("a manager's request", () => {
  let browser;
  let otherSessionToken;
  beforeAll(async () => {
    const { manager } = await createTeam(server);
    browser = await openDashboard(server, manager);
    otherSessionToken = (await openDashboard(server, manager)).csrfToken;
  });

  it.each([...POST_PATHS, '/account/desk', '/account/sign-out'])(
    'to %s is refused without its CSRF token',
    async (routePath) => {
      const path = fillParameters(routePath);

      const pages = [
        await browser.post(path, { csrfToken: undefined }),
        await browser.post(path, { csrfToken: otherSessionToken }),
        await browser.upload(path, { fields: { csrfToken: '' }, file: Buffer.from('Name'), fileName: 'list.csv' }),
      ];

      const refusal = [403, expect.stringContaining('That form is out of date')];
      expect(pages.map(({ status, pageText }) => [status, pageText])).toEqual([refusal, refusal, refusal]);
    },
  );

  it.each(ROUTES.filter(([, path]) => path.includes(':')))(
    'to %s %s answers 404 for an id that is no UUID',
    async (method, path) => {
      expect((await browser[method](path.replace(/:\w+/g, 'abc'))).status).toBe(404);
    },
  );
});

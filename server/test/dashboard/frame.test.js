import { describe, expect } from 'vitest';
import { TEXTS_BY_DIRECTORY } from '../../src/dashboard/common/language.js';
import { PAGES } from '../../src/dashboard/pages.js';
import { holdDeskLock } from '../support/deskLock.js';
import { createTeamTest } from '../support/teamTest.js';
import { setUpTestServer, startLimitedInstance } from '../support/testServer.js';
import { createBrowser, openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server);

/** Lists each key with the placeholders of its text. */
function listTextKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key, ...new Set(text.match(/{{\w+/g)?.sort())].join(' ')]
      : listTextKeys(text, `${prefix}${key}.`),
  );
}

describe('languages', () => {
  it.for(Object.keys(TEXTS_BY_DIRECTORY))('have the same keys and placeholders in %s', (directory) => {
    const { en, es } = TEXTS_BY_DIRECTORY[directory];

    expect(listTextKeys(es).sort()).toEqual(listTextKeys(en).sort());
  });

  it.for(PAGES.map(({ path }) => path))('leave no key untranslated on %s', async (path, { manager }) => {
    const page = await (await openDashboard(server, manager, { language: 'es' })).get(path);

    expect(page.status).toBe(200);
    expect(page.pageText).not.toMatch(new RegExp(`\\b(${Object.keys(TEXTS_BY_DIRECTORY).join('|')})\\.\\w|{{`));
  });

  it.for([
    ['es-UY,es;q=0.9,en;q=0.8', 'es'],
    ['fr', 'en'],
  ])('follow Accept-Language %s', async ([language, expectedLanguage]) => {
    expect((await createBrowser(server, { language }).get('/sign-in')).text).toContain(
      `<html lang="${expectedLanguage}">`,
    );
  });

  it('remember a choice', async () => {
    const browser = createBrowser(server);

    await browser.get('/sign-in?language=es');

    expect((await browser.get('/sign-in')).pageText).toContain('Inicia sesión en el panel');
  });
});

it('allows no inline code and no other host', async () => {
  const { headers } = await createBrowser(server).get('/sign-in');

  expect(headers['content-security-policy']).toBe(
    "default-src 'none';script-src 'self';style-src 'self';font-src 'self';img-src 'self';form-action 'self';base-uri 'none';frame-ancestors 'none'",
  );
});

it('shows a notice once', async ({ manager, technician }) => {
  const browser = await openDashboard(server, manager);
  const page = await browser.post(`/team/${technician.userId}/name`, { displayName: 'Dana Soto' });

  expect(page.pageText).toContain('The name is now Dana Soto.');
  expect((await browser.get(page.path)).pageText).not.toContain('The name is now');
});

it('accepts the CSRF token of a multipart form', async ({ manager, technician }) => {
  const browser = await openDashboard(server, manager);

  const page = await browser.upload(`/team/${technician.userId}/name`, {
    fields: { displayName: 'Dana Soto' },
    file: Buffer.from('unused'),
    fileName: 'unused.txt',
  });

  expect(page.pageText).toContain('The name is now Dana Soto.');
});

describe('an error page', () => {
  it.for(['/unknown', '/team/%E0'])('is shown for the unknown path %s', async (path, { manager }) => {
    const page = await (await openDashboard(server, manager)).get(path);

    expect([page.status, page.pageText]).toEqual([404, expect.stringContaining('Page not found')]);
  });

  it.for([
    ['a NUL character', 'a\0@example.com', 400],
    ['a form over 1 MB', 'a'.repeat(1024 * 1024), 413],
  ])('is shown for %s', async ([, people, expectedStatus], { manager }) => {
    const page = await (await openDashboard(server, manager)).post('/team/invite', { people, role: 'technician' });

    expect([page.status, page.pageText]).toEqual([expectedStatus, expect.stringContaining('Nothing was changed')]);
  });

  it("is shown for a write past the desk's limit", async ({ desk, manager, technician }) => {
    const { url } = await startLimitedInstance(server, { writes: { deskConcurrency: 1, waitTimeoutMs: 50 } });
    const browser = await openDashboard({ ...server, url }, manager);
    const lock = await holdDeskLock(server, desk.id);
    const firstWrite = browser.post(`/team/${technician.userId}/name`, { displayName: 'Dana Soto' });
    await lock.waitForBlockedWrites(1);

    const page = await browser.post(`/team/${technician.userId}/remove`);
    await lock.release();
    await firstWrite;

    expect([page.status, page.pageText]).toEqual([429, expect.stringContaining('The server is busy')]);
  });
});

import supertest from 'supertest';
import { createDashboardSession, findDashboardSession } from '../../src/auth/dashboardSessions.js';

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

/**
 * An HTTP client that keeps cookies, follows redirects and sends the CSRF token of the page that it saw last.
 * Paths are below /dashboard. A response also has `path`, where it ended, and `pageText`, its text without markup.
 */
export function createBrowser({ url }, { language = 'en', sessionToken, csrfToken } = {}) {
  const cookies = new Map(sessionToken ? [['waydesk_session', sessionToken]] : []);
  const browser = {
    csrfToken,
    cookies,
    get: (path) => send('get', path),

    /** `fields.csrfToken` replaces the browser's token. */
    post: (path, fields) =>
      send('post', path, (request) => request.type('form').send({ csrfToken: browser.csrfToken, ...fields })),

    upload: (path, { fields, file, fileName }) =>
      send('post', path, (request) =>
        request.field({ csrfToken: browser.csrfToken, ...fields }).attach('file', file, fileName),
      ),
  };

  async function send(method, path, addBody = (request) => request) {
    const cookieHeader = [...cookies].map(([name, value]) => `${name}=${value}`).join('; ');
    const request = supertest(url)[method](`/dashboard${path}`);
    const response = await addBody(request.set({ 'Accept-Language': language, Cookie: cookieHeader }));
    for (const header of response.headers['set-cookie'] ?? []) {
      const [, name, value] = header.match(/^([^=]+)=([^;]*)/);
      if (value) cookies.set(name, value);
      else cookies.delete(name);
    }
    if (response.redirect) return send('get', response.headers.location.replace(/^\/dashboard/, ''));

    const html = response.type === 'text/html' ? response.text : '';
    browser.csrfToken = html.match(/name="csrfToken" value="([^"]+)"/)?.[1] ?? browser.csrfToken;
    return Object.assign(response, { path, pageText: extractText(html) });
  }

  return browser;
}

/** Returns a browser in which `member` is signed in. */
export async function openDashboard(server, member, { language } = {}) {
  const { sessionToken } = await createDashboardSession(server.pool, member.userId, server.clock.now());
  const { csrfToken } = await findDashboardSession(server, sessionToken);
  return createBrowser(server, { language, sessionToken, csrfToken });
}

function extractText(html) {
  return html
    .replace(/<[^>]+>/g, ' ')
    .replace(/&(amp|lt|gt|quot|#39);/g, (entity) => ENTITIES[entity])
    .replace(/\s+/g, ' ')
    .trim();
}

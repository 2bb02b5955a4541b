import supertest from 'supertest';
import { assertDocumentedResponse } from './openapi.js';

/**
 * An HTTP client that validates every response against openapi.yaml.
 * A path without a leading slash is relative to /desks/{deskId}/.
 */
export function createClient({ url, sessionToken, deskId }) {
  async function send(method, path, { body, headers = {}, fields, file } = {}) {
    const fullPath = path.startsWith('/') ? path : `/desks/${deskId}/${path}`;
    const request = supertest(url)[method](fullPath).set(headers);
    if (sessionToken) request.auth(sessionToken, { type: 'bearer' });
    if (fields) request.field(fields);
    if (file) request.attach('file', file, 'photo.jpg');

    const response = await (body === undefined ? request : request.send(body));
    assertDocumentedResponse(method, fullPath, response);
    return response;
  }

  return {
    url,
    sessionToken,
    deskId,
    send,
    get: (path) => send('get', path),
    post: (path, body, headers) => send('post', path, { body, headers }),
    patch: (path, body, headers) => send('patch', path, { body, headers }),
    delete: (path, headers) => send('delete', path, { headers }),
    upload: (id, file) => send('post', '/media', { fields: { deskId, id }, file }),
  };
}

export async function listRecords(client, resource) {
  const response = await client.get(resource);
  if (!response.ok) throw new Error(`GET ${resource} returned ${response.status}: ${response.text}`);
  return response.body.items;
}

export async function fetchRecord(client, resource, id) {
  const records = await listRecords(client, resource);
  return records.find((record) => record.id === id);
}

import { randomUUID } from 'node:crypto';

/**
 * Sends one request and returns the JSON response, or null when it has no body.
 * A refusal throws an error with the response's `status` and `problem` document.
 */
export async function sendRequest(apiUrl, method, path, { body, headers } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(apiUrl + path, {
    method,
    headers: { ...(isJson && { 'Content-Type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  const json = text ? JSON.parse(text) : null;
  if (!response.ok) {
    const error = new Error(`${method} ${path} returned ${response.status}: ${text}`);
    throw Object.assign(error, { status: response.status, problem: json });
  }
  return json;
}

/**
 * Creates one member's client for one desk.
 *
 * @param {object} options
 * @param {() => Promise<string>} [options.renewSessionToken] Signs in again after a 401, as after a restored backup.
 * @param {() => string} [options.createId] Makes record ids and idempotency keys.
 */
export function createApiClient({ apiUrl, sessionToken, renewSessionToken, deskId, createId = randomUUID }) {
  const deskPath = `/desks/${deskId}`;
  let currentToken = sessionToken;

  async function sendAuthorizedRequest(method, path, body) {
    try {
      return await sendWithToken(method, path, body);
    } catch (error) {
      if (error.status !== 401 || !renewSessionToken) throw error;
    }
    currentToken = await renewSessionToken();
    return sendWithToken(method, path, body);
  }

  function sendWithToken(method, path, body) {
    const headers = { Authorization: `Bearer ${currentToken}` };
    if (method !== 'GET') {
      headers['Idempotency-Key'] = createId();
    }
    return sendRequest(apiUrl, method, path, { body, headers });
  }

  async function listRecords(resource) {
    let page = await sendAuthorizedRequest('GET', `${deskPath}/${resource}`);
    const records = [...page.items];
    while (page.hasMore) {
      page = await sendAuthorizedRequest('GET', `${deskPath}/${resource}?updatedSince=${page.nextUpdatedSince}`);
      records.push(...page.items);
    }
    return records;
  }

  return {
    sendAuthorizedRequest,
    createId,
    listRecords,

    /** A list is in order of arrival, which varies between writes that a phone sends concurrently. */
    async listSortedRecords(resource, field) {
      return (await listRecords(resource)).sort((first, second) => first[field].localeCompare(second[field]));
    },

    async findRecord(resource, id) {
      return (await listRecords(resource)).find((record) => record.id === id) ?? null;
    },

    createRecord(resource, fields) {
      return sendAuthorizedRequest('POST', `${deskPath}/${resource}`, {
        id: createId(),
        updatedAt: new Date().toISOString(),
        ...fields,
      });
    },

    updateRecord(resource, id, changes) {
      return sendAuthorizedRequest('PATCH', `${deskPath}/${resource}/${id}`, {
        updatedAt: new Date().toISOString(),
        ...changes,
      });
    },

    deleteRecord(resource, id) {
      return sendAuthorizedRequest('DELETE', `${deskPath}/${resource}/${id}`);
    },

    /** @param {'start-travel' | 'arrive' | 'complete' | 'cancel'} action */
    runVisitAction(visitId, action, fields) {
      return sendAuthorizedRequest('POST', `${deskPath}/visits/${visitId}/${action}`, {
        occurredAt: new Date().toISOString(),
        ...(action === 'complete' && { timeEntryId: createId() }),
        ...fields,
      });
    },

    /** Uploads a PNG or JPEG and returns its media key. */
    async uploadImage(bytes, mimeType) {
      const form = new FormData();
      form.append('deskId', deskId);
      form.append('id', createId());
      form.append('file', new Blob([bytes], { type: mimeType }), 'image');
      return (await sendAuthorizedRequest('POST', '/media', form)).key;
    },
  };
}

/** Signs in with a mailed code and returns `{ sessionToken, refreshToken, user }`. */
export async function signInByMail({ apiUrl, mailReceiver }, email) {
  const code = await mailReceiver.captureSignInCode(email, () =>
    sendRequest(apiUrl, 'POST', '/auth/start', { body: { email } }),
  );
  return sendRequest(apiUrl, 'POST', '/auth/verify', { body: { email, code } });
}

/** Returns the desk that the session's user has linked, or null. */
export async function fetchLinkedDesk(apiUrl, sessionToken) {
  const { desk } = await sendRequest(apiUrl, 'GET', '/me', { headers: { Authorization: `Bearer ${sessionToken}` } });
  return desk;
}

import { randomUUID } from 'node:crypto';
import { addRecordFactories } from '../server/recordFactories.mjs';

/**
 * One member's requests through an axios instance. `send` resolves to `{ status, headers, data }` whatever the status;
 * the other functions resolve to the body, and reject on a refusal.
 */
export function createContractClient(transport, { deskId, user, sessionToken }) {
  const deskPath = `/desks/${deskId}`;

  function send(method, url, data, { idempotencyKey = randomUUID(), ...config } = {}) {
    const headers = { Authorization: `Bearer ${sessionToken}`, 'Idempotency-Key': idempotencyKey };
    return sendRequest(transport, { method, url, data, headers, ...config });
  }

  function sendToDesk(method, path, data, options) {
    return send(method, `${deskPath}/${path}`, data, options);
  }

  async function requestBody(method, path, body, options) {
    const { status, data } = await sendToDesk(method, path, body, options);
    if (status >= 400) throw Object.assign(new Error(`${method} ${path} returned ${status}: ${data.detail}`), data);
    return data;
  }

  function uploadFile(bytes, id = randomUUID()) {
    const form = new FormData();
    form.append('deskId', deskId);
    form.append('id', id);
    form.append('file', new Blob([bytes], { type: 'image/png' }), 'image.png');
    return send('POST', '/media', form);
  }

  const stampEdit = (fields) => ({ updatedAt: new Date().toISOString(), ...fields });
  const listChanges = (resource, params) => requestBody('GET', resource, undefined, { params });
  const api = {
    createRecord: (resource, fields) => requestBody('POST', resource, stampEdit({ id: randomUUID(), ...fields })),
    updateRecord: (resource, id, changes) => requestBody('PATCH', `${resource}/${id}`, stampEdit(changes)),
    deleteRecord: (resource, id) => requestBody('DELETE', `${resource}/${id}`),
    runVisitAction: (id, action, body) => requestBody('POST', `visits/${id}/${action}`, body),
    findRecord: async (resource, id) => (await listChanges(resource)).items.find((record) => record.id === id) ?? null,
    getCursor: async (resource) => (await requestBody('GET', 'change-cursors')).cursors[resource] ?? undefined,
  };
  return { ...addRecordFactories(api, user.id), ...user, send, sendToDesk, listChanges, uploadFile };
}

/** Resolves to the response whatever its status. */
export async function sendRequest(transport, config) {
  try {
    return await transport.request(config);
  } catch (error) {
    if (!error.response) throw error;
    return error.response;
  }
}

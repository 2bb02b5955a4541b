import { runDeskWrite } from './deskWrite.js';

// Each function returns the Express handler of one kind of resource route.

export function handleList({ pool }, table) {
  return async (request, response) => {
    const { deskId, userId } = response.locals.member;
    const { updatedSince, limit } = request.query;
    const parameters = [deskId, updatedSince ? new Date(updatedSince) : null, limit];
    const { rows } = await pool.query(table.selectPage(table.isPerUser ? [...parameters, userId] : parameters));
    response.type('json').send(rows[0].body);
  };
}

/** @param {(write: object, body: object) => Promise<object>} createRecord */
export function handleCreate(context, createRecord) {
  return handleWrite(context, 201, (write, request) => createRecord(write, request.body));
}

/** @param {(write: object, id: string, body: object) => Promise<object>} updateRecord */
export function handleUpdate(context, updateRecord) {
  return handleWrite(context, 200, (write, request) => updateRecord(write, request.params.id, request.body));
}

/** @param {(write: object, id: string) => Promise<void>} deleteRecord */
export function handleDelete(context, deleteRecord) {
  return handleWrite(context, 204, (write, request) => deleteRecord(write, request.params.id));
}

function handleWrite(context, status, applyRequest) {
  return async (request, response) => {
    const { member } = response.locals;
    const key = request.get('Idempotency-Key');
    const idempotency = key && { key, requestLine: `${request.method} ${request.originalUrl}` };

    const body = await runDeskWrite(context, { deskId: member.deskId, member, idempotency }, async (write) => {
      const record = await applyRequest(write, request);
      return record ? JSON.stringify({ ...record, relatedRecords: groupRelatedRecords(write, record) }) : null;
    });
    response.status(status).type('json').send(body);
  };
}

function groupRelatedRecords(write, mainRecord) {
  const relatedRecords = {};
  for (const { resource, record } of write.changedRecords) {
    // changedAt is unique within a desk, while an id is unique only within its resource.
    if (record.changedAt === mainRecord.changedAt) continue;
    relatedRecords[resource] ??= [];
    relatedRecords[resource].push(record);
  }
  return relatedRecords;
}

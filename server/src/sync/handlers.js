import { assertValidFields, isPerUserResource, RuleError } from '@waydesk/domain';
import { runDeskWrite } from './deskWrite.js';
import { createDuplicateError, findRow } from './records.js';
import { addStatusAuthor } from './refusals.js';

// Each function returns the Express handler of one kind of resource route.

export function handleList({ pool, queues }, table) {
  return async (request, response) => {
    const { deskId, userId } = response.locals.member;
    const { updatedSince, limit } = request.query;
    const parameters = [deskId, updatedSince ? new Date(updatedSince) : null, limit];
    const statement = table.selectPage(table.isPerUser ? [...parameters, userId] : parameters);
    const { rows } = await queues.reads.runWork(deskId, () => pool.query(statement));
    response.type('json').send(rows[0].body);
  };
}

/** @param {(write: object, body: object) => Promise<object>} createRecord */
export function handleCreate(context, table, createRecord) {
  return handleWrite(context, 201, async (write, { body }) => {
    assertValidFields(table.resource, body);
    try {
      return await createRecord(write, body);
    } catch (error) {
      // A repeat whose Idempotency-Key has expired must learn that it was stored, whatever would refuse it by now.
      const isRepeat = error instanceof RuleError && !table.isPerUser && (await findRow(write, table, body.id));
      throw isRepeat ? createDuplicateError(table, body.id) : error;
    }
  });
}

/** @param {(write: object, id: string, body: object) => Promise<object>} updateRecord */
export function handleUpdate(context, table, updateRecord) {
  return handleWrite(context, 200, (write, { params, body }) => {
    assertValidFields(table.resource, body);
    return updateRecord(write, params.id, body);
  });
}

/** @param {(write: object, id: string, query: object) => Promise<object|undefined>} deleteRecord */
export function handleDelete(context, deleteRecord) {
  return handleWrite(context, 200, (write, { params, query }) => deleteRecord(write, params.id, query));
}

/** A write that returns no record is answered with 204. */
function handleWrite(context, status, applyRequest) {
  return async (request, response) => {
    const { member } = response.locals;
    const key = request.get('Idempotency-Key');
    const idempotency = key && { key, requestLine: `${request.method} ${request.originalUrl.split('?')[0]}` };

    async function buildResponseBody(write) {
      try {
        const record = await applyRequest(write, request);
        return record ? JSON.stringify({ ...record, relatedRecords: groupRelatedRecords(write, record) }) : null;
      } catch (error) {
        await addStatusAuthor(write, error);
        throw error;
      }
    }

    const body = await context.queues.writes.runWork(member.deskId, () =>
      runDeskWrite(context, { deskId: member.deskId, member, idempotency }, buildResponseBody),
    );
    response
      .status(body ? status : 204)
      .type('json')
      .send(body);
  };
}

function groupRelatedRecords(write, mainRecord) {
  const relatedRecords = {};
  for (const { resource, record } of write.changedRecords.values()) {
    // changedAt is unique within a desk, while an id is unique only within its resource.
    const isMainRecord = record.changedAt === mainRecord.changedAt;
    // A write can store a conflict of another member.
    if (isMainRecord || isPerUserResource(resource)) continue;
    relatedRecords[resource] ??= [];
    relatedRecords[resource].push(record);
  }
  return relatedRecords;
}

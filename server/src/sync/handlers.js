import { assertValidFields, isPerUserResource, RuleError } from '@waydesk/domain';
import { runDeskWrite } from './deskWrite.js';
import { streamPage } from './pages.js';
import { createDuplicateError, findRow } from './records.js';
import { listReferencedRows } from './references.js';
import { addStatusAuthor } from './refusals.js';

// Each function returns the Express handler of one kind of resource route.

export function handleList({ pool, queues }, table) {
  return async (request, response) => {
    const { deskId, userId } = response.locals.member;
    const { updatedSince, limit } = request.query;
    const range = { deskId, userId, updatedSince: updatedSince ? new Date(updatedSince) : null, limit };
    const writeChunk = (chunk) => response.write(chunk);
    response.type('json');
    // The page is buffered for a slow phone, which therefore holds no database connection.
    const lastChunk = await queues.reads.runWork(deskId, () => streamPage(pool, table, range, writeChunk));
    if (response.headersSent) response.end(lastChunk);
    else response.send(lastChunk);
  };
}

/** @param {(write: object, body: object) => Promise<object>} createRecord */
export function handleCreate(context, table, createRecord) {
  const listExpectedRows = ({ body }) => listReferencedRows(body);
  return handleWrite(context, { status: 201, listExpectedRows }, async (write, { body }) => {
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
  const listExpectedRows = ({ params }) => [{ table, id: params.id }];
  return handleWrite(context, { status: 200, listExpectedRows }, (write, { params, body }) => {
    assertValidFields(table.resource, body);
    return updateRecord(write, params.id, body);
  });
}

/** @param {(write: object, id: string, query: object) => Promise<object|undefined>} deleteRecord */
export function handleDelete(context, deleteRecord) {
  return handleWrite(context, { status: 200 }, (write, { params, query }) => deleteRecord(write, params.id, query));
}

/** A write that returns no record is answered with 204. */
function handleWrite(context, { status, listExpectedRows }, applyRequest) {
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

    const expectedRows = listExpectedRows?.(request);
    const body = await context.queues.writes.runWork(member.deskId, () =>
      runDeskWrite(context, { deskId: member.deskId, member, idempotency, expectedRows }, buildResponseBody),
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

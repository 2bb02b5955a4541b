import { requeueOperations } from '@repositories/operationQueueing';
import { readFailureDetails } from '@repositories/recovery/failureDetails';
import { isUserWork } from '@sync/operation';
import { getProblemStatus, isCatalogResource, PROBLEM_CODES, RESOURCES } from '@waydesk/domain';
import { API_DESCRIPTION } from '../fakes/backend/apiDescription';
import { readFailureCard } from '../testing/failureTexts';
import { findFirstFailure, listOfferedActions, recoverFirstFailure } from '../testing/recoverySteps';
import { setUpServerFixture } from '../testing/serverFixture';
import { getPastInstant } from '../testing/workSteps';
import { CAUSES, takeSteps } from './causes';
import { createDeskRecords } from './deskRecords';
import { DELIVERED, REFUSALS } from './refusalTable';
import { WRITE_KINDS, WRITES } from './writes';

// These end the session or the membership, or are retried, so they never mark an operation as refused.
const NON_REFUSAL_CODES = [
  'unauthenticated',
  'invalid_code',
  'membership_removed',
  'desk_not_found',
  'rate_limited',
  'desk_busy',
];
// Only the dashboard's writes get these.
const CATALOG_CODES = ['record_changed'];
// Only a proxy or a server of another version gives these to the app's requests.
const FOREIGN_CODES = ['route_not_found', 'method_not_allowed', 'unsupported_media_type', 'unknown'];
const REFUSAL_CODES = PROBLEM_CODES.filter(
  (code) => getProblemStatus(code) < 500 && ![...NON_REFUSAL_CODES, ...CATALOG_CODES].includes(code),
);
const UNRESOLVED_TEXT = /undefined|\{\{|\b[a-z]+[._][a-z]+|Something went wrong|Something this is linked to/;

const fixture = setUpServerFixture(createDeskRecords);

async function queueWrite(name) {
  const write = WRITES[name];
  const context = { ...fixture, ...fixture.records, write, resource: name.split('/')[0] };
  if (write.prepare) {
    context.backupBeforeSteps = await fixture.server.createBackup();
    await takeSteps(context, write.prepare, 50);
    context.visit = await fixture.office.api.findRecord('visits', context.visit.id);
  }
  const phone = await fixture.openPhone({ isOnline: false });
  await write.run(phone.workspace, context);
  return { ...context, phone };
}

/** Resolves once the server has refused the write with `code`. */
async function provokeRefusal({ name, cause, code }) {
  const context = await queueWrite(name);
  const { phone } = context;
  await CAUSES[cause](context);
  await fixture.reconnect(phone);
  const firstRefusalCode = phone.network.listProblemCodes().find((problemCode) => problemCode !== 'unauthenticated');
  expect(findFirstFailure(phone)?.lastError.code ?? firstRefusalCode).toBe(code);
  return context;
}

async function expectDelivered({ phone, write, resource, ...context }) {
  const records = await fixture.office.api.listRecords(resource);
  const isDelivered = (record) => Object.entries(write.delivered).every(([field, value]) => record[field] === value);

  expect(phone.workspace.queue.listOperations()).toEqual([]);
  if (write.deleted) expect(records.map(({ id }) => id)).not.toContain(context[write.deleted].id);
  else expect(records.filter(isDelivered)).toHaveLength(1);
}

async function buildActionInput({ phone, office, otherTicket }) {
  const { correctableFields } = await readFailureDetails(phone.workspace, findFirstFailure(phone).id);
  const corrections = {
    title: 'Oven fan',
    assigneeId: office.id,
    technicianId: office.id,
    startDate: '2027-06-01',
    endDate: null,
    start: getPastInstant(45),
  };
  return {
    ticketId: otherTicket.id,
    values: Object.fromEntries(correctableFields.map((field) => [field, corrections[field]])),
  };
}

describe('the table', () => {
  it('has every kind of write that the API has', () => {
    const { paths } = API_DESCRIPTION;
    const kindsByMethod = { post: 'create', patch: 'update', delete: 'delete' };
    const apiKinds = Object.entries(paths).flatMap(([route, operations]) => {
      const [, , , resource, , action] = route.split('/');
      if (!RESOURCES.includes(resource) || !isUserWork({ resource }) || isCatalogResource(resource)) return [];
      const methods = Object.keys(operations).filter((method) => method in kindsByMethod);
      return methods.map((method) => `${resource}/${action ?? kindsByMethod[method]}`);
    });

    expect(new Set(WRITE_KINDS)).toEqual(new Set(apiKinds));
  });

  it('has every code with which this server refuses a write', () => {
    const expectedCodes = [...REFUSAL_CODES.filter((code) => !FOREIGN_CODES.includes(code)), 'file_missing'];

    expect(new Set(REFUSALS.map(({ code }) => code))).toEqual(new Set(expectedCodes));
  });
});

describe.each(REFUSALS)('$name after "$cause" ($code)', (refusal) => {
  const { outcome } = refusal;

  if (outcome === DELIVERED) {
    it('counts as delivered', async () => {
      await expectDelivered(await provokeRefusal(refusal));
    });
  } else if (outcome.length === 0) {
    it('says why nothing can be sent, and is refused again if it is sent anyway', async () => {
      const { phone } = await provokeRefusal(refusal);
      const operations = phone.workspace.queue.listOperations();
      expect(await listOfferedActions(phone)).toEqual([]);
      expect((await readFailureCard(phone)).message).toMatch(/nothing that can be sent|can be sent once/);
      expect((await readFailureCard(phone)).message).not.toMatch(UNRESOLVED_TEXT);

      await requeueOperations(phone.workspace, operations, operations);
      await phone.waitUntilIdle();

      expect(findFirstFailure(phone).lastError.code).toBe(refusal.code);
    });
  } else {
    it.each(outcome)('is delivered by %s', async (action) => {
      const context = await provokeRefusal(refusal);
      const { phone } = context;
      expect(await listOfferedActions(phone)).toEqual(outcome);
      expect((await readFailureCard(phone)).message).not.toMatch(UNRESOLVED_TEXT);

      await recoverFirstFailure(phone, action, await buildActionInput(context));

      await expectDelivered(context);
    });
  }
});

// The rest of the pairs: a refusal whose cause is gone by the time the phone has downloaded, or that it cannot see.
it.each(WRITE_KINDS)('%s has an action or a statement for every code, and is delivered in the end', async (name) => {
  const context = await queueWrite(name);
  const { phone } = context;
  phone.network.failRequests(/^(POST|PATCH|DELETE) /, { status: 404, code: 'route_not_found', count: 1 });
  await phone.setOnline(true);
  const { id, lastError } = findFirstFailure(phone);

  for (const code of [...REFUSAL_CODES, ...FOREIGN_CODES]) {
    await phone.workspace.queue.updateDeliveryStates([id], () => ({ lastError: { ...lastError, code } }));
    const { message } = await readFailureCard(phone);
    const hasAction = (await listOfferedActions(phone)).length > 0;
    expect({ code, isResolvable: hasAction || message.includes('nothing that can be sent') }).toEqual({
      code,
      isResolvable: true,
    });
    expect(message).not.toMatch(UNRESOLVED_TEXT);
  }
  await recoverFirstFailure(phone, 'retry');

  await expectDelivered(context);
});

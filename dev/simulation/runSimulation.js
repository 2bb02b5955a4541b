import { getCurrentMember } from '@repositories/memberRepository';
import { RESOURCES, RuleError } from '@waydesk/domain';
import { PHONE_EVENTS, USER_ACTIONS } from './actions/weightedActions';
import { INJECTED_STORAGE_ERROR_CODE } from './appProcess';
import { findDeliveryViolations } from './deliveryInvariants';
import { createLedger } from './ledger';
import { findPhoneViolations } from './phoneInvariants';
import { createRandom } from './random';
import { findServerViolations } from './serverInvariants';
import { createSimulatedPhone } from './simulatedPhone';

/**
 * @typedef {object} ActionContext
 * @property {import('@sync/workspace').Workspace} workspace
 * @property {string} text unique to this action, so that the invariants can follow its content
 * @property {object} member the acting member
 * @property {string[]} memberIds
 * @property {object} phone
 * @property {object} random
 * @property {object} ledger
 * @property {object} server
 */

const STORAGE_ERROR_CODES = ['storage_failed', INJECTED_STORAGE_ERROR_CODE];
const PHONE_EVENT_PROBABILITY = 0.7;
const WAIT_FOR_SYNC_PROBABILITY = 0.7;

/**
 * Lets a manager and two technicians perform `actionCount` actions under faults, on a new desk of `server`.
 * @returns {Promise<{ violations: string[], events: object[] }>}
 */
export async function runSimulation({ server, seed, actionCount, isIdempotencyRemoved = false }) {
  const random = createRandom(seed);
  const ledger = createLedger();
  const desk = await server.createDesk();
  const members = { maya: desk.manager, sam: desk.technician, lena: await desk.addMember({ displayName: 'Lena' }) };
  const phones = Object.entries(members).map(([name, member]) =>
    createSimulatedPhone({
      name,
      member,
      random: random.fork(name),
      context: { server, ledger, isIdempotencyRemoved },
    }),
  );
  const sharedContext = { server, ledger, memberIds: phones.map(({ member }) => member.id) };
  const startedAtMs = Date.now();

  await Promise.all(phones.map((phone) => phone.openApp()));
  phones.forEach((phone) => Object.assign(phone, { areFaultsEnabled: true }));
  for (let index = 1; index <= actionCount; index += 1) {
    await runStep(phones, { ...sharedContext, random: random.fork(index), text: `Action #${index}#` });
  }
  await settlePhones(phones, ledger);

  const serverRecords = await readServerRecords(server, desk, phones);
  const queuedOperations = phones.flatMap((phone) => phone.getWorkspace().queue.listOperations());
  const violations = [
    ...findDeliveryViolations({ ledger, queuedOperations }),
    ...findServerViolations({ ledger, serverRecords, startedAtMs }),
    ...(await Promise.all(phones.map((phone) => findPhoneViolations(phone, serverRecords)))).flat(),
  ];
  phones.forEach((phone) => phone.process.terminate());
  return { violations, events: ledger.events };
}

/** A phone that is not waited for goes on syncing while the next ones act. */
async function runStep(phones, context) {
  const { random } = context;
  if (random.drawChance(PHONE_EVENT_PROBABILITY)) await performAction(random.drawItem(phones), PHONE_EVENTS, context);
  await performAction(random.drawItem(phones), USER_ACTIONS, context);
  for (const phone of phones) {
    if (random.drawChance(WAIT_FOR_SYNC_PROBABILITY)) await phone.waitUntilIdle();
  }
}

/** Draws actions until the phone's state allows one. */
async function performAction(phone, actions, context) {
  let outcome = 'impossible';
  while (outcome === 'impossible') {
    await phone.openApp();
    const action = context.random.drawItem(actions);
    outcome = await attemptAction(phone, action, context);
    if (outcome !== 'impossible') context.ledger.recordEvent(phone.name, `${outcome}:${action.name}`);
  }
  if (outcome === 'rejected' && actions === USER_ACTIONS) context.ledger.rejectedTexts.push(context.text);
}

/** @returns {Promise<'accepted'|'impossible'|'rejected'|'interrupted'>} */
async function attemptAction(phone, action, context) {
  const workspace = phone.getWorkspace();
  try {
    await action({ ...context, phone, workspace, member: await getCurrentMember(workspace) });
    return 'accepted';
  } catch (error) {
    if (error instanceof RuleError) return 'impossible';
    if (!STORAGE_ERROR_CODES.includes(error.code)) throw error;
    return phone.process.isTerminated() ? 'interrupted' : 'rejected';
  }
}

/** Ends the faults, and lets the phones sync until nothing more happens. */
async function settlePhones(phones, ledger) {
  phones.forEach((phone) => Object.assign(phone, { areFaultsEnabled: false }));
  let previousWriteCount = null;
  while (previousWriteCount !== ledger.getWriteCount()) {
    previousWriteCount = ledger.getWriteCount();
    await ledger.waitForRequests();
    for (const phone of phones) await syncPhone(phone);
  }
}

async function syncPhone(phone) {
  do {
    await phone.openApp();
    phone.setOnline(true);
    await phone.getWorkspace().sync.syncNow();
    await phone.waitUntilIdle();
  } while (phone.process.session.getState().status !== 'ready');
}

/** @returns {Promise<Record<string, object[]>>} */
async function readServerRecords(server, desk, phones) {
  // The run may have expired the sessions that set the desk up.
  const clients = await Promise.all(
    phones.map(async ({ member }) => (await server.connectMember(desk, member.email)).api),
  );
  const entries = RESOURCES.map(async (resource) => {
    // A member lists only their own saved filter.
    const readers = resource === 'saved-filters' ? clients : clients.slice(0, 1);
    return [resource, (await Promise.all(readers.map((client) => client.listRecords(resource)))).flat()];
  });
  return Object.fromEntries(await Promise.all(entries));
}

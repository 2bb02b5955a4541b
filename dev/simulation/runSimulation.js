import { getCurrentMember } from '@repositories/memberRepository';
import { isPerUserResource, RESOURCES, RuleError } from '@waydesk/domain';
import { PHONE_EVENTS, USER_ACTIONS } from './actions/weightedActions';
import { INJECTED_STORAGE_ERROR_CODE } from './appProcess';
import { findConflictViolations } from './conflictInvariants';
import { findDeliveryViolations } from './deliveryInvariants';
import { findNotificationViolations } from './notificationInvariants';
import { findPhoneViolations } from './phoneInvariants';
import { findPlanViolations } from './planInvariants';
import { createRandom } from './random';
import { findRecoveryViolations } from './recoveryInvariants';
import { findReportViolations } from './reportInvariants';
import { createRunLog } from './runLog';
import { findServerViolations } from './serverInvariants';
import { createSimulatedPhone } from './simulatedPhone';
import { findTotalViolations } from './totalInvariants';

/**
 * @typedef {object} ActionContext
 * @property {import('@sync/workspace').Workspace} workspace
 * @property {string} text unique to this action, so that the invariants can follow its content
 * @property {object} member the acting member
 * @property {string[]} memberIds
 * @property {object} phone
 * @property {object} random
 * @property {object} runLog
 * @property {object} server
 * @property {object} desk
 * @property {{ latest: ?object }} backups
 */

const STORAGE_ERROR_CODES = ['storage_failed', INJECTED_STORAGE_ERROR_CODE];
const PHONE_EVENT_PROBABILITY = 0.7;
const WAIT_FOR_SYNC_PROBABILITY = 0.7;

/**
 * Lets a manager and two technicians, one with two phones, perform `actionCount` actions under faults, on a new desk of
 * `server`.
 * @param {{ alterRequest?: (config: object) => void }} options `alterRequest` goes to `createFaultyTransport`
 * @returns {Promise<{ violations: string[], events: object[] }>}
 */
export async function runSimulation({ server, seed, actionCount, alterRequest }) {
  const random = createRandom(seed);
  const runLog = createRunLog();
  const desk = await server.createDesk();
  const lena = await desk.addMember({ displayName: 'Lena' });
  const members = { maya: desk.manager, sam: desk.technician, samSpare: desk.technician, lena };
  const phones = Object.entries(members).map(([name, member]) =>
    createSimulatedPhone({ name, member, random: random.fork(name), context: { server, desk, runLog, alterRequest } }),
  );
  const technicians = [desk.technician, lena];
  const memberIds = [desk.manager, ...technicians].map(({ id }) => id);
  const sharedContext = { server, desk, runLog, memberIds, backups: { latest: null } };
  const startedAtMs = Date.now();

  for (const phone of phones) await phone.openApp();
  phones.forEach((phone) => Object.assign(phone, { areFaultsEnabled: true }));
  for (let index = 1; index <= actionCount; index += 1) {
    await runStep(phones, { ...sharedContext, random: random.fork(index), text: `Action #${index}#` });
  }
  const violations = await findViolations(phones, {
    ...sharedContext,
    random: random.fork('recovery'),
    technicians,
    startedAtMs,
  });
  phones.forEach((phone) => phone.process.terminate());
  return { violations, events: runLog.events };
}

/** Totals are checked while the phones hold refused work, and the rest once they have delivered all that they can. */
async function findViolations(phones, context) {
  const { server, desk, runLog, startedAtMs } = context;
  const violations = [...runLog.violations];
  const settle = () => settlePhones(phones, context);

  // A phone that is about to learn of its removal would leave the desk in the middle of the checks.
  for (const member of context.technicians) await desk.setRole(member, 'technician');
  await settle();
  const recordsBeforeRecovery = await readServerRecords(server, desk, phones);
  for (const phone of phones) violations.push(...(await findTotalViolations(phone, recordsBeforeRecovery)));
  for (const phone of phones) violations.push(...(await findRecoveryViolations(phone, context, settle)));

  const serverRecords = await readServerRecords(server, desk, phones);
  const queuedOperations = phones.flatMap((phone) => phone.getWorkspace().queue.listOperations());
  return [
    ...violations,
    ...findDeliveryViolations({ runLog, queuedOperations }),
    ...findServerViolations({ runLog, serverRecords, startedAtMs }),
    ...findConflictViolations({ runLog, serverRecords }),
    ...findNotificationViolations({ runLog, serverRecords }),
    ...findPlanViolations({ runLog, serverRecords }),
    ...findReportViolations({ runLog, serverRecords }),
    ...(await Promise.all(phones.map((phone) => findPhoneViolations(phone, serverRecords)))).flat(),
  ];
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
    if (outcome !== 'impossible') context.runLog.recordEvent(phone.name, `${outcome}:${action.name}`);
  }
  if (outcome === 'rejected' && actions === USER_ACTIONS) context.runLog.rejectedTexts.push(context.text);
}

/** @returns {Promise<'accepted'|'impossible'|'rejected'|'interrupted'>} */
async function attemptAction(phone, action, context) {
  const workspace = phone.getWorkspace();
  // The phone has just learned that its member was removed.
  if (!workspace) return 'impossible';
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
async function settlePhones(phones, { server, runLog }) {
  phones.forEach((phone) => Object.assign(phone, { areFaultsEnabled: false }));
  let previousWriteCount = null;
  while (previousWriteCount !== runLog.getWriteCount()) {
    previousWriteCount = runLog.getWriteCount();
    await runLog.waitForRequests();
    await server.waitForDueJobs();
    for (const phone of phones) await syncPhone(phone);
  }
}

async function syncPhone(phone) {
  do {
    await phone.openApp();
    phone.setOnline(true);
    await phone.getWorkspace()?.sync.syncNow();
    await phone.waitUntilIdle();
  } while (phone.process.session.getState().status !== 'ready');
}

/** @returns {Promise<Record<string, object[]>>} */
async function readServerRecords(server, desk, phones) {
  // The run may have expired the sessions that set the desk up.
  const emails = [...new Set(phones.map(({ member }) => member.email))];
  const clients = await Promise.all(emails.map(async (email) => (await server.connectMember(desk, email)).api));
  const entries = RESOURCES.map(async (resource) => {
    const readers = isPerUserResource(resource) ? clients : clients.slice(0, 1);
    return [resource, (await Promise.all(readers.map((client) => client.listRecords(resource)))).flat()];
  });
  return Object.fromEntries(await Promise.all(entries));
}

import { updateTicketFilter } from '@repositories/savedFilterRepository';
import * as signatures from '@repositories/signatureRepository';
import * as tasks from '@repositories/taskRepository';
import * as tickets from '@repositories/ticketRepository';
import { listHeldOperations } from '@sync/operationDependencies';
import { getNextTicketStatuses, isManager, isTicketOpen, TICKET_PRIORITIES } from '@waydesk/domain';
import { IMAGE_BASE64 } from '../../testing/testImages';
import { assertIsPossible, chooseRecord, chooseRecordToDelete } from '../recordChoice';
import { findSummaryViolations } from '../totalInvariants';
import { buildRecipient } from './reportActions';

export async function createTicket(context) {
  const customer = await chooseRecord(context, 'customers');
  await tickets.createTicket(context.workspace, { customerId: customer.id, title: context.text });
}

export async function createTicketForVisit(context) {
  const visit = await chooseRecord(context, 'visits', ({ ticketId }) => !ticketId);
  await tickets.createTicket(context.workspace, { visitId: visit.id, title: context.text });
}

export async function editTicket(context) {
  const { workspace, random, text } = context;
  const changes = random.drawItem([
    { title: text },
    { priority: random.drawItem(TICKET_PRIORITIES) },
    { assigneeId: random.drawItem([null, ...context.memberIds]), description: text },
  ]);
  await tickets.updateTicket(workspace, await chooseRecord(context, 'tickets'), changes);
}

export async function changeTicketStatus(context) {
  const ticket = await chooseRecord(context, 'tickets');
  const statuses = getNextTicketStatuses(ticket.status);
  const isStarting = statuses.includes('in_progress') && context.random.drawChance(0.5);
  const status = isStarting ? 'in_progress' : context.random.drawItem(statuses);
  await tickets.updateTicket(context.workspace, ticket, { status });
}

export async function closeTicket(context) {
  assertIsPossible(isManager(context.member));
  const ticket = await chooseRecord(context, 'tickets', ({ status }) => status !== 'closed');
  await tickets.updateTicket(context.workspace, ticket, { status: 'closed' });
}

export async function addTask(context) {
  await tasks.addTask(context.workspace, (await chooseRecord(context, 'tickets')).id, context.text);
}

export async function editTask(context) {
  const { workspace, random, text } = context;
  const task = await chooseRecord(context, 'tasks');
  await (random.drawChance(0.5)
    ? tasks.renameTask(workspace, task, text)
    : tasks.setTaskDone(workspace, task, !task.done));
}

export async function deleteTask(context) {
  await tasks.deleteTask(context.workspace, await chooseRecordToDelete(context, 'tasks'));
}

export async function saveFilter(context) {
  const customer = await chooseRecord(context, 'customers');
  const priorities = [context.random.drawItem(TICKET_PRIORITIES)];
  const assignee = context.random.drawItem(['any', 'me', 'unassigned', ...context.memberIds]);
  await updateTicketFilter(context.workspace, { priorities, assignee, customerId: customer.id });
}

export async function signOffTicket(context) {
  const canBeSigned = (ticket) => isTicketOpen(ticket) || Boolean(ticket.signatureId);
  await takeSignature(context, await chooseRecord(context, 'tickets', canBeSigned));
}

export async function signOffTicketWithRefusedWork(context) {
  const { workspace } = context;
  const heldEntries = listHeldOperations(workspace.queue.listOperations()).filter(
    ({ resource }) => resource !== 'signatures',
  );
  const ticketIds = heldEntries.map(({ references }) => references.ticketId);
  const ticket = await chooseRecord(context, 'tickets', ({ id }) => ticketIds.includes(id));
  if (!isTicketOpen(ticket)) await tickets.reopenTicket(workspace, ticket);
  await takeSignature(context, ticket);
}

async function takeSignature(context, ticket) {
  const { workspace, random, text } = context;
  const review = await signatures.getSignOffDraft(workspace, ticket.id);
  const excludedIds = review?.commentIds.filter(() => random.drawChance(0.2));
  const draft = await signatures.startSignOff(workspace, ticket.id, { excludedIds });
  const heldOperations = listHeldOperations(workspace.queue.listOperations());
  const reportRecipients = context.random.drawChance(0.3) ? [buildRecipient(context)] : [];
  await signatures.signOffTicket(workspace, draft, { signerName: text, imageBase64: IMAGE_BASE64, reportRecipients });
  context.runLog.violations.push(...findSummaryViolations(draft.workSummary, heldOperations));
}

import { listChangeableCrewVisits, listCrewVisits } from '@calculations/visitCrew';
import { isVisitFinished } from '@calculations/visitOrder';
import { getCorrectableTimes } from '@calculations/visitTimes';
import { addTechnician } from '@repositories/crewRepository';
import { createTicketWithVisit } from '@repositories/ticketRepository';
import { correctVisitTimes } from '@repositories/visitCorrectionRepository';
import * as progress from '@repositories/visitProgressRepository';
import * as visits from '@repositories/visitRepository';
import { getMemberWork, moveWork } from '@repositories/workMoveRepository';
import { canEditVisit, canTransitionVisit, isManager } from '@waydesk/domain';
import { assertIsPossible, chooseRecord, chooseRecordToDelete } from '../recordChoice';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

export async function createVisit(context) {
  const { workspace, random, text } = context;
  const ticket = random.drawChance(0.5) ? await chooseRecord(context, 'tickets') : null;
  await visits.createVisit(workspace, {
    customerId: ticket?.customerId ?? (await chooseRecord(context, 'customers')).id,
    ticketId: ticket?.id ?? null,
    technicianId: chooseTechnicianId(context),
    address: 'Alzaibar 1320',
    lat: null,
    lng: null,
    notes: text,
    ...buildPlannedTimes(random),
  });
}

export async function dispatchNewTicket(context) {
  const { workspace, random, text } = context;
  const ticket = { customerId: (await chooseRecord(context, 'customers')).id, title: text };
  const visit = { technicianId: chooseTechnicianId(context), address: 'Alzaibar 1320', lat: null, lng: null };
  await createTicketWithVisit(workspace, ticket, { ...visit, ...buildPlannedTimes(random) });
}

export async function addSecondTechnician(context) {
  assertIsPossible(isManager(context.member));
  const visit = await chooseRecord(context, 'visits', (record) => !isVisitFinished(record) && !record.isRefused);
  await addTechnician(context.workspace, visit.id, chooseTechnicianId(context));
}

export async function moveCrew(context) {
  const { workspace, member, random } = context;
  const allVisits = await workspace.records.listRecords('visits');
  const listCrew = (visit) => listChangeableCrewVisits(member, listCrewVisits(visit, allVisits));
  const visit = await chooseEditableVisit(context, (record) => listCrew(record).length > 0);
  await visits.updateVisit(workspace, visit, buildPlannedTimes(random), { crewVisits: listCrew(visit) });
}

export async function moveMemberWork(context) {
  const { workspace, random, memberIds } = context;
  assertIsPossible(isManager(context.member));
  const { technicianId } = await chooseRecord(context, 'visits', ({ status }) => status === 'scheduled');
  const work = await getMemberWork(workspace, technicianId);
  assertIsPossible(Boolean(work));
  const colleagueId = random.drawItem(memberIds.filter((userId) => userId !== technicianId));
  const records = [...work.visits, ...(random.drawChance(0.5) ? work.tickets : [])];
  await moveWork(workspace, technicianId, Object.fromEntries(records.map(({ id }) => [id, colleagueId])));
}

export async function editVisit(context) {
  const { workspace, random, text } = context;
  const values = random.drawItem([
    { notes: text },
    { address: text, lat: -34.9, lng: -56.2 },
    buildPlannedTimes(random),
    { technicianId: chooseTechnicianId(context) },
    { customerId: (await chooseRecord(context, 'customers')).id, ticketId: null },
  ]);
  await visits.updateVisit(workspace, await chooseEditableVisit(context), values);
}

/** Moves a visit to one of its customer's sites, or to a typed address that is saved as one. */
export async function moveVisitToSite(context) {
  const { workspace, random, text } = context;
  const visit = await chooseEditableVisit(context);
  if (random.drawChance(0.5)) {
    const newSite = { name: text, accessNotes: '' };
    await visits.updateVisit(workspace, visit, { address: text, lat: null, lng: null }, { newSite });
    return;
  }
  const { id, address, lat, lng } = await chooseRecord(
    context,
    'sites',
    (site) => site.customerId === visit.customerId,
  );
  await visits.updateVisit(workspace, visit, { siteId: id, address, lat, lng });
}

export async function linkVisitTicket(context) {
  const visit = await chooseEditableVisit(context, ({ ticketId }) => !ticketId);
  const ticket = await chooseRecord(context, 'tickets', ({ customerId }) => customerId === visit.customerId);
  await visits.linkVisitTicket(context.workspace, visit.id, ticket.id);
}

export async function deleteVisit(context) {
  const isDeletable = (visit) => canEditVisit(context.member, visit) && visit.status === 'scheduled';
  const visit = await chooseRecordToDelete(context, 'visits', isDeletable);
  await visits.deleteVisit(context.workspace, visit.id);
}

export async function startTravel(context) {
  await progress.startTravel(context.workspace, (await chooseOwnVisit(context, ['scheduled'])).id);
}

/** It withdraws an unsent start, which the run log has to know first. */
export async function undoTravel(context) {
  const { workspace, runLog } = context;
  const visit = await chooseOwnVisit(context, ['travelling']);
  runLog.recordRelease(progress.listUnsentDriveOperations(workspace, visit.id), 'discarded');
  await progress.undoTravel(workspace, visit.id);
}

/** Moves the visit's first time earlier, or its last one later. */
export async function correctTimes(context) {
  const { workspace, random } = context;
  const visit = await chooseEditableVisit(context, ({ travelStartedAt }) => Boolean(travelStartedAt));
  const times = Object.entries(getCorrectableTimes(visit));
  const [[field, time], direction] = random.drawItem([
    [times[0], -1],
    [times.at(-1), 1],
  ]);
  const correctedMs = Date.parse(time) + direction * random.drawInteger(1, 30) * MINUTE_MS;
  await correctVisitTimes(workspace, visit, { [field]: new Date(correctedMs).toISOString() });
}

export async function arriveAtVisit(context) {
  const { workspace, random } = context;
  const visit = await chooseOwnVisit(context, random.drawChance(0.8) ? ['travelling'] : ['scheduled']);
  await progress.arriveAtVisit(workspace, visit.id, { manualMileageKm: random.drawItem([null, null, 7.5]) });
}

/** The background task stores a GPS fix, which gives the visit a GPS total. */
export async function recordPosition(context) {
  const { workspace } = context;
  await chooseOwnVisit(context, ['travelling']);
  const point = { lat: -34.9, lng: -56.2, accuracyM: 5, ts: workspace.getCurrentTime() };
  await workspace.services.locationService.emitPoints([point]);
}

export async function completeVisit(context) {
  const visit = await chooseEditableVisit(context, ({ status }) => status === 'on_site');
  await progress.completeVisit(context.workspace, visit.id, {
    breakMinutes: context.random.drawItem([0, 1, 30]),
    returnVisit: context.random.drawItem([undefined, buildReturnVisit(context)]),
  });
}

/** An emergency: the active visit ends with a return visit, and another one starts. */
export async function interruptVisit(context) {
  const { workspace } = context;
  const activeVisit = await chooseOwnVisit(context, ['travelling', 'on_site']);
  const nextVisit = await chooseOwnVisit(context, ['scheduled']);
  const finishVisit = activeVisit.status === 'on_site' ? progress.completeVisit : progress.cancelVisit;
  // The action's text must not be stored if the start fails, so the return visit has no notes.
  await finishVisit(workspace, activeVisit.id, { returnVisit: { ...buildReturnVisit(context), notes: '' } });
  await progress.startTravel(workspace, nextVisit.id);
}

export async function cancelVisit(context) {
  assertIsPossible(isManager(context.member) || context.random.drawChance(0.2));
  const visit = await chooseEditableVisit(context, ({ status }) => canTransitionVisit(status, 'cancelled'));
  await progress.cancelVisit(context.workspace, visit.id, {
    reason: context.random.drawItem([undefined, context.text]),
  });
}

export async function saveMileage(context) {
  const { workspace, random } = context;
  const visit = await chooseEditableVisit(context, ({ status }) => status !== 'scheduled');
  const saveFigure = random.drawItem([progress.saveManualMileage, progress.saveReturnMileage]);
  await saveFigure(workspace, visit, random.drawInteger(1, 500) / 10);
}

function chooseEditableVisit(context, isSuitable = () => true) {
  return chooseRecord(context, 'visits', (visit) => canEditVisit(context.member, visit) && isSuitable(visit));
}

function chooseOwnVisit(context, statuses) {
  const { userId } = context.member;
  return chooseRecord(context, 'visits', (visit) => visit.technicianId === userId && statuses.includes(visit.status));
}

function chooseTechnicianId({ member, memberIds, random }) {
  return isManager(member) ? random.drawItem(memberIds) : member.userId;
}

function buildReturnVisit({ random, text }) {
  return { plannedStart: buildPlannedTimes(random).plannedStart, notes: text };
}

function buildPlannedTimes(random) {
  const startMs = Date.UTC(2027, 0, 12, random.drawInteger(0, 200));
  return { plannedStart: new Date(startMs).toISOString(), plannedEnd: new Date(startMs + HOUR_MS).toISOString() };
}

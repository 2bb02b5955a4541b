import { getTravelInterval } from '@calculations/visitTimes';
import { getChangeSubject } from '@repositories/changeSubjectRepository';
import { getDraftStorage } from '@repositories/comments/commentDraftRepository';
import { readGpsMileageKm } from '@repositories/trackRepository';
import { createUnsentWorkStorage } from '@services/storage/unsentWorkStorage';
import { isUserWork } from '@sync/operation';
import { findTravellingVisit } from './travellingVisit';

/**
 * Call it before the cached records are cleared: operations and drafts refer to tickets and customers only by id.
 * Once they are cleared, it keeps the labels that it saved before.
 */
export async function saveUnsentWorkLabels(workspace) {
  try {
    await replaceLabels(workspace);
  } catch (error) {
    // Unsent work is kept even without its labels, so this must not keep the desk's data on the phone.
    workspace.services.logger.warn('saving the labels of unsent work failed', error);
  }
}

async function replaceLabels(workspace) {
  const { desk, userId, services } = workspace;
  const storage = createUnsentWorkStorage(services.keyValueStorage, userId, services.logger);
  const savedLabels = (await storage.listLabels()).find((labels) => labels.desk.id === desk.id);
  const drafts = await getDraftStorage(workspace).listDrafts();
  const drive = await readUnfinishedDrive(workspace);
  const sources = [
    ...workspace.queue.listOperations().filter(isUserWork),
    ...drafts.map(({ id, parent }) => ({ id, references: parent })),
    ...(drive ? [{ id: drive.id, references: { visitId: drive.id } }] : []),
  ];
  if (sources.length === 0) return storage.deleteLabels(desk.id);

  const entries = await Promise.all(
    sources.map(async (source) => [source.id, await readSubject(workspace, source, savedLabels?.subjects[source.id])]),
  );
  return storage.writeLabels({ email: workspace.user.email, desk, drive, subjects: Object.fromEntries(entries) });
}

async function readSubject(workspace, source, savedSubject) {
  const { ticket, customer } = await getChangeSubject(workspace, source);
  const owner = customer ?? (ticket && (await workspace.records.getRecord('customers', ticket.customerId)));
  return {
    ticket: ticket ? { number: ticket.number, title: ticket.title } : (savedSubject?.ticket ?? null),
    customer: owner ? { name: owner.name } : (savedSubject?.customer ?? null),
  };
}

/** A GPS total is queued only on arrival, so until then no operation holds it. */
async function readUnfinishedDrive(workspace) {
  const visit = await findTravellingVisit(workspace);
  if (!visit) return null;
  const mileageKm = await readGpsMileageKm(workspace, visit.id, getTravelInterval(visit));
  return mileageKm ? { id: visit.id, startedAt: visit.travelStartedAt, mileageKm } : null;
}

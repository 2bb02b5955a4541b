import { getTravelInterval } from '@calculations/visitTimes';
import { createUnsentWorkStorage } from '@services/storage/unsentWorkStorage';
import { isUserWork } from '@sync/operation';
import { getChangeSubject } from '../changeSubjectRepository';
import { getDraftStorage } from '../comments/commentDraftRepository';
import { readGpsMileageKm } from '../tracking/trackRepository';
import { findActiveVisit } from '../visitProgressRepository';

/** Call it before the cached records are cleared: operations and drafts refer to tickets and customers only by id. */
export async function saveUnsentWorkLabels(workspace) {
  const { desk, userId, services } = workspace;
  const storage = createUnsentWorkStorage(services.keyValueStorage, userId);
  const drafts = await getDraftStorage(workspace).listDrafts();
  const drive = await readUnfinishedDrive(workspace);
  const sources = [
    ...workspace.queue.listOperations().filter(isUserWork),
    ...drafts.map(({ id, parent }) => ({ id, references: parent })),
    ...(drive ? [{ id: drive.id, references: { visitId: drive.id } }] : []),
  ];
  if (sources.length === 0) return storage.deleteLabels(desk.id);

  const entries = await Promise.all(sources.map(async (source) => [source.id, await readSubject(workspace, source)]));
  return storage.writeLabels({ email: workspace.user.email, desk, drive, subjects: Object.fromEntries(entries) });
}

async function readSubject(workspace, source) {
  const { ticket, customer } = await getChangeSubject(workspace, source);
  const owner = customer ?? (ticket && (await workspace.records.getRecord('customers', ticket.customerId)));
  return {
    ticket: ticket && { number: ticket.number, title: ticket.title },
    customer: owner && { name: owner.name },
  };
}

/** A GPS total is queued only on arrival, so until then no operation holds it. */
async function readUnfinishedDrive(workspace) {
  const visit = await findActiveVisit(workspace);
  if (visit?.status !== 'travelling') return null;
  const mileageKm = await readGpsMileageKm(workspace, visit.id, getTravelInterval(visit));
  return mileageKm ? { id: visit.id, startedAt: visit.travelStartedAt, mileageKm } : null;
}

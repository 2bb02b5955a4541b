import {
  assertCanCreateVisit,
  assertCanDeleteVisit,
  assertCanUpdateVisit,
  createValidationError,
  hasChangedField,
} from '@waydesk/domain';
import { reinstateOccurrence } from '../maintenance-plans/occurrences.js';
import { assertCanAssignMember } from '../members/rules.js';
import { notifyVisitChange } from '../notifications/rules.js';
import { correctArrivalPin } from '../sites/arrivalPin.js';
import { resolveSiteId } from '../sites/rules.js';
import { deleteRecord } from '../sync/deletions.js';
import { mergePatch, savePatch } from '../sync/patches.js';
import { insertRecord } from '../sync/records.js';
import { ensureCustomerExists } from '../sync/restoration.js';
import { getReferencedTicket } from '../tickets/rules.js';
import { correctCompletionEntry, moveVisitEntriesToTicket } from './entries.js';
import { hasVisitEntries, VISITS } from './sql.js';

export async function createVisit(write, body) {
  const visit = { technicianId: write.member.userId, ...body };
  await ensureCustomerExists(write, visit.customerId);
  assertCanCreateVisit({ member: write.member, visit, ticket: await getReferencedTicket(write, visit) });

  await assertCanAssignMember(write, 'technicianId', visit.technicianId);
  const savedVisit = await insertRecord(write, VISITS, { ...visit, siteId: await resolveSiteId(write, visit) });
  notifyVisitChange(write, null, savedVisit);
  return savedVisit;
}

export async function updateVisit(write, id, body) {
  assertMileageHasSource(body);
  await reinstateOccurrence(write, { visitId: id });
  const patch = await mergePatch(write, VISITS, id, body);
  const { record: visit, changes } = patch;
  if (hasChangedField(visit, changes, 'customerId')) await ensureCustomerExists(write, changes.customerId);

  const ticket = await getReferencedTicket(write, { ...visit, ...changes });
  const hasEntries = await hasVisitEntries(write, id);
  assertCanUpdateVisit({ member: write.member, visit, changes, ticket, hasEntries });

  if (hasChangedField(visit, changes, 'technicianId')) {
    await assertCanAssignMember(write, 'technicianId', changes.technicianId);
  }
  if (hasChangedField(visit, changes, 'ticketId')) await moveVisitEntriesToTicket(write, id, changes.ticketId);
  if (changes.arrivedAt || changes.completedAt) await correctCompletionEntry(write, visit, changes);
  const siteId = await resolveSiteId(write, { ...visit, ...changes });
  await correctArrivalPin(write, visit, { ...visit, ...changes, siteId });
  const savedVisit = await savePatch(write, { ...patch, changes: { ...changes, siteId } });
  notifyVisitChange(write, patch.isRestore ? null : visit, savedVisit);
  return savedVisit;
}

export function deleteVisit(write, id, query) {
  return deleteRecord(write, VISITS, id, query, {
    async beforeDelete(visit) {
      assertCanDeleteVisit({ member: write.member, visit, hasEntries: await hasVisitEntries(write, id) });
    },
    afterDelete: (visit) => notifyVisitChange(write, visit, null),
  });
}

// OpenAPI 3.0 cannot make one property depend on another.
function assertMileageHasSource(body) {
  if (Object.hasOwn(body, 'mileageKm') !== Object.hasOwn(body, 'mileageSource')) {
    throw createValidationError('mileageSource', 'must be sent together with mileageKm');
  }
}

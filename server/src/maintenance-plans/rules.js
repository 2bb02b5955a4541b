import { assertCanChangePlan, hasChangedField } from '@waydesk/domain';
import { CHECKLISTS } from '../checklists/sql.js';
import { assertCanAssignMember } from '../members/rules.js';
import { resolveSiteId } from '../sites/rules.js';
import { deleteRecord } from '../sync/deletions.js';
import { mergePatch, savePatch } from '../sync/patches.js';
import { findRow, insertRecord } from '../sync/records.js';
import { ensureCustomerExists } from '../sync/restoration.js';
import { schedulePlan } from './scheduling.js';
import { MAINTENANCE_PLANS } from './sql.js';

export async function createPlan(write, body) {
  assertCanChangePlan({ member: write.member });
  await ensureCustomerExists(write, body.customerId);
  await assertCanAssignMember(write, 'technicianId', body.technicianId);

  const plan = await insertRecord(write, MAINTENANCE_PLANS, { ...body, ...(await resolveLinks(write, body)) });
  await schedulePlan(write, plan.id, plan.updatedAt);
  return plan;
}

export async function updatePlan(write, id, body) {
  const patch = await mergePatch(write, MAINTENANCE_PLANS, id, body);
  const { record, changes } = patch;
  assertCanChangePlan({ member: write.member });
  if (hasChangedField(record, changes, 'technicianId')) {
    await assertCanAssignMember(write, 'technicianId', changes.technicianId);
  }

  const links = await resolveLinks(write, { ...record, ...changes });
  const plan = await savePatch(write, { ...patch, changes: { ...changes, ...links } });
  await schedulePlan(write, id, patch.updatedAt);
  return plan;
}

export async function deletePlan(write, id, query) {
  const remainingPlan = await deleteRecord(write, MAINTENANCE_PLANS, id, query, {
    beforeDelete: () => assertCanChangePlan({ member: write.member }),
  });
  await schedulePlan(write, id);
  return remainingPlan;
}

/** An unknown site or checklist is dropped rather than refused, as a visit's site is. */
async function resolveLinks(write, plan) {
  const checklistRow = plan.checklistId && (await findRow(write, CHECKLISTS, plan.checklistId));
  return { siteId: await resolveSiteId(write, plan), checklistId: checklistRow ? plan.checklistId : null };
}

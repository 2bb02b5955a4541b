import { getPlanTimeZone } from '@calculations/planOutlook';
import { assertCanChangePlan, compareStrings, getInitialValues, getWallClockDay, groupBy } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { getDeskSettings } from './deskSettingsRepository';
import { getCurrentMember } from './memberRepository';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { findRecord, listCustomerRecords, requireRecord } from './recordQueries';

/** @import { Checklist, MaintenancePlan, Member, Site, Values, Visit } from '@services/api/recordTypes' */
/** @typedef {Omit<Values<'MaintenancePlanCreate'>, 'customerId'>} PlanValues */

/**
 * A plan with the records that it names and the visits that it has created.
 * @typedef {object} PlanDetails
 * @property {MaintenancePlan} plan
 * @property {Member|null} technician
 * @property {Site|null} site
 * @property {Checklist|null} checklist
 * @property {Visit[]} visits
 * @property {('technicianRemoved'|'siteDeleted'|'checklistDeleted')[]} problems
 * @property {boolean} areVisitsComplete
 * @property {string} [timeZone]
 */

const RESOURCE = 'maintenance-plans';

/** @returns {Promise<PlanDetails[]>} by first start */
export async function listPlanDetails(workspace, customerId) {
  const plans = await listCustomerRecords(workspace, RESOURCE, customerId);
  if (plans.length === 0) return [];
  const [visits, deskSettings] = await Promise.all([
    listCustomerRecords(workspace, 'visits', customerId),
    getDeskSettings(workspace),
  ]);
  const visitsByPlanId = groupBy(visits, ({ planId }) => planId);

  plans.sort((first, second) => compareStrings(first.firstStart, second.firstStart));
  return Promise.all(
    plans.map(async (plan) => ({
      plan,
      ...(await readLinkedRecords(workspace, plan)),
      visits: visitsByPlanId.get(plan.id) ?? [],
      areVisitsComplete: workspace.records.isComplete('visits'),
      timeZone: getPlanTimeZone(deskSettings),
    })),
  );
}

/**
 * The server creates the plan's visits once it has the plan.
 * @param {PlanValues} values
 * @returns {Promise<string>} the new plan's id
 */
export const createPlan = defineCommand(async (workspace, customerId, values) => {
  assertCanChangePlan({ member: await getCurrentMember(workspace) });
  await requireRecord(workspace, 'customers', customerId);
  return createRecord(workspace, RESOURCE, { customerId, ...getInitialValues(RESOURCE), ...values });
});

/**
 * @param {MaintenancePlan} plan the plan as the user saw it
 * @param {Partial<PlanValues>} values
 */
export const updatePlan = defineCommand(async (workspace, plan, values) => {
  assertCanChangePlan({ member: await getCurrentMember(workspace) });
  await requireRecord(workspace, RESOURCE, plan.id);
  await updateRecord(workspace, RESOURCE, plan, values);
});

/**
 * Makes today the plan's last day.
 * @param {MaintenancePlan} plan
 */
export const endPlan = defineCommand(async (workspace, plan) => {
  const timeZone = getPlanTimeZone(await getDeskSettings(workspace));
  await updatePlan(workspace, plan, { endDate: getWallClockDay(workspace.getEditTime(), timeZone) });
});

/** @param {MaintenancePlan} plan */
export const deletePlan = defineCommand(async (workspace, plan) => {
  assertCanChangePlan({ member: await getCurrentMember(workspace) });
  await deleteRecord(workspace, RESOURCE, plan);
});

async function readLinkedRecords(workspace, { technicianId, siteId, checklistId }) {
  const [technician, site, checklist] = await Promise.all([
    findRecord(workspace, 'members', technicianId),
    findRecord(workspace, 'sites', siteId),
    findRecord(workspace, 'checklists', checklistId),
  ]);
  const problems = [
    technician?.removedAt && 'technicianRemoved',
    siteId && !site && workspace.records.isComplete('sites') && 'siteDeleted',
    checklistId && !checklist && workspace.records.isComplete('checklists') && 'checklistDeleted',
  ];
  return { technician, site, checklist, problems: problems.filter(Boolean) };
}

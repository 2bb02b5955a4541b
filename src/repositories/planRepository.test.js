import { openTestPhone } from '../../dev/testing/openTestPhone';
import {
  buildDeskSettings,
  buildMaintenancePlan,
  buildMember,
  CUSTOMER,
  MANAGER,
} from '../../dev/testing/recordFactories';
import { endPlan, listPlanDetails, updatePlan } from './planRepository';

const PLAN = buildMaintenancePlan();
const MISSING_ID = 'e0000000-0000-4000-8000-000000000001';

it("refuses a technician's edit", async () => {
  const { workspace } = await openTestPhone({ records: { 'maintenance-plans': [PLAN] } });

  await expect(updatePlan(workspace, PLAN, { paused: true })).rejects.toMatchObject({ code: 'manager_required' });
});

it("ends a plan on the desk's current day", async () => {
  const records = {
    'maintenance-plans': [PLAN],
    'desk-settings': [buildDeskSettings({ timeZone: 'Pacific/Honolulu' })],
  };
  const { workspace } = await openTestPhone({ member: MANAGER, records });

  await endPlan(workspace, PLAN);

  expect(await listPlanDetails(workspace, CUSTOMER.id)).toMatchObject([{ plan: { endDate: '2027-01-11' } }]);
});

it('reports a removed technician, a deleted site and a deleted checklist', async () => {
  const formerMember = buildMember({ removedAt: '2027-01-11T09:00:00.000Z' });
  const plan = buildMaintenancePlan({ technicianId: formerMember.id, siteId: MISSING_ID, checklistId: MISSING_ID });
  const { workspace } = await openTestPhone({ records: { members: [formerMember], 'maintenance-plans': [plan] } });

  const [{ problems }] = await listPlanDetails(workspace, CUSTOMER.id);

  expect(problems).toEqual(['technicianRemoved', 'siteDeleted', 'checklistDeleted']);
});

import { openTestPhone } from '../../../dev/testing/openTestPhone';
import { buildVisit, MANAGER, TECHNICIAN } from '../../../dev/testing/recordFactories';
import { reconnectPhone, recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { arriveAtVisit, cancelVisit, completeVisit } from '../visitProgressRepository';

it.each([
  ['completed', completeVisit],
  ['cancelled', cancelVisit],
])('sends a visit that was saved as new during the next one, once that one is %s', async (_, finishVisit) => {
  const [firstVisit, nextVisit] = [buildVisit(), buildVisit()];
  const phone = await openTestPhone({ records: { visits: [firstVisit, nextVisit] }, isOnline: false });
  phone.backend.actAs(MANAGER).runVisitAction(firstVisit.id, 'cancel');
  await arriveAtVisit(phone.workspace, firstVisit.id);
  await completeVisit(phone.workspace, firstVisit.id);
  await arriveAtVisit(phone.workspace, nextVisit.id);
  await reconnectPhone(phone);
  const newVisitId = await recoverFirstFailure(phone);

  await finishVisit(phone.workspace, nextVisit.id);
  await phone.waitUntilIdle();

  expect(phone.backend.findRecord('visits', newVisitId).status).toBe('completed');
});

it('does not start an unfinished visit that was refused', async () => {
  const [refusedVisit, activeVisit] = [buildVisit(), buildVisit()];
  const phone = await openTestPhone({ records: { visits: [refusedVisit, activeVisit] }, isOnline: false });
  phone.backend.actAs(TECHNICIAN).runVisitAction(activeVisit.id, 'start-travel');
  await arriveAtVisit(phone.workspace, refusedVisit.id);
  await reconnectPhone(phone);

  await cancelVisit(phone.workspace, activeVisit.id);
  await phone.waitUntilIdle();

  expect(phone.backend.findRecord('visits', refusedVisit.id).status).toBe('scheduled');
});

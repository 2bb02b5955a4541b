import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildVisit, MANAGER } from '../../dev/testing/recordFactories';
import { addTechnician } from './crewRepository';

it('adds one visit with the same plan, also when it is called twice', async () => {
  const visit = buildVisit({ notes: 'Bring a ladder' });
  const phone = await openTestPhone({ member: MANAGER, records: { visits: [visit] } });

  const [visitId] = await Promise.all([1, 2].map(() => addTechnician(phone.workspace, visit.id, MANAGER.id)));
  await phone.waitUntilIdle();

  expect(phone.backend.listRecords('visits')).toHaveLength(2);
  expect(phone.backend.findRecord('visits', visitId)).toMatchObject({
    technicianId: MANAGER.id,
    plannedStart: '2027-01-12T10:00:00.000Z',
    plannedEnd: '2027-01-12T11:00:00.000Z',
    notes: 'Bring a ladder',
  });
});

it('rejects a visit that was cancelled meanwhile', async () => {
  const visit = buildVisit({ status: 'cancelled' });
  const phone = await openTestPhone({ member: MANAGER, records: { visits: [visit] } });

  await expect(addTechnician(phone.workspace, visit.id, MANAGER.id)).rejects.toMatchObject({
    code: 'invalid_visit_transition',
  });
});

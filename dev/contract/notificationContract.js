import { buildNotification, buildVisit } from '../testing/recordFactories';

const SEEN = { seenAt: '2020-01-01T10:00:00.000Z', updatedAt: '2020-01-01T10:00:00.000Z' };

export function describeNotificationContract(target) {
  async function listVisitNotifications(visit) {
    const { items } = await target.technician.listChanges('notifications');
    return items.filter(({ visitId }) => visitId === visit.id);
  }

  function assignVisit() {
    return target.manager.createVisit({ technicianId: target.technician.id });
  }

  describe('notifications', () => {
    it('lists them with the fields of the test factory', async () => {
      const [notification] = await listVisitNotifications(await assignVisit());

      expect(Object.keys(notification).sort()).toEqual(Object.keys(buildNotification({ visit: buildVisit() })).sort());
    });

    it("records the manager's writes to a visit, and not the technician's own", async () => {
      const visit = await assignVisit();

      await target.technician.updateRecord('visits', visit.id, {
        plannedStart: '2020-01-01T08:00:00.000Z',
        plannedEnd: '2020-01-01T09:00:00.000Z',
      });
      await target.manager.deleteRecord('visits', visit.id);

      expect(await listVisitNotifications(visit)).toMatchObject([
        { kind: 'visit_assigned' },
        { kind: 'visit_cancelled', customerName: 'Harbor Dental', plannedStart: '2020-01-01T08:00:00.000Z' },
      ]);
    });

    it('lets only the recipient mark one as seen', async () => {
      const [{ id }] = await listVisitNotifications(await assignVisit());
      const path = `notifications/${id}/mark-seen`;

      const refusal = await target.manager.sendToDesk('POST', path, SEEN);
      const response = await target.technician.sendToDesk('POST', path, SEEN);

      expect([refusal.data.code, response.data.seenAt]).toEqual(['not_own_record', '2020-01-01T10:00:00.000Z']);
    });
  });
}

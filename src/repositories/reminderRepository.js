import { listExpectedReminders } from '@calculations/reminders';
import { findRecord } from './recordQueries';

export const REMINDER_RESOURCES = ['visits', 'customers', 'tickets'];

/** Resolves to the user's expected reminders, each with the `customer` and `ticket` that its text names, or null. */
export async function listReminders(workspace) {
  const visits = await workspace.records.listRecordsBy('visits', 'status', ['scheduled', 'travelling', 'on_site']);
  const reminders = listExpectedReminders(visits, {
    technicianId: workspace.userId,
    nowMs: workspace.services.clock.now(),
  });
  return Promise.all(
    reminders.map(async (reminder) => ({
      ...reminder,
      customer: await findRecord(workspace, 'customers', reminder.visit.customerId),
      ticket: await findRecord(workspace, 'tickets', reminder.visit.ticketId),
    })),
  );
}

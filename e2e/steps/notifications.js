import { queryDatabase } from '../../dev/server/database.mjs';

/** Makes the desk's notifications 2 minutes older, and runs the mail job as its cron item would. */
export async function runMailJobAfterGrace(server, desk) {
  await queryDatabase(
    server.databaseUrl,
    "UPDATE notifications SET created_at = created_at - interval '2 minutes' WHERE desk_id = $1",
    [desk.id],
  );
  await queryDatabase(server.databaseUrl, "SELECT FROM graphile_worker.add_job('mail-notifications')");
  await server.waitForDueJobs();
}

/** The manager schedules a visit to a new customer for the technician. */
export async function assignVisit({ manager, technician }, customerName, fields) {
  const { id: customerId } = await manager.api.createCustomer({ name: customerName });
  return manager.api.createVisit({ customerId, technicianId: technician.id, ...fields });
}

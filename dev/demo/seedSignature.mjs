import { buildWorkSummary } from '@waydesk/domain';

async function readWorkSummary(technician, ticket) {
  const { api } = technician;
  const resources = ['visits', 'tasks', 'comments', 'time-entries', 'costs'];
  const [visits, tasks, comments, timeEntries, costs] = await Promise.all(
    resources.map(async (resource) =>
      (await api.listRecords(resource)).filter(({ ticketId }) => ticketId === ticket.id),
    ),
  );
  return buildWorkSummary({
    desk: (await api.listRecords('desk-settings'))[0],
    customer: await api.findRecord('customers', ticket.customerId),
    sites: await api.listRecords('sites'),
    ticket,
    technician: await api.findRecord('members', technician.id),
    members: await api.listRecords('members'),
    visits,
    tasks,
    comments,
    timeEntries,
    costs,
  });
}

export async function seedSignature({ technician, ticket, signedAt }, { signerName, image }) {
  await technician.api.createRecord('signatures', {
    ticketId: ticket.id,
    signerName,
    imageKey: await technician.api.uploadDemoImage(image),
    signedAt,
    updatedAt: signedAt,
    workSummary: await readWorkSummary(technician, ticket),
  });
}

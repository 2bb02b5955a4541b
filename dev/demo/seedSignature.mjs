import Big from 'big.js';
import { DEMO_DESK_NAME } from './testLogins.mjs';

async function buildWorkSummary(members, technician, ticket) {
  const { api } = technician;
  const resources = ['tasks', 'comments', 'time-entries', 'costs'];
  const [tasks, comments, timeEntries, costs] = await Promise.all(
    resources.map(async (resource) =>
      (await api.listRecords(resource)).filter(({ ticketId }) => ticketId === ticket.id),
    ),
  );
  const customer = await api.findRecord('customers', ticket.customerId);
  const namesById = new Map(Object.values(members).map((member) => [member.id, member.displayName]));

  return {
    deskName: DEMO_DESK_NAME,
    customerName: customer.name,
    customerAddress: customer.address,
    ticketNumber: ticket.number,
    ticketTitle: ticket.title,
    technicianName: technician.displayName,
    currency: 'USD',
    tasks: tasks.filter((task) => task.done).map(({ text }) => ({ text })),
    comments: comments
      .filter((comment) => !comment.internal)
      .map(({ authorId, body, createdAt }) => ({ authorName: namesById.get(authorId), body, createdAt })),
    timeEntries: timeEntries.map(({ userId, start, minutes }) => ({
      memberName: namesById.get(userId),
      start,
      minutes,
    })),
    totalMinutes: timeEntries.reduce((sum, timeEntry) => sum + timeEntry.minutes, 0),
    costs: costs.map(({ description, quantity, unitPrice, total }) => ({ description, quantity, unitPrice, total })),
    costTotal: costs.reduce((sum, cost) => sum.plus(cost.total), new Big(0)).toFixed(2),
  };
}

export async function seedSignature({ members, technician, ticket, signedAt }, { signerName, image }) {
  await technician.api.createRecord('signatures', {
    ticketId: ticket.id,
    signerName,
    imageKey: await technician.api.uploadDemoImage(image),
    signedAt,
    updatedAt: signedAt,
    workSummary: await buildWorkSummary(members, technician, ticket),
  });
}

import { min, subMinutes } from 'date-fns';
import { createTimeline, getLocalTime } from './demoTime.mjs';
import { seedSignature } from './seedSignature.mjs';
import { seedVisit } from './seedVisit.mjs';

/**
 * @typedef {object} DemoTicket
 * @property {number} day The creation day, in days from today.
 * @property {string} customer A name in DEMO_CUSTOMERS.
 * @property {string} title
 * @property {string} description
 * @property {string} status The final status.
 * @property {string} [priority]
 * @property {string} [assignee] A key of TEST_LOGINS, as is a comment's `author`.
 * @property {string[]} [doneTasks]
 * @property {string[]} [openTasks]
 * @property {import('./seedVisit.mjs').DemoVisit[]} [visits]
 * @property {{ body: string, author?: string, isPublic?: boolean, images?: string[] }[]} [comments]
 * @property {{ minutes: number, note: string, billable?: boolean }[]} [timeEntries]
 * @property {{ description: string, quantity: string, unitPrice: string }[]} [costs]
 * @property {{ signerName: string, image: string }} [signature]
 */

async function seedTasks({ technician, ticket, timeline }, { doneTasks = [], openTasks = [] }) {
  for (const text of [...doneTasks, ...openTasks]) {
    const createdAt = timeline.advanceBy(1);
    const done = doneTasks.includes(text);
    await technician.api.createTask({
      ticketId: ticket.id,
      text,
      done,
      doneAt: done ? createdAt : null,
      createdAt,
      updatedAt: createdAt,
    });
  }
}

async function seedEntries({ technician, ticket, timeline }, { timeEntries = [], costs = [] }) {
  for (const timeEntry of timeEntries) {
    const start = timeline.advanceBy(5);
    const updatedAt = timeline.advanceBy(timeEntry.minutes);
    await technician.api.createTimeEntry({ ticketId: ticket.id, ...timeEntry, start, updatedAt });
  }
  for (const cost of costs) {
    const createdAt = timeline.advanceBy(1);
    await technician.api.createCost({ ticketId: ticket.id, ...cost, createdAt, updatedAt: createdAt });
  }
}

async function seedComments({ members, technician, ticket, timeline }, { comments = [] }) {
  for (const { body, author, isPublic = false, images = [] } of comments) {
    const { api } = members[author] ?? technician;
    const photoKeys = [];
    for (const image of images) {
      photoKeys.push(await api.uploadDemoImage(image));
    }
    const createdAt = timeline.advanceBy(7);
    await api.createComment({
      ticketId: ticket.id,
      body,
      internal: !isPublic,
      photoKeys,
      createdAt,
      updatedAt: createdAt,
    });
  }
}

/**
 * Creates a ticket, replays its history, and returns it as it was created.
 *
 * @param {DemoTicket} demoTicket
 * @param {number} indexInDay Orders the tickets that were created on one day.
 */
export async function seedTicket({ members, customers }, demoTicket, indexInDay) {
  const { day, customer, title, description, status, priority = 'normal', assignee, signature } = demoTicket;
  const seededCustomer = customers.get(customer);
  const technician = members[assignee] ?? members.maya;
  const timeline = createTimeline(min([getLocalTime(day, '08:15'), subMinutes(new Date(), 120)]));

  const createdAt = timeline.advanceBy(indexInDay * 37);
  const ticket = await technician.api.createTicket({
    customerId: seededCustomer.customerId,
    title,
    description,
    priority,
    assigneeId: members[assignee]?.id ?? null,
    createdAt,
    updatedAt: createdAt,
  });

  for (const demoVisit of demoTicket.visits ?? []) {
    const { completedAt } = await seedVisit(
      members[demoVisit.assignee] ?? technician,
      seededCustomer,
      ticket.id,
      demoVisit,
    );
    if (completedAt) {
      timeline.moveTo(new Date(completedAt));
    }
  }

  const history = { members, technician, ticket, timeline };
  await seedTasks(history, demoTicket);
  await seedEntries(history, demoTicket);
  await seedComments(history, demoTicket);

  function setStatus(nextStatus) {
    return technician.api.updateRecord('tickets', ticket.id, { status: nextStatus, updatedAt: timeline.advanceBy(2) });
  }

  if (signature) {
    await setStatus('in_progress');
    await seedSignature({ ...history, signedAt: timeline.advanceBy(4) }, signature);
  }
  if (status !== 'new') {
    await setStatus(status);
  }
  return ticket;
}

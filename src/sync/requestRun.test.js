import { addComment } from '@repositories/comments/commentRepository';
import { addTask, deleteTask, listTasks, setTaskDone } from '@repositories/taskRepository';
import { updateTicket } from '@repositories/ticketRepository';
import { openPhoneWithTicket } from '../../dev/testing/openTestPhone';
import { reconnectPhone } from '../../dev/testing/recoverySteps';

async function queueComments({ workspace }, ticket, commentCount) {
  for (let index = 0; index < commentCount; index += 1) {
    await addComment(workspace, { ticketId: ticket.id }, { body: `Note ${index}` });
  }
}

it('sends one request while the server has not answered', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await queueComments(phone, ticket, 10);
  phone.network.failRequests('');

  await phone.setOnline(true);

  expect(phone.network.listRequests('POST /comments')).toHaveLength(1);
});

it('delivers other work while one request is unanswered', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await queueComments(phone, ticket, 1);
  await addTask(phone.workspace, ticket.id, 'Replace the toner');
  await queueComments(phone, ticket, 1);
  const { queue } = phone.workspace;
  const taskRequest = phone.network.holdNextRequest('POST /tasks');

  phone.services.connectivityService.setOnline(true);
  await new Promise((resolve) => queue.subscribe(() => queue.listOperations().length === 1 && resolve()));

  expect(queue.listOperations()).toMatchObject([{ resource: 'tasks' }]);
  taskRequest.release();
  await phone.waitUntilIdle();
});

it("stores a long queue's responses in 20 batches", async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await queueComments(phone, ticket, 100);
  const multiSet = jest.spyOn(phone.services.keyValueStorage, 'multiSet');

  await phone.setOnline(true);

  const partitionWrites = multiSet.mock.calls.filter(([[[key]]]) => key.includes(':records:comments:'));
  expect(partitionWrites.length).toBeLessThanOrEqual(20);
});

it('holds the dependent of a refusal whose batch is not stored yet', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await addTask(phone.workspace, ticket.id, 'Replace the toner');
  await setTaskDone(phone.workspace, (await listTasks(phone.workspace, ticket.id))[0], true);
  await queueComments(phone, ticket, 100);
  phone.network.failRequests('POST /tasks', { status: 422 });

  await phone.setOnline(true);

  expect(phone.network.listRequests('/tasks/')).toEqual([]);
});

it.each([
  ['a refusal', { status: 409, code: 'ticket_closed' }, [{ isFailed: true }]],
  ['an operation that was already applied', { status: 409, code: 'duplicate_id' }, []],
])('stores %s before it sends the next write of that record', async (_, problem, expectedOperations) => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await updateTicket(phone.workspace, ticket, { title: 'Earlier' });
  await updateTicket(phone.workspace, ticket, { description: 'Later' });
  await queueComments(phone, ticket, 100);
  phone.network.failRequests('PATCH /tickets', { ...problem, count: 1 });
  const laterRequest = phone.network.holdNextRequest('PATCH /tickets');

  phone.services.connectivityService.setOnline(true);
  await laterRequest.arrival;

  const operations = phone.workspace.queue.listOperations();
  expect(operations.filter(({ payload }) => payload.title)).toMatchObject(expectedOperations);
  laterRequest.release();
  await phone.waitUntilIdle();
});

it('starts no request after the membership is lost', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await queueComments(phone, ticket, 10);
  phone.network.failRequests('POST /comments', { status: 403, code: 'membership_removed' });

  await reconnectPhone(phone);

  expect(phone.network.listRequests('POST /comments')).toHaveLength(1);
});

it('does not cache a record that is created and deleted in one batch', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await addTask(phone.workspace, ticket.id, 'Replace the toner');
  await deleteTask(phone.workspace, (await listTasks(phone.workspace, ticket.id))[0]);
  await queueComments(phone, ticket, 200);
  phone.network.failRequests('GET');

  await phone.setOnline(true);

  expect(await listTasks(phone.workspace, ticket.id)).toEqual([]);
});

it("shows the later of two edits when the earlier one's response cannot be cached", async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await updateTicket(phone.workspace, ticket, { title: 'Earlier' });
  await updateTicket(phone.workspace, await phone.workspace.records.getRecord('tickets', ticket.id), {
    title: 'Later',
  });
  phone.network.failRequests('GET');
  jest.spyOn(phone.services.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('injected write failure'));

  await phone.setOnline(true);

  expect(await phone.workspace.records.getRecord('tickets', ticket.id)).toMatchObject({ title: 'Later' });
});

import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildTask, buildTicket } from '../../dev/testing/recordFactories';
import { addTask, listTasks, renameTask, setTaskDone } from './taskRepository';

async function openPhoneWithTask({ status = 'open', isOnline = true, ...taskFields } = {}) {
  const ticket = buildTicket({ status });
  const task = buildTask({ ticketId: ticket.id, text: 'Check cabling', ...taskFields });
  return { ...(await openTestPhone({ records: { tickets: [ticket], tasks: [task] }, isOnline })), task };
}

it('keeps a renamed task before a later one', async () => {
  const { workspace, task } = await openPhoneWithTask({ isOnline: false });

  await addTask(workspace, task.ticketId, 'Test print');
  await renameTask(workspace, task, 'Check the port');

  expect((await listTasks(workspace, task.ticketId)).map(({ text }) => text)).toEqual(['Check the port', 'Test print']);
});

it('sets doneAt when a task is done', async () => {
  const { workspace, backend, task, waitUntilIdle } = await openPhoneWithTask({ done: false });

  await setTaskDone(workspace, task, true);
  await waitUntilIdle();

  expect(backend.findRecord('tasks', task.id)).toMatchObject({ done: true, doneAt: '2027-01-12T09:00:00.000Z' });
});

it('clears doneAt when a task is no longer done', async () => {
  const { workspace, backend, task, waitUntilIdle } = await openPhoneWithTask({
    done: true,
    doneAt: '2027-01-11T09:00:00.000Z',
  });

  await setTaskDone(workspace, task, false);
  await waitUntilIdle();

  expect(backend.findRecord('tasks', task.id)).toMatchObject({ done: false, doneAt: null });
});

it('rejects a new task on a closed ticket', async () => {
  const { workspace, task } = await openPhoneWithTask({ status: 'closed' });

  await expect(addTask(workspace, task.ticketId, 'Test print')).rejects.toMatchObject({ code: 'ticket_closed' });
});

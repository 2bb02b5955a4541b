import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildTask, buildTicket } from '../../dev/testing/recordFactories';
import { addMissingTasks, addTask, listTasks, renameTask, setTaskDone } from './taskRepository';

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

describe('addMissingTasks', () => {
  const TEXTS = ['Unplug', 'Open', 'Clean', 'Dry', 'Close', 'Plug in', 'Print'];

  async function listTexts(workspace, ticketId) {
    return (await listTasks(workspace, ticketId)).map(({ text }) => text);
  }

  it('adds the tasks offline, in order and after the existing ones', async () => {
    const { workspace, task } = await openPhoneWithTask({ isOnline: false });

    await addMissingTasks(workspace, task.ticketId, TEXTS);

    expect(await listTexts(workspace, task.ticketId)).toEqual(['Check cabling', ...TEXTS]);
  });

  it('keeps the order when the server stores the tasks in one millisecond', async () => {
    const { workspace, backend, task, waitUntilIdle } = await openPhoneWithTask();

    await addMissingTasks(workspace, task.ticketId, TEXTS);
    await waitUntilIdle();

    expect(backend.listRecords('tasks')).toHaveLength(8);
    expect(await listTexts(workspace, task.ticketId)).toEqual(['Check cabling', ...TEXTS]);
  });

  it('skips a task that is still open, whatever its case and spacing', async () => {
    const { workspace, task } = await openPhoneWithTask({ done: false });

    expect(await addMissingTasks(workspace, task.ticketId, ['check  CABLING', 'Print'])).toBe(1);
    expect(await listTexts(workspace, task.ticketId)).toEqual(['Check cabling', 'Print']);
  });

  it('adds a task again once it is done', async () => {
    const { workspace, task } = await openPhoneWithTask({ done: true, doneAt: '2027-01-11T09:00:00.000Z' });

    expect(await addMissingTasks(workspace, task.ticketId, ['Check cabling'])).toBe(1);
  });

  it('adds the tasks once when it is called twice at the same time', async () => {
    const { workspace, task } = await openPhoneWithTask();

    const addedCounts = await Promise.all([
      addMissingTasks(workspace, task.ticketId, TEXTS),
      addMissingTasks(workspace, task.ticketId, TEXTS),
    ]);

    expect(addedCounts).toEqual([7, 0]);
  });

  it('adds no task when one text is invalid', async () => {
    const { workspace, task } = await openPhoneWithTask();

    await expect(addMissingTasks(workspace, task.ticketId, ['Print', 'x'.repeat(501)])).rejects.toThrow('text');

    expect(await listTexts(workspace, task.ticketId)).toEqual(['Check cabling']);
  });

  it('rejects a closed ticket', async () => {
    const { workspace, task } = await openPhoneWithTask({ status: 'closed' });

    await expect(addMissingTasks(workspace, task.ticketId, TEXTS)).rejects.toMatchObject({ code: 'ticket_closed' });
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildChecklist,
  buildComment,
  buildTask,
  buildTicket,
  MANAGER,
} from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';

async function renderTicket({ comments = [], ...ticketFields } = {}) {
  const ticket = buildTicket(ticketFields);
  const ticketId = ticket.id;
  const records = {
    tickets: [ticket],
    checklists: [buildChecklist({ name: 'Printer service', tasks: ['Clean the rollers', 'Print a test page'] })],
    tasks: [buildTask({ ticketId, text: 'Check cabling', done: false })],
    comments: comments.map((fields) => buildComment({ ticketId, ...fields })),
  };
  const app = await renderApp({ records, route: 'TicketDetail', params: { ticketId } });
  await screen.findByRole('checkbox', { name: 'Check cabling' });
  return { app, user: app.user, findServerTicket: () => app.backend.findRecord('tickets', ticketId) };
}

describe('triage', () => {
  it('offers a resolved ticket only Open and Closed besides its own status', async () => {
    const { user } = await renderTicket({ status: 'resolved' });

    await user.press(screen.getByRole('button', { name: 'Status: Resolved' }));

    const [first, second, ...others] = await screen.findAllByRole('radio', { checked: false });
    expect(first).toHaveTextContent(/^Open/);
    expect(second).toHaveTextContent(/^Closed/);
    expect(others).toEqual([]);
  });

  it('changes the priority in two presses', async () => {
    const { app, user, findServerTicket } = await renderTicket({ priority: 'normal' });

    await user.press(screen.getByRole('button', { name: 'Priority: Normal' }));
    await user.press(await screen.findByRole('radio', { name: 'Urgent' }));
    await app.waitUntilIdle();

    expect(findServerTicket().priority).toBe('urgent');
  });

  it('changes the assignee in two presses', async () => {
    const { app, user, findServerTicket } = await renderTicket({ assigneeId: null });

    await user.press(screen.getByRole('button', { name: 'Assignee: Unassigned' }));
    await user.press(await screen.findByRole('radio', { name: /Maya Reyes/ }));
    await app.waitUntilIdle();

    expect(findServerTicket().assigneeId).toBe(MANAGER.id);
  });
});

it("adds a checklist's tasks after its own in two presses", async () => {
  const { user } = await renderTicket();

  await user.press(await screen.findByRole('button', { name: 'Add a checklist' }));
  await user.press(await screen.findByRole('radio', { name: /Printer service/ }));

  await screen.findByRole('checkbox', { name: 'Print a test page' });
  const labels = screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Check cabling', 'Clean the rollers', 'Print a test page']);
});

describe('a closed ticket', () => {
  it('has no control that changes it', async () => {
    await renderTicket({ status: 'closed' });

    expect(
      screen.queryByRole('button', { name: /^(Status|Priority|Assignee|Add task|Add a checklist|Comment|Actions)/ }),
    ).toBeNull();
    expect(screen.getByRole('checkbox', { name: 'Check cabling' })).toBeDisabled();
  });

  it('moves to open with Reopen', async () => {
    const { user } = await renderTicket({ status: 'closed' });

    await user.press(screen.getByRole('button', { name: 'Reopen' }));

    expect(await screen.findByRole('button', { name: 'Status: Open' })).toBeOnTheScreen();
  });
});

describe('tasks', () => {
  it('counts a ticked task as done', async () => {
    const { user } = await renderTicket();

    await user.press(screen.getByRole('checkbox', { name: 'Check cabling' }));

    expect(await screen.findByText('Tasks · 1 of 1')).toBeOnTheScreen();
  });

  it('shows a tick as busy until it is stored', async () => {
    await renderTicket();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Check cabling' }));

    expect(screen.getByRole('checkbox', { checked: true, busy: true })).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox', { checked: true, busy: false })).toBeOnTheScreen();
  });

  it('takes back a tick that cannot be stored', async () => {
    const { app, user } = await renderTicket();
    jest.spyOn(app.services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk I/O error'));

    await user.press(screen.getByRole('checkbox', { name: 'Check cabling' }));

    expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { checked: false, busy: false })).toBeOnTheScreen();
  });

  it('deletes a task after confirmation', async () => {
    const { app, user } = await renderTicket();
    await user.press(screen.getByRole('button', { name: 'Actions for Check cabling' }));
    await user.press(await screen.findByRole('button', { name: 'Delete task' }));

    await user.press(await screen.findByRole('button', { name: 'Delete' }));
    await app.waitUntilIdle();

    expect(app.backend.listRecords('tasks')).toEqual([]);
  });
});

describe('the thread', () => {
  it('labels an internal comment', async () => {
    const { user } = await renderTicket({ comments: [{ internal: true }] });

    await user.press(await screen.findByRole('tab', { name: 'Comments 1' }));

    expect(await screen.findByText('Internal')).toBeOnTheScreen();
  });

  it('renders only a few of 500 comments', async () => {
    const comments = Array.from({ length: 500 }, () => ({ body: 'Still waiting' }));
    const { user } = await renderTicket({ comments });

    await user.press(await screen.findByRole('tab', { name: 'Comments 500' }));

    expect((await screen.findAllByText('Still waiting')).length).toBeLessThan(50);
  });
});

it('says that a ticket which does not exist is no longer available', async () => {
  await renderApp({ route: 'TicketDetail', params: { ticketId: buildTicket().id } });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

import { screen, within } from '@testing-library/react-native';
import {
  buildChecklist,
  buildComment,
  buildContact,
  buildSite,
  buildTask,
  buildTicket,
  buildVisit,
  MANAGER,
} from '../../../../../dev/testing/recordFactories';
import { renderVisitDetail } from '../../../../../dev/testing/renderVisitDetail';
import { findButton, replaceText } from '../../../../../dev/testing/screenSteps';

const SITE = buildSite({ name: 'Annex', address: 'Rimac 1542', accessNotes: 'Gate code 4471' });
const AT_SITE = { siteId: SITE.id, address: SITE.address, lat: -34.9, lng: -56.1 };
const LAST_VISIT = buildVisit({
  ...AT_SITE,
  status: 'completed',
  technicianId: MANAGER.id,
  travelStartedAt: '2026-11-12T09:00:00.000Z',
  arrivedAt: '2026-11-12T10:00:00.000Z',
  completedAt: '2026-11-12T11:00:00.000Z',
});

/** Renders a visit that is on site, for a ticket with one open task. */
function renderJob({ visitFields, ticketFields, ...options } = {}) {
  const ticket = buildTicket({
    title: 'Server room overheating',
    description: 'The rack alarm sounds.',
    priority: 'urgent',
    status: 'in_progress',
    ...ticketFields,
  });
  return renderVisitDetail({
    visitFields: { ...AT_SITE, status: 'on_site', ticketId: ticket.id, ...visitFields },
    records: {
      sites: [SITE],
      contacts: [buildContact({ phone: '555 0101' })],
      tickets: [ticket],
      tasks: [buildTask({ ticketId: ticket.id, text: 'Replace the fan', done: false })],
      checklists: [buildChecklist({ name: 'Cooling check', tasks: ['Replace the fan', 'Test the alarm'] })],
      visits: [LAST_VISIT],
      comments: [buildComment({ visitId: LAST_VISIT.id, body: 'Cleaned the filter' })],
    },
    ...options,
  });
}

async function expectTextsInOrder(expectedTexts) {
  for (const text of expectedTexts) await screen.findByText(text);
  const elements = screen.getAllByText(new RegExp(`^(${expectedTexts.join('|')})$`));
  expect(elements.map(({ props }) => props.children)).toEqual(expectedTexts);
}

describe('before the arrival', () => {
  it.each(['scheduled', 'travelling'])('leads a %s visit with Navigate, Call and the access notes', async (status) => {
    await renderJob({ visitFields: { status } });

    await expectTextsInOrder(['Navigate', 'Call', 'Gate code 4471', 'The rack alarm sounds.', 'Replace the fan']);
  });

  it('shows no totals until travel starts', async () => {
    await renderJob({ visitFields: { status: 'scheduled' } });

    await findButton('Start travel');
    expect(screen.queryByText('Work time')).toBeNull();
  });

  it("opens the phone's maps app on the site", async () => {
    const { app, pressButton } = await renderJob({ visitFields: { status: 'scheduled' } });
    const openInMaps = jest.spyOn(app.services.externalLinks, 'openInMaps');

    await pressButton('Navigate');

    expect(openInMaps).toHaveBeenCalledWith({ address: 'Rimac 1542', lat: -34.9, lng: -56.1 });
  });
});

describe('on site', () => {
  it('leads with the job, and has the totals below it', async () => {
    await renderJob();

    await expectTextsInOrder([
      'Annex · Rimac 1542',
      'Urgent',
      'The rack alarm sounds.',
      'Gate code 4471',
      'Cleaned the filter',
      'Photo',
      'Replace the fan',
      'Work time',
    ]);
  });

  it('runs the timer from the arrival', async () => {
    const { app } = await renderJob({
      visitFields: { travelStartedAt: '2027-01-12T07:54:00.000Z', mileageKm: 12.3, mileageSource: 'gps' },
    });

    await app.advanceClock(2 * 60_000);

    const timer = within(await screen.findByRole('timer'));
    expect(timer.getByText('47 min')).toBeOnTheScreen();
    expect(timer.getByText('12.3 km · 21 min of travel')).toBeOnTheScreen();
  });

  it('keeps a notice above the job', async () => {
    await renderJob({ visitFields: { mileageKm: 3, mileageSource: 'gps_incomplete' } });

    await expectTextsInOrder(['GPS missed part of the drive', 'The rack alarm sounds.']);
  });

  it('calls from the app bar', async () => {
    const { app, pressButton } = await renderJob();
    const callPhone = jest.spyOn(app.services.externalLinks, 'callPhone');

    await pressButton('Call');

    expect(callPhone).toHaveBeenCalledWith('5550101');
  });

  it('opens the last visit to the site', async () => {
    const { pressButton } = await renderJob();

    await pressButton(/^Last here · Maya Reyes · Nov 12, 2026/);

    expect(await screen.findByText('Comments')).toBeOnTheScreen();
  });

  it('ticks a task', async () => {
    const { app } = await renderJob();

    await app.user.press(await screen.findByRole('checkbox', { name: 'Replace the fan' }));
    await app.waitUntilIdle();

    expect(app.backend.listRecords('tasks')).toMatchObject([{ done: true }]);
  });

  it('adds a checklist, and says what was already on the ticket', async () => {
    const { app, pressButton } = await renderJob();

    await pressButton('Add a checklist');
    await app.user.press(await screen.findByRole('radio', { name: /Cooling check/ }));

    expect(await screen.findByText('1 task was already on the ticket')).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox', { name: 'Test the alarm' })).toBeOnTheScreen();
  });

  it("locks a closed ticket's tasks, and still takes entries", async () => {
    await renderJob({ ticketFields: { status: 'closed' } });

    expect(await screen.findByRole('checkbox', { name: 'Replace the fan' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^(Add a checklist|Add task|Sign-off)$/ })).toBeNull();
    expect(await findButton('Add cost')).toBeEnabled();
  });

  it('reopens a closed ticket, so that its tasks can be ticked', async () => {
    const { pressButton } = await renderJob({ ticketFields: { status: 'closed' } });

    await pressButton('Reopen');

    expect(await screen.findByRole('checkbox', { name: 'Replace the fan', disabled: false })).toBeOnTheScreen();
  });

  it('offers to link a ticket in place of the tasks', async () => {
    await renderJob({ visitFields: { ticketId: null } });

    await expectTextsInOrder(['Link or create a ticket', 'Gate code 4471', 'Photo']);
    expect(screen.queryByText(/^Tasks/)).toBeNull();
  });

  it("names the technician first on a colleague's visit", async () => {
    await renderJob({ visitFields: { technicianId: MANAGER.id } });

    await expectTextsInOrder(['Maya Reyes', 'The rack alarm sounds.']);
    expect(screen.queryByRole('button', { name: 'Sign-off' })).toBeNull();
  });
});

it('leads a completed visit with its totals, without the access notes', async () => {
  await renderJob({ visitFields: { status: 'completed' } });

  await expectTextsInOrder(['Work time', 'The rack alarm sounds.', 'Replace the fan']);
  expect(screen.queryByText(/Gate code|Last here/)).toBeNull();
});

describe('Photo', () => {
  it('posts a photo with its caption in two presses', async () => {
    const { app, visit, pressButton } = await renderJob();

    await pressButton('Add photo');
    await pressButton('Post internal comment');

    expect(app.backend.listRecords('comments').filter(({ visitId }) => visitId === visit.id)).toMatchObject([
      { body: 'Photo: Server room overheating', internal: true, photoKeys: [expect.any(String)] },
    ]);
  });

  it('posts an edited caption', async () => {
    const { app, pressButton } = await renderJob();

    await pressButton('Add photo');
    await screen.findByDisplayValue('Photo: Server room overheating');
    await replaceText('Comment', 'The worn bearing');
    await pressButton('Post internal comment');

    expect(app.backend.listRecords('comments')).toContainEqual(expect.objectContaining({ body: 'The worn bearing' }));
  });

  it('stays on the visit when the camera is cancelled', async () => {
    const { app, pressButton } = await renderJob();
    jest.spyOn(app.services.imagePicker, 'takePhoto').mockResolvedValue({ status: 'cancelled', uris: [] });

    await pressButton('Add photo');

    expect(await screen.findByRole('button', { name: 'Add photo', busy: false })).toBeOnTheScreen();
    expect(screen.queryByText(/Add comment|Draft/)).toBeNull();
  });

  it('offers the settings when the camera is denied', async () => {
    const { app, pressButton } = await renderJob();
    app.services.imagePicker.setCameraPermission('denied');

    await pressButton('Add photo');

    expect(await findButton('Allow camera in settings')).toBeOnTheScreen();
  });

  it('offers a restart when the camera cannot open', async () => {
    const { app, pressButton } = await renderJob();
    jest.spyOn(app.services.imagePicker, 'takePhoto').mockResolvedValue({ status: 'unavailable', uris: [] });

    await pressButton('Add photo');

    expect(await findButton('Restart Waydesk')).toBeOnTheScreen();
  });
});

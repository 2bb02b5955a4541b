import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createManualClock } from '../../../../../dev/fakes/createManualClock';
import { getLocalInstant } from '../../../../../dev/testing/getLocalInstant';
import {
  buildMember,
  buildNotification,
  buildTicket,
  buildVisit,
  MANAGER,
  TECHNICIAN,
} from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton, pressButton } from '../../../../../dev/testing/screenSteps';

const DEFAULT_WINDOW = Dimensions.get('window');
const VISIT = buildVisit({ plannedStart: getLocalInstant(12, 15) });
const FORMER_MEMBER = buildMember({ displayName: 'Bea Lind', removedAt: getLocalInstant(11, 9) });
const FORMER_MEMBER_RECORDS = { members: [FORMER_MEMBER], tickets: [buildTicket({ assigneeId: FORMER_MEMBER.id })] };

async function renderBoard(records, member = MANAGER) {
  const app = await renderApp({ records, member, services: { clock: createManualClock(getLocalInstant(12, 9)) } });
  await app.user.press(await screen.findByRole('radio', { name: 'Team' }));
  return app;
}

afterEach(() => act(() => Dimensions.set({ window: DEFAULT_WINDOW })));

it('says what a member is doing and has not seen', async () => {
  await renderBoard({ visits: [VISIT], notifications: [buildNotification({ visit: VISIT })] });

  expect(await findButton('Sam Okoro, Free, Free until 15:00, Has not seen the 15:00 visit')).toBeOnTheScreen();
});

it('lets a screen reader schedule in a gap', async () => {
  const app = await renderBoard({ visits: [VISIT] });
  await pressButton(app, "Sam Okoro's day: 1 visit");

  await pressButton(app, 'Free 16:00 – 18:00. Schedule a visit');

  expect(await findButton('Technician: Sam Okoro')).toBeOnTheScreen();
  expect(await findButton('Starts, time: 16:00')).toBeOnTheScreen();
});

it("offers a technician no gap in a colleague's day", async () => {
  const app = await renderBoard({}, TECHNICIAN);

  await pressButton(app, "Maya Reyes's day: 0 visits");

  expect(await screen.findByText('Only a manager can schedule for a colleague.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Schedule a visit/ })).not.toBeOnTheScreen();
});

it('lists the visits in place of the timeline when text is large', async () => {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, width: 390, fontScale: 2 } });

  await renderBoard({ visits: [VISIT] });

  expect(await findButton(/Harbor Dental/)).toHaveTextContent(/15:00 – 16:00/);
});

it("leads a manager from a former member's work to Move work", async () => {
  const app = await renderBoard(FORMER_MEMBER_RECORDS);

  await pressButton(app, /Bea Lind has left the team/);

  expect(await screen.findByRole('heading', { name: /^Move Bea/ })).toBeOnTheScreen();
});

it("does not offer a technician a former member's work", async () => {
  await renderBoard(FORMER_MEMBER_RECORDS, TECHNICIAN);

  expect(await findButton(/1 ticket to schedule/)).toBeOnTheScreen();
  expect(screen.queryByText('Bea Lind has left the team')).not.toBeOnTheScreen();
});

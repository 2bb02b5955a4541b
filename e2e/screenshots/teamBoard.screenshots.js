import { addMinutes, startOfToday } from 'date-fns';
import { DEMO_TEAM } from '../../dev/demo/demoTeam.mjs';
import { getButton, getSheet } from '../steps/controls.js';
import { getMemberHeading, openTeamBoard, scrollBoard } from '../steps/teamBoard.js';
import { expect, test } from '../support/screenshotFixtures.js';

const DEMO_MEMBER_COUNT = 13;
const FIRST_NAMES = ['Abel', 'Berta', 'Ciro', 'Dalia', 'Emilio', 'Flor', 'Gael', 'Hilda'];
const LAST_NAMES = ['Abreu', 'Duarte', 'Ibarra', 'Olivera', 'de los Santos Fernández-Etchegaray'];
// Pairs of hours from midnight: a usual day, a night, several days, very short visits and overlaps.
const DAY_PATTERNS = [
  [
    [10, 12],
    [14, 16.5],
  ],
  [[22, 26]],
  [[-14, 40]],
  [
    [11, 11.1],
    [11.1, 11.25],
    [11.25, 13],
  ],
  [
    [13, 16],
    [14, 17],
    [15, 15.5],
  ],
];

function getTime(hour) {
  return addMinutes(startOfToday(), Math.round(hour * 60)).toISOString();
}

/** One invitation adds them all, where the admin command would start a process for each. */
async function addMembers(dashboard, manager, memberCount) {
  const names = FIRST_NAMES.flatMap((firstName) => LAST_NAMES.map((lastName) => `${firstName} ${lastName}`));
  const lines = names.slice(0, memberCount).map((name, index) => `${name}, extra${index}@example.com`);
  await dashboard.signIn(manager, '/team/invite');
  await dashboard.page.locator('#field-people').fill(lines.join('\n'));
  await dashboard.page.locator('form[action$="/invite"] button').last().click();
  await dashboard.page.waitForURL((url) => url.pathname.endsWith('/team'));
  return (await manager.api.listRecords('members')).filter(({ email }) => email.startsWith('extra'));
}

test('team board', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.manager);
  await openTeamBoard(page, t);
  await expect(getButton(page, t('board:backlog.urgent', { count: 1 }))).toBeVisible();
  await capture('board');

  await getButton(page, /Bruno Silva.*: 3/).press('Enter');
  await expect(getSheet(page, 'Bruno Silva')).toBeVisible();
  await capture('board-agenda');
  await getButton(page, t('actions.close')).click();

  await scrollBoard(page, 2000);
  await expect(getMemberHeading(page, 'Maya Reyes')).toBeInViewport();
  await capture('board-end');
  await scrollBoard(page, -2000);

  await getButton(page, t('board:backlog.urgent', { count: 1 })).click();
  const scheduleButton = getButton(page, new RegExp(`^${t('board:toSchedule.schedule')} #`)).first();
  await expect(scheduleButton).toBeVisible();
  await capture('tickets-to-schedule');
  await scheduleButton.click();
  await getButton(page, t('visits:edit.technician')).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('technician-picker');
  await page.getByRole('searchbox').fill('ri');
  await expect(page.getByRole('radio', { name: 'Lucía' })).toHaveCount(0);
  await capture('technician-picker-search');
});

test("team board with a former member's work", async ({ phone, page, server, desk, capture, t }) => {
  await server.runAdminCommand('remove-member', { desk: desk.identifier, email: DEMO_TEAM.ana.email });
  await phone.launchSignedIn(desk.manager);
  await openTeamBoard(page, t);
  await expect(getButton(page, 'Ana Ribeiro has left the team')).toBeVisible();
  await capture('board-former-member');
});

test('team board with 50 members', async ({ phone, page, desk, dashboard, capture, t }) => {
  const { api } = desk.manager;
  const customers = await api.listRecords('customers');
  const members = await addMembers(dashboard, desk.manager, 50 - DEMO_MEMBER_COUNT);
  for (const [index, { userId }] of members.entries()) {
    for (const [startHour, endHour] of DAY_PATTERNS[index % DAY_PATTERNS.length]) {
      const times = { plannedStart: getTime(startHour), plannedEnd: getTime(endHour) };
      await api.createVisit({ technicianId: userId, customerId: customers[index % customers.length].id, ...times });
    }
  }
  await phone.launchSignedIn(desk.manager);
  await openTeamBoard(page, t);
  await expect(getMemberHeading(page, 'Abel Abreu')).toContainText('Has not seen');
  await capture('board-50-members');

  await scrollBoard(page, 10_000);
  await expect(getMemberHeading(page, 'Tomás Bentos')).toBeAttached();
  await capture('board-50-members-end');
});

// A browser has no font scale. The layout for large text is that of a window narrower than 280 points.
test('team board as a list', async ({ phone, page, desk, capture, t }) => {
  await page.setViewportSize({ width: 275, height: 844 });
  await phone.launchSignedIn(desk.technician);
  await openTeamBoard(page, t);
  await expect(getButton(page, 'Schedule a visit').first()).toBeVisible();
  await capture('board-large-text');
});

test('team board of a new desk', async ({ phone, page, server, capture, t }) => {
  const { manager } = await server.createDesk();
  await phone.launchSignedIn(manager);
  await openTeamBoard(page, t);
  await expect(getButton(page, 'Nothing to schedule')).toBeVisible();
  await capture('board-empty');

  await getButton(page, 'Nothing to schedule').click();
  await expect(page.getByRole('heading', { name: 'Nothing to schedule' })).toBeVisible();
  await capture('tickets-to-schedule-empty');
});

import { chooseOption, getButton } from '../steps/controls.js';
import { createWorkedWeek } from '../steps/workedWeek.js';
import { openCompleteWorkLog } from '../steps/workLog.js';
import { expect, test } from '../support/screenshotFixtures.js';

test('dashboard exports', { tag: '@main' }, async ({ dashboard, server, captureDashboard }) => {
  const desk = await server.createDesk();
  await dashboard.signIn(desk.manager, '/exports');
  await captureDashboard('dashboard-exports-empty');

  const { firstDay, lastDay } = await createWorkedWeek(server, desk);
  await dashboard.open(`/exports?firstDay=${firstDay}&lastDay=${lastDay}`);
  await captureDashboard('dashboard-exports');

  await dashboard.open(`/exports?firstDay=${lastDay}&lastDay=${firstDay}`);
  await captureDashboard('dashboard-exports-error');
});

test("a team's priced week", { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  await createWorkedWeek(server, desk);
  await phone.launchSignedIn(desk.manager);
  await openCompleteWorkLog(phone, t);
  await getButton(page, t('workLog:period.previous.week')).click();
  await chooseOption(page, /^Maya Reyes$/, t('work:wholeTeam'));
  await expect(page.getByText(t('work:perPerson'))).toBeVisible();
  await capture('work-log-priced');

  await page.getByText(t('work:perPerson')).evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture('work-log-per-person');

  await page.getByText('Call with the supplier').evaluate((title) => title.scrollIntoView());
  await capture('work-log-priced-rows');
});

import { TEST_LOGINS } from '../../dev/demo/testLogins.mjs';
import { sendRequest } from '../../dev/server/apiClient.mjs';
import { queryDatabase } from '../../dev/server/database.mjs';
import { test } from '../support/screenshotFixtures.js';

/** Signs a phone in, and syncs it `elapsedTime` (a PostgreSQL interval) ago. */
async function addPhone({ server, desk }, { email }, { platform, version = '1.1.0', elapsedTime }) {
  const { sessionToken } = await server.signIn(email);
  const headers = { Authorization: `Bearer ${sessionToken}`, 'App-Platform': platform, 'App-Version': version };
  await sendRequest(server.apiUrl, 'GET', `/desks/${desk.id}/change-cursors`, { headers });
  await queryDatabase(
    server.databaseUrl,
    'UPDATE sessions SET synced_at = synced_at - $1::interval WHERE synced_at = (SELECT max(synced_at) FROM sessions)',
    [elapsedTime],
  );
}

async function addTeamPhones(fixtures) {
  const { manager, technician, secondTechnician } = fixtures.desk;
  await addPhone(fixtures, secondTechnician, { platform: 'android', version: '1.0.0', elapsedTime: '3 days' });
  await addPhone(fixtures, secondTechnician, { platform: 'ios', elapsedTime: '14 minutes' });
  await addPhone(fixtures, technician, { platform: 'android', elapsedTime: '2 days' });
  await addPhone(fixtures, manager, { platform: 'ios', elapsedTime: '0 minutes' });
}

async function submitForm(page, actionSuffix, values = {}) {
  for (const [name, value] of Object.entries(values)) await page.locator(`#field-${name}`).fill(value);
  await Promise.all([page.waitForEvent('load'), page.locator(`form[action$="${actionSuffix}"] button`).last().click()]);
}

test('dashboard sign-in @main', async ({ server, desk, dashboard, captureDashboard }) => {
  const { page } = dashboard;
  const { email } = desk.manager;
  await server.runAdminCommand('create-desk', {
    name: 'Bayside Repairs',
    'owner-email': email,
    'owner-name': 'Maya Reyes',
  });

  await dashboard.open();
  await captureDashboard('dashboard-sign-in');
  await submitForm(page, '/sign-in', { email: 'maya' });
  await captureDashboard('dashboard-sign-in-error');
  const code = await server.mailReceiver.captureSignInCode(email, () => submitForm(page, '/sign-in', { email }));
  await submitForm(page, '/code', { code: '123' });
  await captureDashboard('dashboard-code-error');
  await submitForm(page, '/code', { code });
  await captureDashboard('dashboard-choose-desk');
  await submitForm(page, '/sign-out');
  await dashboard.signIn(desk.technician);
  await captureDashboard('dashboard-not-a-manager');
});

test('dashboard of a new desk @main', async ({ dashboard, captureDashboard }) => {
  await dashboard.signIn(TEST_LOGINS.alex);
  await captureDashboard('dashboard-overview-empty');
  await dashboard.open('/team');
  await dashboard.page.locator('summary').click();
  await captureDashboard('dashboard-team-empty');
  await dashboard.open('/unknown');
  await captureDashboard('dashboard-not-found');
});

test('dashboard overview and team @main', async ({ server, desk, dashboard, captureDashboard }) => {
  const { page } = dashboard;
  await addTeamPhones({ server, desk });
  await dashboard.signIn(desk.manager);
  await captureDashboard('dashboard-overview');

  await dashboard.open('/team/invite');
  await captureDashboard('dashboard-invite');
  await submitForm(page, '/invite', { people: 'Jon Mar, jon@example\nAna Ribeiro\nTomás Bentos, tomas@example.com' });
  await captureDashboard('dashboard-invite-error');
  await submitForm(page, '/invite', { people: 'Jon Mar, jon@example.com\nAna Ribeiro, ana@example.com' });
  await captureDashboard('dashboard-team');

  await dashboard.open(`/team/${desk.secondTechnician.id}`);
  await captureDashboard('dashboard-member');
  await dashboard.open(`/team/${desk.manager.id}`);
  await submitForm(page, '/name', { displayName: '' });
  await captureDashboard('dashboard-member-error');

  await dashboard.open(`/team/${desk.technician.id}/remove`);
  await captureDashboard('dashboard-remove');
  await submitForm(page, '/remove');
  await captureDashboard('dashboard-team-removed');
});

test('the Team screen of a manager @main', async ({ phone, page, desk, t, capture }) => {
  await phone.launchSignedIn(desk.manager);
  await phone.openTab('more');
  await page.getByRole('button', { name: desk.name }).click();
  await page.getByRole('link', { name: t('more:team.dashboard.title') }).waitFor();
  await capture('more-team-manager');
});

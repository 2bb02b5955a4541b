import { blockCommentUploads, failNextAccountRead, leaveDesk, openLeaveDialog } from '../steps/account.js';
import { getExactButton, goBack } from '../steps/controls.js';
import { openTicket, postComment } from '../steps/tickets.js';
import { expect, test } from '../support/screenshotFixtures.js';

const LONG_DESK_NAME = 'Servicios Informáticos y de Telecomunicaciones del Litoral Norte Sociedad Anónima';
const LONG_MEMBER_NAME = 'María de los Ángeles Fernández-Etchegaray de Wolfeschlegelsteinhausen';
const LONG_EMAIL = 'maria.de.los.angeles.fernandez-etchegaray@servicios-informaticos-del-litoral.example.com';

/** Signs Sam in, on his way to a customer, with a comment that cannot be sent. */
async function launchWithWorkInProgress({ phone, page, desk, t }) {
  const { api } = desk.technician;
  const visit = (await api.listRecords('visits')).findLast(
    ({ status, technicianId }) => status === 'scheduled' && technicianId === desk.technician.id,
  );
  await api.runVisitAction(visit.id, 'start-travel');
  await phone.launchSignedIn(desk.technician);
  await blockCommentUploads(page);
  await openTicket(phone, 'Restaurant orders not printing in the kitchen');
  await postComment(page, { body: 'Moved the access point away from the ovens.', photoCount: 2 });
  await postComment(page, { body: 'Ten test orders printed.' });
  await goBack(page, t);
}

test('sign-in', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launch();
  await page.getByRole('textbox', { name: t('auth:signIn.email') }).fill(desk.technician.email);
  await page.getByRole('heading', { name: t('auth:signIn.title') }).click();
  await capture('sign-in');

  await phone.requestSignInCode(desk.technician.email);
  const codeField = page.getByRole('textbox', { name: t('auth:code.label') });
  await codeField.fill('482');
  await capture('sign-in-code');
  await codeField.fill('000000');
  await phone.devTools.advanceClock(30_000);
  await expect(page.getByText(t('auth:failed'))).toBeVisible();
  await expect(getExactButton(page, t('auth:code.resend'))).toBeVisible();
  await capture('sign-in-code-refused');
});

test('sign-in problems', async ({ phone, page, capture, t }) => {
  await phone.launch();
  const emailField = page.getByRole('textbox', { name: t('auth:signIn.email') });
  await emailField.fill('sam@');
  await getExactButton(page, t('auth:signIn.submit')).click();
  await expect(page.getByText(t('validation.email'))).toBeVisible();
  await capture('sign-in-invalid-email');

  await emailField.fill(LONG_EMAIL);
  await phone.goOffline();
  await expect(page.getByText(t('auth:signIn.offline'))).toBeVisible();
  await capture('sign-in-offline');
  await getExactButton(page, t('auth:signIn.submit')).click();
  await expect(page.getByText(t('auth:failed'))).toBeVisible();
  await capture('sign-in-failed');

  await phone.goOnline();
  await getExactButton(page, t('auth:signIn.submit')).click();
  await getExactButton(page, t('auth:code.submit')).click();
  await expect(page.getByText(t('auth:code.malformed', { codeLength: 6 }))).toBeVisible();
  await capture('sign-in-code-long-email');

  await failNextAccountRead(page);
  await phone.restart();
  await expect(getExactButton(page, t('actions.retry'))).toBeVisible();
  await capture('sign-in-storage-error');
});

test('connect desk', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await leaveDesk(phone, t, 'disconnect');
  await expect(page.getByRole('heading', { name: t('auth:connectDesk.title') })).toBeVisible();
  await capture('connect-desk');
  await phone.submitDeskIdentifier('northside-it-7k3');
  await expect(page.getByText(t('errors.desk_not_found'))).toBeVisible();
  await capture('connect-desk-not-found');

  const heldRequest = new Promise((resolve) => page.route('**/tickets?*', resolve, { times: 1 }));
  await phone.submitDeskIdentifier(desk.identifier);
  const route = await heldRequest;
  await capture('connect-desk-downloading');
  await phone.goOffline();
  await route.abort();
  await expect(page.getByText(t('auth:firstSync.offline'))).toBeVisible();
  await capture('connect-desk-offline');

  await page.route('**/comments?*', (commentRoute) => commentRoute.abort());
  await phone.goOnline();
  await expect(page.getByText(t('auth:firstSync.usable.title'))).toBeVisible();
  await expect(page.getByText(t('auth:firstSync.failed'))).toBeVisible();
  await capture('connect-desk-download-failed');
  await page.unroute('**/comments?*');
  await getExactButton(page, t('actions.retry')).click();
  await expect(page.getByText(t('auth:firstSync.complete.title'))).toBeVisible();
  await capture('connect-desk-connected');
});

test('work in progress when leaving or losing the session', async ({ phone, page, desk, capture, t }) => {
  await launchWithWorkInProgress({ phone, page, desk, t });
  await phone.openTab('more');
  await capture('more-pending');
  for (const [action, name] of [
    ['signOut', 'more-sign-out'],
    ['disconnect', 'more-disconnect'],
  ]) {
    const dialog = await openLeaveDialog(phone, t, action);
    await capture(name);
    await getExactButton(dialog, t('actions.cancel')).click();
  }

  await phone.expireSession(desk.technician);
  await expect(page.getByText('is still being tracked')).toBeVisible();
  await capture('sign-in-expired');
  await page.getByRole('textbox', { name: t('auth:signIn.email') }).fill(desk.manager.email);
  await capture('sign-in-expired-other-account');
});

test('removed member', async ({ phone, page, server, desk, capture, t }) => {
  await launchWithWorkInProgress({ phone, page, desk, t });
  await server.runAdminCommand('remove-member', { desk: desk.identifier, email: desk.technician.email });
  await expect(getExactButton(page, t('auth:unsentWork.share'))).toBeVisible();
  await capture('removed-member');
  await getExactButton(page, t('auth:unsentWork.share')).click();
  await expect.poll(() => phone.devTools.getSharedDocuments()).toHaveLength(1);
  const [report] = await phone.devTools.getSharedDocuments();

  await getExactButton(page, t('actions.delete')).click();
  await capture('removed-member-delete');
  await getExactButton(page, t('actions.cancel')).click();
  await getExactButton(page, t('auth:removed.dismiss')).click();
  await expect(page.getByText('This work is for')).toBeVisible();
  await capture('connect-desk-unsent-work');

  await page.setViewportSize({ width: 700, height: 990 });
  await page.goto('about:blank');
  await page.setContent(report.content);
  await page.addStyleTag({ content: 'body { padding: 48px; }' });
  await capture('removed-member-report');
});

test('more', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');
  await expect(page.getByText(t('sync:empty.title'))).toBeVisible();
  await capture('more');
  await getExactButton(page, t('more:profile.edit')).click();
  await capture('more-edit-name');
  await getExactButton(page, t('actions.close')).click();

  await page.getByRole('button', { name: desk.name }).click();
  await expect(page.getByText(desk.manager.email)).toBeVisible();
  await capture('more-team');
  await goBack(page, t);
  await page.getByRole('button', { name: t('more:about.title') }).click();
  await capture('more-about');
  await goBack(page, t);

  await getExactButton(page, t('more:signOut.title')).scrollIntoViewIfNeeded();
  await capture('more-end');
  for (const [preference, name] of [
    ['appearance', 'appearance'],
    ['language', 'language'],
    ['distanceUnit', 'distance'],
  ]) {
    await page.getByRole('button', { name: `${t(`more:preferences.${preference}.title`)}: ` }).click();
    await capture(`more-${name}`);
    await getExactButton(page, t('actions.close')).click();
  }
  await openLeaveDialog(phone, t, 'signOut');
  await capture('more-sign-out-all-sent');
});

test('location permission', async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');
  await getExactButton(page, t('more:location.allow')).click();
  await expect(page.getByText(t('more:location.whileUsing.title'))).toBeVisible();
  await capture('more-location-while-using');
  for (const [scenario, name] of [
    ['denied', 'denied'],
    ['approximate', 'approximate'],
    ['servicesOff', 'off'],
  ]) {
    await phone.devTools.setLocationScenario(scenario);
    await expect(page.getByText(t(`more:location.${scenario}.title`), { exact: true })).toBeVisible();
    await capture(`more-location-${name}`);
  }
});

test('very long names', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk({ name: LONG_DESK_NAME, isLinked: false });
  const member = await desk.addMember({ displayName: LONG_MEMBER_NAME, role: 'manager' });
  await phone.launchSignedIn(member);
  await phone.submitDeskIdentifier(desk.identifier);
  await expect(page.getByText(t('auth:firstSync.complete.title'))).toBeVisible();
  await capture('connect-desk-long-name');

  await getExactButton(page, t('actions.continue')).click();
  await phone.openTab('more');
  await page.getByRole('button', { name: LONG_DESK_NAME }).waitFor();
  await capture('more-long-names');
  await page.getByRole('button', { name: LONG_DESK_NAME }).click();
  await expect(page.getByText(desk.manager.email)).toBeVisible();
  await capture('more-team-long-names');
  await goBack(page, t);
  await openLeaveDialog(phone, t, 'disconnect');
  await capture('more-disconnect-long-name');

  await desk.removeMember(member);
  await expect(getExactButton(page, t('auth:removed.dismiss'))).toBeVisible();
  await capture('removed-member-long-name');
});

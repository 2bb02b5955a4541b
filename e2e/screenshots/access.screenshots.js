import { sendRequest } from '../../dev/server/apiClient.mjs';
import { getExactButton } from '../steps/controls.js';
import { expect, test } from '../support/screenshotFixtures.js';

test('refused and long sign-in codes', { tag: '@main' }, async ({ phone, page, server, desk, capture, t }) => {
  const { email } = desk.technician;
  const codeField = page.getByRole('textbox', { name: t('auth:code.label') });
  async function sendWrongCodes(count) {
    const body = { email, code: '000000' };
    for (let index = 0; index < count; index += 1) {
      await expect(sendRequest(server.apiUrl, 'POST', '/auth/verify', { body })).rejects.toThrow('invalid_code');
    }
  }
  await phone.launch();
  const shortCode = await phone.requestSignInCode(email);

  await sendWrongCodes(5);
  await codeField.fill(shortCode);
  await expect(page.getByText(t('auth:code.refusal.attempts_exhausted'))).toBeVisible();
  await capture('sign-in-code-exhausted');

  await sendWrongCodes(14);
  await codeField.fill(shortCode);
  await expect(page.getByText(t('auth:code.refusal.rate_limited'))).toBeVisible();
  await capture('sign-in-code-limited');

  const longCode = await server.mailReceiver.captureSignInCode(email, () =>
    getExactButton(page, t('auth:code.resend')).click(),
  );
  await expect(page.getByText(t('auth:code.longCodeNote'))).toBeVisible();
  await codeField.fill(longCode.slice(0, 14));
  await capture('sign-in-long-code');
  await codeField.fill(longCode);
  await expect(page.getByRole('tab', { name: t('tabs.visits') })).toBeVisible();
});

test('revoked session', { tag: '@main' }, async ({ phone, page, server, desk, capture, t }) => {
  const { api, id, email } = desk.technician;
  const visits = await api.listRecords('visits');
  const visit = visits.findLast(({ status, technicianId }) => status === 'scheduled' && technicianId === id);
  await api.runVisitAction(visit.id, 'start-travel');
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');
  await expect(page.getByText(t('sync:empty.title'))).toBeVisible();

  await server.revokeSessions(email);
  await expect(page.getByText(t('auth:locked.drive'))).toBeVisible();
  await capture('sign-in-revoked');

  const heldRequest = new Promise((resolve) => page.route('**/tickets?*', resolve, { times: 1 }));
  await phone.signIn(email);
  const route = await heldRequest;
  await expect(page.getByRole('heading', { name: t('auth:download.title') })).toBeVisible();
  await capture('sign-in-download');
  await route.continue();
  await expect(page.getByRole('tab', { name: t('tabs.visits') })).toBeVisible();
});

import { getButton } from './steps/controls.js';
import { assignVisit, runMailJobAfterGrace } from './steps/notifications.js';
import { expect, test } from './support/fixtures.js';

/** Shows that nothing else is due: the next mail is then the one about a new visit to Alder Legal. */
function captureNextMail(server, desk) {
  return server.mailReceiver.captureMail(desk.technician.email, async () => {
    await runMailJobAfterGrace(server, desk);
    await assignVisit(desk, 'Alder Legal');
    await runMailJobAfterGrace(server, desk);
  });
}

async function fetchSeenAt({ manager }) {
  return (await manager.api.listRecords('notifications'))[0].seenAt;
}

test('a change that is not seen is mailed once, with a link that opens it', async ({ phone, page, desk, server }) => {
  await assignVisit(desk, 'Kiln Bakery');
  await phone.launchSignedIn(desk.technician);
  await expect(getButton(page, /1 change to your day/)).toBeVisible();

  const mail = await server.mailReceiver.captureMail(desk.technician.email, () => runMailJobAfterGrace(server, desk));

  expect(mail.subject).toMatch(/^Visit added: Kiln Bakery/);
  expect((await captureNextMail(server, desk)).subject).toMatch(/^Visit added: Alder Legal/);

  const linkPage = await page.request.get(mail.text.match(/http\S+/)[0]);
  await phone.devTools.openLink((await linkPage.text()).match(/waydesk:[^"]+/)[0]);
  await expect(page.getByRole('heading', { name: 'Kiln Bakery' })).toBeVisible();
  await expect
    .poll(() => desk.manager.api.listRecords('notifications'))
    .toContainEqual(expect.objectContaining({ customerName: 'Kiln Bakery', seenAt: expect.any(String) }));
});

test('a change that was seen offline is not mailed', async ({ phone, page, desk, server }) => {
  await assignVisit(desk, 'Kiln Bakery');
  await phone.launchSignedIn(desk.technician);
  await expect(getButton(page, /1 change to your day/)).toBeVisible();
  await phone.goOffline();

  await getButton(page, /1 change to your day/).click();
  await expect(page.getByText('Visit added')).toBeVisible();
  await phone.expectAccessible();
  await phone.goOnline();
  await expect.poll(() => fetchSeenAt(desk)).not.toBeNull();

  expect((await captureNextMail(server, desk)).subject).toMatch(/^Visit added: Alder Legal/);
});

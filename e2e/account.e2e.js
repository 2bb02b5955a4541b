import { blockCommentUploads, failNextAccountRead, leaveDesk } from './steps/account.js';
import { goBack } from './steps/controls.js';
import { getTicketCard, openTicket, postComment } from './steps/tickets.js';
import { allowBackgroundLocation, openVisit, startFirstTravel } from './steps/visitDetail.js';
import { expect, test } from './support/fixtures.js';

/** Signs the technician in, and leaves one comment with a photo in their queue. */
async function launchWithUnsentComment({ phone, page, desk, t }) {
  await desk.manager.api.createTicket();
  await phone.launchSignedIn(desk.technician);
  const allowUploads = await blockCommentUploads(page);
  await openTicket(phone, 'Printer offline');
  await postComment(page, { body: 'Replaced the fuser.', photoCount: 1 });
  await goBack(page, t);
  return allowUploads;
}

test('Acceptance check 1: a first sign-in leads to Connect Desk, and an empty desk has no customers', async ({
  phone,
  page,
  server,
}) => {
  const desk = await server.createDesk({ isLinked: false });
  await phone.launch();
  await expect(page.getByText('A platform account is required.')).toBeVisible();
  await phone.expectAccessible();

  await phone.signIn(desk.technician.email);

  await expect(page.getByRole('heading', { name: 'Connect desk' })).toBeVisible();
  await phone.expectAccessible();
  await phone.submitDeskIdentifier(desk.identifier);
  await expect(page.getByRole('heading', { name: 'Connected to Northside IT' })).toBeVisible();
  await expect(page.getByText("You're a technician on this desk.")).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await phone.openTab('customers');
  await expect(page.getByRole('heading', { name: 'No customers yet' })).toBeVisible();
});

test('a wrong code is refused, and the mailed code works when pasted with its sentence', async ({
  phone,
  page,
  desk,
}) => {
  await phone.launch();
  const code = await phone.requestSignInCode(desk.technician.email);
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });

  await codeField.pressSequentially(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await phone.expectAccessible();
  await page.keyboard.insertText(`Your code is ${code.slice(0, 3)} ${code.slice(3)}. It works for 10 minutes.`);

  await expect(page.getByRole('tab', { name: 'Visits' })).toBeVisible();
});

test('the sign-in form stays in view when the keyboard takes half of the screen', async ({ phone, page }) => {
  await phone.launch();
  await page.getByRole('textbox', { name: 'Work email' }).click();

  await page.setViewportSize({ width: 390, height: 320 });

  await expect(page.getByRole('textbox', { name: 'Work email' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Sign in with platform account' })).toBeInViewport({ ratio: 1 });
});

test('sign-in fails after 15 s without a response', async ({ phone, page, desk }) => {
  await page.clock.install();
  await phone.launch();
  const heldRequest = new Promise((resolve) => page.route('**/auth/start', resolve));
  await page.getByRole('textbox', { name: 'Work email' }).fill(desk.technician.email);
  await page.getByRole('button', { name: 'Sign in with platform account' }).click();
  await heldRequest;

  await page.clock.fastForward(15_000);

  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await expect(page.getByText('The connection is too slow.')).toBeVisible();
});

test("another desk's identifier finds no service desk", async ({ phone, page, server, desk: otherDesk }) => {
  const desk = await server.createDesk({ isLinked: false });
  await phone.launchSignedIn(desk.technician);

  await phone.submitDeskIdentifier(otherDesk.identifier);

  await expect(page.getByText('No service desk found for this account')).toBeVisible();
});

test('a returning user opens Home offline, and the sign-in screen never renders', async ({ phone, page, desk }) => {
  await desk.manager.api.createTicket();
  await phone.launch();
  await phone.signIn(desk.technician.email);
  await phone.openTab('tickets');
  await expect(getTicketCard(page, 'Printer offline')).toBeVisible();
  await phone.goOffline();
  await page.addInitScript(() => {
    globalThis.hasShownSignIn = false;
    const observer = new MutationObserver(() => {
      globalThis.hasShownSignIn ||= Boolean(document.querySelector('[aria-label="Work email"]'));
    });
    observer.observe(document, { childList: true, subtree: true });
  });

  await phone.restart();

  await phone.openTab('tickets');
  await expect(getTicketCard(page, 'Printer offline')).toBeVisible();
  expect(await page.evaluate(() => globalThis.hasShownSignIn)).toBe(false);
});

test('a drive is measured in full across an expired session', async ({ phone, page, desk, t }) => {
  const visit = await desk.technician.api.createVisit();
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');
  await startFirstTravel(page, t);
  await allowBackgroundLocation(page, t);
  await expect.poll(() => desk.manager.api.findRecord('visits', visit.id)).toMatchObject({ status: 'travelling' });
  await phone.devTools.replayRoute({ toFraction: 0.5 });

  await phone.expireSession(desk.technician);
  await expect(page.getByText('Your visit to Harbor Dental is still being tracked.')).toBeVisible();
  await phone.devTools.replayRoute({ fromFraction: 0.5 });
  await phone.signIn(desk.technician.email);

  await expect(
    page
      .getByText(/12\.[1-5] km/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('an expired session keeps the queue, and sends it after sign-in', async ({ phone, page, desk, t }) => {
  const allowUploads = await launchWithUnsentComment({ phone, page, desk, t });

  await phone.expireSession(desk.technician);
  await expect(page.getByRole('textbox', { name: 'Work email' })).toHaveValue(desk.technician.email);
  await expect(page.getByText('1 unsent change is kept on this phone')).toBeVisible();
  await allowUploads();
  await phone.signIn(desk.technician.email);

  await expect.poll(() => desk.manager.api.listRecords('comments')).toMatchObject([{ body: 'Replaced the fuser.' }]);
});

test('a removed member is told without touching the phone, and can share unsent work', async ({
  phone,
  page,
  desk,
  t,
}) => {
  await launchWithUnsentComment({ phone, page, desk, t });

  await desk.removeMember(desk.technician);

  await expect(page.getByRole('heading', { name: "You're no longer a member of Northside IT" })).toBeVisible();
  await expect(page.getByText('Comment on #1')).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Share as PDF' }).click();
  await expect
    .poll(() => phone.devTools.getSharedDocuments())
    .toMatchObject([{ content: expect.stringMatching(/Replaced the fuser\..*data:image\/jpeg;base64,/s) }]);
});

test("a second user neither sees nor sends the first user's work, which is sent on their return", async ({
  phone,
  page,
  server,
  desk,
  t,
}) => {
  const otherDesk = await server.createDesk({ name: 'Southside IT' });
  const allowUploads = await launchWithUnsentComment({ phone, page, desk, t });
  await leaveDesk(phone, t, 'signOut');
  await expect(page.getByRole('textbox', { name: 'Work email' })).toHaveValue('');
  await allowUploads();

  await phone.signIn(otherDesk.manager.email);
  await phone.openTab('customers');
  await expect(page.getByRole('heading', { name: 'No customers yet' })).toBeVisible();
  await phone.openTab('more');
  await expect(page.getByRole('button', { name: 'Pending sync items' })).toContainText('All your work is sent');
  await leaveDesk(phone, t, 'signOut');
  expect(await desk.manager.api.listRecords('comments')).toEqual([]);

  await phone.signIn(desk.technician.email);
  await expect.poll(() => desk.manager.api.listRecords('comments')).toMatchObject([{ authorId: desk.technician.id }]);
});

test('work that is unsent at a disconnect is sent when the desk is connected again', async ({
  phone,
  page,
  desk,
  t,
}) => {
  const allowUploads = await launchWithUnsentComment({ phone, page, desk, t });
  await leaveDesk(phone, t, 'disconnect');
  await expect(page.getByRole('heading', { name: '1 item was not sent' })).toBeVisible();
  await allowUploads();

  await phone.connectDesk(` ${desk.identifier.toUpperCase()} `);

  await expect.poll(() => desk.manager.api.listRecords('comments')).toHaveLength(1);
});

test('storage that cannot be read shows an error, and a retry opens the desk', async ({ phone, page, desk }) => {
  await phone.launchSignedIn(desk.technician);
  await failNextAccountRead(page);
  await phone.restart();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('tab', { name: 'Visits' })).toBeVisible();
});

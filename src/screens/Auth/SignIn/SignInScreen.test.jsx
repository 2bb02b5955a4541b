import { screen, waitFor } from '@testing-library/react-native';
import { endSession, requestSignInCode, signIn, signOut } from '../../../../dev/testing/accountSteps';
import { buildTicket, buildVisit, MANAGER, TECHNICIAN } from '../../../../dev/testing/recordFactories';
import { renderApp, renderSignedOutApp } from '../../../../dev/testing/renderApp';
import { pressButton, replaceText } from '../../../../dev/testing/screenSteps';
import { queueUnsentComment } from '../../../../dev/testing/unsentWorkScenarios';

async function submitEmail(app, email) {
  await replaceText('Work email', email);
  await pressButton(app, 'Sign in with platform account');
}

function renderAppWithUnsentComment() {
  const ticket = buildTicket();
  return renderApp({ records: { tickets: [ticket] }, prepare: (phone) => queueUnsentComment(phone, ticket) });
}

describe('requesting a code', () => {
  it('ignores the case of the email and spaces around it', async () => {
    const app = await renderSignedOutApp();

    await requestSignInCode(app, '  Sam@Example.com ');

    expect(app.backend.getSignInCode('sam@example.com')).toMatch(/^\d{6}$/);
  });

  it('refuses a malformed email beside the field', async () => {
    const app = await renderSignedOutApp();

    await submitEmail(app, 'sam@');

    expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
  });

  it('takes the address from a text that a mail program copied', async () => {
    const app = await renderSignedOutApp();

    await requestSignInCode(app, '“Okoro, Sam” <sam@example.com>;');

    expect(app.backend.getSignInCode('sam@example.com')).toMatch(/^\d{6}$/);
  });

  it('sends a code to an address without a top-level domain once the user confirms it', async () => {
    const app = await renderSignedOutApp();
    await submitEmail(app, 'root@localhost');
    await screen.findByText('Enter a valid email address');

    await pressButton(app, 'My account uses this address');

    await waitFor(() => expect(app.backend.getSignInCode('root@localhost')).toMatch(/^\d{6}$/));
  });

  it('names the waiting time of a rate limit', async () => {
    const app = await renderSignedOutApp();
    app.network.failRequests('POST /auth/start', {
      status: 429,
      code: 'rate_limited',
      details: { retryAfterSeconds: 290 },
    });

    await submitEmail(app, TECHNICIAN.email);

    expect(await screen.findByText('Too many attempts. Try again in 5 minutes.')).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  it('prefills the email and counts the unsent changes', async () => {
    const app = await renderAppWithUnsentComment();

    await endSession(app, 'expired');

    expect(await screen.findByLabelText('Work email')).toHaveDisplayValue('sam@example.com');
    expect(screen.getByText(/^1 unsent change is kept on this phone/)).toBeOnTheScreen();
  });

  it('keeps GPS on for a travelling visit, and says so', async () => {
    const app = await renderApp({
      records: { visits: [buildVisit({ status: 'travelling' })] },
      prepare: ({ services }) => services.locationService.requestForegroundPermission(),
    });

    await endSession(app, 'expired');

    expect(await screen.findByText('Your visit to Harbor Dental is still being tracked.')).toBeOnTheScreen();
    expect(app.services.locationService.isTracking()).toBe(true);
  });

  it('warns before another account replaces the current one', async () => {
    const app = await renderApp();
    await endSession(app, 'expired');

    await replaceText('Work email', MANAGER.email);

    expect(await screen.findByText(/^Another account signs sam@example.com out/)).toBeOnTheScreen();
  });

  it("opens another member's desk without the unsent changes", async () => {
    const app = await renderAppWithUnsentComment();
    app.backend.linkDesk(MANAGER);
    await endSession(app, 'expired');

    await signIn(app, MANAGER);

    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });
});

describe('a revoked session', () => {
  it("says that the desk's data was removed", async () => {
    const app = await renderApp();

    await endSession(app, 'revoked');

    expect(await screen.findByText(/^This phone was signed out, and the desk's data was removed/)).toBeOnTheScreen();
  });

  it('says that the drive is still tracked, and names no customer', async () => {
    const app = await renderApp({ records: { visits: [buildVisit({ status: 'travelling' })] } });
    await endSession(app, 'revoked');

    await app.restart();

    expect(await screen.findByText('Your drive is still being tracked.')).toBeOnTheScreen();
    expect(screen.queryByText(/Harbor Dental/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('a second member of the desk on the same phone', () => {
  async function renderSecondUser() {
    const app = await renderAppWithUnsentComment();
    await signOut(app);
    app.network.clearFaults();
    app.backend.linkDesk(MANAGER);
    await signIn(app, MANAGER);
    await screen.findByRole('tab', { name: 'Visits' });
    await app.waitUntilIdle();
    return app;
  }

  it("neither sees nor sends the first user's queued comment", async () => {
    const app = await renderSecondUser();

    expect(await app.workspace.records.listRecords('comments')).toEqual([]);
    expect(app.backend.listRecords('comments')).toEqual([]);
  });

  it('leaves the comment to be sent when the first user returns', async () => {
    const app = await renderSecondUser();
    await signOut(app);

    await signIn(app, TECHNICIAN);
    await screen.findByRole('tab', { name: 'Visits' });
    await app.waitUntilIdle();

    expect(app.backend.listRecords('comments')).toMatchObject([{ authorId: TECHNICIAN.id }]);
  });
});

import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../dev/testing/renderApp';

async function pressShareDiagnostics(app) {
  await app.user.press(screen.getByRole('button', { name: /Share diagnostics/ }));
  await app.waitUntilIdle();
}

it('shares the diagnostics as a file, without a network', async () => {
  const app = await renderApp({ route: 'About', isOnline: false });

  await pressShareDiagnostics(app);

  expect(app.services.documentSharing.sharedDocuments).toMatchObject([
    { fileName: 'waydesk-diagnostics-2027-01-12.json', mimeType: 'application/json' },
  ]);
});

it('shows and logs a failure to share', async () => {
  const app = await renderApp({ route: 'About' });
  jest.spyOn(app.services.documentSharing, 'shareTextFile').mockRejectedValue(new Error('no activity'));

  await pressShareDiagnostics(app);

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect((await app.services.logger.readEntries()).at(-1).message).toBe('action failed');
});

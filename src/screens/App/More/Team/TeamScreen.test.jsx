import { screen } from '@testing-library/react-native';
import { MANAGER } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';

it("links a manager to the dashboard's Team page", async () => {
  const app = await renderApp({ route: 'Team', member: MANAGER });

  await app.user.press(await screen.findByRole('link', { name: /Manage the team/ }));

  expect(app.services.externalLinks.openedLinks).toEqual([{ type: 'url', target: 'http://localhost/dashboard/team' }]);
});

it('tells a technician who manages the team, without a link', async () => {
  await renderApp({ route: 'Team' });

  expect(await screen.findByText('Your managers add members and change their roles.')).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: /Manage the team/ })).toBeNull();
});

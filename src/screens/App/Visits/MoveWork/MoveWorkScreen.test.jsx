import { screen } from '@testing-library/react-native';
import { buildMember, buildVisit, MANAGER, TECHNICIAN } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';

function renderMoveWork(visits, member = MANAGER) {
  return renderApp({ member, records: { visits }, route: 'MoveWork', params: { memberId: TECHNICIAN.id } });
}

it('asks for a colleague before it moves anything', async () => {
  const { user } = await renderMoveWork([buildVisit()]);

  await user.press(await screen.findByRole('button', { name: 'Move 1 visit' }));

  expect(await screen.findByText('Choose a colleague for 1 selected item')).toBeOnTheScreen();
});

it('warns about an overlap with the colleague of a row', async () => {
  const { user } = await renderMoveWork([buildVisit(), buildVisit({ technicianId: MANAGER.id })]);

  await user.press(await screen.findByRole('button', { name: 'Who takes Harbor Dental: Choose' }));
  await user.press(await screen.findByRole('radio', { name: /^Maya Reyes/ }));

  expect(await screen.findByText(/^Maya is at Harbor Dental until 11:00/)).toBeOnTheScreen();
});

it('offers a free technician before a free manager', async () => {
  const records = {
    members: [MANAGER, TECHNICIAN, buildMember({ displayName: 'Yuki Tanaka' })],
    visits: [buildVisit()],
  };
  const { user } = await renderApp({
    member: MANAGER,
    records,
    route: 'MoveWork',
    params: { memberId: TECHNICIAN.id },
  });

  await user.press(await screen.findByRole('button', { name: /^Move all to/ }));

  const [firstOption] = await screen.findAllByRole('radio', { name: /Free/ });
  expect(firstOption).toHaveTextContent(/Yuki Tanaka/);
});

it('says that a visit in progress cannot move', async () => {
  await renderMoveWork([buildVisit({ status: 'on_site' })]);

  expect(await screen.findByText(/^The visit to Harbor Dental is in progress/)).toBeOnTheScreen();
});

it('is not available to a technician', async () => {
  await renderMoveWork([buildVisit()], TECHNICIAN);

  expect(await screen.findByText('Only a manager can move work')).toBeOnTheScreen();
});

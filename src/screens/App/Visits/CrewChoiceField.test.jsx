import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildVisit, MANAGER, TECHNICIAN } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';

const samVisit = buildVisit();
const mayaVisit = buildVisit({ technicianId: MANAGER.id });

function renderCrewVisit(member, route) {
  const records = { visits: [samVisit, mayaVisit] };
  return renderApp({ member, records, route, params: { visitId: samVisit.id } });
}

async function enterAddress(address) {
  const addressField = await screen.findByLabelText('Site address');
  await act(async () => fireEvent.changeText(addressField, address));
}

it("moves the colleague's visit along when a manager changes the address", async () => {
  const app = await renderCrewVisit(MANAGER, 'VisitEdit');
  await enterAddress('Rimac 1542');
  expect(await screen.findByRole('checkbox', { name: "Move Maya Reyes's visit too" })).toBeChecked();

  await app.user.press(screen.getByRole('button', { name: 'Save visit' }));
  await app.waitUntilIdle();

  expect(app.backend.listRecords('visits').map(({ address }) => address)).toEqual(['Rimac 1542', 'Rimac 1542']);
});

it("tells a technician that the colleague's visit stays", async () => {
  await renderCrewVisit(TECHNICIAN, 'VisitEdit');

  await enterAddress('Rimac 1542');

  expect(await screen.findByText('Maya Reyes is on this job too. That visit stays as planned.')).toBeOnTheScreen();
});

it("cancels the colleague's visit too when the manager asks for it", async () => {
  const app = await renderCrewVisit(MANAGER, 'VisitDetail');
  await app.user.press(await screen.findByRole('button', { name: 'More actions' }));
  await app.user.press(await screen.findByText('Cancel visit'));
  await app.user.press(await screen.findByRole('checkbox', { name: "Cancel Maya Reyes's visit too" }));

  await app.user.press(screen.getByRole('button', { name: 'Cancel visit' }));
  await app.waitUntilIdle();

  expect(app.backend.listRecords('visits').map(({ status }) => status)).toEqual(['cancelled', 'cancelled']);
});

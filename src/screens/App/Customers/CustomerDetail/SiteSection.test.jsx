import { screen } from '@testing-library/react-native';
import { buildSite, buildVisit, CUSTOMER, MANAGER } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton, pressButton, pressButtonAndSync, replaceText } from '../../../../../dev/testing/screenSteps';

const ANNEX = buildSite({
  name: 'Annex',
  address: 'Rimac 1542',
  lat: -34.9,
  lng: -56.1,
  accessNotes: 'Gate code 4471',
});

function renderCustomer(records, options) {
  const params = { customerId: CUSTOMER.id };
  return renderApp({ records: { customers: [CUSTOMER], ...records }, route: 'CustomerDetail', params, ...options });
}

async function openAnnex(records, options) {
  const app = await renderCustomer({ sites: [ANNEX], ...records }, options);
  await app.user.press(await screen.findByText('Annex'));
  return app;
}

it('lists a site with its address and access notes', async () => {
  await renderCustomer({ sites: [ANNEX] });

  expect(await findButton(/^Annex/)).toHaveTextContent('AnnexRimac 1542Gate code 4471');
});

it('adds a site with a pin offline, and sends it later', async () => {
  const app = await renderCustomer({}, { isOnline: false });
  await pressButton(app, 'Add site');
  await replaceText('Name', ' Annex ');
  await replaceText('Address', 'Rimac 1542');
  await replaceText('Access notes (optional)', 'Gate code 4471');
  await pressButton(app, /Add a map pin/);
  await replaceText('Coordinates or map link', '-34.9, -56.1');
  await pressButton(app, 'Use this pin');

  await pressButtonAndSync(app, 'Save site');
  expect(await findButton(/^Annex/)).toHaveTextContent(/Pending/);
  await app.setOnline(true);

  expect(app.backend.listRecords('sites')).toMatchObject([
    { name: 'Annex', address: 'Rimac 1542', lat: -34.9, lng: -56.1, accessNotes: 'Gate code 4471' },
  ]);
});

it('requires a name and an address', async () => {
  const app = await renderCustomer();
  await pressButton(app, 'Add site');

  await pressButton(app, 'Save site');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Enter the address')).toBeOnTheScreen();
});

it('warns about a name that another site has', async () => {
  const app = await renderCustomer({ sites: [ANNEX] });
  await pressButton(app, 'Add site');

  await replaceText('Name', 'annex');

  expect(await screen.findByText('This customer already has a site with this name.')).toBeOnTheScreen();
});

it("leaves a visit's address as it is when its site moves", async () => {
  const app = await openAnnex({ visits: [buildVisit({ siteId: ANNEX.id, address: 'Rimac 1542' })] });
  await replaceText('Address', 'Colonia 1815');
  expect(await screen.findByText('The address changed. Check the pin')).toBeOnTheScreen();

  await pressButtonAndSync(app, 'Save site');

  expect(app.backend.listRecords('sites')).toMatchObject([{ address: 'Colonia 1815' }]);
  expect(app.backend.listRecords('visits')).toMatchObject([{ address: 'Rimac 1542' }]);
});

it('deletes a site after a confirmation', async () => {
  const app = await openAnnex();
  await pressButton(app, 'Delete site');

  await pressButtonAndSync(app, 'Delete');

  expect(await screen.findByText('No sites besides the main address')).toBeOnTheScreen();
  expect(app.backend.listRecords('sites')).toEqual([]);
});

it('finds a site beyond the first five in the full list', async () => {
  const sites = [1, 2, 3, 4, 5, 10].map((number) => buildSite({ name: `Branch ${number}` }));
  const app = await renderCustomer({ sites });
  await pressButton(app, 'Show all 6');

  await app.user.press(await screen.findByText('Branch 10'));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Branch 10');
});

it('asks before replacing access notes that a colleague saved meanwhile', async () => {
  const app = await openAnnex();
  await replaceText('Access notes (optional)', 'Gate code 1111');
  app.backend.actAs(MANAGER).updateRecord('sites', ANNEX.id, { accessNotes: 'Gate code 2222' });
  await app.syncNow();

  await pressButton(app, 'Save site');

  expect(await screen.findByText(/saved while you were editing:\s+Access notes: Gate code 2222/)).toBeOnTheScreen();
});

describe('an offline edit', () => {
  async function editAnnexOffline() {
    const app = await openAnnex({}, { isOnline: false });
    await replaceText('Access notes (optional)', 'Gate code 1111');
    await pressButtonAndSync(app, 'Save site');
    await app.advanceClock(60_000);
    return app;
  }

  it('is kept as a conflict when a later edit replaces it', async () => {
    const app = await editAnnexOffline();
    app.backend.actAs(MANAGER).updateRecord('sites', ANNEX.id, { accessNotes: 'Gate code 2222' });

    await app.setOnline(true);

    expect(await screen.findByText('Site Annex of Harbor Dental')).toBeOnTheScreen();
    expect(screen.getByText('Access notes · yours')).toBeOnTheScreen();
    expect(screen.getByText('Gate code 1111')).toBeOnTheScreen();
  });

  it('shows its access notes on the card when the site was deleted later', async () => {
    const app = await editAnnexOffline();
    app.backend.actAs(MANAGER).deleteRecord('sites', ANNEX.id);

    await app.setOnline(true);

    expect(await screen.findByText(/^This site was deleted by/)).toBeOnTheScreen();
    expect(screen.getByText('Access notes: Gate code 1111')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { buildSite, buildTicket, buildVisit, CUSTOMER, MANAGER } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton, pressButton, pressButtonAndSync, replaceText } from '../../../../../dev/testing/screenSteps';

const ANNEX = buildSite({ name: 'Annex', address: 'Rimac 1542', lat: -34.9, lng: -56.1 });
const AT_ANNEX = { siteId: ANNEX.id, address: 'Rimac 1542', lat: -34.9, lng: -56.1 };
const AT_MAIN_ADDRESS = { siteId: null, address: 'Alzaibar 1320, Ciudad Vieja', lat: null, lng: null };

async function renderVisitEdit(params, records) {
  const app = await renderApp({
    route: 'VisitEdit',
    params,
    records: { customers: [CUSTOMER], sites: [ANNEX], ...records },
  });
  await findButton('Save visit');
  return app;
}

async function chooseOption(app, fieldName, optionName) {
  await pressButton(app, fieldName);
  await app.user.press(await screen.findByRole('radio', { name: optionName }));
}

/** @returns {Promise<object>} the scheduled visit, as the server has it */
async function saveVisit(app) {
  await pressButtonAndSync(app, 'Save visit');
  return app.backend.listRecords('visits').find(({ status }) => status === 'scheduled');
}

describe('choosing a site', () => {
  it("starts at the customer's own address", async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id });

    expect(await findButton('Site: Main address')).toBeOnTheScreen();
    expect(await saveVisit(app)).toMatchObject(AT_MAIN_ADDRESS);
  });

  it('is not offered for a customer without sites', async () => {
    await renderVisitEdit({ customerId: CUSTOMER.id }, { sites: [] });

    expect(screen.queryByRole('button', { name: /^Site:/ })).not.toBeOnTheScreen();
  });

  it("copies the site's address and pin", async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id });

    await chooseOption(app, /^Site:/, /Annex/);

    expect(screen.getByText('Pin from the site')).toBeOnTheScreen();
    expect(await saveVisit(app)).toMatchObject(AT_ANNEX);
  });

  it("returns to the customer's own address without the site's pin", async () => {
    const visit = buildVisit(AT_ANNEX);
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit] });

    await chooseOption(app, 'Site: Annex', /Main address/);

    expect(await saveVisit(app)).toMatchObject(AT_MAIN_ADDRESS);
  });

  it('leaves the site when another address is typed', async () => {
    const visit = buildVisit(AT_ANNEX);
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit] });
    await findButton('Site: Annex');

    await replaceText('Site address', 'Colonia 1815');

    expect(await findButton('Site: Another address')).toBeOnTheScreen();
    expect(await saveVisit(app)).toMatchObject({ siteId: null, address: 'Colonia 1815', lat: null });
  });

  it("recognises a site's address when it is typed", async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id });
    await findButton(/^Site:/);

    await replaceText('Site address', 'rimac, 1542');

    expect(await saveVisit(app)).toMatchObject({ siteId: ANNEX.id, lat: -34.9 });
  });

  it('offers the new address of a site that has moved', async () => {
    const visit = buildVisit({ siteId: ANNEX.id, address: 'Colonia 1815' });
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit] });

    await pressButton(app, 'Use that address');

    expect(await saveVisit(app)).toMatchObject(AT_ANNEX);
  });
});

describe('saving a typed address as a site', () => {
  async function enterNewSite(app, name) {
    await findButton(/^Site:/);
    await replaceText('Site address', 'Colonia 1815');
    await app.user.press(await screen.findByRole('checkbox', { name: 'Save as a site' }));
    await replaceText('Site name', name);
  }

  function findDepot(app) {
    return app.backend.listRecords('sites').find(({ name }) => name === 'Depot');
  }

  it('stores the site and links the new visit to it', async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id });
    await enterNewSite(app, 'Depot');
    await replaceText('Access notes (optional)', 'Ring twice');

    const { siteId } = await saveVisit(app);

    expect(findDepot(app)).toMatchObject({ id: siteId, address: 'Colonia 1815', accessNotes: 'Ring twice' });
  });

  it('links a stored visit to it', async () => {
    const visit = buildVisit();
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit] });
    await enterNewSite(app, 'Depot');

    const { siteId } = await saveVisit(app);

    expect(findDepot(app)).toMatchObject({ id: siteId, customerId: CUSTOMER.id });
  });

  it('requires a name', async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id });
    await enterNewSite(app, ' ');

    expect(await saveVisit(app)).toBeUndefined();
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it("stores no site when the user keeps a colleague's address", async () => {
    const visit = buildVisit();
    const app = await renderVisitEdit({ visitId: visit.id }, { visits: [visit] });
    await enterNewSite(app, 'Depot');
    app.backend.actAs(MANAGER).updateRecord('visits', visit.id, AT_ANNEX);
    await app.syncNow();
    await pressButton(app, 'Save visit');
    await screen.findByText(/saved while you were editing:\s+Address: Annex · Rimac 1542/);

    await pressButtonAndSync(app, 'Keep theirs');

    expect(findDepot(app)).toBeUndefined();
    expect(app.backend.findRecord('visits', visit.id)).toMatchObject(AT_ANNEX);
  });
});

describe('the next visit', () => {
  const ticket = buildTicket();
  const records = {
    tickets: [ticket],
    visits: [buildVisit({ ...AT_ANNEX, ticketId: ticket.id, status: 'completed' })],
  };

  it("of a ticket goes to the site of the ticket's last visit", async () => {
    const app = await renderVisitEdit({ ticketId: ticket.id }, records);

    expect(await saveVisit(app)).toMatchObject(AT_ANNEX);
  });

  it('takes that site when the ticket is chosen in the form', async () => {
    const app = await renderVisitEdit({ customerId: CUSTOMER.id }, records);

    await chooseOption(app, 'Ticket (optional)', /Printer offline/);

    expect(await saveVisit(app)).toMatchObject({ ...AT_ANNEX, ticketId: ticket.id });
  });

  it('after a cancellation goes to the current address of the same site', async () => {
    const visit = buildVisit({ siteId: ANNEX.id, address: 'Colonia 1815', lat: 1, lng: 2, status: 'cancelled' });
    const app = await renderVisitEdit({ copyFromVisitId: visit.id }, { visits: [visit] });

    expect(await saveVisit(app)).toMatchObject(AT_ANNEX);
  });

  it('after a cancellation keeps the address of a deleted site', async () => {
    const visit = buildVisit({ ...AT_ANNEX, status: 'cancelled' });
    const app = await renderVisitEdit({ copyFromVisitId: visit.id }, { visits: [visit], sites: [] });

    expect(await saveVisit(app)).toMatchObject({ address: 'Rimac 1542', lat: -34.9 });
  });
});

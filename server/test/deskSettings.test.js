import { describe, expect } from 'vitest';
import { buildDefaultDeskSettings } from '@waydesk/domain';
import { updateDeskSettings } from '../src/desk-settings/rules.js';
import { listRecords } from './support/client.js';
import { createRecord, createVisit, updateRecord } from './support/factories.js';
import { runScript } from './support/processes.js';
import { createTeamTest } from './support/teamTest.js';
import { buildEnvironment, NOW, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);

function saveSettings(desk, values, options) {
  return updateDeskSettings(server, { deskId: desk.id }, values, options);
}

async function createTicket(member) {
  const customer = await createRecord(member, 'customers');
  return createRecord(member, 'tickets', { customerId: customer.id });
}

it('creates a desk with the defaults that a phone assumes', async ({ desk, technician }) => {
  expect(await listRecords(technician, 'desk-settings')).toMatchObject([buildDefaultDeskSettings(desk)]);
});

it('lets no phone write the settings', async ({ manager }) => {
  expect((await manager.post('desk-settings', { name: 'Southside IT' })).status).toBe(405);
});

it('syncs a new name and currency, which the desk itself has too', async ({ desk, technician }) => {
  const { cursors } = (await technician.get('change-cursors')).body;

  await saveSettings(desk, { name: 'Southside IT', currency: 'EUR' });

  const page = await technician.get(`desk-settings?updatedSince=${cursors['desk-settings']}`);
  expect(page.body.items).toMatchObject([{ name: 'Southside IT', currency: 'EUR' }]);
  expect((await technician.get(`/desks/${desk.id}`)).body).toMatchObject({ name: 'Southside IT', currency: 'EUR' });
});

it('adds no rate period when a save is repeated', async ({ desk }) => {
  await saveSettings(desk, { hourlyRate: '80' });
  await saveSettings(desk, { hourlyRate: '95' }, { baseValues: { hourlyRate: '80' } });

  const { hourlyRates } = await saveSettings(desk, { hourlyRate: '95' }, { baseValues: { hourlyRate: '80' } });

  expect(hourlyRates).toEqual([
    { from: null, amount: '80' },
    { from: NOW, amount: '95' },
  ]);
});

it("keeps the mileage rate's unit when the distance unit changes", async ({ desk }) => {
  await saveSettings(desk, { distanceUnit: 'km', mileageRate: { amount: '0.3', unit: 'km' } });

  const { mileageRates } = await saveSettings(desk, { distanceUnit: 'mi' });

  expect(mileageRates).toEqual([{ from: null, amount: '0.3', unit: 'km' }]);
});

describe('the currency', () => {
  const AMOUNT_CREATORS = {
    'a cost': async ({ manager }) => createRecord(manager, 'costs', { ticketId: (await createTicket(manager)).id }),
    'a price item': ({ manager }) => createRecord(manager, 'price-items'),
    "a contract's rate": async ({ manager }) =>
      createRecord(manager, 'contracts', { customerId: (await createRecord(manager, 'customers')).id }),
    "time at the desk's rate": async ({ desk, manager }) => {
      await saveSettings(desk, { hourlyRate: '80' });
      await createRecord(manager, 'time-entries', { ticketId: (await createTicket(manager)).id });
    },
    "mileage at the desk's rate": async ({ desk, manager }) => {
      await saveSettings(desk, { mileageRate: { amount: '0.3', unit: 'km' } });
      const visit = await createVisit(manager, { status: 'completed', technicianId: manager.userId });
      await updateRecord(manager, 'visits', visit.id, { mileageKm: 12, mileageSource: 'manual' });
    },
  };

  it.for(Object.keys(AMOUNT_CREATORS))('cannot change once the desk has %s', async (amountName, { team }) => {
    await AMOUNT_CREATORS[amountName](team);

    await expect(saveSettings(team.desk, { currency: 'EUR' })).rejects.toMatchObject({
      problems: { currency: 'amountsExist' },
    });
  });

  it('can change while the rates price no work', async ({ desk }) => {
    await saveSettings(desk, { hourlyRate: '80' });

    expect((await saveSettings(desk, { currency: 'EUR' })).currency).toBe('EUR');
  });

  it('can change after the only cost is deleted', async ({ team }) => {
    const cost = await AMOUNT_CREATORS['a cost'](team);
    await team.manager.delete(`costs/${cost.id}`);

    expect((await saveSettings(team.desk, { currency: 'EUR' })).currency).toBe('EUR');
  });
});

describe('update-desk', () => {
  function runUpdateDesk(desk, args) {
    return runScript(
      'src/admin/main.js',
      ['update-desk', '--desk', desk.identifier, ...args],
      buildEnvironment(server),
    );
  }

  it('changes the settings that it is given', async ({ desk }) => {
    const { stdout } = await runUpdateDesk(desk, ['--country-code', 'uy', '--mileage-rate', '0.45/km', '--json']);

    expect(JSON.parse(stdout)).toMatchObject({
      name: 'Northside IT',
      countryCode: 'UY',
      mileageRates: [{ from: null, amount: '0.45', unit: 'km' }],
    });
  });

  it('stores a logo file', async ({ desk, technician }) => {
    const { stdout } = await runUpdateDesk(desk, ['--logo', '../assets/icon.png', '--json']);

    expect((await technician.get(`/media/${JSON.parse(stdout).logoKey}`)).type).toBe('image/png');
  });

  it('names a value that it cannot read', async ({ desk }) => {
    const { stderr } = await runUpdateDesk(desk, ['--hourly-rate', '1,200']);

    expect(stderr).toBe('error: refused settings: hourlyRate (ambiguousNumber)\n');
  });
});

import { createCost } from '@repositories/costRepository';
import { getDeskSettings } from '@repositories/deskSettingsRepository';
import { openPhoneWithTicket, openTestPhone } from '../../dev/testing/openTestPhone';
import { buildDeskSettings } from '../../dev/testing/recordFactories';

function saveSettings(phone, fields) {
  phone.backend.saveRecord('desk-settings', buildDeskSettings(fields));
}

it("follows the desk's name, currency, country and unit without a restart", async () => {
  const phone = await openTestPhone();
  const fields = { name: 'Southside IT', currency: 'EUR', countryCode: 'ES', distanceUnit: 'mi' };

  saveSettings(phone, fields);
  await phone.syncNow();

  expect(phone.session.getState().desk).toMatchObject({ identifier: 'northside-it-7k2', ...fields });
  expect(phone.workspace.desk).toMatchObject(fields);
});

it('keeps the settings after the cache is deleted and the app restarts offline', async () => {
  const phone = await openTestPhone();
  saveSettings(phone, { name: 'Southside IT', currency: 'EUR' });
  await phone.syncNow();
  await phone.setOnline(false);
  await phone.workspace.clearDownloadedData();

  const restartedPhone = await phone.restart();

  expect(restartedPhone.session.getState().desk).toMatchObject({ name: 'Southside IT', currency: 'EUR' });
});

it('has default settings until the record is downloaded', async () => {
  const phone = await openTestPhone({ desk: { currency: 'UYU' }, records: { 'desk-settings': [] } });

  expect(await getDeskSettings(phone.workspace)).toMatchObject({
    name: 'Northside IT',
    currency: 'UYU',
    distanceUnit: null,
    hourlyRates: [],
  });
});

it('delivers an amount that was queued before the currency changed, as it was typed', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await createCost(
    phone.workspace,
    { ticketId: ticket.id },
    { description: 'Cable', quantity: '1', unitPrice: '12.5' },
  );

  saveSettings(phone, { currency: 'CLP' });
  await phone.setOnline(true);

  expect(phone.backend.listRecords('costs')).toMatchObject([{ unitPrice: '12.5' }]);
  expect(phone.workspace.desk.currency).toBe('CLP');
});

it('names the renamed desk when the user is removed from it', async () => {
  const phone = await openTestPhone();
  saveSettings(phone, { name: 'Southside IT' });
  await phone.syncNow();

  phone.backend.removeMember(phone.workspace);
  await phone.syncNow();

  expect(phone.session.getState()).toMatchObject({ status: 'needsDesk', removedDesk: { name: 'Southside IT' } });
});

import { screen } from '@testing-library/react-native';
import { buildCustomer, buildDeskSettings, buildVisit } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findButton, pressButton, replaceText } from '../../../../dev/testing/screenSteps';

// The test phone's region is the United States.

function syncSettings(app, fields) {
  app.backend.saveRecord('desk-settings', buildDeskSettings(fields));
  return app.syncNow();
}

async function renderDrivenVisit(options) {
  const visit = buildVisit({ status: 'completed', mileageKm: 16.1, mileageSource: 'manual' });
  const params = { visitId: visit.id };
  return renderApp({ records: { visits: [visit] }, route: 'VisitDetail', params, ...options });
}

it("shows the desk's new name after a sync", async () => {
  const app = await renderApp({ route: 'More' });

  await syncSettings(app, { name: 'Southside IT' });

  expect(await screen.findByText('Southside IT')).toBeOnTheScreen();
});

it("follows the phone's region once the desk has no distance unit", async () => {
  const app = await renderDrivenVisit();
  await findButton('Mileage: 16.1 km');

  await syncSettings(app, { distanceUnit: null });

  expect(await findButton('Mileage: 10.0 mi')).toBeOnTheScreen();
});

it("keeps the user's own unit when the desk's changes", async () => {
  const prepare = ({ services }) => services.keyValueStorage.setItem('preferences', '{"distanceUnit":"km"}');
  const app = await renderDrivenVisit({ prepare });

  await syncSettings(app, { distanceUnit: 'mi' });

  expect(await findButton('Mileage: 16.1 km')).toBeOnTheScreen();
});

it('saves a distance in the unit that its form was opened with', async () => {
  const app = await renderDrivenVisit();
  await pressButton(app, 'Mileage: 16.1 km');
  await replaceText('Mileage', '20');

  await syncSettings(app, { distanceUnit: 'mi' });
  await pressButton(app, 'Save mileage');
  await app.waitUntilIdle();

  expect(app.backend.listRecords('visits')).toMatchObject([{ mileageKm: 20 }]);
});

it("reads a searched phone number as one of the desk's country", async () => {
  const customers = [buildCustomer({ name: 'Kiln Bakery', phone: '+598 99 123 456' }), buildCustomer()];
  const records = { customers, 'desk-settings': [buildDeskSettings({ countryCode: 'UY' })] };
  await renderApp({ records, route: 'Customers' });

  await replaceText(/Search/, '099 123 456');

  expect(await screen.findByText('Kiln Bakery')).toBeOnTheScreen();
});

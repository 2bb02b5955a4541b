import { screen } from '@testing-library/react-native';
import { buildCustomer, buildVisit, CUSTOMER } from '../../../../../dev/testing/recordFactories';
import { renderVisitDetail } from '../../../../../dev/testing/renderVisitDetail';

const BAKERY = buildCustomer({ name: 'Kiln Bakery' });

async function renderEmergency(activeStatus) {
  const activeVisit = buildVisit({ status: activeStatus, customerId: BAKERY.id });
  const context = await renderVisitDetail({ records: { customers: [CUSTOMER, BAKERY], visits: [activeVisit] } });

  async function chooseToFinish(startLabel) {
    await context.pressButton(startLabel);
    await context.pressInDialog('Another visit is in progress', 'Finish it and start this one');
  }

  function listStatuses() {
    return context.app.backend.listRecords('visits').map(({ status }) => status);
  }

  return { ...context, chooseToFinish, listStatuses };
}

it.each([
  ['on_site', 'Finish at Kiln Bakery', 'completed'],
  ['travelling', 'End the trip to Kiln Bakery', 'cancelled'],
])('finishes a visit that is %s, books its return and starts travel', async (status, title, expectedStatus) => {
  const { app, chooseToFinish, pressInDialog, listStatuses } = await renderEmergency(status);

  await chooseToFinish('Start travel');
  await pressInDialog('GPS uses more battery', 'Continue');
  await pressInDialog(title, 'Finish and start the next');
  await pressInDialog('Keep measuring in the background', 'Not now');

  expect(listStatuses()).toEqual(['travelling', expectedStatus, 'scheduled']);
  expect(app.backend.listRecords('visits')[2].customerId).toBe(BAKERY.id);
});

it('goes on to the arrival for "Already on site", without a return visit if that is unticked', async () => {
  const { app, chooseToFinish, pressButton, listStatuses } = await renderEmergency('on_site');

  await chooseToFinish('Already on site');
  await app.user.press(await screen.findByRole('checkbox', { name: 'Needs a return visit', checked: true }));
  await pressButton('Finish and start the next');
  await pressButton('Confirm arrival');

  expect(listStatuses()).toEqual(['on_site', 'completed']);
});

it('changes neither visit if the sheet is closed', async () => {
  const { chooseToFinish, pressInDialog, listStatuses } = await renderEmergency('on_site');

  await chooseToFinish('Start travel');
  await pressInDialog('GPS uses more battery', 'Continue');
  await pressInDialog('Finish at Kiln Bakery', 'Close');

  expect(listStatuses()).toEqual(['scheduled', 'on_site']);
});

it('leaves the first visit alone if the battery warning is declined', async () => {
  const { chooseToFinish, pressInDialog, listStatuses } = await renderEmergency('travelling');

  await chooseToFinish('Start travel');
  await pressInDialog('GPS uses more battery', 'Cancel');

  expect(screen.queryByText('End the trip to Kiln Bakery')).toBeNull();
  expect(listStatuses()).toEqual(['scheduled', 'travelling']);
});

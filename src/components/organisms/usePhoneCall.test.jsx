import { screen } from '@testing-library/react-native';
import { buildCustomer } from '../../../dev/testing/recordFactories';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton } from '../../../dev/testing/screenSteps';

async function callCustomer(phone) {
  const customer = buildCustomer({ name: 'Kiln Bakery', phone });
  const params = { customerId: customer.id };
  const app = await renderApp({ records: { customers: [customer] }, route: 'CustomerDetail', params });
  const callPhone = jest.spyOn(app.services.externalLinks, 'callPhone');
  await app.user.press(await findButton('Call Kiln Bakery'));
  return { user: app.user, callPhone };
}

it('dials the only number at once', async () => {
  const { callPhone } = await callCustomer('312-555-0143 (9am-5pm)');

  expect(callPhone.mock.calls).toEqual([['3125550143']]);
});

it('dials the chosen one of two numbers', async () => {
  const { user, callPhone } = await callCustomer('099 123 456 / 2916 1234 int. 12');

  await user.press(await findButton('2916 1234 ext. 12'));

  expect(callPhone.mock.calls).toEqual([['29161234,12']]);
});

it('says so when the text has no number to dial', async () => {
  await callCustomer('ask in room 12');

  expect(await screen.findByText("“ask in room 12” isn't a number that can be dialled.")).toBeOnTheScreen();
});

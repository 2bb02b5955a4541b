import { screen } from '@testing-library/react-native';
import { buildTimeEntry, buildVisit, CUSTOMER } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';

const VISIT = buildVisit({ status: 'completed' });
const RECORDS = { visits: [VISIT], 'time-entries': [buildTimeEntry({ visitId: VISIT.id })] };

it.each([
  ['CustomerDetail', { customerId: CUSTOMER.id }],
  ['CustomerRecentHours', { customerId: CUSTOMER.id }],
  ['VisitDetail', { visitId: VISIT.id }],
])('dates the figures of %s once the phone is offline', async (route, params) => {
  const app = await renderApp({ route, params, records: RECORDS });
  expect(screen.queryByText(/^Last synced/)).toBeNull();

  await app.setOnline(false);

  expect(await screen.findByText('Last synced: Today, 09:00')).toBeOnTheScreen();
});

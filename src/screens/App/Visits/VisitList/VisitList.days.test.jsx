import { screen } from '@testing-library/react-native';
import { buildVisit, CUSTOMER } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton } from '../../../../../dev/testing/screenSteps';

const OVERDUE_VISIT = buildVisit({ status: 'completed', plannedStart: '2027-01-11T10:00:00.000Z', mileageKm: 12.3 });

describe("yesterday's visit that was done today", () => {
  it('is counted under today', async () => {
    await renderApp({ records: { visits: [OVERDUE_VISIT] } });

    expect(await screen.findByText('1 of 1 done · 12.3 km')).toBeOnTheScreen();
    expect(screen.queryByText('Yesterday')).toBeNull();
  });

  it('shows its real times and its plan', async () => {
    await renderApp({ records: { visits: [OVERDUE_VISIT] } });

    expect(await findButton(/Harbor Dental/)).toHaveTextContent(/^08:1508:45.*Planned: Yesterday, 10:00/);
  });

  it("is dated today among the customer's visits", async () => {
    const params = { customerId: CUSTOMER.id };
    await renderApp({ route: 'CustomerVisits', params, records: { visits: [OVERDUE_VISIT] } });

    expect(await screen.findByText('08:15 – 08:45')).toBeOnTheScreen();
  });
});

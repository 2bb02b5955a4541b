import { screen } from '@testing-library/react-native';
import { buildDeskSettings, buildMaintenancePlan, CUSTOMER, MANAGER } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { pressButton } from '../../../../../dev/testing/screenSteps';

const PLAN = buildMaintenancePlan({ firstStart: '2027-01-31T09:00:00.000Z', intervalCount: 1 });

function renderForm(timeZone = 'UTC') {
  return renderApp({
    member: MANAGER,
    route: 'PlanEdit',
    params: { customerId: CUSTOMER.id, planId: PLAN.id },
    records: { 'maintenance-plans': [PLAN], 'desk-settings': [buildDeskSettings({ timeZone })] },
  });
}

it("previews the next dates at the desk's wall-clock time", async () => {
  await renderForm('Europe/Madrid');

  expect(await screen.findByText('Sunday, February 28')).toBeOnTheScreen();
  expect(screen.getByText('Wednesday, March 31')).toBeOnTheScreen();
  expect(screen.getAllByText('08:00 – 09:00')).toHaveLength(2);
});

it('warns when the desk has no time zone', async () => {
  await renderForm(null);

  expect(await screen.findByText(/^This desk has no time zone/)).toBeOnTheScreen();
});

it('names the limit of the interval in place of the dates', async () => {
  const app = await renderForm();
  const input = await screen.findByLabelText('Repeat every');

  await app.user.clear(input);
  await app.user.type(input, '61');
  await pressButton(app, 'Save plan');

  expect(await screen.findByText(/60/)).toBeOnTheScreen();
  expect(screen.getByText('Enter how often it repeats to see the dates.')).toBeOnTheScreen();
});

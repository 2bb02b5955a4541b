import { screen } from '@testing-library/react-native';
import { buildMaintenancePlan, MANAGER } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton, pressButton } from '../../../../../dev/testing/screenSteps';

const PLAN = buildMaintenancePlan();

function renderPlan(options) {
  return renderApp({
    route: 'PlanDetail',
    params: { planId: PLAN.id },
    records: { 'maintenance-plans': [PLAN] },
    ...options,
  });
}

it('is read-only for a technician', async () => {
  await renderPlan();

  expect(await screen.findByText('Monday, March 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /plan|More actions/ })).not.toBeOnTheScreen();
});

it('says what a pause does, then offers to resume', async () => {
  const app = await renderPlan({ member: MANAGER });

  await pressButton(app, 'Pause plan');
  expect(await screen.findByText(/^Its upcoming visits are removed/)).toBeOnTheScreen();
  await pressButton(app, 'Pause');

  expect(await findButton('Resume plan')).toBeOnTheScreen();
  expect(screen.queryByText('Monday, March 1')).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { buildNotification, buildVisit, MANAGER, TECHNICIAN } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findButton } from '../../../../dev/testing/screenSteps';

it('tells a manager which visit its technician has not seen', async () => {
  const visit = buildVisit();
  await renderApp({
    route: 'MemberVisits',
    params: { memberId: TECHNICIAN.id },
    member: MANAGER,
    records: { visits: [visit], notifications: [buildNotification({ visit })] },
  });

  expect(await findButton(/Harbor Dental/)).toHaveTextContent(/Not seen/);
});

it("offers a technician no way to change a colleague's work", async () => {
  await renderApp({ route: 'MemberVisits', params: { memberId: MANAGER.id } });

  await screen.findByText('Nothing is planned for Maya Reyes.');

  expect(screen.queryByRole('button', { name: /Move work|Add visit/ })).toBeNull();
});

import { addMinutes, startOfToday } from 'date-fns';
import { chooseOption, getButton, getSheet, goBack } from './steps/controls.js';
import { getMemberHeading, openTeamBoard, pressTimelineAt } from './steps/teamBoard.js';
import { expect, test } from './support/fixtures.js';

function getTimeToday(hour) {
  return addMinutes(startOfToday(), hour * 60).toISOString();
}

test('dispatches from the team board while offline', async ({ phone, page, desk, t }) => {
  const { manager, technician } = desk;
  const customer = await manager.api.createCustomer({ name: 'Kiln Bakery' });
  await manager.api.createTicket({ customerId: customer.id, title: 'Card terminal drops Wi-Fi', priority: 'urgent' });
  await manager.api.createVisit({ technicianId: technician.id, plannedStart: getTimeToday(12) });
  await technician.api.createVisit({ customerId: customer.id, plannedStart: getTimeToday(12.5) });
  await phone.launchSignedIn(manager);
  await openTeamBoard(page, t);
  await expect(getMemberHeading(page, 'Sam Okoro')).toContainText(/Has not seen the 12:00\sPM visit/);
  await expect(getButton(page, '1 ticket to schedule')).toContainText('1 urgent');
  await phone.expectAccessible();
  await phone.goOffline();

  await test.step('a press on two overlapping visits asks which one', async () => {
    await pressTimelineAt(page, 'Sam Okoro', 12.75);
    await expect(getSheet(page, 'Sam Okoro').getByText('Overlaps')).toHaveCount(2);
    await phone.expectAccessible();
    await getButton(page, 'Close').click();
  });

  await test.step('a press on a gap schedules there', async () => {
    await pressTimelineAt(page, 'Sam Okoro', 15.7);
    await expect(getButton(page, /^Starts, time/)).toContainText(/3:30\sPM/);
    await chooseOption(page, /^Customer/, 'Kiln Bakery');
    await getButton(page, 'Save visit').click();
    await expect(getMemberHeading(page, 'Sam Okoro')).toContainText('Pending');
  });

  await test.step('a press on a visit opens it', async () => {
    await pressTimelineAt(page, 'Sam Okoro', 16);
    await expect(page.getByText(/3:30\sPM – 4:30\sPM/).first()).toBeVisible();
    await goBack(page, t);
  });

  await test.step('a ticket leaves the list once it has a visit', async () => {
    await getButton(page, '1 ticket to schedule').click();
    await phone.expectAccessible();
    await getButton(page, /^Schedule #1/).click();
    await getButton(page, /^Technician/).click();
    await phone.expectAccessible();
    await page.getByRole('radio', { name: /^Sam Okoro, Free/ }).click();
    await getButton(page, 'Save visit').click();
    await expect(page.getByRole('heading', { name: 'Nothing to schedule' })).toBeVisible();
  });

  await phone.goOnline();
  await expect
    .poll(async () => (await manager.api.listRecords('visits')).map(({ technicianId }) => technicianId))
    .toEqual(Array(4).fill(technician.id));
});

import { addDays, format, setHours } from 'date-fns';
import { getButton, getSheet } from './steps/controls.js';
import { expect, test } from './support/fixtures.js';

test.use({ timezoneId: 'UTC' });

test('the month calendar jumps the list to a day without visits', async ({ phone, page, desk }) => {
  const { api } = desk.technician;
  const customer = await api.createCustomer();
  const nextMonth = new Date();
  nextMonth.setUTCMonth(nextMonth.getUTCMonth() + 1, 1);
  for (const dayOffset of [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 20, 21, 22, 23]) {
    const plannedStart = setHours(addDays(nextMonth, dayOffset), 12).toISOString();
    await api.createVisit({ customerId: customer.id, plannedStart });
  }
  await phone.launchSignedIn(desk.technician);

  await getButton(page, /go to a day/).click();
  await getButton(page, 'Next month').click();
  await phone.expectAccessible();
  await getSheet(page, 'Go to a day')
    .getByRole('radio', { name: `${format(nextMonth, 'MMMM')} 15,` })
    .click();

  await expect(page.getByRole('heading', { name: `${format(nextMonth, 'MMM')} 15` })).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Today' })).not.toBeInViewport();
});

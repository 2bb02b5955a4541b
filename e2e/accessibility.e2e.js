import { getButton, getExactButton, goBack } from './steps/controls.js';
import { openSignOff } from './steps/signOff.js';
import { getTicketCard, openComposer, openTicket, takePhotos } from './steps/tickets.js';
import { openVisit } from './steps/visitDetail.js';
import { expect, test } from './support/fixtures.js';

// The screens that the tests of each feature do not check on their way.
for (const colorScheme of ['light', 'dark']) {
  test.describe(`accessibility in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('the four tabs, a visit and the team have no violations', async ({ phone, page, desk, t }) => {
      const ticket = await desk.manager.api.createTicket();
      await desk.technician.api.createVisit({ customerId: ticket.customerId, ticketId: ticket.id });
      await phone.launchSignedIn(desk.technician);

      await expect(getButton(page, ticket.title)).toBeVisible();
      await phone.expectAccessible();
      await openVisit(page, 'Harbor Dental');
      await expect(getButton(page, 'Start travel')).toBeVisible();
      await phone.expectAccessible();
      await goBack(page, t);

      await phone.openTab('tickets');
      await expect(getTicketCard(page, ticket.title)).toBeVisible();
      await phone.expectAccessible();
      await phone.openTab('customers');
      await expect(getButton(page, /^Harbor Dental/)).toBeVisible();
      await phone.expectAccessible();
      await phone.openTab('more');
      await expect(getButton(page, 'Edit your name')).toBeVisible();
      await phone.expectAccessible();
      await getButton(page, desk.name).first().click();
      await expect(page.getByText('Maya Reyes')).toBeVisible();
      await phone.expectAccessible();
    });

    test('the ticket form, the composer and the sign-off review have no violations', async ({ phone, page, desk }) => {
      const ticket = await desk.manager.api.createTicket({ status: 'in_progress' });
      await phone.launchSignedIn(desk.technician);
      await openTicket(phone, ticket.title);

      await getButton(page, 'More actions').click();
      await getButton(page, 'Edit ticket').click();
      await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
      await phone.expectAccessible();
      await getExactButton(page, 'Close').click();

      await openSignOff(page);
      await expect(getButton(page, 'Hand to customer')).toBeVisible();
      await phone.expectAccessible();
      await getExactButton(page, 'Close').click();

      await openComposer(page);
      await takePhotos(page, 1);
      await phone.expectAccessible();
    });
  });
}

import { screen, waitFor } from '@testing-library/react-native';
import { buildContact, buildCustomer, buildTicket, CUSTOMER, MANAGER } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findButton } from '../../../../dev/testing/screenSteps';

describe('the list', () => {
  const records = { customers: [CUSTOMER, buildCustomer({ name: 'Café Aguada' })], tickets: [buildTicket()] };

  it('shows "No customers yet" on an empty desk', async () => {
    await renderApp({ route: 'Customers' });

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });

  it("shows a customer's count of open tickets", async () => {
    await renderApp({ records, route: 'Customers' });

    expect(await findButton(/^Harbor Dental.*1 open ticket$/)).toBeOnTheScreen();
  });

  it('searches ignoring case, accents and word order', async () => {
    const { user } = await renderApp({ records, route: 'Customers' });
    await findButton(/^Harbor Dental/);

    await user.paste(screen.getByRole('searchbox'), ' aguada CAFE');

    await waitFor(() => expect(screen.queryByRole('button', { name: /^Harbor Dental/ })).toBeNull());
    expect(screen.getByRole('button', { name: /^Café Aguada/ })).toBeOnTheScreen();
  });

  it("finds a customer by a contact's phone number, and shows that number", async () => {
    const contacts = [buildContact({ name: 'Ana Ruiz', phone: '099 123 456' })];
    const { user } = await renderApp({ records: { ...records, contacts }, route: 'Customers' });
    await findButton(/^Harbor Dental/);

    await user.paste(screen.getByRole('searchbox'), '099123456');

    expect(await findButton(/^Harbor Dental.*099 123 456, Ana Ruiz/)).toHaveTextContent(/099 123 456 · Ana Ruiz/);
    expect(screen.queryByRole('button', { name: /^Café Aguada/ })).toBeNull();
  });

  it('shows a customer that was added during a search', async () => {
    const app = await renderApp({ records, route: 'Customers' });
    await app.user.paste(await screen.findByRole('searchbox'), 'harbor');
    await app.user.press(await findButton('Add customer'));
    await app.user.paste(await screen.findByLabelText('Name'), 'Zeppelin Tours');
    await app.user.press(await findButton('Save customer'));

    await app.user.press(await findButton('Back'));

    expect(await findButton(/^Zeppelin Tours, Just added/)).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  it('keeps the search when the form is closed without saving', async () => {
    const { user } = await renderApp({ records, route: 'Customers' });
    await user.paste(await screen.findByRole('searchbox'), 'harbor');
    await user.press(await findButton('Add customer'));

    await user.press(await findButton('Close'));

    expect(await screen.findByRole('searchbox')).toHaveDisplayValue('harbor');
  });

  it('offers to clear a search without results', async () => {
    const { user } = await renderApp({ records, route: 'Customers' });
    await user.paste(await screen.findByRole('searchbox'), 'zeppelin');

    await user.press(await screen.findByText('Clear search'));

    expect(await findButton(/^Harbor Dental/)).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('asks for a name', async () => {
    const { user } = await renderApp({ route: 'CustomerEdit' });

    await user.press(await findButton('Save customer'));

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  it('warns about a name that another customer has', async () => {
    const { user } = await renderApp({ records: { customers: [CUSTOMER] }, route: 'CustomerEdit' });

    await user.paste(await screen.findByLabelText('Name'), 'harbor dental ');

    expect(await screen.findByText('There is already a customer with this name.')).toBeOnTheScreen();
  });

  it('keeps its input when the customer was deleted meanwhile', async () => {
    const params = { customerId: CUSTOMER.id };
    const app = await renderApp({ records: { customers: [CUSTOMER] }, route: 'CustomerEdit', params });
    await app.user.paste(await screen.findByLabelText('Notes (optional)'), 'Park at the rear');
    app.backend.actAs(MANAGER).deleteRecord('customers', CUSTOMER.id);
    await app.syncNow();

    await app.user.press(await findButton('Save customer'));

    expect(await screen.findByText('This no longer exists. Someone may have deleted it.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Park at the rear')).toBeOnTheScreen();
  });
});

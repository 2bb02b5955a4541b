import { expect } from '@playwright/test';
import { getButton, saveSheet } from './controls.js';

/** Opens the Customers tab and then the customer named `name`. */
export async function openCustomer(phone, name) {
  await phone.openTab('customers');
  await phone.page.getByRole('searchbox').fill(name);
  // A toast can name the customer too, and comes after the list.
  await getButton(phone.page, name).first().click();
  await expect(phone.page.getByRole('heading', { name })).toBeVisible();
}

/** Adds a customer from the Customers tab, and ends on its detail screen. */
export async function addCustomer(phone, { name, address = '', phoneNumber = '' }) {
  const { page } = phone;
  await phone.openTab('customers');
  await getButton(page, 'Add customer').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Address' }).fill(address);
  await page.getByRole('textbox', { name: 'Phone' }).fill(phoneNumber);
  await getButton(page, 'Save customer').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Adds a contact to the open customer. */
export async function addContact(page, { name, email = '', phoneNumber = '' }) {
  await getButton(page, 'Add contact').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Phone' }).fill(phoneNumber);
  await saveSheet(page, 'Save contact');
}

/** Chooses "Delete customer" in the open customer's menu. */
export async function requestCustomerDeletion(page) {
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete customer').click();
}

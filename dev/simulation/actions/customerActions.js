import * as contacts from '@repositories/contactRepository';
import * as contracts from '@repositories/contractRepository';
import * as customers from '@repositories/customerRepository';
import * as sites from '@repositories/siteRepository';
import { chooseRecord, chooseRecordToDelete } from '../recordChoice';

export async function createCustomer({ workspace, text }) {
  await customers.createCustomer(workspace, { name: text });
}

export async function editCustomer(context) {
  const values = context.random.drawItem([{ name: context.text }, { notes: context.text }]);
  await customers.updateCustomer(context.workspace, await chooseRecord(context, 'customers'), values);
}

export async function deleteCustomer(context) {
  await customers.deleteCustomer(context.workspace, (await chooseRecordToDelete(context, 'customers')).id);
}

export async function addContact(context) {
  const customer = await chooseRecord(context, 'customers');
  await contacts.createContact(context.workspace, customer.id, { name: context.text });
}

export async function editContact(context) {
  await contacts.updateContact(context.workspace, await chooseRecord(context, 'contacts'), { role: context.text });
}

export async function deleteContact(context) {
  await contacts.deleteContact(context.workspace, await chooseRecordToDelete(context, 'contacts'));
}

export async function addSite(context) {
  const customer = await chooseRecord(context, 'customers');
  await sites.createSite(context.workspace, customer.id, { name: context.text, address: 'Rimac 1542' });
}

export async function editSite(context) {
  const { workspace, random, text } = context;
  const values = random.drawItem([{ accessNotes: text }, { address: text, lat: -34.9, lng: -56.1 }]);
  await sites.updateSite(workspace, await chooseRecord(context, 'sites'), values);
}

export async function deleteSite(context) {
  await sites.deleteSite(context.workspace, await chooseRecordToDelete(context, 'sites'));
}

export async function addContract(context) {
  const customer = await chooseRecord(context, 'customers');
  const values = { type: 'time', startDate: '2027-01-01', endDate: null, includedHours: null, hourlyRate: '80.00' };
  await contracts.createContract(context.workspace, customer.id, values);
}

export async function editContract(context) {
  const values = { includedHours: context.random.drawInteger(1, 100) };
  await contracts.updateContract(context.workspace, await chooseRecord(context, 'contracts'), values);
}

export async function deleteContract(context) {
  await contracts.deleteContract(context.workspace, await chooseRecordToDelete(context, 'contracts'));
}

/** Lists a customer's contacts by name. */
export async function listContacts(workspace, customerId) {
  const contacts = await workspace.records.listRecords('contacts');
  return contacts
    .filter((contact) => contact.customerId === customerId)
    .sort((first, second) => first.name.localeCompare(second.name));
}

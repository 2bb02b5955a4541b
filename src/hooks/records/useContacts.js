import { createContact, deleteContact, listContacts, updateContact } from '@repositories/contactRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useContacts(customerId) {
  return useWorkspaceQuery(buildContactsQuery(customerId));
}

export function buildContactsQuery(customerId) {
  return {
    queryKey: ['contacts', customerId],
    resources: ['contacts'],
    read: (workspace) => listContacts(workspace, customerId),
    isRetained: true,
  };
}

export function useContactCommands() {
  return {
    createContact: useWorkspaceCommand(createContact),
    updateContact: useWorkspaceCommand(updateContact),
    deleteContact: useWorkspaceCommand(deleteContact),
  };
}

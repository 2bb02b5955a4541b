import { createContact, deleteContact, listContacts, updateContact } from '@repositories/contactRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useContacts(customerId) {
  return useWorkspaceQuery({
    queryKey: ['contacts', customerId],
    resources: ['contacts'],
    read: (workspace) => listContacts(workspace, customerId),
  });
}

export function useContactCommands() {
  return {
    createContact: useWorkspaceCommand(createContact),
    updateContact: useWorkspaceCommand(updateContact),
    deleteContact: useWorkspaceCommand(deleteContact),
  };
}

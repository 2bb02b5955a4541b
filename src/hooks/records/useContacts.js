import { createContact, deleteContact, listContacts, updateContact } from '@repositories/contactRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useContacts(customerId) {
  return useWorkspaceQuery({
    queryKey: ['contacts', customerId],
    resources: ['contacts'],
    read: (workspace) => listContacts(workspace, customerId),
  });
}

export function useCreateContact() {
  return useWorkspaceCommand(createContact);
}

export function useUpdateContact() {
  return useWorkspaceCommand(updateContact);
}

export function useDeleteContact() {
  return useWorkspaceCommand(deleteContact);
}

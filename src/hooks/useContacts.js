import { listContacts } from '@repositories/contactRepository';

import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useContacts(customerId) {
  return useWorkspaceQuery({
    queryKey: ['contacts', customerId],
    resources: ['contacts'],
    read: (workspace) => listContacts(workspace, customerId),
  });
}

import { useContacts } from '@hooks/records/useContacts';
import { useRecord } from '@hooks/records/useWorkspaceQuery';

/** Returns the customer's contacts and then the customer, without those that have no `phone`. */
export function useVisitContacts({ customerId }) {
  const { data: customer } = useRecord('customers', customerId);
  const { data: contacts = [] } = useContacts(customerId);
  return [...contacts, customer].filter((contact) => contact?.phone);
}

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

// Visits, tickets and customers link to each other. `pop`, with the routes' `getId`, keeps one route per record.
const RETURN_TO_OPEN_ROUTE = { pop: true };

/** Opens a record's detail screen, or returns to it if it is already on the stack. */
export function useRecordNavigation() {
  const navigation = useNavigation();

  return useMemo(
    () => ({
      openVisit: (visitId) => navigation.navigate('VisitDetail', { visitId }, RETURN_TO_OPEN_ROUTE),
      openTicket: (ticketId) => navigation.navigate('TicketDetail', { ticketId }, RETURN_TO_OPEN_ROUTE),
      openCustomer: (customerId) => navigation.navigate('CustomerDetail', { customerId }, RETURN_TO_OPEN_ROUTE),
    }),
    [navigation],
  );
}

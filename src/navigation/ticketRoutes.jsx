import { TicketDetailScreen } from '@screens/App/Tickets/TicketDetail/TicketDetailScreen';
import { TicketEditScreen } from '@screens/App/Tickets/TicketEditScreen';
import { FORM_SCREEN_OPTIONS, Stack } from './Stack';

export const ticketRoutes = (
  <Stack.Group>
    {/* On iOS 26 the back swipe starts anywhere by default, where it would compete with the swipe between tabs. */}
    <Stack.Screen name="TicketDetail" component={TicketDetailScreen} options={{ fullScreenGestureEnabled: false }} />
    <Stack.Screen name="TicketEdit" component={TicketEditScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);

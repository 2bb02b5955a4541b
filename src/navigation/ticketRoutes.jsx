import { SignOffScreen } from '@screens/App/Tickets/SignOff/SignOffScreen';
import { TicketDetailScreen } from '@screens/App/Tickets/TicketDetail/TicketDetailScreen';
import { TicketEditScreen } from '@screens/App/Tickets/TicketEditScreen';
import { FORM_SCREEN_OPTIONS, Stack } from './Stack';

export const ticketRoutes = (
  <Stack.Group>
    <Stack.Screen name="TicketDetail" getComponent={() => TicketDetailScreen} getId={({ params }) => params.ticketId} />
    <Stack.Screen name="TicketEdit" getComponent={() => TicketEditScreen} options={FORM_SCREEN_OPTIONS} />
    {/* These options turn off the back swipe, which would take over a stroke on the signature pad. */}
    <Stack.Screen name="SignOff" getComponent={() => SignOffScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);

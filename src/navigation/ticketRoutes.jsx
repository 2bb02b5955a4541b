import { SignOffScreen } from '@screens/App/Tickets/SignOff/SignOffScreen';
import { TicketDetailScreen } from '@screens/App/Tickets/TicketDetail/TicketDetailScreen';
import { TicketEditScreen } from '@screens/App/Tickets/TicketEditScreen';
import { FORM_SCREEN_OPTIONS, Stack } from './Stack';

export const ticketRoutes = (
  <Stack.Group>
    <Stack.Screen name="TicketDetail" component={TicketDetailScreen} getId={({ params }) => params.ticketId} />
    <Stack.Screen name="TicketEdit" component={TicketEditScreen} options={FORM_SCREEN_OPTIONS} />
    {/* These options turn off the back swipe, which would take over a stroke on the signature pad. */}
    <Stack.Screen name="SignOff" component={SignOffScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);

import { SignOffScreen } from '@screens/App/Tickets/SignOff/SignOffScreen';
import { FORM_SCREEN_OPTIONS, Stack } from './Stack';

export const signOffRoutes = (
  <Stack.Group>
    {/* These options turn off the back swipe, which would take over a stroke on the signature pad. */}
    <Stack.Screen name="SignOff" component={SignOffScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);

import { VisitDetailScreen } from '@screens/App/Visits/VisitDetail/VisitDetailScreen';
import { VisitMapScreen } from '@screens/App/Visits/VisitDetail/VisitMapScreen';

import { Stack } from './Stack';

export const visitDetailRoutes = (
  <Stack.Group>
    <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
    {/* On iOS 26 the back gesture covers the whole screen and would take every drag from the map. */}
    <Stack.Screen name="VisitMap" component={VisitMapScreen} options={{ fullScreenGestureEnabled: false }} />
  </Stack.Group>
);

import { WorkLogScreen } from '@screens/App/More/WorkLog/WorkLogScreen';
import { Stack } from './Stack';

export const workLogRoutes = (
  <Stack.Group>
    <Stack.Screen name="WorkLog" component={WorkLogScreen} />
  </Stack.Group>
);

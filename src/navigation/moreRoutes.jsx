import { AboutScreen } from '@screens/App/More/About/AboutScreen';
import { SyncScreen } from '@screens/App/More/Sync/SyncScreen';
import { TeamScreen } from '@screens/App/More/Team/TeamScreen';
import { WorkLogScreen } from '@screens/App/More/WorkLog/WorkLogScreen';
import { Stack } from './Stack';

export const moreRoutes = (
  <Stack.Group>
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="WorkLog" component={WorkLogScreen} />
    <Stack.Screen name="Sync" component={SyncScreen} />
  </Stack.Group>
);

import { AboutScreen } from '@screens/App/More/About/AboutScreen';
import { SyncScreen } from '@screens/App/More/Sync/SyncScreen';
import { TeamScreen } from '@screens/App/More/Team/TeamScreen';
import { WorkLogScreen } from '@screens/App/More/WorkLog/WorkLogScreen';
import { Stack } from './Stack';

export const moreRoutes = (
  <Stack.Group>
    <Stack.Screen name="Team" getComponent={() => TeamScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="WorkLog" getComponent={() => WorkLogScreen} />
    <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
  </Stack.Group>
);

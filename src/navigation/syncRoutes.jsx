import { SyncScreen } from '@screens/App/More/Sync/SyncScreen';
import { Stack } from './Stack';

export const syncRoutes = <Stack.Screen name="Sync" component={SyncScreen} />;

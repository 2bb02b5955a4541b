import { AboutScreen } from '@screens/App/More/About/AboutScreen';
import { TeamScreen } from '@screens/App/More/Team/TeamScreen';
import { Stack } from './Stack';

export const moreRoutes = (
  <Stack.Group>
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);

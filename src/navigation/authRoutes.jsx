import { ConnectDeskScreen } from '@screens/Auth/ConnectDeskScreen';
import { CodeEntryScreen } from '@screens/Auth/CodeEntryScreen';
import { SignInScreen } from '@screens/Auth/SignInScreen';
import { Stack } from './Stack';

export const signInRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
  </Stack.Group>
);

export const connectDeskRoutes = <Stack.Screen name="ConnectDesk" component={ConnectDeskScreen} />;

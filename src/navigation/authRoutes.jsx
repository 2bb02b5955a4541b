import { CodeEntryScreen } from '@screens/Auth/CodeEntry/CodeEntryScreen';
import { ConnectDeskScreen } from '@screens/Auth/ConnectDesk/ConnectDeskScreen';
import { DeskDownloadScreen } from '@screens/Auth/ConnectDesk/DeskDownloadScreen';
import { SignInScreen } from '@screens/Auth/SignIn/SignInScreen';
import { Stack } from './Stack';

export const signInRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="CodeEntry" getComponent={() => CodeEntryScreen} />
  </Stack.Group>
);

export const connectDeskRoutes = <Stack.Screen name="ConnectDesk" getComponent={() => ConnectDeskScreen} />;

export const deskDownloadRoutes = <Stack.Screen name="DeskDownload" getComponent={() => DeskDownloadScreen} />;

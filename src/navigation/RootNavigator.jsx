import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo } from 'react';
import { OverlayHost } from '@components/organisms/overlays/OverlayHost';
import { useSession } from '@context/SessionContext';
import { useTheme } from '@context/ThemeContext';
import { createNavigationTheme } from '@themes/libraryThemes';
import { connectDeskRoutes, signInRoutes } from './authRoutes';
import { commentRoutes } from './commentRoutes';
import { customerRoutes } from './customerRoutes';
import { HomeTabs } from './HomeTabs';
import { moreRoutes } from './moreRoutes';
import { SessionLoadError } from './SessionLoadError';
import { Stack } from './Stack';
import { ticketRoutes } from './ticketRoutes';
import { visitRoutes } from './visitRoutes';

const deskRoutes = (
  <Stack.Group>
    <Stack.Screen name="Home" component={HomeTabs} />
    {visitRoutes}

    {ticketRoutes}
    {commentRoutes}

    {customerRoutes}

    {moreRoutes}
  </Stack.Group>
);

const ROUTES_BY_SESSION_STATUS = { signedOut: signInRoutes, needsDesk: connectDeskRoutes, ready: deskRoutes };

export function RootNavigator() {
  const { status, loadError, restoreSession } = useSession();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  if (status === 'loading') {
    return loadError && <SessionLoadError onRetry={restoreSession} />;
  }
  // The key unmounts every screen, sheet and dialog of the previous status before its workspace is gone.
  return (
    <NavigationContainer
      key={status}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{ROUTES_BY_SESSION_STATUS[status]}</Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}

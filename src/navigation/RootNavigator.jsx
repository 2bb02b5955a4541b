import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, useState } from 'react';
import { OverlayHost } from '@components/organisms/overlays/OverlayHost';
import { RecordLinkProvider } from '@context/RecordLinkContext';
import { useSession } from '@context/SessionContext';
import { useTheme } from '@context/ThemeContext';
import { createNavigationTheme } from '@themes/libraryThemes';
import { connectDeskRoutes, deskDownloadRoutes, signInRoutes } from './authRoutes';
import { commentRoutes } from './commentRoutes';
import { ConcealableLayer } from './ConcealableLayer';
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

const ACCOUNT_ROUTES_BY_STATUS = { signedOut: signInRoutes, needsDesk: connectDeskRoutes, ready: deskDownloadRoutes };

export function RootNavigator() {
  return (
    <RecordLinkProvider>
      <SessionScreens />
    </RecordLinkProvider>
  );
}

function SessionScreens() {
  const { status, workspace, awaitsDownload, loadError, restoreSession } = useSession();
  // A desk's screens stay mounted behind the sign-in prompt for as long as its workspace is open, to keep their input.
  const [enteredWorkspace, setEnteredWorkspace] = useState(null);
  if (enteredWorkspace !== workspace && (status === 'ready' || enteredWorkspace)) {
    setEnteredWorkspace(status === 'ready' ? workspace : null);
  }

  if (status === 'loading') {
    return loadError && <SessionLoadError onRetry={restoreSession} />;
  }
  const isDeskShown = status === 'ready' && !awaitsDownload;
  return (
    <>
      {enteredWorkspace && (
        <ConcealableLayer key={`${enteredWorkspace.userId}:${enteredWorkspace.deskId}`} isConcealed={!isDeskShown}>
          <NavigationRoot routes={deskRoutes} />
        </ConcealableLayer>
      )}
      {!isDeskShown && <NavigationRoot key={status} routes={ACCOUNT_ROUTES_BY_STATUS[status]} />}
    </>
  );
}

/** A stack of screens with its own sheets, dialogs and toasts. */
function NavigationRoot({ routes }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={hideSplashScreen}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{routes}</Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}

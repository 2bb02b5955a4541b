import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SecondTapGuard } from '@components/atoms/SecondTapGuard';
import { ErrorBoundary } from '@components/organisms/ErrorBoundary';
import { LocaleProvider } from '@context/LocaleContext';
import { PreferencesProvider } from '@context/PreferencesContext';
import { ServicesProvider } from '@context/ServicesContext';
import { SessionProvider } from '@context/SessionContext';
import { ThemeProvider } from '@context/ThemeContext';
import { useReminderSchedule } from '@hooks/device/useReminderSchedule';
import { RootNavigator } from '@navigation/RootNavigator';

/** The entry file calls it at module scope. RootNavigator hides the splash screen once the stored session is loaded. */
export function registerApp(services) {
  preventAutoHideAsync();
  registerRootComponent(function Root() {
    return <App services={services} />;
  });
}

export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          {/* The session is outside, so that it opens while the preferences are read. */}
          <SessionProvider>
            <PreferencesProvider>
              <LocaleProvider>
                <ReminderSchedule />
                <ThemeProvider>
                  <StatusBar style="light" />
                  <ErrorBoundary onError={hideSplashScreen}>
                    <SecondTapGuard>
                      <RootNavigator />
                    </SecondTapGuard>
                  </ErrorBoundary>
                </ThemeProvider>
              </LocaleProvider>
            </PreferencesProvider>
          </SessionProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** It is outside the navigator, because reminders have to be removed while no desk's screens are mounted. */
function ReminderSchedule() {
  useReminderSchedule();
  return null;
}

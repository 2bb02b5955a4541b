import { useFonts } from 'expo-font';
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
import { fontAssets } from '@themes/fontAssets';

// RootNavigator hides the splash screen once the stored session is loaded.
preventAutoHideAsync();

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <PreferencesProvider>
            <SessionProvider>
              <LocaleProvider>
                <ReminderSchedule />
                <ThemeProvider>
                  <StatusBar style="light" />
                  <ErrorBoundary onError={hideSplashScreen}>
                    <SecondTapGuard>{(areFontsLoaded || fontError) && <RootNavigator />}</SecondTapGuard>
                  </ErrorBoundary>
                </ThemeProvider>
              </LocaleProvider>
            </SessionProvider>
          </PreferencesProvider>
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

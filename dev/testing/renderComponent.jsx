import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '@components/organisms/overlays/OverlayHost';
import { LocaleProvider } from '@context/LocaleContext';
import { PreferencesProvider } from '@context/PreferencesContext';
import { ServicesProvider } from '@context/ServicesContext';
import { ThemeProvider } from '@context/ThemeContext';
import { Stack } from '@navigation/Stack';
import { createInMemoryServices } from '../fakes/createInMemoryServices';

const INITIAL_STATE = { index: 1, routes: [{ name: 'Previous' }, { name: 'Current' }] };

/** Renders `element` without a session, as the route "Current" above an empty route "Previous". */
export async function renderComponent(element, { services = createInMemoryServices() } = {}) {
  const navigationRef = createNavigationContainerRef();
  render(
    <SafeAreaProvider>
      <ServicesProvider services={services}>
        <PreferencesProvider>
          <LocaleProvider>
            <ThemeProvider>
              <NavigationContainer ref={navigationRef} initialState={INITIAL_STATE}>
                <OverlayHost>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Previous">{() => null}</Stack.Screen>
                    <Stack.Screen name="Current">{() => element}</Stack.Screen>
                  </Stack.Navigator>
                </OverlayHost>
              </NavigationContainer>
            </ThemeProvider>
          </LocaleProvider>
        </PreferencesProvider>
      </ServicesProvider>
    </SafeAreaProvider>,
  );
  // PreferencesProvider renders nothing until its storage read resolves.
  await act(() => new Promise(setImmediate));
  return { user: userEvent.setup(), services, navigationRef };
}

import { act, renderHook, waitFor } from '@testing-library/react-native';
import { readPreferences } from '@services/storage/preferenceStorage';
import { createInMemoryServices } from '../../dev/fakes/createInMemoryServices';
import { PreferencesProvider, usePreferences } from './PreferencesContext';
import { ServicesProvider } from './ServicesContext';

it('keeps both changes when one updatePreferences is called twice', async () => {
  const services = createInMemoryServices();
  const { result } = renderHook(usePreferences, {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <PreferencesProvider>{children}</PreferencesProvider>
      </ServicesProvider>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  const { updatePreferences } = result.current;

  await act(() => updatePreferences({ language: 'es' }));
  await act(() => updatePreferences({ distanceUnit: 'mi' }));

  expect(await readPreferences(services.keyValueStorage)).toEqual({ language: 'es', distanceUnit: 'mi' });
});

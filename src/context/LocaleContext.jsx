import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormatters } from '@formatters/display/createFormatters';
import { createI18n } from '@i18n/createI18n';
import { resolveLocale } from '@i18n/resolveLocale';
import { resolveDistanceUnit } from '@waydesk/domain';
import { usePreferences } from './PreferencesContext';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

export const FormattersContext = createContext(null);
export const DeviceRegionContext = createContext(null);

/** Provides translations and formatters for the user's language and the phone's region. */
export function LocaleProvider({ children }) {
  const { clock } = useServices();
  const preferences = usePreferences();
  const deviceLocales = useLocales();
  const { language, locale } = resolveLocale(preferences.language, deviceLocales);
  const distanceUnit = resolveDistanceUnit({
    preference: preferences.distanceUnit,
    deskUnit: useSession()?.desk?.distanceUnit,
    regionCode: deviceLocales[0].regionCode,
  });
  const [{ uses24hourClock, timeZone }] = useCalendars();

  // `useTranslation` copies the instance's own properties on every mount. An object that inherits them has none.
  const i18n = useMemo(() => Object.create(createI18n(language)), [language]);
  const formatters = useMemo(
    () => createFormatters({ t: i18n.t, locale, timeZone, uses24hourClock, distanceUnit, clock }),
    [i18n, locale, timeZone, uses24hourClock, distanceUnit, clock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext.Provider value={formatters}>
        <DeviceRegionContext.Provider value={deviceLocales[0].regionCode}>{children}</DeviceRegionContext.Provider>
      </FormattersContext.Provider>
    </I18nextProvider>
  );
}

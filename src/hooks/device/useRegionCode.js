import { useLocales } from 'expo-localization';
import { useSession } from '@context/SessionContext';

/** The country whose phone numbers people write without a country code: the desk's, else the phone's region, or null. */
export function useRegionCode() {
  const [{ regionCode }] = useLocales();
  return useSession()?.desk?.countryCode ?? regionCode;
}

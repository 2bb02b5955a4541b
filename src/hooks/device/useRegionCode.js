import { useLocales } from 'expo-localization';

/** The country whose phone numbers people write without a country code: the phone's region, or null. */
export function useRegionCode() {
  return useLocales()[0].regionCode;
}

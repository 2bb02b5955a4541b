import { useContext } from 'react';
import { DeviceRegionContext } from '@context/LocaleContext';
import { useSession } from '@context/SessionContext';

/** The country whose phone numbers people write without a country code: the desk's, else the phone's region, or null. */
export function useRegionCode() {
  // `useLocales` would call the native module and add a listener for every row that can dial.
  const regionCode = useContext(DeviceRegionContext);
  return useSession()?.desk?.countryCode ?? regionCode;
}

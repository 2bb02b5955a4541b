import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { readPreferences, writePreferences } from '@services/storage/preferenceStorage';
import { useServices } from './ServicesContext';

const DEFAULT_PREFERENCES = {
  appearance: 'system',
  language: 'system',
  distanceUnit: 'automatic',
  areRemindersOn: true,
};

const PreferencesContext = createContext(null);

export function PreferencesProvider({ children }) {
  const { keyValueStorage, logger } = useServices();
  const [storedPreferences, setStoredPreferences] = useState(null);
  // An async flow can call an `updatePreferences` from an earlier render, so changes are merged into the latest value.
  const latestPreferencesRef = useRef(null);

  useEffect(() => {
    readPreferences(keyValueStorage, logger).then(setStoredPreferences);
  }, [keyValueStorage, logger]);

  const value = useMemo(() => {
    async function updatePreferences(changes) {
      const nextPreferences = { ...storedPreferences, ...latestPreferencesRef.current, ...changes };
      latestPreferencesRef.current = nextPreferences;
      setStoredPreferences(nextPreferences);
      await writePreferences(keyValueStorage, nextPreferences);
    }
    return { ...DEFAULT_PREFERENCES, ...storedPreferences, updatePreferences };
  }, [keyValueStorage, storedPreferences]);

  if (!storedPreferences) {
    return null;
  }
  return <PreferencesContext.Provider value={value}>{children}</PreferencesContext.Provider>;
}

/** Returns `{ appearance, language, distanceUnit, areRemindersOn, updatePreferences(changes) }`. */
export function usePreferences() {
  return useContext(PreferencesContext);
}

import { useSyncExternalStore } from 'react';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';

/** The desk's screens stay mounted in the background and behind the sign-in prompt, where nobody sees them. */
export function useIsDeskVisible() {
  const { appLifecycle } = useServices();
  const { status, awaitsDownload } = useSession();
  const isAppActive = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isActive);
  return isAppActive && status === 'ready' && !awaitsDownload;
}

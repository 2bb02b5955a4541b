import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { parseRecordLink } from '@waydesk/domain';
import { useServices } from './ServicesContext';

const RecordLinkContext = createContext(null);

/** Holds the latest link or tapped reminder until a desk's screens can open it, which may be after a sign-in. */
export function RecordLinkProvider({ children }) {
  const { externalLinks, localNotifications, logger } = useServices();
  const [pendingLink, setPendingLink] = useState(null);

  const clearPendingLink = useCallback(() => setPendingLink(null), []);

  useEffect(() => {
    function handleUrl(url) {
      const link = url && parseRecordLink(url);
      if (link) setPendingLink(link);
    }

    externalLinks.takeLaunchUrl().then(handleUrl, (error) => logger.warn('reading the launch URL failed', error));
    return externalLinks.subscribeToUrls(handleUrl);
  }, [externalLinks, logger]);

  useEffect(
    () => localNotifications.subscribeToTaps((recordId) => setPendingLink({ resource: 'visits', recordId })),
    [localNotifications],
  );

  const value = useMemo(() => ({ pendingLink, clearPendingLink }), [pendingLink, clearPendingLink]);
  return <RecordLinkContext.Provider value={value}>{children}</RecordLinkContext.Provider>;
}

export function useRecordLink() {
  return useContext(RecordLinkContext);
}

import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { parseRecordLink } from '@waydesk/domain';
import { useServices } from './ServicesContext';

const RecordLinkContext = createContext(null);

/** Holds the latest link or tapped reminder until a desk's screens can open it, which may be after a sign-in. */
export function RecordLinkProvider({ children }) {
  const { externalLinks, localNotifications, logger } = useServices();
  const [pendingLink, setPendingLink] = useState(null);

  const openRecordLink = useCallback((url) => {
    const link = url && parseRecordLink(url);
    if (link) setPendingLink(link);
  }, []);
  const clearPendingLink = useCallback(() => setPendingLink(null), []);

  useEffect(() => {
    externalLinks.takeLaunchUrl().then(openRecordLink, (error) => logger.warn('reading the launch URL failed', error));
    return externalLinks.subscribeToUrls(openRecordLink);
  }, [externalLinks, logger, openRecordLink]);

  useEffect(
    () => localNotifications.subscribeToTaps((recordId) => setPendingLink({ resource: 'visits', recordId })),
    [localNotifications],
  );

  const value = useMemo(
    () => ({ pendingLink, openRecordLink, clearPendingLink }),
    [pendingLink, openRecordLink, clearPendingLink],
  );
  return <RecordLinkContext.Provider value={value}>{children}</RecordLinkContext.Provider>;
}

/** `openRecordLink(url)` opens a link of `buildRecordLink` as soon as that is possible, and ignores any other. */
export function useRecordLink() {
  return useContext(RecordLinkContext);
}

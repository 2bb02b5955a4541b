import { useMemo } from 'react';
import { useWorkspace } from '@context/WorkspaceContext';
import { useMarkSeen, useOwnUnseenNotifications } from './useNotifications';

/**
 * Marks the notifications about the visit or ticket on screen as seen, also those that are downloaded later. A change
 * that is made after it came on screen stays unseen, because the phone may be lying on a dashboard.
 * @param {string} [recordId] undefined while no record is on screen
 */
export function useMarkOpenRecordSeen(recordId) {
  const workspace = useWorkspace();
  const { data: notifications } = useOwnUnseenNotifications();
  const opening = useMemo(() => recordId && { recordId, openedAt: workspace.getEditTime() }, [recordId, workspace]);

  useMarkSeen(useMemo(() => opening && listSeenNotifications(notifications ?? [], opening), [notifications, opening]));
}

function listSeenNotifications(notifications, { recordId, openedAt }) {
  return notifications.flatMap(({ visitId, sources }) => {
    // A visit shows its ticket, but a ticket does not tell of its new visit.
    const shownSources = sources.filter((source) => [visitId, source.visitId ?? source.ticketId].includes(recordId));
    const seenSources = shownSources.filter(({ createdAt }) => createdAt <= openedAt);
    return seenSources.length > 0 ? [{ sources: seenSources }] : [];
  });
}

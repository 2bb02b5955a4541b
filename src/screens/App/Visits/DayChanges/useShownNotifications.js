import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useMarkSeen, useOwnUnseenNotifications } from '@hooks/records/useNotifications';
import { useIsDeskVisible } from '@hooks/session/useIsDeskVisible';

/**
 * Marks the user's notifications as seen while the screen is visible, and keeps them listed until it closes.
 * @returns {object} the query, with those notifications as its `data`
 */
export function useShownNotifications() {
  const query = useOwnUnseenNotifications();
  const isFocused = useIsFocused();
  const isDeskVisible = useIsDeskVisible();
  const [listed, setListed] = useState({ unseen: undefined, shown: undefined });
  useMarkSeen(isFocused && isDeskVisible ? query.data : undefined);

  if (query.data && query.data !== listed.unseen) {
    setListed({ unseen: query.data, shown: addNotifications(listed.shown ?? [], query.data) });
  }
  return { ...query, data: listed.shown };
}

/** What arrives later comes first, and replaces what it outdates. */
function addNotifications(shownNotifications, unseenNotifications) {
  const shownIds = new Set(shownNotifications.map(({ id }) => id));
  const added = unseenNotifications.filter(({ id }) => !shownIds.has(id));
  const addedRecordIds = new Set(added.flatMap(({ sources }) => sources.map(getRecordId)));
  return [...added, ...shownNotifications.filter((shown) => !addedRecordIds.has(getRecordId(shown)))];
}

function getRecordId({ visitId, ticketId }) {
  return visitId ?? ticketId;
}

/** A notification is seen exactly if its recipient's `mark-seen` was applied, and is never about their own write. */
export function findNotificationViolations({ runLog, serverRecords }) {
  const marks = runLog.listCommittedOperations().filter(({ kind }) => kind === 'mark-seen');
  return serverRecords.notifications.flatMap(({ id, recipientId, actorId, seenAt }) => {
    if (actorId === recipientId) return [`notification ${id} is about a write of its recipient`];
    const isMarked = marks.some(({ recordId, userId }) => recordId === id && userId === recipientId);
    return isMarked === Boolean(seenAt) ? [] : [`notification ${id} has seenAt ${seenAt}, but isMarked is ${isMarked}`];
  });
}

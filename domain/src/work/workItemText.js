/**
 * Returns the text that names a work item. Time without a note is named after its ticket or visit.
 * @param {import('./workItems.js').WorkItem} item
 */
export function formatWorkItemText({ kind, text, ticket, visitId }, t) {
  if (kind === 'trip' || kind === 'returnTrip') {
    return [t(`workLog:item.${kind}`), text].filter(Boolean).join(': ');
  }
  return text || ticket?.title || t(visitId ? 'workLog:item.visitTime' : 'workLog:item.time');
}

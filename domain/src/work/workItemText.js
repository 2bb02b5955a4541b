/**
 * Returns the text that names a work item. Time without a note is named after its ticket or visit.
 * @param {import('./workItems.js').WorkItem} item
 */
export function formatWorkItemText({ kind, text, ticket, visitId }, t) {
  if (kind === 'trip' || kind === 'returnTrip') {
    return [t(`work:item.${kind}`), text].filter(Boolean).join(': ');
  }
  return text || ticket?.title || t(visitId ? 'work:item.visitTime' : 'work:item.time');
}

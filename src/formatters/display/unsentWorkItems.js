/**
 * One piece of unsent work, in the user's words.
 * @typedef {object} UnsentWorkItem
 * @property {string} id
 * @property {string} title
 * @property {string} context its ticket, customer and time
 * @property {string} content what the user entered, one value a line
 * @property {import('@sync/operation').QueuedFile[]} files
 */

/**
 * @param {import('@session/unsentWorkRepository').UnsentWork} work
 * @param {object} options
 * @param {Function} options.t translates the `auth` namespace
 * @returns {UnsentWorkItem[]}
 */
export function buildUnsentWorkItems(
  { operations, drafts, drive, subjects },
  { t, formatters, changeFormatters, currency },
) {
  const { formatChangeTitle, formatChangeContent } = changeFormatters;

  function formatContext(id, time) {
    const { ticket, customer } = subjects[id] ?? {};
    const parts = [
      ticket && formatters.formatTicketLabel(ticket),
      customer?.name,
      time && formatters.formatDateTime(time),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  function formatVisibility({ internal }) {
    return t(internal ? 'words.internal' : 'words.public');
  }

  function listSignedLines({ tasks, comments, totalMinutes, costs, costTotal }) {
    return [
      t('unsentWork.report.signedWork'),
      ...tasks.map(({ text }) => `✓ ${text}`),
      ...comments.map(({ authorName, body }) => `${authorName}: ${body}`),
      ...costs.map(({ description, total }) => `${description}: ${formatters.formatMoney(total, currency)}`),
      t('unsentWork.report.signedTotals', {
        time: formatters.formatDuration(totalMinutes),
        costs: formatters.formatMoney(costTotal, currency),
      }),
    ];
  }

  function listContractLines({ startDate, endDate, includedHours, hourlyRate }) {
    return [
      startDate && t('unsentWork.report.startDate', { date: formatters.formatDate(startDate) }),
      endDate && t('unsentWork.report.endDate', { date: formatters.formatDate(endDate) }),
      includedHours && t('unsentWork.report.includedHours', { hours: formatters.formatHours(includedHours) }),
      hourlyRate && t('unsentWork.report.hourlyRate', { rate: formatters.formatMoney(hourlyRate, currency) }),
    ];
  }

  function listPlanLines({ firstStart, durationMinutes, intervalCount, intervalUnit, endDate }) {
    return [
      firstStart && `${t('plans:fields.firstStart')}: ${formatters.formatDateTime(firstStart)}`,
      durationMinutes && `${t('plans:fields.duration')}: ${formatters.formatDuration(durationMinutes)}`,
      intervalUnit && t(`plans:interval.${intervalUnit}`, { count: intervalCount }),
      endDate && t('unsentWork.report.endDate', { date: formatters.formatDate(endDate) }),
    ];
  }

  // The items go into a document that can be shared, so it only says that there are access notes.
  function listSiteLines({ lat, lng, accessNotes }) {
    return [
      lat && t('sync:siteReport.pin', { pin: `${lat}, ${lng}` }),
      accessNotes && t('sync:siteReport.accessNotes'),
    ];
  }

  function buildOperationItem(operation) {
    const { id, resource, payload = {}, queuedAt, files } = operation;
    const lines = [
      formatChangeContent(operation),
      resource === 'comments' && `(${formatVisibility(payload)})`,
      payload.billable === false && `(${t('unsentWork.report.notBillable')})`,
      payload.priority && t('unsentWork.report.priority', { priority: t(`priority.${payload.priority}`) }),
      ...(resource === 'sites' ? listSiteLines(payload) : []),
      ...(resource === 'contracts' ? listContractLines(payload) : []),
      ...(resource === 'maintenance-plans' ? listPlanLines(payload) : []),
      ...(payload.workSummary ? listSignedLines(payload.workSummary) : []),
    ];
    const title = formatChangeTitle(operation, subjects[id]);
    return { id, title, context: formatContext(id, queuedAt), content: lines.filter(Boolean).join('\n'), files };
  }

  function buildDraftItem({ id, parent, body, photos }) {
    const commentTitle = formatChangeTitle({ kind: 'create', resource: 'comments', references: parent }, subjects[id]);
    const title = t('unsentWork.draft', { title: commentTitle });
    return { id, title, context: formatContext(id), content: body, files: photos };
  }

  function buildDriveItem({ id, startedAt, mileageKm }) {
    const title = t('unsentWork.drive', { distance: formatters.formatDistance(mileageKm) });
    return { id, title, context: formatContext(id, startedAt), content: '', files: [] };
  }

  return [
    ...operations.map(buildOperationItem),
    ...drafts.map(buildDraftItem),
    ...(drive ? [buildDriveItem(drive)] : []),
  ];
}

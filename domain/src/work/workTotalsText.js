/**
 * Lists what a reader must know before paying or billing from `totals`. An amount that no item has is not shown at all,
 * so only a partial one needs a warning.
 * @param {ReturnType<import('./workTotals.js').calculateWorkTotals>} totals
 * @returns {string[]}
 */
export function listTotalsWarnings(totals, { t, formatDuration, formatConvertedDistance }) {
  const { overlapMinutes, labourAmount, unratedMinutes, mileageAmount, unratedDistance } = totals;
  const isLabourPartial = labourAmount !== null && unratedMinutes > 0;
  const isMileagePartial = mileageAmount !== null && unratedDistance > 0;
  return [
    overlapMinutes > 0 && t('work:overlapNotice', { duration: formatDuration(overlapMinutes) }),
    isLabourPartial && t('work:unratedTimeNotice', { duration: formatDuration(unratedMinutes) }),
    isMileagePartial && t('work:unratedDistanceNotice', { distance: formatConvertedDistance(unratedDistance) }),
  ].filter(Boolean);
}

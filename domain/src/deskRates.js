/**
 * One entry of a rate's history, which is in time order. The first entry has no start, so it also prices the work that
 * was done before the desk had a rate.
 * @typedef {{ from: ?string, amount: ?string, unit?: 'km'|'mi' }} RatePeriod `amount` null means no rate
 */

/**
 * Gets the desk's rates that are in force at `instant`. Without `deskSettings` there are none.
 * @param {?{ hourlyRates: RatePeriod[], mileageRates: RatePeriod[] }} deskSettings
 * @param {string} instant
 * @returns {{ hourlyRate: ?string, mileageRate: ?string, mileageUnit: ?('km'|'mi') }} `mileageRate` is per `mileageUnit`
 */
export function getDeskRatesAt(deskSettings, instant) {
  const hourlyPeriod = findRatePeriod(deskSettings?.hourlyRates ?? [], instant);
  const mileagePeriod = findRatePeriod(deskSettings?.mileageRates ?? [], instant);
  return {
    hourlyRate: hourlyPeriod?.amount ?? null,
    mileageRate: mileagePeriod?.amount ?? null,
    mileageUnit: mileagePeriod?.unit ?? null,
  };
}

function findRatePeriod(periods, instant) {
  return periods.filter(({ from }) => from === null || Date.parse(from) <= Date.parse(instant)).pop();
}

/**
 * Adds `rate` to a history, in force from `now`. With `isCorrection` it replaces the current rate since that began.
 * @param {RatePeriod[]} periods
 * @param {{ amount: ?string, unit?: 'km'|'mi' }} rate
 * @returns {RatePeriod[]}
 */
export function addRatePeriod(periods, rate, { now, isCorrection }) {
  const keptPeriods = isCorrection ? periods.slice(0, -1) : periods;
  if (keptPeriods.length === 0) return rate.amount === null ? [] : [{ from: null, ...rate }];
  return [...keptPeriods, { from: isCorrection ? periods[periods.length - 1].from : now, ...rate }];
}

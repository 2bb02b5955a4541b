import { createFigureFormatters, createInstantFormatters } from '@waydesk/domain';
import { getDeskLocale } from '../desk-settings/locale.js';
import { DEFAULT_TIME_ZONE } from '../work-log/exportFormat.js';

/** The `formatters` of `buildReport` and `buildSummaryContent`, for the desk's language, country and time zone. */
export function createReportFormatters(deskSettings) {
  const locale = getDeskLocale(deskSettings.language, deskSettings);
  const timeZone = deskSettings.timeZone ?? DEFAULT_TIME_ZONE;
  return { ...createFigureFormatters({ locale }), ...createInstantFormatters({ locale, timeZone }), timeZone };
}

const UNITS = [
  ['day', 24 * 60 * 60 * 1000],
  ['hour', 60 * 60 * 1000],
  ['minute', 60 * 1000],
];

/** Formats `date` as "now", "14 min. ago" or "3 days ago". */
export function formatTimeAgo(date, nowMs, language) {
  const elapsedMs = nowMs - date;
  const [unit, unitMs] = UNITS.find(([, durationMs]) => elapsedMs >= durationMs) ?? [];
  if (!unit) return new Intl.RelativeTimeFormat(language, { numeric: 'auto' }).format(0, 'second');
  const style = unit === 'day' ? 'long' : 'short';
  return new Intl.RelativeTimeFormat(language, { style }).format(-Math.floor(elapsedMs / unitMs), unit);
}

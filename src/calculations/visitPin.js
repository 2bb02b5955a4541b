/** Returns the visit's `{lat, lng}`, or null when it has no pin. */
export function getVisitPin({ lat, lng }) {
  return Number.isFinite(lat) && Number.isFinite(lng) ? { lat, lng } : null;
}

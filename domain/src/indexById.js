/** @returns {Map<string, object>} */
export function indexById(records) {
  const recordsById = new Map();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

/** Removes the records that exist only as work that the server has refused. Every total starts with this. */
export function excludeRefused(records) {
  return records.filter(({ isRefused }) => !isRefused);
}

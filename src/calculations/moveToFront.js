/** Returns `rows` with `firstRow` at the front, in place of the row that has its id. */
export function moveToFront(rows, firstRow) {
  return [firstRow, ...rows.filter(({ id }) => id !== firstRow.id)];
}

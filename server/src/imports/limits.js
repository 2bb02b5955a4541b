export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 10 * MEGABYTE,
  rowCount: 20_000,
  columnCount: 500,
  unpackedBytes: 50 * MEGABYTE,
  // Of the cells as JSON. A workbook stores a repeated text once, so its unpacked size does not bound this.
  tableLength: 25 * MEGABYTE,
  // Above the limit of every field, so a cell that is cut to this length is still reported as too long.
  cellLength: 10_000,
  reader: { memoryMb: 384, timeoutMs: 20_000 },
};

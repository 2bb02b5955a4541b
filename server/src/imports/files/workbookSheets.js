import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ImportError } from '../importError.js';
import { IMPORT_LIMITS, MEGABYTE } from '../limits.js';

// A ZIP archive, and the container of .xls files and of password-protected workbooks.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
// Deflate expands by a factor of at most about 1,000.
const CHUNK_BYTES = 16 * 1024;

export function isWorkbook(bytes) {
  return WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4));
}

/** @returns {Promise<{ sheetName: string, rows: import('./table.js').Row[] }[]>} without blank rows */
export async function listWorkbookSheets(bytes) {
  const sheets = await readWorkbook(bytes);
  return sheets.map(({ sheet, data }) => ({
    sheetName: sheet,
    rows: data.flatMap((cells, index) =>
      cells.some((cell) => cell !== null) ? [{ number: index + 1, cells: cells.map(convertCell) }] : [],
    ),
  }));
}

async function readWorkbook(bytes) {
  try {
    assertUnpackedSize(bytes);
    return await readExcelFile(bytes);
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError(cause.code === 'XLS_FILE_NOT_SUPPORTED' ? 'legacyWorkbook' : 'unreadable', {}, { cause });
  }
}

/** Counts the bytes that inflating yields, since the sizes that an archive declares can be false. */
function assertUnpackedSize(bytes) {
  let unpackedBytes = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    archive.push(bytes.subarray(offset, offset + CHUNK_BYTES));
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) {
      throw new ImportError('unpackedTooLarge', { max: IMPORT_LIMITS.unpackedBytes / MEGABYTE });
    }
  }
}

function convertCell(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // A spreadsheet shows 15 digits, which hides the binary error of a formula's result.
  return typeof value === 'number' ? Number(value.toPrecision(15)) : String(value ?? '');
}

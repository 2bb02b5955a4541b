import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { getTranslator } from '../dashboard/common/language.js';
import { describeProblems } from '../dashboard/import/reportView.js';
import { createFileSizeError, ImportError } from '../imports/importError.js';
import { findMissingField, IMPORT_KINDS } from '../imports/kinds.js';
import { IMPORT_LIMITS } from '../imports/limits.js';
import { readUpload } from '../imports/readUpload.js';
import { hasProblems } from '../imports/report.js';
import { previewImport, saveImport } from '../imports/runImport.js';
import { getDeskByIdentifier } from './desks.js';

const t = getTranslator('en');

/** The admin command `import-customers`. */
export async function runImportCustomers(context, { desk: identifier, file, dryRun: isDryRun = false }) {
  const desk = await getDeskByIdentifier(context.pool, identifier);
  const upload = await readCustomerFile(file);
  const report = isDryRun
    ? await previewImport(context, desk.id, upload)
    : await saveImport(context, { deskId: desk.id }, upload);

  const { headers, sheetName } = upload.table;
  const columns = headers.map((header, index) => ({ header, field: upload.fields[index] }));
  const record = { isDryRun, sheetName, columns, ...report };
  return { record, text: describeImport(desk, record) };
}

async function readCustomerFile(file) {
  // npm runs a script in its package's directory, and keeps the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', file);
  try {
    if ((await stat(filePath)).size > IMPORT_LIMITS.fileBytes) throw createFileSizeError();
    const upload = await readUpload(await readFile(filePath), IMPORT_KINDS.customers);
    if (findMissingField(upload.kind, upload.fields)) {
      throw new Error('no column holds the name. Head it "Customer name", or choose it in the dashboard.');
    }
    return upload;
  } catch (cause) {
    const reason = cause instanceof ImportError ? t(`import.refusals.${cause.code}`, cause.values) : cause.message;
    throw new Error(`cannot import ${filePath}: ${reason}`, { cause });
  }
}

function describeImport(desk, { isDryRun, sheetName, columns, summary, rows }) {
  const ignoredHeaders = columns.filter(({ header, field }) => header && !field).map(({ header }) => header);
  return [
    ...rows.filter(hasProblems).map(describeRow),
    sheetName && `Sheet read: ${sheetName}`,
    ignoredHeaders.length > 0 && `Columns not imported: ${ignoredHeaders.join(', ')}`,
    `Rows: ${summary.rowCount}. New customers: ${summary.newCount}. Extra sites: ${summary.siteCount}. ` +
      `Contacts: ${summary.contactCount}. Already in the desk: ${summary.existingCount}. ` +
      `Repeated: ${summary.repeatedCount}. Skipped: ${summary.skippedCount}.`,
    isDryRun ? 'This was a dry run, so nothing was saved.' : `Saved to "${desk.name}".`,
  ]
    .filter(Boolean)
    .join('\n');
}

function describeRow(row) {
  return `Row ${row.rowNumber}${row.status === 'skipped' ? ' skipped' : ''}: ${describeProblems(row, t).join(' ')}`;
}

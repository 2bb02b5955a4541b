import { buildCustomerCsv } from '../../imports/customers/exportCsv.js';
import { createFileSizeError, ImportError } from '../../imports/importError.js';
import { findMissingField } from '../../imports/kinds.js';
import { IMPORT_LIMITS, MEGABYTE } from '../../imports/limits.js';
import { readUpload } from '../../imports/readUpload.js';
import { hasProblems, shortenText } from '../../imports/report.js';
import { previewImport, saveImport } from '../../imports/runImport.js';
import { deleteImport, insertImport, storeImportReport, updateImportFields } from '../../imports/sql.js';
import { readFields } from '../common/forms.js';
import { redirectWithNotice } from '../common/notices.js';
import { buildColumnsView, readColumnFields } from './columnsView.js';
import { buildReportView } from './reportView.js';

const UPLOAD_PATHS = { customers: '/dashboard/import', prices: '/dashboard/import/prices' };

export function renderUploadPage(response, kind, fileError) {
  response.render('import/upload', {
    kindName: kind.name,
    uploadPaths: UPLOAD_PATHS,
    limits: { megabytes: IMPORT_LIMITS.fileBytes / MEGABYTE, rowCount: IMPORT_LIMITS.rowCount },
    errors: { file: fileError },
  });
}

export async function receiveFile(context, { file, isFileTooLarge }, response, kind) {
  const { desk, t } = response.locals;
  try {
    if (isFileTooLarge) throw createFileSizeError();
    if (!file) throw new ImportError('noFile');
    const upload = await readUpload(file.buffer, kind);
    const fileName = shortenText(file.originalname);
    response.redirect(303, getPreviewPath(await insertImport(context, desk.id, { ...upload, fileName })));
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    context.logger.info({ err: error, deskId: desk.id }, 'import file refused');
    renderUploadPage(response.status(422), kind, t(`import.refusals.${error.code}`, error.values));
  }
}

export async function showImport(context, request, response, upload) {
  const { locals } = response;
  const { page } = readFields(request.query, ['page']);
  const view = { upload, path: getPreviewPath(upload.id), uploadPath: UPLOAD_PATHS[upload.kind.name] };
  if (upload.report)
    return response.render('import/result', { ...view, ...buildReportView(upload.report, page, locals) });

  const missingField = findMissingField(upload.kind, upload.fields);
  const report = !missingField && buildReportView(await previewImport(context, locals.desk.id, upload), page, locals);
  response.render('import/preview', { ...view, missingField, ...buildColumnsView(upload, locals.t), ...report });
}

/** Only columns that have been previewed are imported. */
export async function submitImport(context, { body }, response, upload) {
  const { desk, member, t } = response.locals;
  const path = getPreviewPath(upload.id);
  if (upload.report) return response.redirect(303, path);

  const fields = readColumnFields(body, upload);
  if (fields.some((field, index) => field !== upload.fields[index])) {
    await updateImportFields(context.pool, upload.id, fields);
    return redirectWithNotice(response, path, t('import.columns.changed'));
  }
  if (body?.action === 'import' && !findMissingField(upload.kind, fields)) {
    const { summary, rows } = await saveImport(context, { deskId: desk.id, member }, upload);
    await storeImportReport(context.pool, upload.id, { summary, rows: rows.filter(hasProblems) });
  }
  response.redirect(303, path);
}

export async function cancelImport(context, request, response, upload) {
  if (upload.report) return response.redirect(303, getPreviewPath(upload.id));
  await deleteImport(context.pool, upload.id);
  redirectWithNotice(response, UPLOAD_PATHS[upload.kind.name], response.locals.t('import.cancelled'));
}

export async function exportCustomers(context, request, response) {
  const { desk, language, t } = response.locals;
  const csv = await buildCustomerCsv(context.pool, desk.id, {
    language,
    getHeader: (field) => t(`import.fields.${field}`),
    decimalSeparator: language === 'es' ? ',' : '.',
  });
  response.attachment(t('import.export.fileName', { identifier: desk.identifier })).send(csv);
}

function getPreviewPath(id) {
  return `/dashboard/import/${id}`;
}

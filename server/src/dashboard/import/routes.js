import { Router } from 'express';
import { createDeskQueue } from '../../capacity/deskQueue.js';
import { IMPORT_KINDS } from '../../imports/kinds.js';
import { findImport } from '../../imports/sql.js';
import { requireUuid } from '../common/forms.js';
import { cancelImport, exportCustomers, receiveFile, renderUploadPage, showImport, submitImport } from './handlers.js';

export function createImportRoutes(context) {
  const queue = createDeskQueue('imports', context.limits.imports);

  function queueHandler(handle, kind) {
    return (request, response) =>
      queue.runWork(response.locals.desk.id, () => handle(context, request, response, kind));
  }

  /** `handle` also gets the upload that the path names. */
  function queueUploadHandler(handle) {
    return (request, response) => {
      const { desk, t } = response.locals;
      return queue.runWork(desk.id, async () => {
        const upload = await findImport(context, desk.id, request.params.id);
        if (upload) await handle(context, request, response, upload);
        else renderUploadPage(response.status(404), IMPORT_KINDS.customers, t('import.expired'));
      });
    };
  }

  const router = Router();
  router.param('id', requireUuid);
  router.get('/', (request, response) => renderUploadPage(response, IMPORT_KINDS.customers));
  router.post('/', queueHandler(receiveFile, IMPORT_KINDS.customers));
  router.get('/prices', (request, response) => renderUploadPage(response, IMPORT_KINDS.prices));
  router.post('/prices', queueHandler(receiveFile, IMPORT_KINDS.prices));
  router.get('/customers.csv', queueHandler(exportCustomers));
  router.get('/:id', queueUploadHandler(showImport));
  router.post('/:id', queueUploadHandler(submitImport));
  router.post('/:id/cancel', queueUploadHandler(cancelImport));
  return router;
}

import { getRow } from '../../sync/records.js';
import { runPageRead, runPageWrite } from '../common/deskWork.js';
import { readFields, requireUuid } from '../common/forms.js';
import { redirectWithNotice } from '../common/notices.js';
import { addEntry, deleteEntry, editEntry } from './entries.js';
import { buildListQuery } from './listPage.js';

/**
 * What the forms of the checklists and the price list differ in. Each function also gets `response.locals`.
 * @typedef {object} CatalogEditor
 * @property {import('./entries.js').Catalog} catalog
 * @property {string} directory of its texts, fields.njk and summary.njk
 * @property {(record: object, locals: object) => object} buildForm the form's state for a stored entry
 * @property {(body: object, locals: object) => { form: object, fields?: object }} readForm `form` is the state to show
 *   again, with `values` and `errors`; `fields` are present when there is something valid to save
 */

/** Adds the pages that add, edit and delete an entry. They keep the list's search and page, and return there. */
export function addEditorRoutes(router, context, { catalog, directory, buildForm, readForm }) {
  function getEntry(request, response) {
    const scope = { client: context.pool, deskId: response.locals.desk.id };
    return runPageRead(context, response, async () => (await getRow(scope, catalog.table, request.params.id)).record);
  }

  function renderForm(response, status, state) {
    response.status(status).render('catalog/form', { ...state, ...getPageValues(response) });
  }

  function renderDeletion(response, status, state) {
    response.status(status).render('catalog/delete', { ...state, ...getPageValues(response) });
  }

  function getPageValues({ req: request }) {
    return { directory, basePath: request.baseUrl, listQuery: buildListQuery(request.query) };
  }

  async function saveForm(request, response) {
    const { t } = response.locals;
    const { baseChangedAt, action } = readFields(request.body, ['baseChangedAt', 'action']);
    const version = request.params.id && { id: request.params.id, baseChangedAt };
    const { form, fields } = readForm(request.body, response.locals);
    const hasErrors = Object.values(form.errors).some(Boolean);
    if (!fields) return renderForm(response, hasErrors ? 422 : 200, { ...form, version });

    const { status, record } = await runPageWrite(context, response, (write) =>
      version ? editEntry(write, catalog, version, fields) : addEntry(write, catalog, fields),
    );
    switch (status) {
      case 'duplicate': {
        const errors = { [catalog.nameField]: t(`${directory}.duplicate`) };
        return renderForm(response, 422, { ...form, errors, version, duplicateId: record.id });
      }
      case 'changed':
        // With the new version in the form, saving again replaces what the page now shows.
        return renderForm(response, 409, { ...form, version: getVersion(record), record });
      case 'deleted':
        return renderForm(response, 409, { ...form, isDeleted: true });
      default: {
        const path = action === 'addAnother' ? `${request.baseUrl}/new` : request.baseUrl;
        return redirectWithNotice(response, path + buildListQuery(request.query), t(`${directory}.saved`));
      }
    }
  }

  async function confirmDeletion(request, response) {
    const { t } = response.locals;
    const version = { id: request.params.id, ...readFields(request.body, ['baseChangedAt']) };
    const { status, record } = await runPageWrite(context, response, (write) => deleteEntry(write, catalog, version));
    if (status === 'changed') return renderDeletion(response, 409, { record, isChanged: true });
    return redirectWithNotice(response, request.baseUrl + buildListQuery(request.query), t(`${directory}.deleted`));
  }

  router.param('id', requireUuid);
  router.get('/new', (request, response) => renderForm(response, 200, {}));
  router.post('/new', saveForm);
  router.get('/:id', async (request, response) => {
    const record = await getEntry(request, response);
    renderForm(response, 200, { ...buildForm(record, response.locals), version: getVersion(record) });
  });
  router.post('/:id', saveForm);
  router.get('/:id/delete', async (request, response) => {
    renderDeletion(response, 200, { record: await getEntry(request, response) });
  });
  router.post('/:id/delete', confirmDeletion);
}

function getVersion({ id, changedAt }) {
  return { id, baseChangedAt: changedAt };
}

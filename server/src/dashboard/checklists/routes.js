import { Router } from 'express';
import { CHECKLISTS } from '../../checklists/sql.js';
import { addEditorRoutes } from '../catalog/editorRoutes.js';
import { readListPage } from '../catalog/listPage.js';
import { buildForm, readForm } from './form.js';

const CATALOG = { table: CHECKLISTS, nameField: 'name' };

export function createChecklistRoutes(context) {
  const router = Router();
  router.get('/', async (request, response) => {
    response.render('checklists/list', await readListPage(context, request, response, CATALOG));
  });
  addEditorRoutes(router, context, { catalog: CATALOG, directory: 'checklists', buildForm, readForm });
  return router;
}

import { Router } from 'express';
import { handleCreate, handleList } from '../sync/handlers.js';
import { saveFilter } from './rules.js';
import { SAVED_FILTERS } from './sql.js';

export function createSavedFilterRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, SAVED_FILTERS));
  router.post('/', handleCreate(context, SAVED_FILTERS, saveFilter));
  return router;
}

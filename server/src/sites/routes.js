import { Router } from 'express';
import { handleCreate, handleDelete, handleList, handleUpdate } from '../sync/handlers.js';
import { createSite, deleteSite, updateSite } from './rules.js';
import { SITES } from './sql.js';

export function createSiteRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, SITES));
  router.post('/', handleCreate(context, SITES, createSite));
  router.patch('/:id', handleUpdate(context, SITES, updateSite));
  router.delete('/:id', handleDelete(context, deleteSite));
  return router;
}

import { Router } from 'express';
import { handleDelete, handleList } from '../sync/handlers.js';
import { dismissConflict } from './rules.js';
import { CONFLICTS } from './sql.js';

export function createConflictRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, CONFLICTS));
  router.delete('/:id', handleDelete(context, dismissConflict));
  return router;
}

import { Router } from 'express';
import { handleCreate, handleDelete, handleList, handleUpdate } from '../sync/handlers.js';
import { createTimeEntry, deleteTimeEntry, updateTimeEntry } from './rules.js';
import { TIME_ENTRIES } from './sql.js';

export function createTimeEntryRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, TIME_ENTRIES));
  router.post('/', handleCreate(context, TIME_ENTRIES, createTimeEntry));
  router.patch('/:id', handleUpdate(context, TIME_ENTRIES, updateTimeEntry));
  router.delete('/:id', handleDelete(context, deleteTimeEntry));
  return router;
}

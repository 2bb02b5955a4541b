import { Router } from 'express';
import { handleCreate, handleDelete, handleList, handleUpdate } from '../sync/handlers.js';
import { createVisit, deleteVisit, updateVisit } from './rules.js';
import { VISITS } from './sql.js';
import { arriveAtVisit, cancelVisit, completeVisit, startTravel, undoTravel } from './transitions.js';

export function createVisitRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, VISITS));
  router.post('/', handleCreate(context, VISITS, createVisit));
  router.patch('/:id', handleUpdate(context, VISITS, updateVisit));
  router.delete('/:id', handleDelete(context, deleteVisit));
  router.post('/:id/start-travel', handleUpdate(context, VISITS, startTravel));
  router.post('/:id/undo-travel', handleUpdate(context, VISITS, undoTravel));
  router.post('/:id/arrive', handleUpdate(context, VISITS, arriveAtVisit));
  router.post('/:id/complete', handleUpdate(context, VISITS, completeVisit));
  router.post('/:id/cancel', handleUpdate(context, VISITS, cancelVisit));
  return router;
}

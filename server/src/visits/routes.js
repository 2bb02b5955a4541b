import { Router } from 'express';
import { handleCreate, handleDelete, handleList, handleUpdate } from '../sync/handlers.js';
import { createVisit, deleteVisit, updateVisit } from './rules.js';
import { VISITS } from './sql.js';
import { arriveAtVisit, cancelVisit, completeVisit, startTravel } from './transitions.js';

export function createVisitRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, VISITS));
  router.post('/', handleCreate(context, createVisit));
  router.patch('/:id', handleUpdate(context, updateVisit));
  router.delete('/:id', handleDelete(context, deleteVisit));
  router.post('/:id/start-travel', handleUpdate(context, startTravel));
  router.post('/:id/arrive', handleUpdate(context, arriveAtVisit));
  router.post('/:id/complete', handleUpdate(context, completeVisit));
  router.post('/:id/cancel', handleUpdate(context, cancelVisit));
  return router;
}

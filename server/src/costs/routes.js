import { Router } from 'express';
import { handleCreate, handleDelete, handleList, handleUpdate } from '../sync/handlers.js';
import { createCost, deleteCost, updateCost } from './rules.js';
import { COSTS } from './sql.js';

export function createCostRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, COSTS));
  router.post('/', handleCreate(context, COSTS, createCost));
  router.patch('/:id', handleUpdate(context, COSTS, updateCost));
  router.delete('/:id', handleDelete(context, deleteCost));
  return router;
}

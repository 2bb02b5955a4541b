import { Router } from 'express';
import { handleCreate, handleDelete, handleList, handleUpdate } from '../sync/handlers.js';
import { createPlan, deletePlan, updatePlan } from './rules.js';
import { MAINTENANCE_PLANS } from './sql.js';

export function createMaintenancePlanRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, MAINTENANCE_PLANS));
  router.post('/', handleCreate(context, MAINTENANCE_PLANS, createPlan));
  router.patch('/:id', handleUpdate(context, MAINTENANCE_PLANS, updatePlan));
  router.delete('/:id', handleDelete(context, deletePlan));
  return router;
}

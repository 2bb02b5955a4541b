import { Router } from 'express';
import { handleCreate, handleDelete, handleList, handleUpdate } from '../sync/handlers.js';
import { createTask, deleteTask, updateTask } from './rules.js';
import { TASKS } from './sql.js';

export function createTaskRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, TASKS));
  router.post('/', handleCreate(context, TASKS, createTask));
  router.patch('/:id', handleUpdate(context, TASKS, updateTask));
  router.delete('/:id', handleDelete(context, deleteTask));
  return router;
}

import { Router } from 'express';
import { handleCreate, handleDelete, handleList, handleUpdate } from '../sync/handlers.js';
import { createContract, deleteContract, updateContract } from './rules.js';
import { CONTRACTS } from './sql.js';

export function createContractRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, CONTRACTS));
  router.post('/', handleCreate(context, CONTRACTS, createContract));
  router.patch('/:id', handleUpdate(context, CONTRACTS, updateContract));
  router.delete('/:id', handleDelete(context, deleteContract));
  return router;
}

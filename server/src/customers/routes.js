import { Router } from 'express';
import { handleCreate, handleDelete, handleList, handleUpdate } from '../sync/handlers.js';
import { createCustomer, deleteCustomer, updateCustomer } from './rules.js';
import { CUSTOMERS } from './sql.js';

export function createCustomerRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, CUSTOMERS));
  router.post('/', handleCreate(context, CUSTOMERS, createCustomer));
  router.patch('/:id', handleUpdate(context, CUSTOMERS, updateCustomer));
  router.delete('/:id', handleDelete(context, deleteCustomer));
  return router;
}

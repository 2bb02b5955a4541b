import { Router } from 'express';
import { handleCreate, handleDelete, handleList, handleUpdate } from '../sync/handlers.js';
import { createContact, deleteContact, updateContact } from './rules.js';
import { CONTACTS } from './sql.js';

export function createContactRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, CONTACTS));
  router.post('/', handleCreate(context, CONTACTS, createContact));
  router.patch('/:id', handleUpdate(context, CONTACTS, updateContact));
  router.delete('/:id', handleDelete(context, deleteContact));
  return router;
}

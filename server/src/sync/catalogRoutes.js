import { Router } from 'express';
import { createCatalogRecord, deleteCatalogRecord, updateCatalogRecord } from './catalogRecords.js';
import { handleCreate, handleDelete, handleList, handleUpdate } from './handlers.js';

export function createCatalogRoutes(context, table) {
  const create = (write, body) => createCatalogRecord(write, table, body);
  const update = (write, id, body) => updateCatalogRecord(write, table, id, body);
  const remove = (write, id, query) => deleteCatalogRecord(write, table, id, query);

  const router = Router();
  router.get('/', handleList(context, table));
  router.post('/', handleCreate(context, table, create));
  router.patch('/:id', handleUpdate(context, table, update));
  router.delete('/:id', handleDelete(context, remove));
  return router;
}

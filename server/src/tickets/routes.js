import { Router } from 'express';
import { handleCreate, handleList, handleUpdate } from '../sync/handlers.js';
import { createTicket, updateTicket } from './rules.js';
import { TICKETS } from './sql.js';

export function createTicketRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, TICKETS));
  router.post('/', handleCreate(context, TICKETS, createTicket));
  router.patch('/:id', handleUpdate(context, TICKETS, updateTicket));
  return router;
}

import { Router } from 'express';
import { handleCreate, handleList } from '../sync/handlers.js';
import { signOffTicket } from './rules.js';
import { SIGNATURES } from './sql.js';

export function createSignatureRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, SIGNATURES));
  router.post(
    '/',
    handleCreate(context, SIGNATURES, (write, body) => signOffTicket(write, body, context.limits)),
  );
  return router;
}

import { Router } from 'express';
import { handleCreate, handleList } from '../sync/handlers.js';
import { createComment } from './rules.js';
import { COMMENTS } from './sql.js';

export function createCommentRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, COMMENTS));
  router.post('/', handleCreate(context, COMMENTS, createComment));
  return router;
}

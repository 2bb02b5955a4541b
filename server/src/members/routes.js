import { Router } from 'express';
import { handleList, handleUpdate } from '../sync/handlers.js';
import { updateMember } from './rules.js';
import { MEMBERS } from './sql.js';

export function createMemberRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, MEMBERS));
  router.patch('/:id', handleUpdate(context, MEMBERS, updateMember));
  return router;
}

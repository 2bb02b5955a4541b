import { Router } from 'express';
import { handleList, handleUpdate } from '../sync/handlers.js';
import { markNotificationSeen } from './rules.js';
import { NOTIFICATIONS } from './sql.js';

export function createNotificationRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, NOTIFICATIONS));
  router.post('/:id/mark-seen', handleUpdate(context, NOTIFICATIONS, markNotificationSeen));
  return router;
}

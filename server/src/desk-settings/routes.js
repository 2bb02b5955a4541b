import { Router } from 'express';
import { handleList } from '../sync/handlers.js';
import { DESK_SETTINGS } from './sql.js';

export function createDeskSettingsRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, DESK_SETTINGS));
  return router;
}

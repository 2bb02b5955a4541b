import { Router } from 'express';
import { handleCreate, handleList } from '../sync/handlers.js';
import { createReportDelivery } from './rules.js';
import { REPORT_DELIVERIES } from './sql.js';

export function createReportDeliveryRoutes(context) {
  const router = Router();
  router.get('/', handleList(context, REPORT_DELIVERIES));
  router.post(
    '/',
    handleCreate(context, REPORT_DELIVERIES, (write, body) => createReportDelivery(write, body, context.limits)),
  );
  return router;
}

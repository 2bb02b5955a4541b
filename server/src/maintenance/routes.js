import { Router } from 'express';
import { RuleError } from '@waydesk/domain';

export function createMaintenanceRoutes({ pool, logger }) {
  const router = Router();
  router.get('/health', async (request, response) => {
    try {
      await pool.query('SELECT FROM desks LIMIT 0');
    } catch (error) {
      logger.error({ err: error }, 'health check failed');
      throw new RuleError('database_unavailable', 'the database is unreachable or has not been migrated');
    }
    response.status(204).end();
  });
  return router;
}

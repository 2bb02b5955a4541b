import { Router } from 'express';
import pTimeout from 'p-timeout';
import { RuleError } from '@waydesk/domain';

export function createMaintenanceRoutes({ pool, logger, limits }) {
  const router = Router();
  router.get('/', async (request, response) => {
    try {
      await pTimeout(pool.query('SELECT FROM desks LIMIT 0'), { milliseconds: limits.database.healthTimeoutMs });
    } catch (error) {
      logger.error({ err: error }, 'health check failed');
      throw new RuleError('database_unavailable', 'the database is unreachable or has not been migrated');
    }
    response.status(204).end();
  });
  return router;
}

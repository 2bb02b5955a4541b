import { Router } from 'express';

export function createOverviewRoutes() {
  const router = Router();
  router.get('/', (request, response) => response.render('overview/overview'));
  return router;
}

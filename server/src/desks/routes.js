import compression from 'compression';
import { Router } from 'express';
import { findUserDesk, linkDesk } from './rules.js';
import { deleteDeskLink, getChangeCursors } from './sql.js';

export function createDeskRoutes({ pool }) {
  const router = Router({ caseSensitive: true });

  router.get('/me', async (request, response) => {
    const { user, linkedDeskId } = response.locals.session;
    response.json({ user, desk: await findUserDesk(pool, { userId: user.id, deskId: linkedDeskId }) });
  });

  router.post('/desks/verify', async (request, response) => {
    response.json(await linkDesk(pool, response.locals.session.user.id, request.body.deskIdentifier));
  });

  router.get('/desks/:deskId', async (request, response) => {
    response.json(await findUserDesk(pool, response.locals.member));
  });

  router.delete('/desks/:deskId/link', async (request, response) => {
    await deleteDeskLink(pool, response.locals.member);
    response.status(204).end();
  });

  // Below the default threshold, but every open app polls it, and gzip halves it.
  router.get('/desks/:deskId/change-cursors', compression({ threshold: 0 }), async (request, response) => {
    response.json(await getChangeCursors(pool, response.locals.member));
  });

  return router;
}

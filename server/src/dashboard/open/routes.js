import { Router } from 'express';
import { buildRecordLink, buildRecordLinkPath, parseRecordLink } from '@waydesk/domain';

/**
 * Forwards from a mail to the app, because mail clients drop links of other schemes than HTTP's. It needs no session
 * and reads nothing, so it does not even tell whether the record exists.
 */
export function createOpenRoutes() {
  const router = Router();
  router.get('/:resource/:recordId', (request, response, next) => {
    const link = parseRecordLink(buildRecordLink({ ...request.params, deskId: request.query.desk }));
    if (!link) return next();
    return response.render('open/open', { resource: link.resource, appUrl: buildRecordLink(link) });
  });
  return router;
}

/** @returns {string} the address for a mail; without `publicUrl`, the app's own */
export function buildOpenUrl(publicUrl, link) {
  return publicUrl ? `${publicUrl}/dashboard/open/${buildRecordLinkPath(link)}` : buildRecordLink(link);
}

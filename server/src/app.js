import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { requireSession } from './auth/middleware.js';
import { createAuthRoutes } from './auth/routes.js';
import { createSessionReader } from './auth/sessions.js';
import { createDeskQueue } from './capacity/deskQueue.js';
import { CHECKLISTS } from './checklists/sql.js';
import { createCommentRoutes } from './comments/routes.js';
import { createConflictRoutes } from './conflicts/routes.js';
import { createContactRoutes } from './contacts/routes.js';
import { createContractRoutes } from './contracts/routes.js';
import { createCostRoutes } from './costs/routes.js';
import { createCustomerRoutes } from './customers/routes.js';
import { createDashboard } from './dashboard/dashboard.js';
import { createDeskSettingsRoutes } from './desk-settings/routes.js';
import { requireDeskMember } from './desks/middleware.js';
import { createDeskRoutes } from './desks/routes.js';
import { createEventRoutes } from './events/routes.js';
import { setCommonHeaders, setSecurityHeaders } from './http/headers.js';
import { handleErrors, rejectUnknownRoute, sendProblemDocument } from './http/problems.js';
import { logRequests } from './http/requestLog.js';
import { dropStalledBodies } from './http/stalledBodies.js';
import { validateRequests } from './http/validation.js';
import { createMaintenanceRoutes } from './maintenance/routes.js';
import { createMaintenancePlanRoutes } from './maintenance-plans/routes.js';
import { createMediaRoutes } from './media/routes.js';
import { limitUploadMemory } from './media/uploadLimit.js';
import { createMemberRoutes } from './members/routes.js';
import { createNotificationRoutes } from './notifications/routes.js';
import { recordPhoneSync } from './phones/middleware.js';
import { PRICE_ITEMS } from './price-items/sql.js';
import { createReportDeliveryRoutes } from './report-deliveries/routes.js';
import { createSavedFilterRoutes } from './saved-filters/routes.js';
import { createSignatureRoutes } from './signatures/routes.js';
import { createSiteRoutes } from './sites/routes.js';
import { createCatalogRoutes } from './sync/catalogRoutes.js';
import { createTaskRoutes } from './tasks/routes.js';
import { createTicketRoutes } from './tickets/routes.js';
import { createTimeEntryRoutes } from './time-entries/routes.js';
import { createVisitRoutes } from './visits/routes.js';

/**
 * @param {object} options
 * @param {import('pg').Pool} options.pool from `createPool`
 * @param {{ sendMail: (mail: object) => Promise<void> }} options.mailer
 * @param {{ now: () => number }} options.clock
 * @param {import('pino').Logger} options.logger
 * @param {typeof import('./capacity/limits.js').SERVER_LIMITS} options.limits
 * @param {string} [options.publicUrl] the origin at which people reach the server
 * @param {string[]} [options.corsOrigins] browser origins; '*' allows any
 * @param {number|string} [options.trustProxy] Express's 'trust proxy' setting
 * @param {AbortSignal} [options.shutdownSignal] ends the event streams
 */
export function createApp({
  pool,
  mailer,
  clock,
  logger,
  limits,
  publicUrl,
  corsOrigins = [],
  trustProxy = 0,
  shutdownSignal,
}) {
  const queues = {
    writes: createDeskQueue('writes', limits.writes),
    reads: createDeskQueue('reads', limits.reads),
    images: createDeskQueue('images', limits.images),
    largeImages: createDeskQueue('large images', limits.largeImages),
    exports: createDeskQueue('exports', limits.exports),
  };
  const getSession = createSessionReader({ pool, clock });
  const context = { pool, mailer, clock, logger, limits, queues, getSession, publicUrl, shutdownSignal };
  const limitUploads = limitUploadMemory(limits.uploads);
  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.set('case sensitive routing', true);

  app.use(logRequests(logger), dropStalledBodies(limits.transfers, logger));
  app.use(setCommonHeaders(clock), setSecurityHeaders());
  // These levels cost a third of the defaults' CPU time, for pages up to a fifth larger.
  app.use(compression({ level: 1, brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } } }));

  // Ahead of CORS, so that no other origin can read a page.
  app.use('/dashboard', createDashboard(context, limitUploads));

  app.use(
    cors({
      origin: corsOrigins.includes('*') ? '*' : corsOrigins,
      exposedHeaders: ['Server-Time', 'Retry-After'],
      maxAge: 7200,
    }),
  );

  // Ahead of validation, which would refuse the HEAD requests that uptime monitors send.
  app.use('/health', createMaintenanceRoutes(context));

  // Access is checked first, so that no body is read for a caller who has none.
  app.use(['/me', '/desks', '/media'], requireSession(context));
  app.use('/desks/:deskId', requireDeskMember);
  app.post('/media', limitUploads);
  app.use(validateRequests());

  app.use('/desks/:deskId', createResourceRoutes(context));
  app.use('/auth', createAuthRoutes(context));
  app.use('/media', createMediaRoutes(context));
  app.get('/desks/:deskId/change-cursors', recordPhoneSync(context));
  app.use(createDeskRoutes(context));

  app.use(rejectUnknownRoute, handleErrors(logger, sendProblemDocument));
  return app;
}

function createResourceRoutes(context) {
  const router = express.Router({ caseSensitive: true });
  router.use('/desk-settings', createDeskSettingsRoutes(context));
  router.use('/members', createMemberRoutes(context));
  router.use('/customers', createCustomerRoutes(context));
  router.use('/contacts', createContactRoutes(context));
  router.use('/contracts', createContractRoutes(context));
  router.use('/sites', createSiteRoutes(context));
  router.use('/maintenance-plans', createMaintenancePlanRoutes(context));
  router.use('/checklists', createCatalogRoutes(context, CHECKLISTS));
  router.use('/price-items', createCatalogRoutes(context, PRICE_ITEMS));
  router.use('/tickets', createTicketRoutes(context));
  router.use('/tasks', createTaskRoutes(context));
  router.use('/comments', createCommentRoutes(context));
  router.use('/visits', createVisitRoutes(context));
  router.use('/time-entries', createTimeEntryRoutes(context));
  router.use('/costs', createCostRoutes(context));
  router.use('/signatures', createSignatureRoutes(context));
  router.use('/report-deliveries', createReportDeliveryRoutes(context));
  router.use('/saved-filters', createSavedFilterRoutes(context));
  router.use('/notifications', createNotificationRoutes(context));
  router.use('/conflicts', createConflictRoutes(context));
  router.use('/events', createEventRoutes(context));
  return router;
}

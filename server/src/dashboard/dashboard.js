import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import cookieParser from 'cookie-parser';
import express from 'express';
import { setDocumentHeaders } from '../http/headers.js';
import { handleErrors, rejectUnknownRoute } from '../http/problems.js';
import { createAccountRoutes } from './account/routes.js';
import { loadSession, requireManager, requireSignIn } from './common/access.js';
import { checkCsrfToken, provideCsrfToken } from './common/csrf.js';
import { parseForms, parseUploads } from './common/forms.js';
import { chooseLanguage } from './common/language.js';
import { takeNotice } from './common/notices.js';
import { configureTemplates, renderErrorPage } from './common/templates.js';
import { createOpenRoutes } from './open/routes.js';
import { PAGES } from './pages.js';
import { createSignInRoutes } from './sign-in/routes.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('assets', import.meta.url));
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
);

/**
 * The managers' web pages, as an Express app to mount at /dashboard.
 * @param {import('express').RequestHandler} limitUploads shared with the API, from `limitUploadMemory`
 */
export function createDashboard(context, limitUploads) {
  const app = express();
  app.set('etag', false);
  app.locals.pages = PAGES;
  app.locals.hasHttpsUrl = Boolean(context.publicUrl?.startsWith('https:'));
  configureTemplates(app);

  app.use(setDocumentHeaders());
  app.use('/assets', serveFiles(ASSET_DIRECTORY), serveFiles(FONT_DIRECTORY));
  app.use(cookieParser(), chooseLanguage);
  app.use('/open', createOpenRoutes(), skipUndecodablePaths, rejectUnknownRoute);
  app.use(loadSession(context), provideCsrfToken, takeNotice);

  app.use('/sign-in', parseForms(), checkCsrfToken, createSignInRoutes(context));
  app.use(requireSignIn);
  app.use('/account', parseForms(), checkCsrfToken, createAccountRoutes(context));

  // Access is checked first, so that no upload is read for a caller who has none.
  app.use(requireManager(context), parseUploads(limitUploads), parseForms(), checkCsrfToken);
  for (const page of PAGES) app.use(page.path, page.createRoutes(context));

  app.use(skipUndecodablePaths, rejectUnknownRoute, handleErrors(context.logger, renderErrorPage));
  return app;
}

/** A browser may keep these files, but asks whether they have changed, so an upgrade shows at once. */
function serveFiles(directory) {
  return express.static(directory, { setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache') });
}

/** The router throws for a path parameter with a broken percent escape, which is only an unknown page. */
function skipUndecodablePaths(error, request, response, next) {
  next(error instanceof URIError ? undefined : error);
}

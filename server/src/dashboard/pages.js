import { createChecklistRoutes } from './checklists/routes.js';
import { createExportRoutes } from './exports/routes.js';
import { createImportRoutes } from './import/routes.js';
import { createOverviewRoutes } from './overview/routes.js';
import { createPriceListRoutes } from './price-list/routes.js';
import { createSettingsRoutes } from './settings/routes.js';
import { createTeamRoutes } from './team/routes.js';

/** The pages in the order of the navigation. `path` is below /dashboard, and `name` has a text in `common.navigation`. */
export const PAGES = [
  { name: 'overview', path: '/', icon: 'house', createRoutes: createOverviewRoutes },
  { name: 'team', path: '/team', icon: 'user-group', createRoutes: createTeamRoutes },
  { name: 'import', path: '/import', icon: 'file-import', createRoutes: createImportRoutes },
  { name: 'checklists', path: '/checklists', icon: 'list-check', createRoutes: createChecklistRoutes },
  { name: 'priceList', path: '/prices', icon: 'tags', createRoutes: createPriceListRoutes },
  { name: 'exports', path: '/exports', icon: 'file-export', createRoutes: createExportRoutes },
  { name: 'settings', path: '/settings', icon: 'gear', createRoutes: createSettingsRoutes },
];

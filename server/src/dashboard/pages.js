import { createChecklistRoutes } from './checklists/routes.js';
import { createOverviewRoutes } from './overview/routes.js';
import { createPriceListRoutes } from './price-list/routes.js';
import { createTeamRoutes } from './team/routes.js';

/** The pages in the order of the navigation. `path` is below /dashboard, and `name` has a text in `common.navigation`. */
export const PAGES = [
  { name: 'overview', path: '/', icon: 'house', createRoutes: createOverviewRoutes },
  { name: 'team', path: '/team', icon: 'user-group', createRoutes: createTeamRoutes },
  { name: 'checklists', path: '/checklists', icon: 'list-check', createRoutes: createChecklistRoutes },
  { name: 'priceList', path: '/prices', icon: 'tags', createRoutes: createPriceListRoutes },
];

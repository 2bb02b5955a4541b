import { fileURLToPath } from 'node:url';
import { fas } from '@fortawesome/free-solid-svg-icons';
import nunjucks from 'nunjucks';
import { formatTimeAgo } from './timeAgo.js';

const TEMPLATE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const ICONS_BY_NAME = new Map(Object.values(fas).map(({ iconName, icon }) => [iconName, icon]));
const ERROR_NAMES_BY_STATUS = {
  403: 'forbidden',
  404: 'notFound',
  413: 'tooLarge',
  429: 'busy',
  500: 'failed',
  503: 'busy',
};

/** `response.render('team/member')` then renders team/member.njk. */
export function configureTemplates(app) {
  const loader = new nunjucks.FileSystemLoader(TEMPLATE_DIRECTORY);
  const environment = new nunjucks.Environment(loader, { autoescape: true, trimBlocks: true, lstripBlocks: true });
  environment.addGlobal('getIcon', getIcon);
  environment.addFilter('initials', getInitials);
  environment.addFilter('timeAgo', formatTimeAgo);
  environment.express(app);
  app.set('view engine', 'njk');
}

export function renderErrorPage(response, { status }) {
  response.render('common/error', { errorName: ERROR_NAMES_BY_STATUS[status] ?? 'refused' });
}

/** @param {string} name of a Font Awesome solid icon, such as 'user-plus' */
function getIcon(name) {
  if (!ICONS_BY_NAME.has(name)) throw new Error(`name (${name}) is not a Font Awesome solid icon`);
  const [width, height, , , path] = ICONS_BY_NAME.get(name);
  return { width, height, path };
}

function getInitials(name) {
  const letters = name.match(/(?<=^|\s)[\p{Letter}\p{Number}]/gu) ?? [];
  return (letters.length > 2 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}

import { normalizeSearchText } from '@waydesk/domain';
import { runPageRead } from '../common/deskWork.js';
import { readFields } from '../common/forms.js';
import { getEntryKey, listEntries } from './entries.js';

const PAGE_SIZE = 50;

/** @returns {Promise<object>} the values of list.njk, for the `search` and `page` of the request */
export function readListPage(context, request, response, catalog) {
  const { desk, language } = response.locals;
  const { search, page } = readFields(request.query, ['search', 'page']);

  return runPageRead(context, response, async () => {
    const entries = await listEntries(context.pool, desk.id, catalog);
    const matches = sortEntries(searchEntries(entries, catalog, search), catalog, language);
    const pageCount = Math.max(1, Math.ceil(matches.length / PAGE_SIZE));
    const pageNumber = Math.min(Math.max(1, Number.parseInt(page, 10) || 1), pageCount);
    return {
      records: matches.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE),
      totalCount: entries.length,
      matchCount: matches.length,
      values: { search },
      pageNumber,
      pageCount,
      pagePathPrefix: `${request.baseUrl}?${new URLSearchParams({ ...(search && { search }), page: '' })}`,
      basePath: request.baseUrl,
      listQuery: buildListQuery(request.query),
    };
  });
}

/** @returns {string} the list's part of `query` with its "?", or '' */
export function buildListQuery(query) {
  const parameters = Object.entries(readFields(query, ['search', 'page'])).filter(([, value]) => value !== '');
  return parameters.length > 0 ? `?${new URLSearchParams(parameters)}` : '';
}

/** In JavaScript, because PostgreSQL ignores accents only with an extension, and sorts by the database's locale. */
function searchEntries(entries, catalog, search) {
  if (search === '') return entries;
  const words = [...new Set(normalizeSearchText(search).split(' '))];
  return entries.filter((entry) => {
    const key = getEntryKey(catalog, entry);
    return words.every((word) => key.includes(word));
  });
}

function sortEntries(entries, { nameField }, language) {
  const { compare } = new Intl.Collator(language, { numeric: true });
  return entries.toSorted((first, second) => compare(first[nameField], second[nameField]));
}

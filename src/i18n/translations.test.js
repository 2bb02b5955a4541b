import { PROBLEM_CODES } from '@waydesk/domain';
import { en } from './locales/en';
import { es } from './locales/es';

/** Returns each key path with the sorted names of its placeholders. */
function listPlaceholdersByKey(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listPlaceholdersByKey(value, `${prefix}${key}.`);
    }
    const placeholders = [...new Set(value.match(/{{.+?}}/g))].sort();
    return `${prefix}${key} ${placeholders.join(' ')}`;
  });
}

it.each(Object.keys(en))('has the same keys and placeholders in English and Spanish in %s', (namespace) => {
  expect(listPlaceholdersByKey(es[namespace]).sort()).toEqual(listPlaceholdersByKey(en[namespace]).sort());
});

it('has a text for every problem code', () => {
  expect(PROBLEM_CODES.filter((code) => !en.common.errors[code])).toEqual([]);
});

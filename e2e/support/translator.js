import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createInstance } from 'i18next';
import { WORK_TEXTS } from '@waydesk/domain';
import { ROOT_DIRECTORY } from '../../dev/server/directories.cjs';

/** Returns i18next's `t` on the app's own text, so that one scenario finds its controls in every language. */
export async function createTranslator(locale) {
  const { language } = new Intl.Locale(locale);
  const localeDirectory = path.join(ROOT_DIRECTORY, 'src/i18n/locales', language);
  const namespaces = { work: WORK_TEXTS[language] };
  for (const fileName of await readdir(localeDirectory)) {
    const { name, ext } = path.parse(fileName);
    if (ext === '.json') {
      namespaces[name] = JSON.parse(await readFile(path.join(localeDirectory, fileName), 'utf8'));
    }
  }

  return createInstance().init({
    lng: language,
    resources: { [language]: namespaces },
    defaultNS: 'common',
    fallbackNS: 'common',
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`Translation key ${key} is missing in ${localeDirectory}`);
    },
  });
}

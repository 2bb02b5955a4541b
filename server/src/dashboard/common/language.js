import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { WORK_TEXTS } from '@waydesk/domain';
import { readCookie, setCookie } from './cookies.js';

const LANGUAGES = ['en', 'es'];
const CHOICE_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;
const DASHBOARD_URL = new URL('..', import.meta.url);

/** Each directory's texts.json, as `{ en, es }`, by the directory's name. That name starts each of its keys. */
export const TEXTS_BY_DIRECTORY = Object.fromEntries(
  readdirSync(DASHBOARD_URL)
    .map((directory) => [directory, new URL(`${directory}/texts.json`, DASHBOARD_URL)])
    .filter(([, fileUrl]) => existsSync(fileUrl))
    .map(([directory, fileUrl]) => [directory, JSON.parse(readFileSync(fileUrl, 'utf8'))]),
);

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: collectTexts(language), work: WORK_TEXTS[language] }]),
  ),
  fallbackLng: 'en',
  // The templates escape what they print.
  interpolation: { escapeValue: false },
});

export function getTranslator(language) {
  return i18n.getFixedT(language);
}

/** Sets `response.locals.language` and `t`: the language chosen with ?language=, or else the browser's. */
export function chooseLanguage(request, response, next) {
  const preferences = [request.query.language, readCookie(request, 'language'), request.acceptsLanguages(LANGUAGES)];
  const language = preferences.find((preference) => LANGUAGES.includes(preference)) ?? 'en';
  if (language === request.query.language) setCookie(response, 'language', language, CHOICE_LIFETIME_MS);
  Object.assign(response.locals, { language, t: getTranslator(language) });
  next();
}

function collectTexts(language) {
  return Object.fromEntries(
    Object.entries(TEXTS_BY_DIRECTORY).map(([directory, texts]) => [directory, texts[language]]),
  );
}

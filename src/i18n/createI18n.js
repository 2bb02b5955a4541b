// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './locales/en';
import { es } from './locales/es';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    // Inline requires evaluate the Spanish texts only here.
    resources: language === 'es' ? { en, es } : { en },
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

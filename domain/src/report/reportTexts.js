import { en } from './texts/en.js';
import { es } from './texts/es.js';

/** By language. They are plain values and functions, so the PDF's worker thread needs no i18next. */
export const REPORT_TEXTS = { en, es };

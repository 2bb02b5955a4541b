import { en } from './texts/en.js';
import { es } from './texts/es.js';

/** By language. The app and the dashboard both load them as the i18next namespace `work`. */
export const WORK_TEXTS = { en, es };

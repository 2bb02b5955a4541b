export * from './planRules.js';

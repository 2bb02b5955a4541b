import { createChangeFormatters } from './changeFormatters';
import { createFieldFormatters } from './fieldFormatters';
import { createRefusalFormatters } from './refusalFormatters';

/** Describes queued operations, their fields and their refusals. `t` translates the `sync` namespace. */
export function createSyncFormatters({ t, formatters, currency, userId }) {
  const changeFormatters = createChangeFormatters({ t, formatters, currency });
  const fieldFormatters = createFieldFormatters({ t, formatters, currency });
  const refusalFormatters = createRefusalFormatters({ t, formatters, changeFormatters, fieldFormatters, userId });
  return { ...changeFormatters, ...fieldFormatters, ...refusalFormatters };
}

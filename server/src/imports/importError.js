import { IMPORT_LIMITS, MEGABYTE } from './limits.js';

/** A refusal of a whole file. `code` names its text under `refusals`, and `values` fills that text. */
export class ImportError extends Error {
  constructor(code, values = {}, options = undefined) {
    super(`the import was refused with ${code} ${JSON.stringify(values)}`, options);
    this.name = 'ImportError';
    this.code = code;
    this.values = values;
  }
}

export function createFileSizeError() {
  return new ImportError('fileTooLarge', { max: IMPORT_LIMITS.fileBytes / MEGABYTE });
}

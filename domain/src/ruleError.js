const PROBLEM_STATUSES = {
  validation_failed: 400,
  unauthenticated: 401,
  invalid_code: 401,
  membership_removed: 403,
  manager_required: 403,
  not_visit_technician: 403,
  not_own_record: 403,
  desk_not_found: 404,
  record_not_found: 404,
  route_not_found: 404,
  method_not_allowed: 405,
  duplicate_id: 409,
  record_changed: 409,
  customer_in_use: 409,
  ticket_closed: 409,
  invalid_ticket_transition: 409,
  ticket_not_signable: 409,
  invalid_visit_transition: 409,
  visit_already_active: 409,
  visit_changed: 409,
  visit_locked: 409,
  visit_not_deletable: 409,
  payload_too_large: 413,
  image_too_large: 413,
  unsupported_image: 415,
  unsupported_media_type: 415,
  reference_not_found: 422,
  ticket_customer_mismatch: 422,
  invalid_time_order: 422,
  idempotency_key_reused: 422,
  rate_limited: 429,
  desk_busy: 429,
  internal_error: 500,
  database_unavailable: 503,
  server_busy: 503,
};

export const PROBLEM_CODES = Object.keys(PROBLEM_STATUSES);

/** A refusal. `code` is stable, and `details` holds the values that the problem document reports. */
export class RuleError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.details = details;
  }
}

/** @returns {number} the HTTP status of a problem `code` */
export function getProblemStatus(code) {
  return PROBLEM_STATUSES[code];
}

export function createValidationError(field, message) {
  return new RuleError('validation_failed', `${field} ${message}`, { errors: [{ field, message }] });
}

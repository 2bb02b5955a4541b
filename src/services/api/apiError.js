/** A failed request. `status` is null when no response arrived. `details` holds the problem document's values. */
export class ApiError extends Error {
  constructor({ code, message, status = null, details = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'];

export function convertAxiosError(error) {
  if (!error.response) {
    const code = TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network_error';
    return new ApiError({ code, message: error.message });
  }
  // A proxy in front of the server can answer with a body that is not a problem document.
  const { type, title, status, detail, code, ...details } = error.response.data?.code ? error.response.data : {};
  return new ApiError({
    code: code ?? 'unknown',
    message: detail ?? error.message,
    status: error.response.status,
    details,
  });
}

import { AxiosError } from 'axios';

/** Builds the error with which an axios adapter reports an RFC 9457 problem document. */
export function createProblemError(config, { status, code, message = code, details = {} }) {
  const data = { type: 'about:blank', title: code, status, detail: message, code, ...details };
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, { status, data, headers: {}, config });
}

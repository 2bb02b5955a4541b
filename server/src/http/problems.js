import { STATUS_CODES } from 'node:http';
import { getProblemStatus, RuleError } from '@waydesk/domain';
import { RETRY_AFTER_SECONDS } from '../capacity/limits.js';
import { isConnectionError, isTimeoutError } from '../database/pool.js';

export function rejectUnknownRoute(request) {
  throw new RuleError('route_not_found', `no route matches ${request.method} ${request.path}`);
}

/**
 * Logs an error, sets the status and headers for it, and lets `sendProblem` write the body.
 * @param {(response: object, problem: { status: number, code: string, message: string, details: object }) => void} sendProblem
 */
export function handleErrors(logger, sendProblem) {
  return (error, request, response, next) => {
    const { code, message, details } = convertToRuleError(error);
    const status = getProblemStatus(code);
    const path = request.baseUrl + request.path;
    if (status >= 500) logger.error({ err: error, method: request.method, path }, 'request failed');
    // Closing the connection tells the client that the body is incomplete.
    if (response.headersSent) return next(error);

    if (status === 429 || status === 503) {
      response.set('Retry-After', String(details.retryAfterSeconds ?? RETRY_AFTER_SECONDS));
    }

    response.locals.problemCode = code;
    sendProblem(response.status(status), { status, code, message, details });
  };
}

/** Sends an RFC 9457 problem document. */
export function sendProblemDocument(response, { status, code, message, details }) {
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.type('application/problem+json');
  response.json({ type: 'about:blank', title: STATUS_CODES[status], status, detail: message, code, ...details });
}

function convertToRuleError(error) {
  if (error instanceof RuleError) return error;
  if (isConnectionError(error)) return new RuleError('database_unavailable', 'the database is unavailable');
  if (isTimeoutError(error)) return new RuleError('server_busy', 'a database lock or statement timed out');
  return new RuleError('internal_error', 'the request failed; the server log has the cause');
}

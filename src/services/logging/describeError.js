const MAX_FRAME_COUNT = 6;
const MAX_CAUSE_DEPTH = 2;
const IDENTIFIER_PATTERN = /^[A-Za-z_]{1,60}$/;
// The function name, file name, line and column of a Hermes or V8 stack frame. Directory, host and query are left out.
const FRAME_PATTERN = /^\s+at (?:(?:async |new )?([\w$.<>]{1,60}) )?.*?([\w.-]{1,60})(?:\/*[?&]\S*)?(:\d+:\d+)\)?$/;

/**
 * @typedef {object} ErrorDescription
 * @property {string} name
 * @property {string|number} [code]
 * @property {number} [status] the HTTP status
 * @property {string[]} [frames]
 * @property {ErrorDescription} [cause]
 */

/**
 * Reduces a thrown value to an allowlist of technical properties. Its message is never copied: a server's detail, a
 * parser's excerpt and a native error can each quote a token, a URL or a customer's text.
 * @returns {ErrorDescription}
 */
export function describeError(error, causeDepth = 0) {
  if (error === null || typeof error !== 'object') return { name: typeof error };
  const { name, code, status, cause } = error;
  const frames = causeDepth === 0 ? listFrames(error) : [];
  return {
    name: isIdentifier(name) ? name : 'Error',
    ...((isIdentifier(code) || Number.isInteger(code)) && { code }),
    ...(Number.isInteger(status) && { status }),
    ...(frames.length > 0 && { frames }),
    ...(cause && causeDepth < MAX_CAUSE_DEPTH && { cause: describeError(cause, causeDepth + 1) }),
  };
}

function isIdentifier(value) {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value);
}

function listFrames({ stack, message }) {
  if (typeof stack !== 'string') return [];
  // The stack starts with the message, which can have lines that look like frames.
  return stack
    .replace(message, '')
    .split('\n')
    .map((line) => FRAME_PATTERN.exec(line))
    .filter(Boolean)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName = 'anonymous', fileName, position]) => `${functionName} ${fileName}${position}`);
}

/**
 * Resolves once the JavaScript thread has no input to handle and nothing to render.
 * @param {AbortSignal} signal
 * @returns {Promise<boolean>} false if `signal` has been aborted meanwhile
 */
export function waitForIdle(signal) {
  return new Promise((resolve) => requestIdleCallback(() => resolve(!signal.aborted)));
}

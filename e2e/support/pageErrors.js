const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];
const LOGGED_EXCEPTION_PATTERN = /^\w*Error: /;

/** Returns a list that grows by each uncaught error, render error and request beyond loopback. */
export function collectPageErrors(context) {
  const pageErrors = [];
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack || webError.error().message));
  // React reports an error that an error boundary caught only through console.error.
  context.on('console', (message) => {
    if (message.type() === 'error' && LOGGED_EXCEPTION_PATTERN.test(message.text())) {
      pageErrors.push(message.text());
    }
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(hostname)) {
      pageErrors.push(`Request beyond loopback: ${request.url()}`);
    }
  });
  return pageErrors;
}

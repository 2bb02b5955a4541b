const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

/** Returns a list that grows by each uncaught error and each request beyond loopback in a browser context. */
export function collectPageErrors(context) {
  const pageErrors = [];
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack || webError.error().message));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(hostname)) {
      pageErrors.push(`Request beyond loopback: ${request.url()}`);
    }
  });
  return pageErrors;
}

import helmet from 'helmet';

export function setCommonHeaders(clock) {
  return (request, response, next) => {
    // Phones measure their clock offset with this.
    response.setHeader('Server-Time', new Date(clock.now()).toISOString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  };
}

/** The API serves no documents. Helmet's defaults for them would double the headers of each phone's poll. */
export function setSecurityHeaders() {
  return helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
    xFrameOptions: { action: 'deny' },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}

/** The dashboard loads only its own files, and has no inline script or style. */
export function setDocumentHeaders() {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
  });
}

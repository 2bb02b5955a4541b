const MAX_APP_HEADER_LENGTH = 32;

/** @returns {{ appPlatform?: string, appVersion?: string }} what the app says about itself in every request */
export function readAppHeaders(request) {
  return {
    appPlatform: request.get('App-Platform')?.slice(0, MAX_APP_HEADER_LENGTH),
    appVersion: request.get('App-Version')?.slice(0, MAX_APP_HEADER_LENGTH),
  };
}

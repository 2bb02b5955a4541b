export function setCommonHeaders(clock) {
  return (request, response, next) => {
    // Phones measure their clock offset with this.
    response.setHeader('Server-Time', new Date(clock.now()).toISOString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  };
}

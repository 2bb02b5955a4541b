import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Serves the dev tools panel: test logins, the latest sign-in code, and session expiry. */
export async function startDevToolsServer({ port, server, logins }) {
  let latestSignInCode = null;
  server.mailReceiver.onSignInCode((signInCode) => {
    latestSignInCode = signInCode;
  });

  async function handleRequest(request, response) {
    switch (`${request.method} ${request.url}`) {
      case 'GET /logins':
        return response.end(JSON.stringify(logins));
      case 'GET /sign-in-code':
        return response.end(JSON.stringify(latestSignInCode));
      case 'POST /expire-sessions':
        await server.expireSessions(JSON.parse((await text(request)) || '{}').email);
        return response.writeHead(204).end();
      default:
        return response.writeHead(request.method === 'OPTIONS' ? 204 : 404).end();
    }
  }

  const httpServer = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('Content-Type', 'application/json');
    handleRequest(request, response).catch((error) => {
      response.writeHead(500).end(JSON.stringify({ detail: error.message }));
    });
  });
  await once(httpServer.listen(port), 'listening');
}

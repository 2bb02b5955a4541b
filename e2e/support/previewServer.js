import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import serveStatic from 'serve-static';
import { runExpoExport } from '../../dev/scripts/expoProcess.mjs';

/**
 * Exports the browser preview in production mode and serves it on a free loopback port.
 * @param {string} [projectDirectory] another checkout
 */
export async function startPreviewServer(projectDirectory) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'waydesk-preview-'));
  await runExpoExport(['--platform', 'web', '--output-dir', outputDirectory, 'dev'], {}, projectDirectory);

  const serveFile = serveStatic(outputDirectory);
  const httpServer = createServer((request, response) => {
    serveFile(request, response, () => response.writeHead(404).end());
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

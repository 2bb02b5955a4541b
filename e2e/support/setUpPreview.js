import { startPreviewServer } from './previewServer.js';

/** Playwright global set-up. E2E_PREVIEW_URL names a running preview; without it, one is exported. */
export default async function setUpPreview() {
  if (process.env.E2E_PREVIEW_URL) {
    return undefined;
  }
  const previewServer = await startPreviewServer();
  process.env.E2E_PREVIEW_URL = previewServer.url;
  return previewServer.stop;
}

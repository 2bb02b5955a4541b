import { expect, it } from 'vitest';
import { createTeam, setUpTestServer } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const server = setUpTestServer();

it("renders a control's type, size and further attributes", async () => {
  const browser = await openDashboard(server, (await createTeam(server)).manager);

  expect((await browser.get('/prices/new')).text).toMatch(
    /<input type="text" id="field-unitPrice"[^>]* inputmode="decimal"/,
  );
  expect((await browser.get('/checklists/new')).text).toContain('<textarea rows="8"');
});

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { listRecords } from '../support/client.js';
import { runScript } from '../support/processes.js';
import { createTeamTest } from '../support/teamTest.js';
import { buildEnvironment, setUpTestServer } from '../support/testServer.js';
import { buildCsv } from './files.js';

const server = setUpTestServer();
const it = createTeamTest(server);

const FILE = buildCsv('Name,Phone,Tags', 'Alder Legal,2400 0117,vip', ',2900 0142,');

/** Names the file relative to the directory that npm was started in. */
async function runImportCommand(desk, content, ...options) {
  const directory = await mkdtemp(path.join(tmpdir(), 'waydesk-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'customers.csv'), content);
  const args = ['import-customers', '--desk', desk.identifier, '--file', 'customers.csv', ...options];
  return runScript('src/admin/main.js', args, { ...buildEnvironment(server), INIT_CWD: directory });
}

it('saves the good rows and names the others', async ({ desk, technician }) => {
  const { exitCode, stdout } = await runImportCommand(desk, FILE);

  expect(exitCode).toBe(0);
  expect(stdout).toContain('Row 3 skipped: Needs a name.\nColumns not imported: Tags\nRows: 2. New customers: 1.');
  expect(await listRecords(technician, 'customers')).toMatchObject([{ name: 'Alder Legal' }]);
});

it('prints every row as JSON and saves nothing with --dry-run --json', async ({ desk, technician }) => {
  const { stdout } = await runImportCommand(desk, FILE, '--dry-run', '--json');

  expect(JSON.parse(stdout)).toMatchObject({
    isDryRun: true,
    summary: { newCount: 1, skippedCount: 1 },
    rows: [{ status: 'new', values: { name: 'Alder Legal' } }, { status: 'skipped' }],
  });
  expect(await listRecords(technician, 'customers')).toEqual([]);
});

it.for([
  ['larger than 10 MB', Buffer.alloc(10 * 2 ** 20 + 1)],
  ['no column holds the name', buildCsv('Phone,Email', '2400 0117,')],
])('fails with "%s"', async ([expectedMessage, content], { desk }) => {
  expect(await runImportCommand(desk, content)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

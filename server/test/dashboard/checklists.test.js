import { expect } from 'vitest';
import { listRecords } from '../support/client.js';
import { createRecord } from '../support/factories.js';
import { createTeamTest } from '../support/teamTest.js';
import { setUpTestServer } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const FORM = { name: 'Router swap', task0: 'A', task1: 'B', task2: 'C' };

const server = setUpTestServer();
const it = createTeamTest(server).extend({
  browser: async ({ manager }, provide) => provide(await openDashboard(server, manager)),
});

function listTaskValues({ text }) {
  return [...text.matchAll(/name="task\d+"[^>]* value="([^"]*)"/g)].map(([, value]) => value);
}

it('saves a pasted list without its bullets, numbers and empty lines', async ({ browser, manager }) => {
  const newTasks = '• Unplug it\r\n\r\n  2. Wait\r\n- Plug it in\r\n2.4 GHz works\r\n-5 °C is the limit\r\n';

  await browser.post('/checklists/new', { name: 'Router swap', newTasks });

  expect(await listRecords(manager, 'checklists')).toMatchObject([
    { tasks: ['Unplug it', 'Wait', 'Plug it in', '2.4 GHz works', '-5 °C is the limit'] },
  ]);
});

it('saves the rows before the new lines, without the emptied rows', async ({ browser, manager }) => {
  await browser.post('/checklists/new', { ...FORM, task1: ' ', newTasks: 'D' });

  expect(await listRecords(manager, 'checklists')).toMatchObject([{ tasks: ['A', 'C', 'D'] }]);
});

it.for([
  ['up:2', ['A', 'C', 'B']],
  ['down:0', ['B', 'A', 'C']],
  ['up:0', ['A', 'B', 'C']],
  ['down:2', ['A', 'B', 'C']],
  ['up:7', ['A', 'B', 'C']],
  ['remove:1', ['A', 'C']],
  ['append', ['A', 'B', 'C', 'D']],
])('shows the result of %s without saving', async ([action, expectedTasks], { browser, manager }) => {
  const response = await browser.post('/checklists/new', { ...FORM, newTasks: 'D', action });

  expect(listTaskValues(response)).toEqual(expectedTasks);
  expect(await listRecords(manager, 'checklists')).toEqual([]);
});

it('keeps the typed lines and the opened version while a task is moved', async ({ browser, manager }) => {
  const { id } = await createRecord(manager, 'checklists');
  const baseChangedAt = '2027-01-01T00:00:00.000Z';

  const { text } = await browser.post(`/checklists/${id}`, { ...FORM, newTasks: 'D', action: 'up:1', baseChangedAt });

  expect(text).toContain('>D</textarea>');
  expect(text).toContain('name="baseChangedAt" value="2027-01-01T00:00:00.000Z"');
});

it.for([
  ['no name', { name: ' ', newTasks: 'A' }, 'This field is required'],
  ['no task', { name: 'Router swap', newTasks: '\n' }, 'Add at least one task'],
  ['a long task', { ...FORM, newTasks: 'x'.repeat(501) }, '4 Use 500 characters or fewer'],
  ['101 tasks', { ...FORM, newTasks: 'D\n'.repeat(98) }, 'That makes 101 tasks, and a checklist holds 100'],
])('names the cause for %s', async ([, fields, message], { browser }) => {
  const response = await browser.post('/checklists/new', fields);

  expect(response.status).toBe(422);
  expect(response.pageText).toContain(message);
});

it('saves 100 tasks of 500 characters', async ({ browser, manager }) => {
  const tasks = Array(100).fill('🔥'.repeat(500));

  await browser.post('/checklists/new', { name: 'Router swap', newTasks: tasks.join('\n') });

  expect(await listRecords(manager, 'checklists')).toMatchObject([{ tasks }]);
});

import pLimit from 'p-limit';
import { defineCommand } from './defineCommand';

function createWorkspace() {
  return { runExclusive: pLimit(1), events: [] };
}

const recordSteps = defineCommand(async ({ events }, name) => {
  events.push(`${name} starts`);
  await new Promise(setImmediate);
  events.push(`${name} ends`);
});

it('runs concurrent commands one after the other', async () => {
  const workspace = createWorkspace();

  await Promise.all([recordSteps(workspace, 'first'), recordSteps(workspace, 'second')]);

  expect(workspace.events).toEqual(['first starts', 'first ends', 'second starts', 'second ends']);
});

it('keeps the lock while a command calls another', async () => {
  const workspace = createWorkspace();
  const recordNestedSteps = defineCommand((lockedWorkspace) => recordSteps(lockedWorkspace, 'nested'));

  await Promise.all([recordNestedSteps(workspace), recordSteps(workspace, 'second')]);

  expect(workspace.events).toEqual(['nested starts', 'nested ends', 'second starts', 'second ends']);
});

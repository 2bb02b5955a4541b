import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { ROOT_DIRECTORY } from '../server/directories.cjs';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '20' },
    actions: { type: 'string', default: '100' },
    'first-seed': { type: 'string', default: '1' },
  },
});

for (const [name, value] of Object.entries(values)) {
  if (!/^[1-9]\d*$/.test(value)) {
    console.error(`--${name} (${value}) must be a positive integer`);
    process.exit(2);
  }
}

const jestArguments = ['node_modules/jest/bin/jest.js', 'dev/simulation', '--selectProjects', 'integration'];
const { status } = spawnSync(process.execPath, jestArguments, {
  cwd: ROOT_DIRECTORY,
  stdio: 'inherit',
  env: {
    ...process.env,
    SIMULATION_FIRST_SEED: values['first-seed'],
    SIMULATION_SEED_COUNT: values.seeds,
    SIMULATION_ACTION_COUNT: values.actions,
  },
});
process.exitCode = status ?? 1;

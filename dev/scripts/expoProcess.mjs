import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { ROOT_DIRECTORY } from '../server/directories.cjs';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts the Expo CLI in this terminal, without a shell in between, so that `kill()` reaches it. */
export function spawnExpo(expoArguments, environment) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'inherit',
  });
}

/** Runs `expo export`, which needs no network. */
export async function runExpoExport(exportArguments, environment) {
  const [exitCode] = await once(
    spawnExpo(['export', ...exportArguments], { EXPO_OFFLINE: '1', ...environment }),
    'exit',
  );
  if (exitCode !== 0) {
    throw new Error(`expo export ${exportArguments.join(' ')} failed with exitCode ${exitCode}`);
  }
}

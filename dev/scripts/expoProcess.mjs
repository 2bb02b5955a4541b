import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../server/directories.cjs';

/** Starts the Expo CLI in this terminal, without a shell in between, so that `kill()` reaches it. */
export function spawnExpo(expoArguments, environment, projectDirectory = ROOT_DIRECTORY) {
  const cliPath = createRequire(path.join(projectDirectory, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'inherit',
  });
}

/** Runs `expo export`, which needs no network. */
export async function runExpoExport(exportArguments, environment, projectDirectory) {
  const [exitCode] = await once(
    spawnExpo(['export', ...exportArguments], { EXPO_OFFLINE: '1', ...environment }, projectDirectory),
    'exit',
  );
  if (exitCode !== 0) {
    throw new Error(`expo export ${exportArguments.join(' ')} failed with exitCode ${exitCode}`);
  }
}

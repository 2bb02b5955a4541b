import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from './directories.cjs';

const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 100;

async function runServerScript(environment, scriptArguments) {
  const options = { cwd: SERVER_DIRECTORY, env: environment };
  const { stdout } = await promisify(execFile)(process.execPath, scriptArguments, options);
  return stdout;
}

export async function runMigrations(environment) {
  await runServerScript(environment, ['src/migrate.js']);
}

/**
 * Runs the server's admin command and returns its JSON output.
 *
 * @example runAdminCommand(environment, 'list-members', { desk: 'northside-it-7k2' })
 */
export async function runAdminCommand(environment, command, options = {}) {
  const optionArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  return JSON.parse(await runServerScript(environment, ['src/admin/main.js', command, ...optionArguments, '--json']));
}

async function waitUntilHealthy(apiUrl, childProcess) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (childProcess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  childProcess.kill();
  throw new Error(`${apiUrl}/health did not answer with success (server exitCode ${childProcess.exitCode})`);
}

/** Starts the production server on `environment.PORT` and resolves when it answers. */
export async function startServerProcess(environment) {
  const childProcess = spawn(process.execPath, ['src/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const killServer = () => childProcess.kill();
  process.once('exit', killServer);
  const exitEvent = once(childProcess, 'exit').finally(() => process.off('exit', killServer));
  const apiUrl = `http://127.0.0.1:${environment.PORT}`;
  await waitUntilHealthy(apiUrl, childProcess);

  return {
    apiUrl,
    processId: childProcess.pid,
    exitEvent,
    async stop() {
      killServer();
      await exitEvent;
    },
  };
}

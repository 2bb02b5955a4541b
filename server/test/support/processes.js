import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a script of the server to its end. `environment` overrides this process's variables. */
export function runScript(script, args, environment) {
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } };
  return new Promise((resolve) => {
    execFile(process.execPath, [script, ...args], options, (error, stdout, stderr) => {
      resolve({ exitCode: error?.code ?? 0, stdout, stderr });
    });
  });
}

/** Starts src/main.js as a child process, which is killed when the test ends. */
export async function spawnServer(environment) {
  const child = spawn(process.execPath, ['src/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => child.kill('SIGKILL'));

  const exited = once(child, 'exit');
  const [firstLine] = await once(createInterface(child.stdout), 'line');
  return { child, exited, url: `http://127.0.0.1:${JSON.parse(firstLine).port}` };
}

import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { seedDemoDesks } from '../demo/seedDemoDesks.mjs';
import { TEST_LOGINS } from '../demo/testLogins.mjs';
import { createDatabaseIfMissing, dropDatabase } from '../server/database.mjs';
import { readDevelopmentEnvironment } from '../server/environment.mjs';
import { startLocalServer } from '../server/localServer.mjs';
import { runMigrations } from '../server/serverProcess.mjs';
import { startDevToolsServer } from './devToolsServer.mjs';
import { spawnExpo } from './expoProcess.mjs';
import { requireDatabase, requireFreePort, requireServerPackages } from './prerequisites.mjs';
import { printMail } from './printMail.mjs';

function listPreviewOrigins(previewPort) {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  return ['localhost', ...addresses].map((host) => `http://${host}:${previewPort}`);
}

function listLogins(desks) {
  return Object.values(TEST_LOGINS).map(({ deskName, ...login }) => ({
    ...login,
    deskIdentifier: desks.find((desk) => desk.name === deskName).identifier,
  }));
}

function printSummary(environment, logins) {
  console.log(`\nPreview    http://localhost:${environment.DEV_PREVIEW_PORT}`);
  console.log(`Dashboard  http://localhost:${environment.DEV_API_PORT}/dashboard (for managers)`);
  console.log(`API        http://localhost:${environment.DEV_API_PORT}`);
  console.log('\nTest logins (the sign-in code appears here and in the dev tools panel):');
  for (const { email, description, deskIdentifier } of logins) {
    console.log(`  ${email.padEnd(19)} ${description} (desk ${deskIdentifier})`);
  }
  console.log('\nNo mail leaves this machine. Each one is listed here, with links to its HTML and attachments.');
  console.log('\nTo drop the database and seed it again for today: npm run dev -- --reset\n');
}

const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
const environment = readDevelopmentEnvironment();

requireServerPackages();
await requireFreePort(environment, 'DEV_API_PORT');
await requireFreePort(environment, 'DEV_TOOLS_PORT');
await requireFreePort(environment, 'DEV_PREVIEW_PORT');
await requireDatabase(environment.DATABASE_URL);

if (options.reset) {
  await dropDatabase(environment.DATABASE_URL);
  await createDatabaseIfMissing(environment.DATABASE_URL);
}

console.log('Preparing the database and the demo desk…');
await runMigrations(environment);

// Child processes are stopped on exit, so every way out has to pass through process.exit().
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}

const server = await startLocalServer({
  ...environment,
  HOST: '0.0.0.0',
  PORT: environment.DEV_API_PORT,
  CORS_ORIGINS: listPreviewOrigins(environment.DEV_PREVIEW_PORT).join(','),
});
const logins = listLogins(Object.values(await seedDemoDesks(server)));
server.mailReceiver.onSignInCode(({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`));
server.mailReceiver.onMail(printMail);
await startDevToolsServer({ port: environment.DEV_TOOLS_PORT, server, logins });
printSummary(environment, logins);

const expoProcess = spawnExpo(['start', 'dev', '--dev-client', '--port', environment.DEV_PREVIEW_PORT], {
  EXPO_PUBLIC_DEV_API_PORT: environment.DEV_API_PORT,
  EXPO_PUBLIC_DEV_TOOLS_PORT: environment.DEV_TOOLS_PORT,
});
process.on('exit', () => expoProcess.kill());

const [exitCode] = await Promise.race([once(expoProcess, 'exit'), server.exitEvent]);
process.exit(exitCode);

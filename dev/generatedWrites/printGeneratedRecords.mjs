// Prints, as JSON, what a server has stored after generated writes. Jest's phone presets replace fetch, so a screen test
// cannot send them itself. Usage: node printGeneratedRecords.mjs SEED ROUND_COUNT
import { startTestServer } from '../server/testServer.mjs';
import { sendGeneratedWrites } from './sendGeneratedWrites.mjs';

const [seed, roundCount] = process.argv.slice(2).map(Number);
const server = await startTestServer();
try {
  const { desk, userId, records } = await sendGeneratedWrites(server, { seed, roundCount });
  console.log(JSON.stringify({ desk, userId, records }));
} finally {
  await server.stop();
}

import { startTestServer } from '../server/testServer.mjs';
import { runSimulation } from './runSimulation';

// `npm run simulate` sets these.
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const ACTION_COUNT = Number(process.env.SIMULATION_ACTION_COUNT ?? 100);

const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
const MAX_CONTROL_SEED = 5;
const SEED_TIMEOUT_MS = 60_000 + ACTION_COUNT * 2_000;
// Which form a repeated write takes depends on the timing of the requests, which the seed does not fix.
const REPEATED_WRITE_VIOLATION = /was applied \d+ times$|exists twice$|is on the server, but still queued/;

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it.each(SEEDS)(
  `loses and repeats no work in ${ACTION_COUNT} actions with seed %i`,
  async (seed) => {
    const { violations, events } = await runSimulation({ server, seed, actionCount: ACTION_COUNT });
    if (violations.length > 0) console.info(events.map(({ phoneName, type }) => `${phoneName} ${type}`).join('\n'));

    expect(violations).toEqual([]);
  },
  SEED_TIMEOUT_MS,
);

it(
  'reports a repeated write when idempotency is removed',
  async () => {
    const alterRequest = (config) => config.headers.delete('Idempotency-Key');

    // Not every seed loses the response to a write that is harmful to repeat.
    let repeatedWrite;
    for (let seed = 1; seed <= MAX_CONTROL_SEED && !repeatedWrite; seed += 1) {
      const { violations } = await runSimulation({ server, seed, actionCount: 100, alterRequest });
      repeatedWrite = violations.find((violation) => REPEATED_WRITE_VIOLATION.test(violation));
    }

    expect(repeatedWrite).toBeDefined();
  },
  SEED_TIMEOUT_MS * MAX_CONTROL_SEED,
);

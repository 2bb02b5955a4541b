import Big from 'big.js';
import fc from 'fast-check';
import { queryDatabase } from '../../../dev/server/database.mjs';
import { startTestServer } from '../../../dev/server/testServer.mjs';
import { LIMITS } from '../limits.js';
import { calculateCostTotal, sumCostTotals } from './costTotal.js';

const SEED = 20270112;

/** Generates decimal strings over the whole range of an entry of `LIMITS`, and as many below 100. */
function generateDecimals({ min, max, decimals }) {
  const scale = 10 ** decimals;
  const minUnits = Math.round(min * scale);
  return fc
    .oneof(fc.integer({ min: minUnits, max: 100 * scale }), fc.integer({ min: minUnits, max: Math.round(max * scale) }))
    .map((units) => new Big(units).div(scale).toFixed());
}

const anyAmounts = fc.record({
  quantity: generateDecimals(LIMITS.quantity),
  unitPrice: generateDecimals(LIMITS.unitPrice),
});

// An odd number of halves at an odd number of cents always ends on half a cent, where rounding modes differ.
const halfCentAmounts = fc.record({
  quantity: fc.nat(999).map((whole) => `${whole}.5`),
  unitPrice: fc.nat(99_999).map((index) => new Big(2 * index + 1).div(100).toFixed()),
});

const costAmounts = fc.oneof(anyAmounts, halfCentAmounts);

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

it('equals the total that the server stores', async () => {
  const { api } = (await server.createDesk()).technician;
  const { id: ticketId } = await api.createTicket();

  const property = fc.asyncProperty(costAmounts, async (amounts) => {
    const cost = await api.createCost({ ticketId, ...amounts });
    expect(calculateCostTotal(amounts)).toBe(cost.total);
  });

  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

it("equals PostgreSQL's numeric arithmetic, per cost and summed", async () => {
  const property = fc.asyncProperty(
    fc.array(costAmounts, { minLength: 1, maxLength: 1000, size: 'max' }),
    async (costs) => {
      const [expected] = await queryDatabase(
        server.databaseUrl,
        `SELECT array_agg(round(quantity * unit_price, 2)::text ORDER BY position) AS totals,
              sum(round(quantity * unit_price, 2))::text AS sum
         FROM unnest($1::numeric[], $2::numeric[]) WITH ORDINALITY AS costs (quantity, unit_price, position)`,
        [costs.map(({ quantity }) => quantity), costs.map(({ unitPrice }) => unitPrice)],
      );
      const totals = costs.map(calculateCostTotal);
      expect({ totals, sum: sumCostTotals(totals.map((total) => ({ total }))) }).toEqual(expected);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 20 });
});

import { describe, expect } from 'vitest';
import { listRecords } from '../support/client.js';
import { createRecord } from '../support/factories.js';
import { createTeamTest } from '../support/teamTest.js';
import { setUpTestServer } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server).extend({
  browser: async ({ manager }, provide) => provide(await openDashboard(server, manager)),
});

function listDescriptions({ text }) {
  return [...text.matchAll(/<th scope="row"[^>]*>([^<]*)/g)].map(([, description]) => description);
}

/** Adds "Cable 1" to "Cable `count`". */
function insertCables(deskId, count) {
  return server.pool.query(
    `INSERT INTO price_items (id, desk_id, description, unit_price, updated_at, changed_at)
     SELECT gen_random_uuid(), $1, 'Cable ' || n, n, now(), '2020-01-01'::timestamptz + n * interval '1 ms'
     FROM generate_series(1, $2) n`,
    [deskId, count],
  );
}

describe('a typed price', () => {
  it.for([
    ['$1,234.50', '1234.5'],
    ['12,50 €', '12.5'],
    ['1 234', '1234'],
    ['0', '0'],
    ['0.0425', '0.0425'],
  ])('%s is saved as %s', async ([typedPrice, unitPrice], { browser, manager }) => {
    await browser.post('/prices/new', { description: 'Toner', unitPrice: typedPrice });

    expect(await listRecords(manager, 'price-items')).toMatchObject([{ unitPrice }]);
  });

  it.for([
    ['', 'This field is required'],
    ['free', 'Enter just the number'],
    ['1,250', 'Type 1250 or 1.250'],
    ['-3', 'Enter 0 or more'],
    ['1.23456', 'Use at most 4 decimals'],
    ['1000000000', 'Enter 999999999.9999 or less'],
  ])('"%s" is refused with "%s", and stays in the form', async ([unitPrice, message], { browser }) => {
    const response = await browser.post('/prices/new', { description: 'Toner', unitPrice });

    expect(response.status).toBe(422);
    expect(response.pageText).toContain(message);
    expect(response.text).toContain(`value="${unitPrice}"`);
  });

  it.for([
    ['UY', '12,50'],
    ['MX', '12.50'],
  ])('is edited in Spanish on a desk in %s as %s', async ([countryCode, expectedText], { desk, manager }) => {
    await server.pool.query('UPDATE desk_settings SET country_code = $1 WHERE desk_id = $2', [countryCode, desk.id]);
    const { id } = await createRecord(manager, 'price-items', { unitPrice: '12.5' });
    const browser = await openDashboard(server, manager, { language: 'es' });

    expect((await browser.get(`/prices/${id}`)).text).toContain(`value="${expectedText}"`);
  });
});

describe('the list', () => {
  it('links to the import while it is empty', async ({ browser }) => {
    expect((await browser.get('/prices')).text).toContain('href="/dashboard/import/prices"');
  });

  it('shows thousands of items 50 at a time, with numbers in order', async ({ browser, desk }) => {
    await insertCables(desk.id, 3010);

    const response = await browser.get('/prices?page=2');

    expect(response.pageText).toMatch(/3,010 items.*Page 2 of 61/);
    expect(listDescriptions(response)).toEqual(Array.from({ length: 50 }, (_, index) => `Cable ${index + 51}`));
  });

  it.for([
    ['9', 'Cable 51'],
    ['-1', 'Cable 1'],
    ['last', 'Cable 1'],
  ])('starts page=%s at %s', async ([page, description], { browser, desk }) => {
    await insertCables(desk.id, 51);

    expect(listDescriptions(await browser.get(`/prices?page=${page}`))[0]).toBe(description);
  });

  it('finds words in any order, case and accents', async ({ browser, manager }) => {
    for (const description of ['Tóner negro', 'Tóner cian', 'Cable negro']) {
      await createRecord(manager, 'price-items', { description });
    }

    expect(listDescriptions(await browser.get('/prices?search=NEGRO+toner'))).toEqual(['Tóner negro']);
  });

  it('says when nothing matches', async ({ browser, desk }) => {
    await insertCables(desk.id, 1);

    expect((await browser.get('/prices?search=%25')).pageText).toContain('No item matches');
  });

  it('keeps the search on the next page', async ({ browser, desk }) => {
    await insertCables(desk.id, 51);

    expect((await browser.get('/prices?search=cable')).text).toContain('"/dashboard/prices?search=cable&amp;page=2"');
  });

  it('returns to the search and page after an edit', async ({ browser, manager }) => {
    const { id, changedAt } = await createRecord(manager, 'price-items');
    const fields = { description: 'Toner', unitPrice: '14', baseChangedAt: changedAt };

    const response = await browser.post(`/prices/${id}?search=ton&page=2`, fields);

    expect(response.path).toBe('/prices?search=ton&page=2');
  });
});

import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { updateDeskSettings } from '../../src/desk-settings/rules.js';
import { getDeskSettings } from '../../src/desk-settings/sql.js';
import { createRecord } from '../support/factories.js';
import { createTeamTest } from '../support/teamTest.js';
import { createTeam, NOW, setUpTestServer } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server);

/** The values of a page's text and hidden inputs, as a browser would send them. */
function readInputs({ text }) {
  const matches = [...text.matchAll(/<input [^>]*name="(\w+)"[^>]*value="([^"]*)"/g)];
  return Object.fromEntries(matches.map(([, name, value]) => [name, value.replaceAll('&quot;', '"')]));
}

/** `submit` and `upload` send the form of the latest response, with `fields` changed. */
async function openSettings(manager, options) {
  const browser = await openDashboard(server, manager, options);
  const form = { browser, page: await browser.get('/settings'), submit, upload };

  async function submit(fields) {
    form.page = await browser.post('/settings', { ...readInputs(form.page), ...fields });
    return form.page;
  }

  async function upload(file, fields) {
    const allFields = { ...readInputs(form.page), ...fields };
    form.page = await browser.upload('/settings', { fields: allFields, file, fileName: 'logo.png' });
    return form.page;
  }

  return form;
}

function readSettings(desk) {
  return getDeskSettings(server.pool, desk.id);
}

function saveSettings(desk, values) {
  return updateDeskSettings(server, { deskId: desk.id }, values);
}

function createPng() {
  return sharp({ create: { width: 960, height: 240, channels: 4, background: '#0a3a6b' } })
    .png()
    .toBuffer();
}

it('saves every setting', async ({ desk, manager }) => {
  const form = await openSettings(manager);
  const fields = {
    name: 'Southside IT',
    phone: '+598 2916 1234',
    email: 'office@example.com',
    address: 'Rambla 2200',
    currency: 'UYU',
    countryCode: 'UY',
    timeZone: 'America/Montevideo',
    language: 'es',
    distanceUnit: 'km',
    installUrl: 'https://example.com/app',
  };

  const page = await form.submit({ ...fields, hourlyRate: '$ 1500', mileageRate: '12,5' });

  expect(page.pageText).toContain('Settings saved.');
  expect(await readSettings(desk)).toMatchObject({
    ...fields,
    hourlyRates: [{ from: null, amount: '1500' }],
    mileageRates: [{ from: null, amount: '12.5', unit: 'km' }],
  });
});

it('saves nothing and keeps the typed text when a field is invalid', async ({ desk, manager }) => {
  const form = await openSettings(manager, { language: 'es' });

  const page = await form.submit({ name: 'Southside IT', hourlyRate: 'ochenta' });

  expect(page.status).toBe(422);
  expect(page.pageText).toContain('Escribe un importe en cifras');
  expect(readInputs(page)).toMatchObject({ name: 'Southside IT', hourlyRate: 'ochenta' });
  expect((await readSettings(desk)).name).toBe('Northside IT');
});

it.for(['en', 'es'])('changes nothing when an untouched form is saved in %s', async (language, { desk, manager }) => {
  const settings = await saveSettings(desk, { hourlyRate: '85.5', mileageRate: { amount: '1.255', unit: 'km' } });
  const form = await openSettings(manager, { language });

  const page = await form.submit({ mileageUnit: 'km' });

  expect(page.status).toBe(200);
  expect(await readSettings(desk)).toEqual(settings);
});

it('keeps a time zone that is not in the list selected', async ({ desk, manager }) => {
  await saveSettings(desk, { timeZone: 'Etc/GMT-8' });

  expect((await openSettings(manager)).page.text).toContain('<option value="Etc/GMT-8" selected>');
});

describe('a new rate', () => {
  it('starts now, and the page lists the earlier one', async ({ desk, manager }) => {
    await saveSettings(desk, { hourlyRate: '80' });

    const page = await (await openSettings(manager)).submit({ hourlyRate: '95' });

    expect(page.pageText).toContain('$95.00 per hour, from Jan 12, 2027 $80.00 per hour, from the start');
    expect((await readSettings(desk)).hourlyRates[1]).toEqual({ from: NOW, amount: '95' });
  });

  it('replaces a mistyped one when the manager says so', async ({ desk, manager }) => {
    await saveSettings(desk, { hourlyRate: '850' });

    await (await openSettings(manager)).submit({ hourlyRate: '85', isRateCorrection: 'on' });

    expect((await readSettings(desk)).hourlyRates).toEqual([{ from: null, amount: '85' }]);
  });
});

describe('a change that someone else made meanwhile', () => {
  it('stays when it is to another field', async ({ desk, manager }) => {
    const form = await openSettings(manager);
    await saveSettings(desk, { name: 'Southside IT' });

    await form.submit({ phone: '2916 1234' });

    expect(await readSettings(desk)).toMatchObject({ name: 'Southside IT', phone: '2916 1234' });
  });

  it('is shown instead of overwritten, also after a field error', async ({ desk, manager }) => {
    const form = await openSettings(manager);
    await saveSettings(desk, { hourlyRate: '80' });
    await form.submit({ hourlyRate: 'ninety' });

    const page = await form.submit({ hourlyRate: '90' });

    expect(page.status).toBe(409);
    expect(page.pageText).toContain('Someone changed this to “$80.00 per hour” while you were editing.');
    expect((await readSettings(desk)).hourlyRates).toEqual([{ from: null, amount: '80' }]);
  });

  it('is replaced by saving again, which keeps their other changes', async ({ desk, manager }) => {
    const form = await openSettings(manager);
    await saveSettings(desk, { name: 'Southside IT', phone: '2916 1234' });
    await form.submit({ name: 'Eastside IT' });

    await form.submit();

    expect(await readSettings(desk)).toMatchObject({ name: 'Eastside IT', phone: '2916 1234' });
  });
});

it('refuses a new currency when an amount has arrived since the page was opened', async ({ desk, manager }) => {
  const form = await openSettings(manager);
  await createRecord(manager, 'price-items');

  const page = await form.submit({ currency: 'EUR' });

  expect(page.pageText).toContain("The desk has amounts by now, so its currency can't change.");
  expect(page.text).toMatch(/name="currency"[^>]*disabled/);
  expect((await readSettings(desk)).currency).toBe('USD');
});

describe('the logo', () => {
  it('reaches phones as an image of the desk', async ({ desk, manager, technician }) => {
    await (await openSettings(manager)).upload(await createPng());

    const { logoKey } = await readSettings(desk);
    const image = await technician.get(`/media/${logoKey}`);
    expect(await sharp(image.body).metadata()).toMatchObject({ format: 'png', width: 960, hasAlpha: true });
  });

  it('need not be chosen again after a field error', async ({ desk, manager }) => {
    const form = await openSettings(manager);
    const { logoKey } = readInputs(await form.upload(await createPng(), { name: '' }));

    await form.submit({ name: 'Southside IT' });

    expect((await readSettings(desk)).logoKey).toBe(logoKey);
    expect((await form.browser.get(`/settings/logo/${logoKey}`)).type).toBe('image/png');
  });

  it('can be removed', async ({ desk, manager }) => {
    const form = await openSettings(manager);
    await form.upload(await createPng());

    await form.submit({ isLogoRemoved: 'on' });

    expect((await readSettings(desk)).logoKey).toBeNull();
  });

  it.for([
    ["isn't a PNG or JPEG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['is over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1)],
  ])('is refused when it %s, and the typed text stays', async ([expectedText, file], { manager }) => {
    const page = await (await openSettings(manager)).upload(file, { name: 'Southside IT' });

    expect(page.pageText).toContain(expectedText);
    expect(readInputs(page).name).toBe('Southside IT');
  });

  it('of another desk can be neither seen nor used', async ({ desk, manager }) => {
    await (await openSettings(manager)).upload(await createPng());
    const { logoKey } = await readSettings(desk);
    const otherForm = await openSettings((await createTeam(server)).manager);

    expect((await otherForm.browser.get(`/settings/logo/${logoKey}`)).status).toBe(404);
    expect((await otherForm.submit({ logoKey })).status).toBe(422);
  });
});

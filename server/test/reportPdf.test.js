import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { buildWorkSummary } from '@waydesk/domain';
import { buildInternalRecords, INTERNAL_TEXT_PATTERN } from '../../domain/test/internalRecords.js';
import { SERVER_LIMITS } from '../src/capacity/limits.js';
import { createLogger } from '../src/logger.js';
import { insertImageIfAbsent } from '../src/media/sql.js';
import { renderReportPdf } from '../src/reports/renderReportPdf.js';
import { buildImage, createTicket, getInstant, uploadImage, WORK_SUMMARY } from './support/factories.js';
import { readPdf } from './support/pdf.js';
import { createTeam, NOW, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function renderReport({ team, summary, settings = {}, limits = SERVER_LIMITS } = {}) {
  const { desk, technician } = team ?? (await createTeam(server));
  const { language = 'en', countryCode = null, timeZone = null } = settings;
  await server.pool.query('UPDATE desk_settings SET language = $2, country_code = $3, time_zone = $4 WHERE id = $1', [
    desk.id,
    language,
    countryCode,
    timeZone,
  ]);
  const signature = {
    deskId: desk.id,
    ticketId: (await createTicket(technician)).id,
    signerName: 'Pat Kim',
    signedAt: getInstant('01:30'),
    imageKey: await uploadImage(technician),
    workSummary: { ...WORK_SUMMARY, ...summary },
  };
  const file = await renderReportPdf({ pool: server.pool, logger: createLogger('silent'), limits }, signature);
  return { ...file, ...(await readPdf(file.bytes)) };
}

function buildComment(body, photoKeys = []) {
  return { authorName: 'Dana Ruiz', body, createdAt: getInstant('10:00'), photoKeys };
}

async function storePhoto({ desk, technician }, content) {
  const id = randomUUID();
  const image = { contentType: 'image/jpeg', content, thumbnail: content };
  await insertImageIfAbsent(server.pool, { id, deskId: desk.id, userId: technician.userId, ...image, createdAt: NOW });
  return id;
}

it('prints the work, figures and signer of a summary from release 1.0', async () => {
  const { text } = await renderReport();

  expect(text).toContain('Northside IT Service report Ticket #1 Jan 12, 2027 Printer offline Customer Harbor Dental');
  expect(text).toContain('Work done Replace the fuser Notes Dana Ruiz · Jan 12, 2027, 10:00 AM Prints again.');
  expect(text).toContain('Time worked 45 min Person Start Duration Dana Ruiz Jan 12, 2027, 9:00 AM 45 min');
  expect(text).toContain('Parts and other costs $37.50 This is not an invoice. Time is not included in the amount.');
  expect(text).toContain('Toner 3 $12.50 $37.50 Customer sign-off Pat Kim Signed Jan 12, 2027, 1:30 AM');
});

it('prints a summary from release 1.0 that has empty names and an impossible time', async () => {
  const names = { deskName: '', customerName: '', customerAddress: '', ticketTitle: '', technicianName: '' };
  const timeEntries = [{ memberName: '', start: '2027-01-01T24:59:00+01:00', minutes: 45 }];

  expect((await renderReport({ summary: { ...names, timeEntries } })).text).toContain('Former member – 45 min');
});

it("follows the desk's language, country and time zone", async () => {
  const settings = { language: 'es', countryCode: 'UY', timeZone: 'America/Montevideo' };

  const { text, fileName, paperSize } = await renderReport({ settings });

  expect(text).toContain('Repuestos y otros costos US$ 37,50');
  expect(text).toContain('Firmado el 11 ene. 2027, 10:30');
  expect(fileName).toBe('Informe de servicio 1 2027-01-11.pdf');
  expect(paperSize).toEqual([595, 842]);
});

it('prints on Letter for a desk in the US', async () => {
  expect((await renderReport({ settings: { countryCode: 'US' } })).paperSize).toEqual([612, 792]);
});

it('prints the number that the ticket got after it was signed', async () => {
  expect((await renderReport({ summary: { ticketNumber: null } })).text).toContain('Service report Ticket #1');
});

it('prints the letterhead, the site and the images that were signed', async () => {
  const team = await createTeam(server);
  const logoKey = await storePhoto(team, await buildImage({ width: 300, height: 100 }).png().toBuffer());
  const photoKey = await storePhoto(team, await buildImage({ width: 2048, height: 1536 }).jpeg().toBuffer());
  const letterhead = { phone: '2916 0100', email: 'desk@example.com', address: 'Colonia 1815', logoKey };
  const sites = { siteAddresses: ['Rimac 1542'], siteNames: ['Annex'] };

  const { text, bytes } = await renderReport({
    team,
    summary: { version: 2, letterhead, ...sites, comments: [buildComment('Fixed.', [photoKey])] },
  });

  expect(text).toMatch(/^Northside IT Colonia 1815 2916 0100 · desk@example.com .* Site Annex · Rimac 1542/);
  expect(bytes.toString('latin1').match(/(?<=^\/Width )\d+/gm)).toEqual(['300', '1200', '40']);
});

it("prints a placeholder for another desk's photo", async () => {
  const photoKey = await uploadImage((await createTeam(server)).technician);

  const { text } = await renderReport({ summary: { comments: [buildComment('Fixed.', [photoKey])] } });

  expect(text).toMatch(/1 photo was not available .* Fixed\. Photo not available/);
});

it('prints nothing internal', async () => {
  const { text } = await renderReport({ summary: buildWorkSummary(buildInternalRecords()) });

  expect(text).toContain('New fan fitted.');
  expect(text).not.toMatch(INTERNAL_TEXT_PATTERN);
});

it("prints users' text as typed", async () => {
  const body = '2x3 4x7 a->b 1/2 <b>R&D</b> Ψυγείο Вентилятор Quạt đã được thay';

  expect((await renderReport({ summary: { comments: [buildComment(body)] } })).text).toContain(body);
});

it('wraps a word that is wider than the page, in a note and in a table', async () => {
  const costs = [{ description: 'Ж'.repeat(500), quantity: '1', unitPrice: '1', total: '1.00' }];

  const { text } = await renderReport({ summary: { costs, comments: [buildComment('Ψ'.repeat(2000))] } });

  // unpdf returns only the text that is on the page.
  expect([text.match(/Ж/g).length, text.match(/Ψ/g).length]).toEqual([500, 2000]);
});

it("never ends a page with a note's byline", async () => {
  // The lengths differ, so that a byline falls on the last line of a page.
  const comments = Array.from({ length: 26 }, (_, index) => buildComment('word '.repeat(201 + 7 * index)));

  const { pages } = await renderReport({ summary: { comments } });

  expect(pages.filter((page) => /10:00 AM Service report/.test(page))).toEqual([]);
});

it('splits a table row that is taller than a page', async () => {
  const costs = [{ description: 'Ж\n'.repeat(100), quantity: '1', unitPrice: '1', total: '1.00' }];

  expect((await renderReport({ summary: { costs } })).text.match(/Ж/g)).toHaveLength(100);
});

it("numbers the pages, and repeats a table's heading on each", async () => {
  const { pages } = await renderReport({ summary: { costs: Array(30).fill(WORK_SUMMARY.costs[0]) } });

  expect(pages[1]).toMatch(/^Parts and other costs .* Description Qty .* Service report · Ticket #1 Page 2 of 2$/);
});

it('stays under 10 MB with 30 photos of pure noise', { timeout: 60_000 }, async () => {
  const team = await createTeam(server);
  const comments = [];
  for (let index = 0; index < 30; index++) {
    // At the report's own size, because a reduction would smooth the noise.
    const noise = { type: 'gaussian', mean: 128, sigma: 80 };
    const photo = sharp({ create: { width: 774, height: 774, channels: 3, background: 'gray', noise } });
    comments.push(buildComment('Photo', [await storePhoto(team, await photo.jpeg({ quality: 90 }).toBuffer())]));
  }

  const { bytes, text } = await renderReport({ team, summary: { comments } });

  expect(text).not.toContain('not available');
  expect(bytes.length).toBeLessThan(10_000_000);
});

it('refuses a report whose layout exceeds the timeout', async () => {
  const limits = { reportSize: { memoryMb: 512, timeoutMs: 1 } };

  await expect(renderReport({ limits })).rejects.toMatchObject({ code: 'report_too_large' });
});

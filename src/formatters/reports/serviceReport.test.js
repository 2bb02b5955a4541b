import { buildWorkSummary as summarizeRecords } from '@waydesk/domain';
import { buildSignature, buildWorkSummary } from '../../../dev/testing/recordFactories';
import { buildInternalRecords, INTERNAL_TEXT_PATTERN } from '../../../domain/test/internalRecords';
import { createFormatters } from '../display/createFormatters';
import { buildServiceReport } from './serviceReport';

const INSTANT = '2027-01-12T10:45:00.000Z';

const IMAGES = new Map(['signature', 'logo', 'photo'].map((key) => [key, `data:image/png;base64,${key}`]));

function buildReport({ language = 'en', locale = 'en-US', signerName = 'Ana Silva', ...summaryFields } = {}) {
  const formatters = createFormatters({ locale, uses24hourClock: true, distanceUnit: 'km' });
  const workSummary = buildWorkSummary(summaryFields);
  const signature = buildSignature({ signerName, signedAt: INSTANT, imageKey: 'signature', workSummary });
  return buildServiceReport(signature, { language, formatters, images: IMAGES });
}

function getBodyText({ html }) {
  return html
    .split('<body>')[1]
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function buildWork(text) {
  return {
    tasks: [{ text }],
    comments: [{ authorName: text, body: text, createdAt: INSTANT }],
    timeEntries: [{ memberName: text, start: INSTANT, minutes: 75 }],
    totalMinutes: 75,
    costs: [{ description: text, quantity: '3.000', unitPrice: '12.5000', total: '37.50' }],
    costTotal: '37.50',
  };
}

describe('buildServiceReport', () => {
  it('starts with the letterhead, ticket, customer, site and technician', () => {
    const letterhead = { phone: '2916 0100', email: null, address: 'Colonia 1815', logoKey: null };

    expect(getBodyText(buildReport({ letterhead, siteAddresses: ['Rimac 1542'], siteNames: ['Annex'] }))).toMatch(
      /^Northside IT Colonia 1815 2916 0100 Service report Ticket #1 Jan 12, 2027 Printer offline Customer Harbor Dental Site Annex · Rimac 1542 Technician Sam Okoro/,
    );
  });

  it('itemises the costs below their total and its notice', () => {
    expect(getBodyText(buildReport(buildWork('Toner')))).toContain(
      'Parts and other costs $37.50 This is not an invoice. Time is not included in the amount. Description Qty Unit price Amount Toner 3 $12.50 $37.50',
    );
  });

  it('itemises the time below its total', () => {
    expect(getBodyText(buildReport(buildWork('Sam')))).toContain(
      'Time worked 1 h 15 min Person Start Duration Sam Jan 12, 2027, 10:45 1 h 15 min',
    );
  });

  it('embeds the logo, photos and signature, so that it needs no network', () => {
    const comments = [{ authorName: 'Sam', body: 'Fixed.', createdAt: INSTANT, photoKeys: ['photo'] }];

    const { html } = buildReport({ letterhead: { logoKey: 'logo' }, comments });

    expect(html.match(/(?<=src=")[^"]+/g)).toEqual([
      'data:image/png;base64,logo',
      'data:image/png;base64,photo',
      'data:image/png;base64,signature',
    ]);
  });

  it('prints a placeholder and a notice for a photo that the phone lacks', () => {
    const comments = [{ authorName: 'Sam', body: 'Fixed.', createdAt: INSTANT, photoKeys: ['absent'] }];

    expect(getBodyText(buildReport({ comments }))).toMatch(/1 photo was not available .* Fixed\. Photo not available/);
  });

  it('omits the headings of tasks and notes when there are none', () => {
    expect(getBodyText(buildReport())).not.toMatch(/Work done|Notes/);
  });

  it('prints nothing internal', () => {
    const { html } = buildReport(summarizeRecords(buildInternalRecords()));

    expect(html).toContain('New fan fitted.');
    expect(html).not.toMatch(INTERNAL_TEXT_PATTERN);
  });

  it('keeps markup characters in every field as text', () => {
    const text = '"><script>&';
    const textFields = ['signerName', 'deskName', 'customerName', 'customerAddress', 'ticketTitle', 'technicianName'];

    const { html } = buildReport({
      ...buildWork(text),
      ...Object.fromEntries(textFields.map((field) => [field, text])),
      letterhead: { phone: text, email: text, address: text },
    });

    expect(html).not.toContain('<script');
    expect(html.match(/&quot;&gt;&lt;script&gt;&amp;/g)).toHaveLength(16);
  });

  it("is written in the user's language, with the signed currency", () => {
    const report = buildReport({ ...buildWork('Tóner'), language: 'es', locale: 'es-ES', currency: 'EUR' });

    expect(getBodyText(report)).toMatch(/Repuestos y otros costos 37,50 € .* Tóner 3 12,50 € 37,50 €/);
  });
});

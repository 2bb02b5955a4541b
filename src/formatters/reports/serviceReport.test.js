import { createI18n } from '@i18n/createI18n';
import { buildSignature, buildWorkSummary } from '../../../dev/testing/recordFactories';
import { createFormatters } from '../display/createFormatters';
import { buildServiceReport } from './serviceReport';

const INSTANT = '2027-01-12T10:45:00.000Z';

function buildReport({ language = 'en', locale = 'en-US', signerName = 'Ana Silva', ...summaryFields } = {}) {
  const t = createI18n(language).getFixedT(language, 'signOff');
  const formatters = createFormatters({ t, locale, uses24hourClock: true, distanceUnit: 'km' });
  const signature = buildSignature({ signerName, signedAt: INSTANT, workSummary: buildWorkSummary(summaryFields) });
  return buildServiceReport({ signature, imageBase64: 'QUJD', t, formatters });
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
  it('starts with the desk, ticket, customer and technician', () => {
    expect(getBodyText(buildReport())).toMatch(
      /^Northside IT Service report Ticket #1 Jan 12, 2027 Printer offline Customer Harbor Dental Alzaibar 1320, Ciudad Vieja Technician Sam Okoro/,
    );
  });

  it("names the sites in place of the customer's address", () => {
    expect(getBodyText(buildReport({ siteAddresses: ['Colonia 1815', 'Rambla 400'] }))).toContain(
      'Customer Harbor Dental Colonia 1815 Rambla 400 Technician',
    );
  });

  it.each([
    ['2027-01-01T24:59:00+01:00', 'Sam · – 1 h 15 min'],
    ['1900-01-01T00:00:00+01:00', 'Sam · Dec 31, 1899, 23:00 1 h 15 min'],
  ])('prints a summary that holds the instant %s', (instant, expectedText) => {
    const report = buildReport({
      comments: [{ authorName: 'Sam', body: 'Fixed.', createdAt: instant }],
      timeEntries: [{ memberName: 'Sam', start: instant, minutes: 75 }],
    });

    expect(getBodyText(report)).toContain(expectedText);
  });

  it('prints an amount as it was signed, with decimals that its currency lacks', () => {
    expect(getBodyText(buildReport({ currency: 'CLP', costTotal: '4997.50' }))).toContain('Total costs CLP 4,997.5');
  });

  it('itemises the costs above their total', () => {
    expect(getBodyText(buildReport(buildWork('Toner')))).toContain('Costs Toner 3 × $12.50 $37.50 Total costs $37.50');
  });

  it('itemises the time above its total', () => {
    expect(getBodyText(buildReport(buildWork('Sam')))).toContain(
      'Sam · Jan 12, 2027, 10:45 1 h 15 min Total time 1 h 15 min',
    );
  });

  it('embeds the image, so that it needs no network', () => {
    expect(buildReport().html).toContain('<img src="data:image/png;base64,QUJD" alt="Signature of Ana Silva">');
  });

  it('omits the headings of tasks and notes when there are none', () => {
    expect(getBodyText(buildReport())).not.toMatch(/Work done|Notes/);
  });

  it('keeps markup characters in every field as text', () => {
    const text = '"><script>&';
    const textFields = ['signerName', 'deskName', 'customerName', 'customerAddress', 'ticketTitle', 'technicianName'];

    const { html } = buildReport({
      ...buildWork(text),
      ...Object.fromEntries(textFields.map((field) => [field, text])),
    });

    expect(html).not.toContain('<script');
    expect(html.match(/&quot;&gt;&lt;script&gt;&amp;/g)).toHaveLength(14);
  });

  it("is written in the user's language, with the signed currency", () => {
    const report = buildReport({ ...buildWork('Tóner'), language: 'es', locale: 'es-ES', currency: 'EUR' });

    expect(getBodyText(report)).toContain('Costos Tóner 3 × 12,50 € 37,50 € Total de costos 37,50 €');
  });

  it.each([
    [1042, 'Service report 1042 2027-01-12.pdf'],
    [null, 'Service report 2027-01-12 10.45.00.pdf'],
  ])('names the file of ticket number %s "%s"', (ticketNumber, expectedFileName) => {
    expect(buildReport({ ticketNumber }).fileName).toBe(expectedFileName);
  });
});

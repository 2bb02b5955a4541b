import { buildSignature, buildWorkSummary } from '../../../dev/testing/recordFactories.js';
import { createInstantFormatters } from '../instantFormatters.js';
import { createFigureFormatters } from '../work/figureFormatters.js';
import { getPaperSize } from './paperSize.js';
import { buildReport } from './report.js';
import { planReportPhotos } from './reportPhotos.js';
import { REPORT_TEXTS } from './reportTexts.js';

const INSTANT = '2027-01-12T01:45:00.000Z';

function buildModel(summaryFields, { timeZone, images = new Map() } = {}) {
  const locale = 'en-US';
  const formatters = {
    ...createFigureFormatters({ locale }),
    ...createInstantFormatters({ locale, timeZone, uses24hourClock: true }),
  };
  const signature = buildSignature({ signedAt: INSTANT, workSummary: buildWorkSummary(summaryFields) });
  return buildReport(signature, { language: 'en', formatters, timeZone, images });
}

function buildComments(commentCount, photoCount) {
  return Array.from({ length: commentCount }, (_, commentIndex) => ({
    authorName: 'Sam',
    body: 'Fixed.',
    createdAt: INSTANT,
    photoKeys: Array.from({ length: photoCount }, (_, photoIndex) => `${commentIndex}-${photoIndex}`),
  }));
}

describe('buildReport', () => {
  it("shows the customer's address, and no contact lines, for a summary from release 1.0", () => {
    const report = buildModel({ version: undefined, letterhead: undefined, siteAddresses: undefined });

    expect(report.parties[1]).toEqual({ label: 'Address', values: ['Alzaibar 1320, Ciudad Vieja'] });
    expect(report.letterhead).toEqual({ deskName: 'Northside IT', logoKey: null, contactLines: [] });
  });

  it.each([
    ['2027-01-01T24:59:00+01:00', '–'],
    ['1900-01-01T00:00:00+01:00', 'Dec 31, 1899, 23:00'],
  ])('shows the instant %s as %s', (start, expectedText) => {
    const { timeTable } = buildModel({ timeEntries: [{ memberName: 'Sam', start, minutes: 75 }] });

    expect(timeTable.rows).toEqual([['Sam', expectedText, '1 h 15 min']]);
  });

  it('shows an amount as it was signed, with decimals that its currency lacks', () => {
    expect(buildModel({ currency: 'CLP', costTotal: '4997.50' }).costs.total).toBe('CLP\u00a04,997.5');
  });

  it('shows no amount for a job without costs', () => {
    const report = buildModel({ totalMinutes: 45 });

    expect(report.costs).toEqual({ rows: [], total: 'None', notice: 'This is not an invoice.' });
    expect(report.totalsLine).toBe('45 min');
  });

  it('names the amount in the totals as parts and other costs', () => {
    const { totalsLine } = buildModel({ tasks: [{ text: 'Fan' }], totalMinutes: 213, costTotal: '116.50' });

    expect(totalsLine).toBe('1 task · 3 h 33 min · $116.50 in parts and other costs');
  });

  it('names a member without a name as a former member', () => {
    const { notes } = buildModel({ comments: [{ authorName: '', body: 'Fixed.', createdAt: INSTANT }] });

    expect(notes[0].byline).toBe('Former member · Jan 12, 2027, 01:45');
  });

  it('states the time zone that it was given', () => {
    expect(buildModel({}, { timeZone: 'America/New_York' }).signOff.details).toEqual([
      'Signed Jan 11, 2027, 20:45',
      'Times are in the America/New York time zone.',
    ]);
  });

  it.each([
    [1042, 'Service report 1042 2027-01-12.pdf'],
    [null, 'Service report 2027-01-12 01.45.pdf'],
  ])('names the file of ticket number %s "%s"', (ticketNumber, expectedFileName) => {
    expect(buildModel({ ticketNumber }).fileName).toBe(expectedFileName);
  });

  it('lays photos out in rows of three, with null for a missing one', () => {
    const images = new Map(['0-0', '0-2', '0-3'].map((key) => [key, `image ${key}`]));

    expect(buildModel({ comments: buildComments(1, 4) }, { images }).notes[0].photoRows).toEqual([
      ['image 0-0', null, 'image 0-2'],
      ['image 0-3'],
    ]);
  });

  it('prints the first 100 photos, and says how many more there are', () => {
    const comments = buildComments(35, 3);
    const images = new Map(comments.flatMap(({ photoKeys }) => photoKeys).map((key) => [key, key]));

    const { notes, photoNotice } = buildModel({ comments }, { images });

    expect(notes.slice(33).map(({ photoRows }) => photoRows)).toEqual([[['33-0']], []]);
    expect(photoNotice).toBe('5 more photos did not fit in this report. Ask Northside IT for them.');
  });
});

it.each([
  [1, 1200],
  [30, 774],
  [500, 424],
])('reduces each of %i photos to %i pixels', (photoCount, expectedEdgePixels) => {
  expect(planReportPhotos({ comments: buildComments(photoCount, 1) }).edgePixels).toBe(expectedEdgePixels);
});

it.each([
  ['US', { width: 612, height: 792 }],
  ['MX', { width: 612, height: 792 }],
  ['UY', { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }],
])('prints in the country %s on paper of %j points', (countryCode, expectedSize) => {
  expect(getPaperSize(countryCode)).toEqual(expectedSize);
});

it('has every text in both languages', () => {
  const listKeys = (texts) => [...Object.keys(texts), ...Object.keys(texts.labels)];

  expect(listKeys(REPORT_TEXTS.es)).toEqual(listKeys(REPORT_TEXTS.en));
});
